export interface RemoteBackup {
  name: string;
  modifiedAt: Date;
  /** In bytes. */
  size: number;
}

/** Remote storage for backup files. Failures reject with an `AppError` that has a `DropboxErrorCode`. */
export interface BackupStore {
  /** Needs no network. */
  isConnected(): Promise<boolean>;
  /** Also resolves if the user cancels the sign-in. */
  connect(): Promise<void>;
  disconnect(): Promise<void>;
  /** Never overwrites an existing file. Resolves to the stored name once the content is verified. */
  upload(name: string, json: string): Promise<string>;
  list(): Promise<RemoteBackup[]>;
  download(name: string): Promise<string>;
}
