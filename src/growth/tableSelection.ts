import { DAYS_PER_YEAR } from './age';
import { isInInterval, type Interval } from './interval';
import { findTable, listTables, type ReferenceTable } from './referenceTables';
import { isIndicator, type ChartType, type Standard, type StandardChoice } from './types';

interface StandardRule {
  standard: Standard;
  /** The standard is skipped at a younger scoring age, even where it has a table. */
  minAgeDays?: number;
}

/** The first standard that covers an age scores it, so WHO takes over on the due date. */
const RULES: Record<StandardChoice, StandardRule[]> = {
  auto: [
    { standard: 'CDC', minAgeDays: 2 * DAYS_PER_YEAR },
    { standard: 'WHO' },
    { standard: 'INTERGROWTH' },
  ],
  WHO: [{ standard: 'WHO' }, { standard: 'INTERGROWTH' }],
  'WHO+2007': [{ standard: 'WHO' }, { standard: 'WHO2007' }, { standard: 'INTERGROWTH' }],
  CDC: [{ standard: 'CDC' }],
};

/** The scoring ages over which a choice uses one table. */
export interface TableSpan extends Interval {
  table: ReferenceTable;
}

export function applyWho2007Setting(choice: StandardChoice, usesWho2007: boolean): StandardChoice {
  return choice === 'WHO' && usesWho2007 ? 'WHO+2007' : choice;
}

export function listChoiceStandards(choice: StandardChoice): Standard[] {
  return RULES[choice].map(({ standard }) => standard);
}

/** Only WHO has tables by height, so they apply under every choice. */
function getRules(choice: StandardChoice, chartType: ChartType): StandardRule[] {
  return isIndicator(chartType) ? RULES[choice] : RULES.WHO;
}

/** Picks the table for a scoring age. Scores, trend, chart, Standards and report all rest on it. */
export function selectTable(
  choice: StandardChoice,
  chartType: ChartType,
  ageDays: number,
): ReferenceTable | undefined {
  for (const { standard, minAgeDays = -Infinity } of getRules(choice, chartType)) {
    const table = findTable(standard, chartType);
    if (table && ageDays >= minAgeDays && isInInterval(ageDays, table.ageCoverage)) return table;
  }
  return undefined;
}

/** Lists what `selectTable` picks over all ages, youngest first. */
export function listTableSpans(choice: StandardChoice, chartType: ChartType): TableSpan[] {
  const boundaries = new Set([
    ...listTables(chartType).flatMap(({ ageCoverage }) => [ageCoverage.start, ageCoverage.end]),
    ...getRules(choice, chartType).flatMap(({ minAgeDays }) => minAgeDays ?? []),
  ]);
  const ages = [...boundaries].sort((first, second) => first - second);

  const spans: TableSpan[] = [];
  ages.forEach((start, index) => {
    const end = ages[index + 1];
    if (end === undefined) return;
    const table = selectTable(choice, chartType, (start + end) / 2);
    const previousSpan = spans.at(-1);
    if (previousSpan && previousSpan.table === table) previousSpan.end = end;
    else if (table) spans.push({ table, start, end });
  });
  return spans;
}

/** Like `selectTable`, but an uncovered age gets the first table after it, or else the last. */
export function selectNearestTable(
  choice: StandardChoice,
  chartType: ChartType,
  ageDays: number,
): ReferenceTable {
  const table = selectTable(choice, chartType, ageDays);
  if (table) return table;
  const spans = listTableSpans(choice, chartType);
  const span = spans.find(({ start }) => start > ageDays) ?? spans.at(-1);
  if (!span) throw new RangeError(`choice ${choice} has no table for chartType ${chartType}`);
  return span.table;
}
