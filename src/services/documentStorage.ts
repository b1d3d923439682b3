/** Private text files that live exactly as long as the installation. Writes are not atomic. */
export interface DocumentStorage {
  listDocuments(): Promise<string[]>;
  /** Resolves to null if the document is absent. */
  readDocument(name: string): Promise<string | null>;
  writeDocument(name: string, text: string): Promise<void>;
  /** Does nothing if the document is absent. */
  deleteDocument(name: string): Promise<void>;
}
