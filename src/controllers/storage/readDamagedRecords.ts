import * as v from 'valibot';
import { parseChecked } from '../../records/json';
import { extractRecords, type ReadableRecords } from '../../records/salvage';
import {
  BabySchema,
  MeasurementSchema,
  ReminderSchema,
  SettingsSchema,
  TombstoneSchema,
} from '../../records/schemas';
import { DATA_KEY_PREFIX, IndexSchema, ROOT_KEY, RootSchema } from '../../records/storageFormat';
import type { KeyValueStorage } from '../../services/keyValueStorage';

const PartialIndexSchema = v.object({
  settings: v.fallback(v.optional(SettingsSchema), undefined),
  chunks: IndexSchema.entries.chunks,
});

/** Collects every valid record. Without a readable index, it searches all data keys. */
export async function readDamagedRecords(storage: KeyValueStorage): Promise<ReadableRecords> {
  // Keys are read one at a time, because one unreadable row fails a whole `multiGet`.
  const readValue = async (key: string) => (await storage.getItem(key).catch(() => null)) ?? '';

  const indexKey = parseChecked(RootSchema, await readValue(ROOT_KEY))?.indexKey;
  const committedIndex = indexKey
    ? parseChecked(PartialIndexSchema, await readValue(indexKey))
    : undefined;
  const keys =
    indexKey && committedIndex
      ? [indexKey, ...committedIndex.chunks.map(({ key }) => key)]
      : (await storage.getAllKeys().catch(() => [])).filter((key) =>
          key.startsWith(DATA_KEY_PREFIX),
        );

  const values = await Promise.all(keys.map(readValue));
  const index =
    committedIndex ?? values.map((json) => parseChecked(PartialIndexSchema, json)).find(Boolean);
  return {
    babies: values.flatMap((json) => extractRecords(BabySchema, json)),
    measurements: values.flatMap((json) => extractRecords(MeasurementSchema, json)),
    reminders: values.flatMap((json) => extractRecords(ReminderSchema, json)),
    tombstones: values.flatMap((json) => extractRecords(TombstoneSchema, json)),
    settings: index?.settings,
    expectedCount: index?.chunks
      .filter(({ list }) => list === 'measurements')
      .reduce((sum, { count }) => sum + count, 0),
  };
}
