import { MAX_BABIES } from '../records/limits';
import type { Baby } from '../records/schemas';
import { findNamedBaby, type Family } from './babyNames';
import { ALL_OPTION, type Questionnaire } from './questions';
import type { RawRow } from './rawRows';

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
