import { randomUUID } from 'node:crypto';
import { addDays } from '../../src/growth/calendarDate';
import { computeValueAtZScore } from '../../src/growth/lms';
import { getLms } from '../../src/growth/reference';
import { findTable } from '../../src/growth/referenceTables';
import { buildSeries } from '../../src/growth/series';
import type { ChartType, Sex, Standard, StandardChoice } from '../../src/growth/types';
import { addMeasurements } from '../../src/records/measurementChanges';
import { EMPTY_RECORDS, type Records, type RecordsChange } from '../../src/records/records';
import type { Baby, Measurement, Reminder, Settings } from '../../src/records/schemas';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

/** Includes both date-line extremes, a half-hour shift and a clock change at midnight. */
export const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'America/Santiago',
  'America/New_York',
  'America/Los_Angeles',
  'Pacific/Pago_Pago',
];

export const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 100 };

export function createBaby(overrides: Partial<Baby> = {}): Baby {
  return {
    id: randomUUID(),
    name: 'Maya',
    sex: 'female',
    birthDate: '2026-01-15',
    theme: 'pink',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Whatever `now` is, each stamp must come out later than what it replaces. */
export const createChangeContext = (now = '2027-01-08T15:00:00.000Z') => ({
  now,
  createId: () => randomUUID(),
});

/** `day` is the age in days; `date` takes precedence over it. */
export type MeasurementSpec = Partial<Measurement> & { day?: number };

export function createMeasurement(
  baby: Baby,
  { day = 0, ...overrides }: MeasurementSpec,
): Measurement {
  return {
    id: randomUUID(),
    babyId: baby.id,
    date: addDays(baby.birthDate, day),
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Each is created a millisecond after the one before it. */
function createMeasurements(baby: Baby, specs: MeasurementSpec[]): Measurement[] {
  return specs.map((spec, index) => {
    const createdAt = spec.createdAt ?? new Date(Date.parse(TIMESTAMP) + index).toISOString();
    return createMeasurement(baby, { createdAt, updatedAt: createdAt, ...spec });
  });
}

export function createReminder(baby: Baby, overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: randomUUID(),
    babyId: baby.id,
    intervalDays: 7,
    time: '09:00',
    startDate: '2027-01-11',
    enabled: true,
    ...overrides,
  };
}

export function createRecords(
  logs: [Baby, MeasurementSpec[]][],
  { reminders = [], ...settings }: Partial<Settings> & { reminders?: Reminder[] } = {},
): Records {
  return {
    ...EMPTY_RECORDS,
    babies: logs.map(([baby]) => baby),
    measurementsByBaby: Object.fromEntries(
      logs.map(([baby, specs]) => [baby.id, createMeasurements(baby, specs)]),
    ),
    reminders,
    settings: { ...EMPTY_RECORDS.settings, ...settings },
  };
}

export function createSeries(
  specs: MeasurementSpec[],
  babyOverrides: Partial<Baby> = {},
  standardChoice: StandardChoice = 'auto',
) {
  const baby = createBaby(babyOverrides);
  return buildSeries(baby, createMeasurements(baby, specs), standardChoice);
}

/** A change that adds a weighing on the birth date of `baby`. */
export function createWeighingChange(baby: Baby, weightKg = 5): RecordsChange {
  return (records, context) =>
    addMeasurements(records, [{ babyId: baby.id, date: baby.birthDate, weightKg }], context);
}

export function createWeighings(count: number, note?: string): MeasurementSpec[] {
  return Array.from({ length: count }, (_, index) => ({
    day: index % 300,
    weightKg: 3 + index / 10_000,
    note,
  }));
}

/** The value at `z` on a table; `x` is the scoring age in days, or the height. */
export function getValueAtZScore(
  standard: Standard,
  chartType: ChartType,
  sex: Sex,
  x: number,
  z: number,
): number {
  return computeValueAtZScore(z, getLms(findTable(standard, chartType)!, sex, x)!);
}

export function getMedian(standard: Standard, chartType: ChartType, sex: Sex, x: number): number {
  return getValueAtZScore(standard, chartType, sex, x, 0);
}
