import { createStore, del, get, keys, set } from 'idb-keyval';
import type { DocumentStorage } from '../../src/services/documentStorage';

/** Keeps documents in IndexedDB, since several copies of a long log exceed localStorage's quota. */
export function createBrowserDocuments(databaseName: string): DocumentStorage {
  const store = createStore(databaseName, 'documents');
  return {
    listDocuments: () => keys<string>(store),
    readDocument: async (name) => (await get<string>(name, store)) ?? null,
    writeDocument: (name, text) => set(name, text, store),
    deleteDocument: (name) => del(name, store),
  };
}

export function createMemoryDocuments(texts = new Map<string, string>()): DocumentStorage {
  return {
    listDocuments: async () => [...texts.keys()],
    readDocument: async (name) => texts.get(name) ?? null,
    writeDocument: async (name, text) => void texts.set(name, text),
    deleteDocument: async (name) => void texts.delete(name),
  };
}
