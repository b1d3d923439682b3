import * as v from 'valibot';
import { isCalendarDate } from '../growth/calendarDate';
import {
  MEASURES,
  SEXES,
  STANDARD_CHOICES,
  UNIT_SYSTEMS,
  type MeasureValues,
} from '../growth/types';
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
/** ISO 8601 in UTC. Those of records always have milliseconds, so string order is time order. */
export const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => text.endsWith('Z') && !Number.isNaN(Date.parse(text)), 'Expected a UTC time'),
);
export type Timestamp = string;
export const CalendarDateSchema = v.pipe(
  v.string(),
  v.check(isCalendarDate, 'Expected an existing date as YYYY-MM-DD'),
);

/** The fields that a user can change. Each merges on its own. */
export const BABY_FIELDS = [
  'name',
  'sex',
  'birthDate',
  'gestationWeeks',
  'gestationDays',
  'usesCorrectedAge',
  'theme',
] as const;
export const MEASUREMENT_FIELDS = [
  'babyId',
  'date',
  'weightKg',
  'heightCm',
  'headCm',
  'note',
] as const;
export type BabyField = (typeof BABY_FIELDS)[number];
export type MeasurementField = (typeof MEASUREMENT_FIELDS)[number];

function createStampSchemas<Field extends string>(fields: readonly Field[]) {
  return {
    createdAt: TimestampSchema,
    updatedAt: TimestampSchema,
    /** When each field last changed. A field that is not listed is as it was at `createdAt`. */
    stamps: v.optional(v.record(v.picklist(fields), TimestampSchema)),
  };
}

export const BabySchema = v.object({
  id: IdSchema,
  name: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH)),
  sex: v.picklist(SEXES),
  birthDate: CalendarDateSchema,
  gestationWeeks: v.optional(createIntegerSchema(GESTATION_WEEKS_RANGE)),
  gestationDays: v.optional(createIntegerSchema(GESTATION_DAYS_RANGE)),
  usesCorrectedAge: v.optional(v.boolean()),
  theme: v.picklist(THEME_NAMES),
  ...createStampSchemas(BABY_FIELDS),
});
export type Baby = v.InferOutput<typeof BabySchema>;
export type BabyInput = Pick<Baby, BabyField>;

export const MeasurementSchema = v.pipe(
  v.object({
    id: IdSchema,
    babyId: IdSchema,
    date: CalendarDateSchema,
    weightKg: v.optional(createNumberSchema(MEASURE_RANGES.weight)),
    heightCm: v.optional(createNumberSchema(MEASURE_RANGES.height)),
    headCm: v.optional(createNumberSchema(MEASURE_RANGES.head)),
    note: v.optional(v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH))),
    ...createStampSchemas(MEASUREMENT_FIELDS),
  }),
  v.check(
    (measurement) => hasAnyValue(measurement),
    'Expected at least one of weightKg, heightCm and headCm',
  ),
);
export type Measurement = v.InferOutput<typeof MeasurementSchema>;

export type MeasurementInput = Pick<Measurement, MeasurementField>;

/** All that remains of a deleted record. It keeps an older copy from coming back in a merge. */
export const TombstoneSchema = v.object({
  id: IdSchema,
  deletedAt: TimestampSchema,
  /** Set if a merge joined the measurement with an equal one: the id under which it continues. */
  joinedTo: v.optional(IdSchema),
  /** Set in a partial file if the measurement was moved to a baby that the file leaves out. */
  isMoved: v.optional(v.boolean()),
});
export type Tombstone = v.InferOutput<typeof TombstoneSchema>;

export const DeletedItemSchema = v.object({
  id: IdSchema,
  deletedAt: TimestampSchema,
  /** The fields that were removed or replaced. Without it, the whole measurement was deleted. */
  fields: v.optional(v.array(v.picklist(MEASUREMENT_FIELDS))),
  /** The measurement just before that. */
  measurement: MeasurementSchema,
});
export type DeletedItem = v.InferOutput<typeof DeletedItemSchema>;

/** The user's answer to whether two phones' records are of one baby. */
export const BabyLinkSchema = v.object({
  babyIds: v.tuple([IdSchema, IdSchema]),
  isSameBaby: v.boolean(),
});
export type BabyLink = v.InferOutput<typeof BabyLinkSchema>;

/** What the last import wrote to the measurement `id`. A field with a later stamp was edited since. */
export const ImportedFieldsSchema = v.object({
  id: IdSchema,
  fields: v.array(v.picklist(MEASUREMENT_FIELDS)),
  stamp: TimestampSchema,
});
export type ImportedFields = v.InferOutput<typeof ImportedFieldsSchema>;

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

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const SettingsSchema = v.object({
  units: v.picklist(UNIT_SYSTEMS),
  preciseWeights: v.optional(v.boolean(), false),
  /** True once the user has turned `preciseWeights` on or off, or answered its offer. */
  hasChosenPrecision: v.optional(v.boolean(), false),
  /** The units that each field was last saved in, where they differ from `units`. */
  fieldUnits: v.optional(v.record(v.picklist(MEASURES), v.picklist(UNIT_SYSTEMS)), {}),
  theme: v.picklist(THEME_NAMES),
  appearance: v.optional(v.picklist(APPEARANCES), 'system'),
  /** A language code. Without it, or with one that this version lacks, the app follows the phone. */
  language: v.optional(v.string()),
  defaultSource: v.picklist(STANDARD_CHOICES),
  usesWho2007: v.optional(v.boolean(), false),
  logGrouping: v.optional(v.picklist(['date', 'type']), 'date'),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;
