import * as v from 'valibot';
import { BabySchema, IdSchema, MeasurementSchema, ReminderSchema, SettingsSchema } from './schemas';

export const STORAGE_VERSION = 1;

/** The only key that is ever overwritten. Writing it commits a change. */
export const ROOT_KEY = 'inchling/root';

/** The prefix of every index and chunk key. Each is written once under a unique name. */
export const DATA_KEY_PREFIX = 'inchling/data/';

export const VersionSchema = v.object({ version: v.pipe(v.number(), v.integer()) });

export const RootSchema = v.object({
  version: v.literal(STORAGE_VERSION),
  /** Null until the first change is committed. */
  indexKey: v.nullable(v.string()),
});

export const IndexSchema = v.pipe(
  v.object({
    babies: v.array(BabySchema),
    reminders: v.array(ReminderSchema),
    settings: SettingsSchema,
    chunks: v.array(v.object({ key: v.string(), babyId: IdSchema, count: v.number() })),
  }),
  v.check(({ babies, reminders, chunks }) => {
    const babyIds = new Set(babies.map(({ id }) => id));
    const hasOrphan = [...reminders, ...chunks].some(({ babyId }) => !babyIds.has(babyId));
    return babyIds.size === babies.length && !hasOrphan;
  }, 'Expected unique baby ids, and a baby for every babyId'),
);
export type StorageIndex = v.InferOutput<typeof IndexSchema>;

export const ChunkSchema = v.array(MeasurementSchema);

export function serializeRoot(indexKey: string | null): string {
  return JSON.stringify({ version: STORAGE_VERSION, indexKey });
}

/** Throws if `value` violates `schema`, so that nothing is written that a load would reject. */
export function serializeChecked(schema: v.GenericSchema, value: unknown): string {
  return JSON.stringify(v.parse(schema, value));
}

/** Returns undefined if `json` is missing, malformed or violates `schema`. */
export function parseChecked<Schema extends v.GenericSchema>(
  schema: Schema,
  json: string | null | undefined,
): v.InferOutput<Schema> | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
}
