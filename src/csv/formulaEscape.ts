// A spreadsheet evaluates a cell that starts with one of these characters. Text that already has
// apostrophes before such a character gets one more, so that unescaping is exact.
const FORMULA_PATTERN = /^'*[=+\-@]/;

export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
