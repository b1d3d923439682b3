import type { SeriesRow } from '../growth/series';
import { INDICATORS } from '../growth/types';
import { listAges } from '../text/ageText';
import { getIndicatorLabel } from '../text/labels';
import { html } from './html';
import { renderMeasurementTable } from './measurementTable';
import { describeBirth, describeScore, REPORT_FOOTNOTE, type ReportInput } from './reportText';

/** Android passes the body in an intent, whose size is limited. */
const MAX_BODY_MEASUREMENTS = 100;

function listIntroLines(input: ReportInput): string[] {
  const isTruncated = input.series.rows.length > MAX_BODY_MEASUREMENTS;
  const scope = isTruncated
    ? [`These are the latest ${MAX_BODY_MEASUREMENTS} entries. The attached CSV has all of them.`]
    : [];
  return [`${input.baby.name}. ${describeBirth(input)}.`, ...scope];
}

export function createHtmlBody(input: ReportInput): string {
  const intro = listIntroLines(input).map((line) => html`<p>${line}</p>`);
  const table = renderMeasurementTable(input.series.rows.slice(-MAX_BODY_MEASUREMENTS), input);
  return html`${intro}${table}
    <p>${REPORT_FOOTNOTE}</p>`.markup;
}

function formatMeasurementBlock(row: SeriesRow, { baby, formatter }: ReportInput): string {
  const { date, note } = row.measurement;
  const valueLines = INDICATORS.flatMap((indicator) => row[indicator] ?? []).map(
    (point) =>
      `${getIndicatorLabel(point.indicator)}: ${formatter.formatValue(point.indicator, point.value)} (${describeScore(point, formatter)})`,
  );
  const heading = [formatter.formatDate(date), ...listAges(baby, date)].join(' · ');
  return [heading, ...valueLines, ...(note ? [`Note: ${note}`] : [])].join('\n  ');
}

/** One block for each measurement, because columns do not align in a proportional font. */
export function createPlainBody(input: ReportInput): string {
  const blocks = input.series.rows
    .slice(-MAX_BODY_MEASUREMENTS)
    .map((row) => formatMeasurementBlock(row, input));
  return [...listIntroLines(input), ...blocks, REPORT_FOOTNOTE].join('\n\n');
}
