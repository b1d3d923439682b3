import type { CalendarDate } from '../growth/calendarDate';
import { MEASURE_KEYS, MEASURES } from '../growth/types';
import { MAX_MEASUREMENTS, MAX_NOTE_LENGTH } from '../records/limits';
import type { Baby, Measurement } from '../records/schemas';
import type { Formatter } from '../text/formatter';
import { getMeasurementDateError, getRangeError } from '../text/validationText';
import { arrangeRows } from './arrangeRows';
import { getLayoutProblem } from './layoutProblem';
import {
  readRows,
  type ImportAnswers,
  type ImportedRow,
  type ImportQuestions,
  type SkippedRow,
} from './readRows';
import type { Table } from './table';
import type { ColumnRole } from './vocabulary';

export const QUESTION_TOPICS = ['child', 'dateOrder', 'weightUnit', 'lengthUnit'] as const;

export interface ImportTarget {
  baby: Pick<Baby, 'name' | 'birthDate'>;
  measurements: readonly Measurement[];
  /** The number of entries that the app can still store. */
  capacity: number;
  today: CalendarDate;
  formatter: Formatter;
}

export interface PlannedEntry extends ImportedRow {
  isNoteShortened: boolean;
}

export interface ImportPlan {
  questions: ImportQuestions;
  /** Why nothing can be imported with these column roles. */
  problem?: string;
  /** Empty while there is a problem or an unanswered question. */
  entries: PlannedEntry[];
  /** Rows that were rejected come before rows that hold no measurement for this child. */
  skippedRows: SkippedRow[];
}

export function describeQuestion(topic: keyof ImportAnswers, [example]: string[]): string {
  return {
    child: 'This file holds several children. Which one is this?',
    dateOrder: `Does the day or the month come first in “${example}”?`,
    weightUnit: `Which unit is the weight “${example}” in?`,
    lengthUnit: `Which unit is the length “${example}” in?`,
  }[topic];
}

export function hasOpenQuestion(questions: ImportQuestions, answers: ImportAnswers): boolean {
  return QUESTION_TOPICS.some((topic) => questions[topic] && !answers[topic]);
}

function getRowError(
  row: ImportedRow,
  { baby, today, formatter }: ImportTarget,
): string | undefined {
  for (const measure of MEASURES) {
    const value = row[MEASURE_KEYS[measure]];
    const rangeError = value === undefined ? undefined : getRangeError(measure, value, formatter);
    if (rangeError) return `${row.sourceTexts[measure]}: ${rangeError}`;
  }
  return getMeasurementDateError(row.date, baby, today, formatter);
}

function shortenNote(row: ImportedRow): PlannedEntry {
  if (!row.note || row.note.length <= MAX_NOTE_LENGTH) return { ...row, isNoteShortened: false };
  // The cut must not leave the first half of a surrogate pair.
  const start = row.note.slice(0, MAX_NOTE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '');
  return { ...row, note: `${start}…`, isNoteShortened: true };
}

function getDuplicateKey({
  date,
  weightKg,
  heightCm,
  headCm,
  note,
}: ImportedRow | Measurement): string {
  return [date, weightKg?.toFixed(6), heightCm?.toFixed(6), headCm?.toFixed(6), note].join('|');
}

/** Each stored measurement cancels one equal entry, so repeats beyond the stored count are new. */
function separateDuplicates(entries: PlannedEntry[], measurements: readonly Measurement[]) {
  const storedCounts = new Map<string, number>();
  for (const key of measurements.map(getDuplicateKey))
    storedCounts.set(key, (storedCounts.get(key) ?? 0) + 1);

  const newEntries: PlannedEntry[] = [];
  const duplicateRows: SkippedRow[] = [];
  for (const entry of entries) {
    const key = getDuplicateKey(entry);
    const storedCount = storedCounts.get(key) ?? 0;
    storedCounts.set(key, storedCount - 1);
    if (storedCount > 0) duplicateRows.push({ line: entry.line, reason: 'Already in the log.' });
    else newEntries.push(entry);
  }
  return { newEntries, duplicateRows };
}

/** Works out what importing `table` would add to `target`, without changing anything. */
export function planImport(
  table: Table,
  roles: readonly ColumnRole[],
  answers: ImportAnswers,
  target: ImportTarget,
): ImportPlan {
  const emptyPlan: ImportPlan = { questions: {}, entries: [], skippedRows: [] };
  const problem = getLayoutProblem(table.headers, roles);
  if (problem) return { ...emptyPlan, problem };

  const { questions, rows, skippedRows, unrelatedRows, isOverLimit } = readRows(
    table,
    roles,
    answers,
  );
  const limitProblem = `Inchling holds up to ${target.formatter.formatNumber(MAX_MEASUREMENTS)} entries, and this file would go past that.`;
  if (isOverLimit) return { ...emptyPlan, problem: limitProblem };
  if (hasOpenQuestion(questions, answers)) return { ...emptyPlan, questions };

  const validRows: ImportedRow[] = [];
  for (const row of rows) {
    const reason = getRowError(row, target);
    if (reason) skippedRows.push({ line: row.line, reason });
    else validRows.push(row);
  }
  const entries = arrangeRows(validRows, !roles.includes('entryNumber')).map(shortenNote);
  const { newEntries, duplicateRows } = separateDuplicates(entries, target.measurements);
  if (newEntries.length > target.capacity)
    return { ...emptyPlan, questions, problem: limitProblem };

  skippedRows.sort((first, second) => first.line - second.line);
  return {
    questions,
    entries: newEntries,
    skippedRows: [...skippedRows, ...duplicateRows, ...unrelatedRows],
  };
}
