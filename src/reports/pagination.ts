import { estimateTextWidth } from '../chart/textWidth';
import type { MeasurementText } from './measurementTable';

/**
 * WebKit, which prints on iOS, has no page margin boxes or page counters, so the report cuts its
 * own pages. These sizes are in CSS pixels and fit A4 and Letter in WebKit and Chromium.
 */
const PAGE_WIDTH = 660;
const TABLE_HEIGHT = 780;
export const LINE_HEIGHT = 14;
const ROW_PADDING = 9;
const CELL_PADDING = 12;
/** `estimateTextWidth` is for a wider font, so this is below the size of the table's text. */
const EQUIVALENT_FONT_SIZE = 8.8;

function countWrappedLines(text: string, width: number): number {
  const spaceWidth = estimateTextWidth(' ', EQUIVALENT_FONT_SIZE);
  let lineCount = 0;
  let remainingWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateTextWidth(word, EQUIVALENT_FONT_SIZE);
    if (wordWidth > remainingWidth) {
      lineCount += Math.ceil(wordWidth / width);
      remainingWidth = width;
    }
    remainingWidth -= wordWidth + spaceWidth;
  }
  return lineCount;
}

function countLines(texts: readonly string[], cellWidth: number): number {
  return texts.reduce(
    (count, text) => count + countWrappedLines(text, cellWidth - CELL_PADDING),
    0,
  );
}

function estimateRowHeight({ cells, note }: MeasurementText): number {
  const cellWidth = PAGE_WIDTH / cells.length;
  const lineCount = Math.max(...cells.map((lines) => countLines(lines, cellWidth)));
  const noteHeight = note
    ? countLines([note], PAGE_WIDTH - cellWidth) * LINE_HEIGHT + ROW_PADDING
    : 0;
  return lineCount * LINE_HEIGHT + ROW_PADDING + noteHeight;
}

/** Splits `measurements` into the tables of consecutive pages. */
export function paginateMeasurements(
  measurements: readonly MeasurementText[],
): MeasurementText[][] {
  const pages: MeasurementText[][] = [];
  let remainingHeight = 0;
  for (const measurement of measurements) {
    const height = estimateRowHeight(measurement);
    if (height > remainingHeight) {
      pages.push([]);
      remainingHeight = TABLE_HEIGHT;
    }
    pages.at(-1)?.push(measurement);
    remainingHeight -= height;
  }
  return pages;
}
