import type { Chunk } from '../../records/chunking';
import { parseJson } from '../../records/json';
import { FORMAT_VERSION, migrateRecords } from '../../records/migrations';
import type { FlatRecords, Records } from '../../records/records';
import {
  CHUNK_SCHEMAS,
  DATA_KEY_PREFIX,
  IndexSchema,
  ROOT_KEY,
  RootSchema,
  VersionSchema,
  type ChunkedList,
  type StorageRoot,
} from '../../records/storageFormat';
import type { KeyValueStorage } from '../../services/keyValueStorage';

/** The committed root and the chunks that it refers to. */
export interface StoredLayout {
  root: StorageRoot;
  chunks: Chunk[];
}

export type StoredState =
  | { status: 'empty' }
  | { status: 'newerVersion' }
  | { status: 'damaged'; cause: unknown }
  | { status: 'loaded'; records: Records; phoneId: string | undefined; layout: StoredLayout };

async function readCommittedState(storage: KeyValueStorage): Promise<StoredState> {
  const rootJson = await storage.getItem(ROOT_KEY);
  if (rootJson === null) {
    // A root is written before the first data key.
    if ((await storage.getAllKeys()).some((key) => key.startsWith(DATA_KEY_PREFIX)))
      throw new Error('Data keys exist without a root');
    return { status: 'empty' };
  }
  if (parseJson(VersionSchema, rootJson).version > FORMAT_VERSION)
    return { status: 'newerVersion' };
  const root = parseJson(RootSchema, rootJson);
  if (root.indexKey === null) return { status: 'empty' };

  const {
    chunks: headers,
    phoneId,
    ...index
  } = parseJson(IndexSchema, await storage.getItem(root.indexKey));
  const jsonByKey = new Map(
    headers.length > 0 ? await storage.multiGet(headers.map(({ key }) => key)) : [],
  );
  const chunks = headers.map(({ key, list, count }): Chunk => {
    const items = parseJson(CHUNK_SCHEMAS[list], jsonByKey.get(key));
    if (items.length !== count)
      throw new Error(`A chunk of ${list} has ${items.length} items, not ${count}`);
    return { key, list, items };
  });

  const collectList = <List extends ChunkedList>(list: List) =>
    chunks.flatMap((chunk) =>
      chunk.list === list ? chunk.items : [],
    ) as FlatRecords[List][number][];
  const flatRecords = {
    ...index,
    measurements: collectList('measurements'),
    recentlyDeleted: collectList('recentlyDeleted'),
    measurementTombstones: collectList('measurementTombstones'),
    lastImport: collectList('lastImport'),
  };
  return {
    status: 'loaded',
    records: migrateRecords(flatRecords, root.version),
    phoneId,
    layout: { root, chunks },
  };
}

/** Reads, validates and migrates the committed records. Writes nothing and never rejects. */
export function readStoredRecords(storage: KeyValueStorage): Promise<StoredState> {
  return readCommittedState(storage).catch((cause: unknown) => ({ status: 'damaged', cause }));
}
