/** In ems, for Montserrat. The report's fonts are narrower. */
function estimateCharacterWidth(character: string): number {
  if (/[\s.,·'’()ijlrtfI-]/.test(character)) return 0.36;
  if (/[mwMW\u1100-\uffff]/.test(character)) return 1.1;
  return /[A-Z]/.test(character) ? 0.8 : 0.66;
}

/** Layout here is pure, so it estimates text instead of measuring it. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return (
    [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0) * fontSize
  );
}
