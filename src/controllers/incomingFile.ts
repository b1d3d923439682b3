import { parseBackup, type Backup } from '../records/backupFile';
import { AppError, type ErrorCode } from '../records/errors';
import { MAX_FILE_BYTES } from '../records/limits';
import type { IncomingFile } from '../services/files';

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new AppError('fileTooLarge');
}

/** Throws `AppError` if `file` is too large, or with `notUtf8Code` if it is not UTF-8. */
export async function readFileText(file: IncomingFile, notUtf8Code: ErrorCode): Promise<string> {
  assertFileSize(file.size);
  const bytes = await file.readBytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new AppError(notUtf8Code, { cause });
  }
}

export async function readBackupFile(file: IncomingFile): Promise<Backup> {
  return parseBackup(await readFileText(file, 'notBackup'));
}
