import * as v from 'valibot';
import { isCalendarDate } from '../growth/calendarDate';
import { SEXES, STANDARD_CHOICES, UNIT_SYSTEMS, type MeasureValues } from '../growth/types';
import { THEME_NAMES } from '../styles/themes';
import {
  GESTATION_DAYS_RANGE,
  GESTATION_WEEKS_RANGE,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MEASURE_RANGES,
  REMINDER_INTERVAL_RANGE,
  type InclusiveRange,
} from './limits';

function createNumberSchema({ min, max }: InclusiveRange) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createIntegerSchema(range: InclusiveRange) {
  return v.pipe(createNumberSchema(range), v.integer());
}

export function hasAnyValue({ weightKg, heightCm, headCm }: MeasureValues): boolean {
  return weightKg !== undefined || heightCm !== undefined || headCm !== undefined;
}

export const IdSchema = v.pipe(v.string(), v.uuid());
/** Always in UTC, because timestamps are compared as strings. */
export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.regex(/T.*Z$/));
export const CalendarDateSchema = v.pipe(
  v.string(),
  v.check(isCalendarDate, 'Expected an existing date as YYYY-MM-DD'),
);

export const BabySchema = v.object({
  id: IdSchema,
  name: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH)),
  sex: v.picklist(SEXES),
  birthDate: CalendarDateSchema,
  gestationWeeks: v.optional(createIntegerSchema(GESTATION_WEEKS_RANGE)),
  gestationDays: v.optional(createIntegerSchema(GESTATION_DAYS_RANGE)),
  usesCorrectedAge: v.optional(v.boolean()),
  theme: v.picklist(THEME_NAMES),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});
export type Baby = v.InferOutput<typeof BabySchema>;

export const MeasurementSchema = v.pipe(
  v.object({
    id: IdSchema,
    babyId: IdSchema,
    date: CalendarDateSchema,
    weightKg: v.optional(createNumberSchema(MEASURE_RANGES.weight)),
    heightCm: v.optional(createNumberSchema(MEASURE_RANGES.height)),
    headCm: v.optional(createNumberSchema(MEASURE_RANGES.head)),
    note: v.optional(v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH))),
    createdAt: TimestampSchema,
    updatedAt: TimestampSchema,
  }),
  v.check(
    (measurement) => hasAnyValue(measurement),
    'Expected at least one of weightKg, heightCm and headCm',
  ),
);
export type Measurement = v.InferOutput<typeof MeasurementSchema>;

export const ReminderSchema = v.object({
  id: IdSchema,
  babyId: IdSchema,
  intervalDays: createIntegerSchema(REMINDER_INTERVAL_RANGE),
  /** Local time of day as HH:mm. */
  time: v.pipe(v.string(), v.isoTime()),
  startDate: CalendarDateSchema,
  enabled: v.boolean(),
});
export type Reminder = v.InferOutput<typeof ReminderSchema>;

export const SettingsSchema = v.object({
  units: v.picklist(UNIT_SYSTEMS),
  preciseWeights: v.optional(v.boolean(), false),
  theme: v.picklist(THEME_NAMES),
  defaultSource: v.picklist(STANDARD_CHOICES),
  logGrouping: v.optional(v.picklist(['date', 'type']), 'date'),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;
