import { UserFacingError } from '../records/errors';

export interface RemoteBackup {
  name: string;
  modifiedAt: Date;
  /** In bytes. */
  size: number;
}

/** Remote storage for backup files. Failures reject with `BackupError`. */
export interface BackupStore {
  /** Needs no network. */
  isConnected(): Promise<boolean>;
  /** Also resolves if the user cancels the sign-in. */
  connect(): Promise<void>;
  disconnect(): Promise<void>;
  /** Never overwrites an existing file. */
  upload(name: string, json: string): Promise<void>;
  list(): Promise<RemoteBackup[]>;
  download(name: string): Promise<string>;
}

const FAILURE_MESSAGES = {
  offline: 'You’re offline, so nothing was changed. Connect to the internet and try again.',
  timeout: 'Dropbox didn’t answer within 30 seconds. Nothing on this phone was changed.',
  interrupted: 'The connection to Dropbox was lost. Nothing on this phone was changed.',
  unauthorized: 'Dropbox no longer accepts Inchling’s sign-in. Please reconnect.',
  signInFailed: 'Signing in to Dropbox didn’t work. Please try again.',
  full: 'Your Dropbox is full. Free some space there, or save a backup file instead.',
  busy: 'Dropbox is busy. Try again in a few minutes.',
  notFound: 'That backup is no longer in your Dropbox.',
  unexpected: 'Dropbox refused the request. Try again later, or save a backup file instead.',
};

export class BackupError extends UserFacingError {
  constructor(readonly kind: keyof typeof FAILURE_MESSAGES) {
    super(FAILURE_MESSAGES[kind]);
  }
}
