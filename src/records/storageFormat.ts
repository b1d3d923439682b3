import * as v from 'valibot';
import { partitionIntoChunks, type Chunk } from './chunking';
import { serializeChecked } from './json';
import { FormatVersionSchema } from './migrations';
import type { Records } from './records';
import {
  BabyLinkSchema,
  BabySchema,
  DeletedItemSchema,
  IdSchema,
  ImportedFieldsSchema,
  MeasurementSchema,
  ReminderSchema,
  SettingsSchema,
  TombstoneSchema,
} from './schemas';

/** The only key that is ever overwritten. Writing it commits a change. */
export const ROOT_KEY = 'inchling/root';
/** The prefix of every index and chunk key. Each is written once under a unique name. */
export const DATA_KEY_PREFIX = 'inchling/data/';

export const VersionSchema = v.object({ version: v.pipe(v.number(), v.integer()) });

export const RootSchema = v.object({
  version: FormatVersionSchema,
  /** Null until the first change is committed. */
  indexKey: v.nullable(v.string()),
});
export type StorageRoot = v.InferOutput<typeof RootSchema>;

/** The lists that can outgrow one storage value. */
export const CHUNK_SCHEMAS = {
  measurements: v.array(MeasurementSchema),
  recentlyDeleted: v.array(DeletedItemSchema),
  measurementTombstones: v.array(TombstoneSchema),
  lastImport: v.array(ImportedFieldsSchema),
};
export type ChunkedList = keyof typeof CHUNK_SCHEMAS;
const CHUNKED_LISTS = Object.keys(CHUNK_SCHEMAS) as ChunkedList[];

/** The optional fields are absent from version 1. */
export const IndexSchema = v.object({
  phoneId: v.optional(IdSchema),
  babies: v.array(BabySchema),
  reminders: v.array(ReminderSchema),
  settings: SettingsSchema,
  babyTombstones: v.optional(v.array(TombstoneSchema), []),
  babyLinks: v.optional(v.array(BabyLinkSchema), []),
  chunks: v.array(
    v.object({
      key: v.string(),
      list: v.optional(v.picklist(CHUNKED_LISTS), 'measurements'),
      count: v.number(),
    }),
  ),
});

/** Lays `records` out as chunks, reusing the unchanged ones of `storedChunks`, and serializes the rest. */
export function planWrite(
  records: Records,
  phoneId: string,
  storedChunks: readonly Chunk[],
  createKey: () => string,
) {
  const partitionList = (list: ChunkedList, items: readonly object[]) =>
    partitionIntoChunks(list, items, storedChunks, createKey);
  const chunks = CHUNKED_LISTS.flatMap((list) =>
    list === 'measurements'
      ? Object.values(records.measurementsByBaby).flatMap((items) => partitionList(list, items))
      : partitionList(list, records[list]),
  );

  const entries = chunks
    .filter((chunk) => !storedChunks.includes(chunk))
    .map(({ key, list, items }): [string, string] => [
      key,
      serializeChecked(CHUNK_SCHEMAS[list], items),
    ]);
  const indexKey = createKey();
  const chunkHeaders = chunks.map(({ key, list, items }) => ({ key, list, count: items.length }));
  entries.push([
    indexKey,
    serializeChecked(IndexSchema, { ...records, phoneId, chunks: chunkHeaders }),
  ]);
  return { entries, indexKey, chunks };
}
