import { t } from '@lingui/core/macro';
import type { CalendarDate } from '../growth/calendarDate';
import { computeRate } from '../growth/rate';
import type { Score } from '../growth/score';
import { SeriesPoint } from '../growth/series';
import { INDICATORS, type ChartType } from '../growth/types';
import { getTableCoordinates, scoreWeightForHeight } from '../growth/weightForHeight';
import { listAges } from '../text/ageText';
import { describeChangeWithInterval, describeRate } from '../text/changeText';
import type { Formatter } from '../text/formatter';
import { getChartTypeLabel } from '../text/labels';
import { getStandardName } from '../text/standardText';
import { html, type Html } from './html';
import { renderCell, renderTable } from './measurementTable';
import { formatInBothUnits, listValueTexts, type ReportInput } from './reportText';

function listGainLines(point: SeriesPoint, formatter: Formatter): string[] {
  const rate = computeRate(point);
  const baseline = rate?.baseline ?? point.previous;
  if (!baseline) return [];
  return [
    ...formatInBothUnits(formatter, (each) =>
      rate ? describeRate(rate, each) : describeChangeWithInterval(point, each),
    ),
    t`since ${{ date: formatter.formatDate(baseline.date) }}`,
  ];
}

interface LatestValue {
  chartType: ChartType;
  valueLines: string[];
  date: CalendarDate;
  score: Score;
  gainLines: string[];
}

function getLatestWeightForHeight({ series, formatter }: ReportInput): LatestValue | undefined {
  const point = series.points.bmi.at(-1);
  const weightForHeight = point && scoreWeightForHeight(point);
  if (!point || !weightForHeight) return undefined;
  const { x, value } = getTableCoordinates(point, 'height');
  const valueLines = formatInBothUnits(
    formatter,
    (each) =>
      t`${{ weight: each.formatValue('weight', value) }} at ${{ height: each.formatValue('height', x) }}`,
  );
  const { table, score } = weightForHeight;
  return { chartType: table.chartType, valueLines, date: point.date, score, gainLines: [] };
}

function listLatestValues(input: ReportInput): LatestValue[] {
  const { series, formatter } = input;
  const values = INDICATORS.flatMap((indicator) => series.points[indicator].slice(-1)).map(
    (point): LatestValue => ({
      chartType: point.indicator,
      valueLines: listValueTexts(point.indicator, point.value, formatter),
      date: point.date,
      score: point.score,
      gainLines: listGainLines(point, formatter),
    }),
  );
  return values.concat(getLatestWeightForHeight(input) ?? []);
}

function renderLatestValue(
  { chartType, valueLines, date, score, gainLines }: LatestValue,
  { baby, formatter }: ReportInput,
): Html {
  const [metricValue, ...otherValues] = valueLines;
  const percentile = formatter.formatScore(score);
  const isScored = score.status === 'scored';
  const cells = [
    [html`<b>${getChartTypeLabel(chartType)}</b>`],
    [html`<b>${metricValue}</b>`, ...otherValues],
    isScored ? [html`<b>${percentile}</b>`, getStandardName(score.standard)] : [percentile],
    isScored ? [formatter.formatSignedNumber(score.z, 2)] : [],
    [formatter.formatDate(date)],
    listAges(baby, date),
    gainLines,
  ];
  return html`<tr>
    ${cells.map(renderCell)}
  </tr>`;
}

export function renderLatestValuesTable(input: ReportInput): Html {
  return renderTable(
    [t`Measure`, t`Value`, t`Percentile`, t`Z-score`, t`Measured`, t`Age then`, t`Gain`],
    listLatestValues(input).map((value) => renderLatestValue(value, input)),
  );
}
