const DOCUMENT_NAME_PATTERN =
  /\.(pdf|jpe?g|png|hei[cf]|gif|webp|avif|tiff?|bmp|dng|mov|mp4|docx?|pages)$/i;
/** A backup is a JSON object that starts with its version and the time of its export. */
const BACKUP_PATTERN = /^\s*\{[^]*"(exportedAt|babies)"\s*:/;
const BACKUP_HEAD_LENGTH = 500;

/** Whether `fileName` is that of a photo or a document, which no spreadsheet app can turn into CSV. */
export function isDocumentName(fileName: string): boolean {
  return DOCUMENT_NAME_PATTERN.test(fileName);
}

export function isBackupText(text: string): boolean {
  return BACKUP_PATTERN.test(text.slice(0, BACKUP_HEAD_LENGTH));
}
