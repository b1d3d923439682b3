import type { Chunk } from '../../records/chunking';
import type { Records } from '../../records/records';
import {
  ChunkSchema,
  DATA_KEY_PREFIX,
  IndexSchema,
  parseChecked,
  ROOT_KEY,
  RootSchema,
  STORAGE_VERSION,
  VersionSchema,
  type StorageIndex,
} from '../../records/storageFormat';
import type { KeyValueStorage } from '../../services/keyValueStorage';

export type StoredState =
  | { status: 'empty' }
  | { status: 'loaded'; records: Records; indexKey: string; chunks: Chunk[] }
  | { status: 'damaged' | 'newerVersion' };

/** Resolves to undefined unless every chunk that `index` lists is complete and valid. */
async function readChunks(storage: KeyValueStorage, index: StorageIndex) {
  const chunks: Chunk[] = [];
  if (index.chunks.length === 0) return chunks;

  const jsonByKey = new Map(await storage.multiGet(index.chunks.map(({ key }) => key)));
  for (const { key, babyId, count } of index.chunks) {
    const measurements = parseChecked(ChunkSchema, jsonByKey.get(key));
    if (
      measurements?.length !== count ||
      measurements.some((measurement) => measurement.babyId !== babyId)
    )
      return undefined;
    chunks.push({ key, babyId, measurements });
  }
  return chunks;
}

function assembleRecords({ babies, reminders, settings }: StorageIndex, chunks: Chunk[]): Records {
  const collectMeasurements = (babyId: string) =>
    chunks.filter((chunk) => chunk.babyId === babyId).flatMap((chunk) => chunk.measurements);
  const measurementsByBaby = Object.fromEntries(
    babies.map(({ id }) => [id, collectMeasurements(id)]),
  );
  return { babies, measurementsByBaby, reminders, settings };
}

/** Reads and validates the committed records. Writes nothing; rejects if a storage call fails. */
export async function readStoredRecords(storage: KeyValueStorage): Promise<StoredState> {
  const rootJson = await storage.getItem(ROOT_KEY);
  if (rootJson === null) {
    // A root is written before the first data key, so data without a root means the root was lost.
    const hasData = (await storage.getAllKeys()).some((key) => key.startsWith(DATA_KEY_PREFIX));
    return { status: hasData ? 'damaged' : 'empty' };
  }

  const root = parseChecked(RootSchema, rootJson);
  if (!root) {
    const version = parseChecked(VersionSchema, rootJson)?.version ?? 0;
    return { status: version > STORAGE_VERSION ? 'newerVersion' : 'damaged' };
  }
  if (root.indexKey === null) return { status: 'empty' };

  const index = parseChecked(IndexSchema, await storage.getItem(root.indexKey));
  if (!index) return { status: 'damaged' };

  const chunks = await readChunks(storage, index);
  if (!chunks) return { status: 'damaged' };
  return {
    status: 'loaded',
    records: assembleRecords(index, chunks),
    indexKey: root.indexKey,
    chunks,
  };
}
