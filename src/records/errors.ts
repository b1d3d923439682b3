import type { CalendarDate } from '../growth/calendarDate';

export type IntegrityErrorCode =
  | 'tooManyBabies'
  | 'tooManyMeasurements'
  | 'tooManyReminders'
  | 'duplicateId'
  | 'missingBaby'
  | 'dateBeforeBirth';

export type FileErrorCode =
  | 'fileTooLarge'
  | 'notUtf8Csv'
  | 'notBackup'
  | 'newerBackup'
  | 'invalidBackup'
  | 'unreadableSnapshot'
  | 'backupTooLarge'
  | 'partialBackup';

export type MergeErrorCode = 'conflictingLink' | 'mergedDateBeforeBirth' | 'changedSinceMerge';

export type DropboxErrorCode =
  | 'offline'
  | 'timeout'
  | 'interrupted'
  | 'unauthorized'
  | 'signInFailed'
  | 'dropboxFull'
  | 'dropboxBusy'
  | 'backupNotFound'
  | 'uploadUnconfirmed'
  | 'dropboxRefused';

export type ErrorCode = IntegrityErrorCode | FileErrorCode | MergeErrorCode | DropboxErrorCode;

/** What a message to the user may name. None of it goes into the error log. */
export interface ErrorDetails {
  babyName?: string;
  otherBabyName?: string;
  date?: CalendarDate;
  birthDate?: CalendarDate;
}

/** A failure with a known reason. `text/errorText` turns its `code` into a sentence. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly details: ErrorDetails;

  constructor(
    readonly code: ErrorCode,
    { cause, ...details }: ErrorDetails & { cause?: unknown } = {},
  ) {
    super(code, { cause });
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}

/** What the app was doing when an error occurred. */
export type Operation =
  | 'save'
  | 'load'
  | 'snapshot'
  | 'restore'
  | 'merge'
  | 'openFile'
  | 'export'
  | 'dropbox'
  | 'reminders'
  | 'secureStorage'
  | 'render';

const MAX_CAUSE_DEPTH = 5;

/** How SQLite, Android, iOS and browsers report a full disk. */
const DISK_FULL_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|No space left|out of space|NSCocoaErrorDomain Code=640|QuotaExceeded/i;

/** Returns `error` followed by its chain of causes. */
export function listCauses(error: unknown): unknown[] {
  const causes = [error];
  for (
    let current = error;
    current instanceof Error && current.cause !== undefined;
    current = current.cause
  ) {
    if (causes.push(current.cause) === MAX_CAUSE_DEPTH) break;
  }
  return causes;
}

export function isDiskFull(error: unknown): boolean {
  return listCauses(error).some((cause) => DISK_FULL_PATTERN.test(String(cause)));
}
