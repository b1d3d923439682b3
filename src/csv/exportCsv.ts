import Papa from 'papaparse';
import { getCorrectionDays } from '../growth/age';
import { countDaysBetween } from '../growth/calendarDate';
import type { GrowthSeries, SeriesPoint } from '../growth/series';
import { INDICATORS, MEASURES, type UnitSystem } from '../growth/types';
import { convertFromSi, roundToDecimals, UNIT_SYMBOLS } from '../growth/units';
import { escapeFormula } from './formulaEscape';

/** Part of the file format, so never translated. */
const COLUMN_NAMES = { weight: 'Weight', height: 'Height', head: 'Head', bmi: 'BMI' };

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

function getCellValue(point: SeriesPoint | undefined, units: UnitSystem): number | undefined {
  if (!point || units === 'SI') return point?.value;
  return roundToDecimals(convertFromSi(point.indicator, point.value, units), 8);
}

function listScoreCells(point: SeriesPoint | undefined): (number | string)[] {
  const score = point?.score;
  return score?.status === 'scored'
    ? [roundToDecimals(score.percentile, 6), score.standard]
    : ['', ''];
}

/** The stored SI values are always included; US units add their own columns before them. */
export function createCsv(
  { rows, context: { baby } }: GrowthSeries,
  units: UnitSystem,
  babyName: string,
): string {
  const unitSystems: UnitSystem[] = units === 'US' ? ['US', 'SI'] : ['SI'];
  const valueColumns = unitSystems.flatMap((system) =>
    MEASURES.map((measure) => ({ system, measure })),
  );
  const hasCorrection = getCorrectionDays(baby) > 0;
  const fields = [
    'Date',
    'Age (days)',
    ...(hasCorrection ? ['Corrected age (days)'] : []),
    ...valueColumns.map(
      ({ system, measure }) => `${COLUMN_NAMES[measure]} (${UNIT_SYMBOLS[system][measure]})`,
    ),
    'BMI',
    ...INDICATORS.map((indicator) => COLUMN_NAMES[indicator]).flatMap((label) => [
      `${label} percentile`,
      `${label} standard`,
    ]),
    'Note',
    'Inchling entry',
    'Name',
  ];
  const data = rows.map((row, rowIndex) => {
    const age = (row.weight ?? row.height ?? row.head)?.age;
    return [
      row.measurement.date,
      countDaysBetween(baby.birthDate, row.measurement.date),
      ...(hasCorrection ? [age?.isCorrected ? age.days : ''] : []),
      ...valueColumns.map(({ system, measure }) => getCellValue(row[measure], system)),
      row.bmi && roundToDecimals(row.bmi.value, 6),
      ...INDICATORS.flatMap((indicator) => listScoreCells(row[indicator])),
      escapeFormula(row.measurement.note ?? ''),
      rowIndex + 1,
      escapeFormula(babyName),
    ];
  });
  // Texts are always quoted, for spreadsheets that also split on semicolons or spaces.
  const quotes = fields.map((field) => field === 'Note' || field === 'Name');
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields, data }, { quotes })}\r\n`;
}
