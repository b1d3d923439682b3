import type { Baby } from '../records/schemas';
import type { Table } from './table';
import { normalizeWords, PATTERNS } from './vocabulary';

/** Inchling names an export "Leo-growth-2027-01-08.csv". Format 1 has the name nowhere else. */
const EXPORT_NAME_PATTERN = /^(.+)-growth-\d{4}-\d{2}-\d{2}/;

/** One or two words. */
export const NAME_PATTERN = /^\p{L}[\p{L}\p{M}'’-]*( \S+)?$/u;

/** The baby whose log is open, followed by the others. */
export type Family = readonly [Baby, ...Baby[]];

function containsWords(label: string, words: string): boolean {
  return words !== '' && ` ${label} `.includes(` ${words} `);
}

/** Returns the baby called `name`, or else the only one whose name is a longer or shorter form of it. */
export function findNamedBaby(name: string, babies: readonly Baby[]): Baby | undefined {
  const label = normalizeWords(name);
  const similarBabies = babies.filter((baby) => {
    const babyLabel = normalizeWords(baby.name);
    return baby.name === name || containsWords(label, babyLabel) || containsWords(babyLabel, label);
  });
  return similarBabies.length === 1
    ? similarBabies[0]
    : similarBabies.find((baby) => normalizeWords(baby.name) === label);
}

/** Returns a name from outside the data rows. Within a longer text, only those of `family` are found. */
export function findCaptionName(
  fileName: string,
  titleRows: Table['titleRows'],
  sourceNames: string[],
  family: Family,
): string | undefined {
  const exportName = EXPORT_NAME_PATTERN.exec(fileName)?.[1];
  if (exportName) return exportName.replaceAll('-', ' ');
  const sourceBaby = findNamedBaby(sourceNames.join(' '), family);
  if (sourceBaby) return sourceBaby.name;

  const [, ...otherBabies] = family;
  const caption = normalizeWords(
    [fileName, ...titleRows.flatMap(({ cells }) => cells), ...sourceNames].join(' '),
  );
  const nameRow = titleRows.find(
    ({ cells: [label = '', name] }) => name && PATTERNS.baby.test(normalizeWords(label)),
  );
  return (
    otherBabies.find(({ name }) => containsWords(caption, normalizeWords(name)))?.name ??
    nameRow?.cells[1]
  );
}
