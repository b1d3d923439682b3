const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d+)[/⁄](\d+)$/;

/** Regional keyboards emit these Arabic, Persian, Devanagari, Bengali and full-width digits. */
const REGIONAL_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯０１２３４５６７８９';
const REGIONAL_DIGIT_PATTERN = new RegExp(`[${REGIONAL_DIGITS}]`, 'g');

function normalizeNumberText(text: string): string {
  return text
    .replace(/[¼½¾⅛⅜⅝⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`)
    .replace(REGIONAL_DIGIT_PATTERN, (digit) => String(REGIONAL_DIGITS.indexOf(digit) % 10))
    .replace(/[,٫]/g, '.')
    .trim();
}

/**
 * Parses a non-negative decimal ("4.35", "4,35") or mixed fraction ("20 1/4", "20¼").
 * Returns undefined unless all of `text` is consumed.
 */
export function parseNumber(text: string): number | undefined {
  const normalized = normalizeNumberText(text);
  if (DECIMAL_PATTERN.test(normalized)) return Number(normalized);

  const match = FRACTION_PATTERN.exec(normalized);
  if (!match) return undefined;
  const [, whole = '0', numerator, denominator] = match;
  // An improper fraction such as "201/4" is most likely "20 1/4" without its space.
  if (Number(numerator) >= Number(denominator)) return undefined;
  return Number(whole) + Number(numerator) / Number(denominator);
}
