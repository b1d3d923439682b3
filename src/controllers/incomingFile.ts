import { UserFacingError } from '../records/errors';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../records/limits';
import type { IncomingFile } from '../services/files';

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new UserFacingError(
      `This file is larger than ${MAX_FILE_MEGABYTES} MB, the most that Inchling reads.`,
    );
  }
}

/** Throws `UserFacingError` if `file` is too large, or with `notUtf8Message` if it is not UTF-8. */
export async function readFileText(file: IncomingFile, notUtf8Message: string): Promise<string> {
  assertFileSize(file.size);
  const bytes = await file.readBytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError(notUtf8Message);
  }
}
