import { detectColumnRoles } from '../../src/csv/columns';
import { planImport } from '../../src/csv/importPlan';
import { parseTable } from '../../src/csv/table';
import { createBaby } from './builders';
import { SI_FORMATTER } from './formatters';

export function planCsv(text: string, { roles = undefined, answers = {}, ...target } = {}) {
  const table = parseTable(text);
  const defaults = {
    baby: createBaby(),
    measurements: [],
    capacity: 20_000,
    today: '2027-01-08',
    formatter: SI_FORMATTER,
  };
  return planImport(table, roles ?? detectColumnRoles(table), answers, { ...defaults, ...target });
}
