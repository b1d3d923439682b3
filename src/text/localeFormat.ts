import { roundToDecimals } from '../growth/units';

const DATE_STYLES = {
  monthDay: { month: 'short', day: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  monthDayYear: { year: 'numeric', month: 'short', day: 'numeric' },
  monthYear: { year: 'numeric', month: 'long' },
  year: { year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  long: { year: 'numeric', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Constructing an Intl formatter costs far more than using one.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getOrCreate<Value>(cache: Map<string, Value>, key: string, createValue: () => Value) {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

export function formatLocaleNumber(
  locale: string | undefined,
  value: number,
  decimals: number,
): string {
  const options = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  const createFormat = () => new Intl.NumberFormat(locale, options);
  // Rounding first gives the same result on every platform's Intl rounding mode.
  const rounded = roundToDecimals(value, decimals);
  return getOrCreate(numberFormats, `${locale}/${decimals}`, createFormat).format(rounded);
}

/** Formats `isoText`, a date or a UTC timestamp, as written: the device's time zone has no effect. */
export function formatLocaleDate(
  locale: string | undefined,
  isoText: string,
  style: DateStyle,
): string {
  const createFormat = () =>
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  return getOrCreate(dateFormats, `${locale}/${style}`, createFormat).format(new Date(isoText));
}
