import { MAX_BABIES } from '../records/limits';
import type { Baby } from '../records/schemas';
import { findNamedBaby, NAME_PATTERN } from './babyNames';
import { ALL_OPTION, type Questionnaire } from './questions';
import type { RawRow } from './rawRows';
import type { TableRow } from './splitRows';

const MAX_HEADING_COUNT = 500;

/** The baby whose log is open, followed by the others. */
export type Family = readonly [Baby, ...Baby[]];

function listHeadings(tableRows: TableRow[]) {
  return tableRows
    .flatMap(({ line, cells }) => {
      const [name = '', secondCell] = cells.filter(Boolean);
      return !secondCell && NAME_PATTERN.test(name) ? { line, name } : [];
    })
    .slice(0, MAX_HEADING_COUNT);
}

function repeatsDateAcrossNames(rows: RawRow[]): boolean {
  const namesByDate = new Map(rows.map(({ dateText, babyName }) => [dateText, babyName]));
  return rows.some(({ dateText, babyName }) => dateText && namesByDate.get(dateText) !== babyName);
}

/**
 * Gives the rows below a heading such as "Leo" that name. Headings count as names if one is a
 * baby's, or if a date repeats under two of them.
 */
export function applyHeadingNames(rows: RawRow[], tableRows: TableRow[], family: Family): RawRow[] {
  const headings = listHeadings(tableRows);
  if (headings.length === 0 || rows.some(({ babyName }) => babyName)) return rows;
  const babyHeadings = headings.filter(({ name }) => findNamedBaby(name, family));
  const nameHeadings = babyHeadings.length > 0 ? babyHeadings : headings;
  const namedRows = rows.map((row) => ({
    ...row,
    babyName: (nameHeadings.findLast(({ line }) => line < row.line) ?? family[0]).name,
  }));
  return babyHeadings.length > 0 || repeatsDateAcrossNames(namedRows) ? namedRows : rows;
}

/** Lists each name once, in its first spelling. A row with no date, such as a footer, names nobody. */
function listNames(rows: RawRow[]): string[] {
  const names = new Map<string, string>();
  for (const { babyName, dateText } of rows) {
    if (babyName && dateText && !names.has(babyName.toLowerCase()))
      names.set(babyName.toLowerCase(), babyName);
  }
  // A column that was wrongly taken for names can hold thousands of distinct values.
  return [...names.values()].slice(0, MAX_BABIES);
}

/** Returns the baby whose log takes the rows of `name`, and asks unless that is the open one. */
function askTargetBaby(name: string, family: Family, questionnaire: Questionnaire): Baby {
  const [openBaby] = family;
  const namedBaby = findNamedBaby(name, family);
  if (namedBaby === openBaby) return openBaby;
  const candidates = namedBaby ? [namedBaby, openBaby] : family;
  const babyId = questionnaire.askQuestion(
    { kind: 'targetBaby', name },
    candidates.map((baby) => ({ value: baby.id, text: baby.name })),
  );
  return candidates.find(({ id }) => id === babyId) ?? openBaby;
}

/** Settles whose rows are imported, and into whose log. `captionName` applies if no row has a name. */
export function selectBabyRows(
  rows: RawRow[],
  captionName: string | undefined,
  family: Family,
  questionnaire: Questionnaire,
): { baby: Baby; ownRows: RawRow[]; otherRows: RawRow[] } {
  const [openBaby] = family;
  const names = listNames(rows);
  if (names.length <= 1) {
    const name = names[0] ?? captionName;
    return {
      baby: name ? askTargetBaby(name, family, questionnaire) : openBaby,
      ownRows: rows,
      otherRows: [],
    };
  }

  const ownNames = names.filter((name) => findNamedBaby(name, family) === openBaby);
  const name = questionnaire.askQuestion(
    { kind: 'babyName' },
    [...names.map((value) => ({ value, text: value })), ALL_OPTION],
    { suggestion: ownNames.length === 1 ? ownNames[0] : undefined },
  );
  if (!name || name === ALL_OPTION.value) return { baby: openBaby, ownRows: rows, otherRows: [] };
  const isOwnRow = ({ babyName }: RawRow) => babyName.toLowerCase() === name.toLowerCase();
  return {
    baby: findNamedBaby(name, family) ? askTargetBaby(name, family, questionnaire) : openBaby,
    ownRows: rows.filter(isOwnRow),
    otherRows: rows.filter((row) => !isOwnRow(row)),
  };
}
