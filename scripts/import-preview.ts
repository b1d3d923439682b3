/**
 * Prints the measurements that the app would import from a CSV file, as `date,heightCm,weightKg,headCm`.
 * A column without a unit takes the one that fits the baby's age, or else kg or cm. Assumptions and
 * skipped rows go to standard error. Exits with 1 where the app would ask any other question,
 * refuse the file or find nothing to import.
 */
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { readFileText } from '../src/controllers/incomingFile';
import { AGE_UNITS } from '../src/csv/ageCell';
import { ignoreProgress } from '../src/csv/batches';
import { detectColumns } from '../src/csv/detectColumns';
import { planImport, type ImportPlan, type ImportTarget } from '../src/csv/importPlan';
import {
  CsvFileError,
  type FileProblemCode,
  type PlanProblemCode,
  type RowProblem,
} from '../src/csv/problems';
import { findOpenQuestion, type Question, type QuestionTopic } from '../src/csv/questions';
import { parseTable } from '../src/csv/table';
import { truncateText } from '../src/csv/truncateText';
import { toCalendarDate } from '../src/growth/calendarDate';
import { AppError } from '../src/records/errors';
import { MAX_FILE_MEGABYTES } from '../src/records/limits';
import { EMPTY_RECORDS } from '../src/records/records';
import { CalendarDateSchema, type Baby } from '../src/records/schemas';

const USAGE = `Usage: npm run -s import-preview -- FILE [--birth-date YYYY-MM-DD] [--age-unit ${AGE_UNITS.join('|')}]`;
const MAX_QUOTE_LENGTH = 40;
/** Without `--birth-date`, no date is too early. */
const EARLIEST_BIRTH_DATE = '1900-01-01';

const OptionsSchema = v.object({
  filePath: v.string(USAGE),
  birthDate: v.optional(CalendarDateSchema),
  ageUnit: v.optional(v.picklist(AGE_UNITS, USAGE)),
});

const MESSAGES: Record<
  FileProblemCode | PlanProblemCode | RowProblem['code'] | QuestionTopic['kind'],
  string
> = {
  noTable: 'No table of dates or ages and values was found',
  unclosedQuote: 'A quotation mark is not closed',
  secondTable: 'A second table starts here; save each table as its own file',
  tooManyColumns: 'The row has too many columns',
  tooManyRows: 'The file has too many rows',
  noDateColumn: 'No column holds dates such as 2026-03-16, or ages',
  noMeasureColumn: 'No column holds a weight, height or head size',
  tooManyMeasurements: 'The file holds more measurements than the app stores',
  noValues: 'No weight, height or head size',
  splitCell: 'An unquoted delimiter splits a number or a note',
  alreadyLogged: 'Already in the log',
  otherType: 'Not a measure',
  otherBaby: 'Another baby',
  invalidDate: 'Invalid date',
  invalidAge: 'Invalid age',
  dateOutOfRange: 'Date before birth or in the future',
  invalidValue: 'Unreadable value',
  incompletePair: 'Half of a pair of columns is empty',
  conflictingColumns: 'Columns of one measure disagree',
  valueOutOfRange: 'Value out of range',
  babyName: 'Which baby is to be imported',
  targetBaby: 'Which log takes the rows',
  dateColumn: 'Which column holds the date of the measurement',
  source: 'Which column or type is to be imported',
  dateOrder: 'Does the day or the month come first',
  ageUnit: 'Which unit (--age-unit) is used',
  unit: 'Which unit is used',
  poundNotation: 'Are the decimals ounces',
};

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'birth-date': { type: 'string' }, 'age-unit': { type: 'string' } },
  });
  return v.parse(OptionsSchema, {
    filePath: positionals[0],
    birthDate: values['birth-date'],
    ageUnit: values['age-unit'],
  });
}

function createTarget(birthDate: string): ImportTarget {
  const now = new Date();
  const createdAt = now.toISOString();
  const baby: Baby = {
    id: 'baby',
    name: '',
    sex: 'female',
    birthDate,
    theme: 'pink',
    createdAt,
    updatedAt: createdAt,
  };
  return { baby, records: { ...EMPTY_RECORDS, babies: [baby] }, today: toCalendarDate(now) };
}

function describeQuestion({ topic, options }: Question): string {
  return 'example' in topic
    ? `Line ${topic.line}: ${MESSAGES[topic.kind]} in "${topic.example}"?`
    : `${MESSAGES[topic.kind]}: ${options.flatMap(({ text }) => text ?? []).join(', ')}?`;
}

function describeRowProblem(problem: RowProblem): string {
  const message = MESSAGES[problem.code];
  return 'text' in problem
    ? `${message}: "${truncateText(problem.text, MAX_QUOTE_LENGTH)}"`
    : message;
}

function describeError(error: Error): string {
  if (error instanceof CsvFileError) return `Line ${error.line}: ${MESSAGES[error.code]}`;
  if (!(error instanceof AppError)) return error.message;
  return error.code === 'fileTooLarge'
    ? `The file is larger than ${MAX_FILE_MEGABYTES} MB`
    : 'The file is not UTF-8 text; save it as CSV UTF-8';
}

async function planFile({
  filePath,
  birthDate,
  ageUnit,
}: v.InferOutput<typeof OptionsSchema>): Promise<ImportPlan> {
  const file = {
    name: basename(filePath),
    size: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  };
  const table = await parseTable(await readFileText(file, 'notUtf8Csv'), ignoreProgress);
  const columns = detectColumns(table, []);
  if (!birthDate && columns.some(({ role }) => role === 'age'))
    throw new Error('The file has ages in place of dates, and needs --birth-date');

  const target = createTarget(birthDate ?? EARLIEST_BIRTH_DATE);
  const input = {
    fileName: file.name,
    table,
    columns,
    answers: { targetBaby: target.baby.id, ageUnit },
  };
  const plan = await planImport(input, target, ignoreProgress);
  const unitAnswers = plan.questions.flatMap(({ id, topic, answer }) =>
    topic.kind === 'unit' && !answer ? [[id, topic.measure === 'weight' ? 'kg' : 'cm']] : [],
  );
  if (unitAnswers.length === 0) return plan;
  return planImport(
    { ...input, answers: { ...input.answers, ...Object.fromEntries(unitAnswers) } },
    target,
    ignoreProgress,
  );
}

async function printPreview(): Promise<void> {
  const { problem, questions, items, skippedRows } = await planFile(parseOptions());
  if (problem) throw new Error(MESSAGES[problem]);
  const openQuestion = findOpenQuestion(questions);
  if (openQuestion) throw new Error(describeQuestion(openQuestion));

  for (const question of questions)
    if ('example' in question.topic)
      console.error(`${describeQuestion(question)} Assumed: ${question.answer}`);
  for (const { line, problems } of skippedRows)
    console.error(`Line ${line} skipped: ${problems.map(describeRowProblem).join('; ')}`);
  if (items.length === 0) throw new Error('No measurements to import');

  console.log('date,heightCm,weightKg,headCm');
  for (const { row } of items) {
    for (const rowProblem of row.problems)
      console.error(`Line ${row.line}, value skipped: ${describeRowProblem(rowProblem)}`);
    console.log(
      [row.date, row.heightCm?.toFixed(3), row.weightKg?.toFixed(4), row.headCm?.toFixed(3)].join(
        ',',
      ),
    );
  }
}

printPreview().catch((error: Error) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
