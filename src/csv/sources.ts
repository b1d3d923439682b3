import { MEASURES, type Measure } from '../growth/types';
import {
  filterByRole,
  findDateColumn,
  hasTablePerDateColumn,
  holdsDates,
  isMeasureRole,
  isSeparator,
  type Column,
} from './columns';
import {
  ALL_OPTION,
  EACH_TABLE_OPTION,
  NONE_OPTION,
  type Questionnaire,
  type QuestionOption,
} from './questions';
import { listDistinctCells, type Table } from './table';
import { UNITS, type Unit } from './units';
import {
  findMeasure,
  getQualifier,
  HUCKLEBERRY_MEASURES,
  listNamedUnits,
  normalizeWords,
} from './vocabulary';

const MAX_TYPE_COUNT = 200;

/** Where one series of values stands: a measure's column, or a value column in the rows of one type. */
export interface ValueSource {
  id: string;
  measure: Measure;
  /** The header or type cell that names the measure, as written. */
  name: string;
  column: Column;
  /** The column of ounces or inches that completes `column`. */
  minorColumn?: Column;
  /** Only the rows that have `name` in this column belong to the source. */
  typeColumn?: Column;
  unitColumn?: Column;
  /** The units that the header or the type names. */
  units: Unit[];
}

/** A column of dates or ages, and the values that it dates. */
export interface SourceGroup {
  dateColumn: Column;
  sources: ValueSource[];
}

function findUnitColumn(
  columns: readonly Column[],
  { index }: Column,
  measure: Measure,
): Column | undefined {
  const unitColumns = filterByRole(columns, 'unit');
  const sharedColumns = unitColumns.filter(({ label }) => !findMeasure(label));
  return (
    unitColumns.find(({ label }) => findMeasure(label) === measure) ??
    sharedColumns.find((column) => column.index > index) ??
    sharedColumns[0]
  );
}

function findMinorColumn(
  columns: readonly Column[],
  { index, label, role }: Column,
): Column | undefined {
  const [unit] = listNamedUnits(label);
  const [right, left] = [columns[index + 1], columns[index - 1]].map((column) =>
    column?.role === role ? column : undefined,
  );
  if (!unit) return right && /^(oz|ounces|in|inches)?$/.test(right.label) ? right : undefined;
  const { minorUnit } = UNITS[unit];
  if (!minorUnit) return undefined;
  if (right?.label === '') return right;
  return [right, left].find((column) => column && listNamedUnits(column.label)[0] === minorUnit);
}

function listColumnSources(columns: readonly Column[]): ValueSource[] {
  const sources = columns.flatMap((column) => {
    const { index, header, label, role: measure } = column;
    if (!isMeasureRole(measure)) return [];
    return {
      id: String(index),
      measure,
      name: header,
      column,
      minorColumn: findMinorColumn(columns, column),
      unitColumn: findUnitColumn(columns, column, measure),
      units: listNamedUnits(label, measure),
    };
  });
  return sources.filter(
    (source) =>
      source.minorColumn || !sources.some(({ minorColumn }) => minorColumn === source.column),
  );
}

function listRowSources(
  { rows }: Table,
  columns: readonly Column[],
  column: Column,
): ValueSource[] {
  return filterByRole(columns, 'type').flatMap((typeColumn) =>
    listDistinctCells(rows, typeColumn.index, MAX_TYPE_COUNT).flatMap((name) => {
      const label = normalizeWords(name);
      const measure = findMeasure(label);
      if (!measure) return [];
      const typeUnits = listNamedUnits(label, measure);
      return {
        id: `${column.index}:${typeColumn.index}:${name}`,
        measure,
        name,
        column,
        typeColumn,
        unitColumn: findUnitColumn(columns, column, measure),
        units: typeUnits.length > 0 ? typeUnits : listNamedUnits(column.label, measure),
      };
    }),
  );
}

export function listSources(table: Table, columns: readonly Column[]): ValueSource[] {
  return [
    ...listColumnSources(columns),
    ...filterByRole(columns, 'value').flatMap((column) => listRowSources(table, columns, column)),
  ];
}

function getSourceQualifier({ name }: ValueSource): string {
  const label = normalizeWords(name);
  return HUCKLEBERRY_MEASURES.has(label) ? '' : getQualifier(label);
}

/** "Weight (kg)" and "Weight (lb)" are one series. "Ava weight" and "Mia weight" may be two. */
function areOneSeries(sources: ValueSource[]): boolean {
  const qualifiers = new Set(sources.map(getSourceQualifier));
  const hasRepeatedName = sources.some((first) =>
    sources.some((second) => first.name === second.name && first.column !== second.column),
  );
  return qualifiers.size <= 1 && !hasRepeatedName;
}

/** Asks which source to read wherever one may hold another baby's values, or no measure at all. */
export function askSources(allSources: ValueSource[], questionnaire: Questionnaire): ValueSource[] {
  const hasSeveralQualifiers = new Set(allSources.map(getSourceQualifier).filter(Boolean)).size > 1;
  // A type such as "Weight rank" may be no measure, and "Mia length" beside "Ava weight" another baby's.
  const isDoubtful = (source: ValueSource) =>
    getSourceQualifier(source) !== '' && (source.typeColumn !== undefined || hasSeveralQualifiers);

  return MEASURES.flatMap((measure) => {
    const sources = allSources.filter((source) => source.measure === measure);
    if (areOneSeries(sources) && !sources.some(isDoubtful)) return sources;
    const options: QuestionOption[] = sources.map(({ id, name, column }) => ({
      value: id,
      text: name,
      columnIndex: column.index,
    }));
    if (sources.length > 1) options.push(ALL_OPTION);
    const answer = questionnaire.askQuestion(
      { kind: 'source', measure },
      [...options, NONE_OPTION],
      { scope: measure },
    );
    return answer === ALL_OPTION.value ? sources : sources.filter(({ id }) => id === answer);
  });
}

/** Asks whether one column dates all `sources`, or each table has its own. */
export function groupSources(
  sources: ValueSource[],
  columns: readonly Column[],
  questionnaire: Questionnaire,
): SourceGroup[] {
  const dateColumns = columns.filter(holdsDates);
  if (dateColumns.length === 1) return dateColumns.map((dateColumn) => ({ dateColumn, sources }));

  const options: QuestionOption[] = dateColumns.map(({ index, header }) => ({
    value: String(index),
    text: header,
    columnIndex: index,
  }));
  const mayBeTables = hasTablePerDateColumn(columns);
  if (mayBeTables) options.push(EACH_TABLE_OPTION);
  const looksLikeTables =
    columns.slice(dateColumns[0]?.index, dateColumns.at(-1)?.index).some(isSeparator) ||
    dateColumns.every(({ label }) => label === dateColumns[0]?.label);
  const answer = questionnaire.askQuestion({ kind: 'dateColumn' }, options, {
    suggestion: mayBeTables && looksLikeTables ? EACH_TABLE_OPTION.value : undefined,
  });

  const isDatedBy = ({ column }: ValueSource, dateColumn: Column) =>
    answer === EACH_TABLE_OPTION.value
      ? findDateColumn(columns, column.index) === dateColumn
      : answer === String(dateColumn.index);
  return dateColumns
    .map((dateColumn) => ({
      dateColumn,
      sources: sources.filter((source) => isDatedBy(source, dateColumn)),
    }))
    .filter((group) => group.sources.length > 0);
}
