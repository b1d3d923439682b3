import type { CalendarDate } from '../growth/calendarDate';
import { MEASURES } from '../growth/types';
import type { ImportedRow } from './readRows';

function haveCommonMeasure(first: ImportedRow, second: ImportedRow): boolean {
  return MEASURES.some((measure) => first.sourceTexts[measure] && second.sourceTexts[measure]);
}

function joinRows(first: ImportedRow, second: ImportedRow): ImportedRow {
  const isNewNote = second.note !== undefined && !first.note?.includes(second.note);
  return {
    ...second,
    ...first,
    note: isNewNote ? [first.note, second.note].filter(Boolean).join('; ') : first.note,
    sourceTexts: { ...first.sourceTexts, ...second.sourceTexts },
    problems: [...first.problems, ...second.problems],
  };
}

/**
 * Sorts `rows` by date. With `shouldMerge`, successive rows of one date are joined where they hold
 * different measures, so that two weighings on a day stay two measurements.
 */
export function arrangeRows(rows: readonly ImportedRow[], shouldMerge: boolean): ImportedRow[] {
  // In a file that lists the newest date first, the rows within a date are newest first too.
  const isNewestFirst = (rows[0]?.date ?? '') > (rows.at(-1)?.date ?? '');
  const rowsByDate = new Map<CalendarDate, ImportedRow[]>();
  for (const row of isNewestFirst ? [...rows].reverse() : rows) {
    const dateRows = rowsByDate.get(row.date) ?? [];
    rowsByDate.set(row.date, dateRows);
    const lastRow = dateRows.at(-1);
    if (shouldMerge && lastRow && !haveCommonMeasure(lastRow, row))
      dateRows.splice(-1, 1, joinRows(lastRow, row));
    else dateRows.push(row);
  }
  return [...rowsByDate.keys()].sort().flatMap((date) => rowsByDate.get(date) ?? []);
}
