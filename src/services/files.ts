import { UserFacingError } from '../records/errors';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../records/limits';

export interface IncomingFile {
  name: string;
  /** In bytes. */
  size: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** Moves files between the app and the rest of the device. */
export interface FileExchange {
  /** Resolves to undefined if the user cancels. */
  pickFile(): Promise<IncomingFile | undefined>;
  /** Opens the share sheet. It does not report whether the user completed or cancelled. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Renders `html` to a PDF called `name` and opens the share sheet for it. */
  sharePdf(name: string, html: string): Promise<void>;
  clearTemporaryFiles(): Promise<void>;
}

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
