import type { CalendarDate } from '../growth/calendarDate';
import { MEASURES } from '../growth/types';
import { MAX_MEASUREMENTS } from '../records/limits';
import { countMeasurements, getMeasurements, type Records } from '../records/records';
import type { Baby } from '../records/schemas';
import { arrangeRows } from './arrangeRows';
import { findCaptionName, type Family } from './babyNames';
import { selectBabyRows } from './babyRows';
import { mapInBatches, scaleProgress, type ReportProgress } from './batches';
import { holdsDates, type Column } from './columns';
import { createLogComparer, type PlannedItem } from './logComparison';
import { CsvFileError, type PlanProblemCode, type SkippedRow } from './problems';
import { findOpenQuestion, Questionnaire, type Answers, type Question } from './questions';
import { createRowExtractor, type RawRow } from './rawRows';
import { createRowReader } from './readRows';
import { inferRowNames } from './rowNames';
import { askSources, groupSources, listSources, type SourceGroup } from './sources';
import { listDistinctCells, type Table } from './table';

/** A full log has this many values, each of which a file may give in two units. */
const MAX_VALUE_COUNT = 2 * MEASURES.length * MAX_MEASUREMENTS;

export interface ImportInput {
  fileName: string;
  table: Table;
  columns: readonly Column[];
  answers: Answers;
}

export interface ImportTarget {
  records: Records;
  /** The baby whose log is open. */
  baby: Baby;
  today: CalendarDate;
}

export interface ImportPlan {
  /** The baby whose log takes the items. */
  baby: Baby;
  questions: Question[];
  problem?: PlanProblemCode;
  /** Empty while there is a problem or an open question. */
  items: PlannedItem[];
  /** Rows that were rejected come before rows that hold no measurement of this baby. */
  skippedRows: SkippedRow[];
  /** A cell of each column, from the rows that hold this baby's values if any are known. */
  examples: (string | undefined)[];
}

async function extractRows(
  table: Table,
  columns: readonly Column[],
  groups: SourceGroup[],
  reportProgress: ReportProgress,
) {
  const extractRow = createRowExtractor(columns, groups);
  const rawRows: RawRow[] = [];
  const unrelatedRows: SkippedRow[] = [];
  let valueCount = 0;
  await mapInBatches(
    table.rows,
    (row) => {
      const result = extractRow(row);
      if ('problems' in result) {
        unrelatedRows.push(result);
        return;
      }
      rawRows.push(...result);
      for (const { valueCells } of result) valueCount += valueCells.length;
      if (valueCount > MAX_VALUE_COUNT) throw new CsvFileError('tooManyRows', row.line);
    },
    reportProgress,
  );
  return { rawRows, unrelatedRows };
}

function listExamples({ headers, rows }: Table, rawRows: RawRow[]) {
  const lines = new Set(rawRows.map(({ line }) => line));
  const exampleRows = rows.filter(({ line }) => lines.has(line));
  return headers.map((_, index) => listDistinctCells(exampleRows, index, 1)[0]);
}

/** Works out what an import would add, without changing anything. Throws `CsvFileError`. */
export async function planImport(
  { fileName, table, columns, answers }: ImportInput,
  target: ImportTarget,
  reportProgress: ReportProgress,
): Promise<ImportPlan> {
  const { records, today } = target;
  const questionnaire = new Questionnaire(answers);
  const emptyPlan: ImportPlan = {
    baby: target.baby,
    questions: questionnaire.questions,
    items: [],
    skippedRows: [],
    examples: columns.map(({ sample }) => sample[0]),
  };
  const allSources = listSources(table, columns);
  if (!columns.some(holdsDates)) return { ...emptyPlan, problem: 'noDateColumn' };
  if (allSources.length === 0) return { ...emptyPlan, problem: 'noMeasureColumn' };

  const sources = askSources(allSources, questionnaire);
  const groups = groupSources(sources, columns, questionnaire);
  const { rawRows, unrelatedRows } = await extractRows(
    table,
    columns,
    groups,
    scaleProgress(reportProgress, 0, 0.4),
  );

  const otherBabies = records.babies.filter(({ id }) => id !== target.baby.id);
  const family: Family = [target.baby, ...otherBabies];
  const { baby, ownRows, otherRows } = selectBabyRows(
    inferRowNames(rawRows, [...table.titleRows, ...table.rows], family),
    findCaptionName(
      fileName,
      table.titleRows,
      sources.map(({ name }) => name),
      family,
    ),
    family,
    questionnaire,
  );
  const readRow = createRowReader(ownRows, sources, baby, today, questionnaire);
  const plan = {
    ...emptyPlan,
    baby,
    examples: ownRows.length > 0 ? listExamples(table, ownRows) : emptyPlan.examples,
  };
  if (findOpenQuestion(plan.questions)) return plan;

  const readings = await mapInBatches(ownRows, readRow, scaleProgress(reportProgress, 0.4, 0.8));
  const shouldMerge = !columns.some(({ role }) => role === 'measurementNumber');
  const comparisons = await mapInBatches(
    arrangeRows(
      readings.filter((reading) => 'date' in reading),
      shouldMerge,
    ),
    createLogComparer(getMeasurements(records, baby.id)),
    scaleProgress(reportProgress, 0.8, 1),
  );
  const items = comparisons.filter((comparison) => 'row' in comparison);
  const newCount = items.filter((item) => !item.completedId && !item.conflictingValues).length;
  if (countMeasurements(records) + newCount > MAX_MEASUREMENTS)
    return { ...plan, problem: 'tooManyMeasurements' };

  const skippedRows = [
    ...readings.filter((reading) => !('date' in reading)),
    ...comparisons.filter((comparison) => 'problems' in comparison),
    ...otherRows.map(({ line, babyName }): SkippedRow => ({
      line,
      problems: [{ code: 'otherBaby', text: babyName }],
    })),
    ...unrelatedRows,
  ];
  return { ...plan, items, skippedRows };
}
