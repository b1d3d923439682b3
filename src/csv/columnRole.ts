import type { Baby } from '../records/schemas';
import { findAgeUnit, isAgeCell } from './ageCell';
import { findNamedBaby, NAME_PATTERN } from './babyNames';
import type { ColumnRole } from './columns';
import { isDateCell } from './dateCell';
import { isQuantityCell } from './quantity';
import {
  findMeasure,
  getQualifier,
  isUnitLabel,
  listNamedUnits,
  normalizeWords,
  PATTERNS,
} from './vocabulary';

/** A column with no header and more distinct words than this holds notes. */
const MAX_UNLABELLED_NAME_COUNT = 4;

function holdsMostly(cells: string[], isMatch: (cell: string) => unknown): boolean {
  return cells.filter((cell) => isMatch(cell)).length >= cells.length / 2;
}

export function isExcludedLabel(label: string): boolean {
  return PATTERNS.metadata.test(label) || PATTERNS.notMeasure.test(label);
}

function holdsUnknownNames(label: string, sample: string[]): boolean {
  if (PATTERNS.baby.test(label)) return listNamedUnits(label).length === 0;
  const isUnlabelledList =
    label === '' && sample.length > 1 && sample.length <= MAX_UNLABELLED_NAME_COUNT;
  const isBabyName = (cell: string) =>
    NAME_PATTERN.test(cell) && !PATTERNS.caregiver.test(normalizeWords(cell));
  return (isUnlabelledList || PATTERNS.who.test(label)) && sample.every(isBabyName);
}

/** The role that a column's own `label` and `sample` give it. The first rule that applies wins. */
export function inferRole(label: string, sample: string[], babies: readonly Baby[]): ColumnRole {
  if (sample.length === 0) return 'ignore';
  if (label === 'inchling entry') return 'measurementNumber';
  if (PATTERNS.babyId.test(label) && sample.length > 1) return 'baby';
  if (isExcludedLabel(label)) return 'ignore';

  const cellLabels = sample.map(normalizeWords);
  const hasQuantities = sample.some(isQuantityCell);
  const isKnownName = (cell: string) => NAME_PATTERN.test(cell) && findNamedBaby(cell, babies);
  if (PATTERNS.note.test(label)) return 'note';
  if (PATTERNS.unit.test(label) && !hasQuantities) return 'unit';
  if (holdsMostly(sample, isDateCell)) return 'date';

  const measure = findMeasure(label);
  if (measure) return measure;
  if (PATTERNS.date.test(label)) return 'date';
  if (cellLabels.some((cell) => findMeasure(cell) && getQualifier(cell) === '')) return 'type';
  if (PATTERNS.value.test(label) && hasQuantities) return 'value';
  if (PATTERNS.age.test(label) || findAgeUnit(label) || holdsMostly(sample, isAgeCell))
    return 'age';
  if (sample.some(isKnownName)) return 'baby';
  if (PATTERNS.type.test(label)) return 'type';
  // A lone "M" is more likely a sex than meters.
  if (cellLabels.some((cell) => cell !== 'm' && isUnitLabel(cell))) return 'unit';
  return holdsUnknownNames(label, sample) ? 'baby' : 'ignore';
}
