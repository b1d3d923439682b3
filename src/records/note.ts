/**
 * Trims `text` and replaces control characters other than line feeds. JSON would expand each of
 * them to six bytes, which could push a full backup past the file size limit.
 */
export function normalizeNote(text: string): string | undefined {
  return (
    text
      .replaceAll('\r\n', '\n')
      .replace(/[\u0000-\u0009\u000b-\u001f]/g, ' ')
      .trim() || undefined
  );
}
