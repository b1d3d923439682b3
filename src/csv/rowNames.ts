import type { Baby } from '../records/schemas';
import { findNamedBaby, NAME_PATTERN, type Family } from './babyNames';
import { memoizeByText } from './memoize';
import type { RawRow } from './rawRows';
import type { TableRow } from './splitRows';

const MAX_HEADING_COUNT = 500;

interface Heading {
  line: number;
  name: string;
}

/** Lists the rows that hold only a name: "Leo", "Leo:" or "Leo (twin 2)". */
function listHeadings(tableRows: TableRow[]): Heading[] {
  return tableRows
    .flatMap(({ line, cells }) => {
      const [text = '', secondCell] = cells.filter(Boolean);
      const name = text.replace(/:$|\(.*/s, '').trim();
      return !secondCell && NAME_PATTERN.test(name) ? { line, name } : [];
    })
    .slice(0, MAX_HEADING_COUNT);
}

function repeatsDateAcrossNames(rows: RawRow[]): boolean {
  const namesByDate = new Map(rows.map(({ dateText, babyName }) => [dateText, babyName]));
  return rows.some(({ dateText, babyName }) => dateText && namesByDate.get(dateText) !== babyName);
}

/** Headings count as names if one is a baby's, or if a date repeats under two of them. */
function applyHeadingNames(
  rows: RawRow[],
  headings: Heading[],
  family: Family,
): RawRow[] | undefined {
  if (headings.length === 0) return undefined;
  const nameRows = (nameHeadings: Heading[]) =>
    rows.map((row) => ({
      ...row,
      babyName: (nameHeadings.findLast(({ line }) => line < row.line) ?? family[0]).name,
    }));
  const namedRows = nameRows(headings);
  const babyHeadings = headings.filter(({ name }) => findNamedBaby(name, family));
  if (babyHeadings.length === 0) return repeatsDateAcrossNames(namedRows) ? namedRows : undefined;

  // A baby's heading with no rows of its own is followed by subheadings, such as months.
  const usedNames = new Set(namedRows.map(({ babyName }) => babyName));
  return babyHeadings.every(({ name }) => usedNames.has(name)) ? namedRows : nameRows(babyHeadings);
}

/** Notes count as names if most of them start with one, and not all with the same. */
function applyNoteNames(rows: RawRow[], babies: readonly Baby[]): RawRow[] | undefined {
  const findName = memoizeByText((word) => findNamedBaby(word, babies)?.name ?? '');
  const names = rows.map(({ note }) => findName(note.replace(/\s.*/s, '')));
  const knownNames = names.filter(Boolean);
  if (knownNames.length <= rows.length / 2 || new Set(knownNames).size < 2) return undefined;
  return rows.map((row, index) => ({ ...row, babyName: names[index] ?? '' }));
}

/** Where no column names the baby of `rows`, takes the names from headings or notes. */
export function inferRowNames(rows: RawRow[], tableRows: TableRow[], family: Family): RawRow[] {
  if (rows.some(({ babyName }) => babyName)) return rows;
  return (
    applyHeadingNames(rows, listHeadings(tableRows), family) ?? applyNoteNames(rows, family) ?? rows
  );
}
