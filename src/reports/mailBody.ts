import { t } from '@lingui/core/macro';
import type { SeriesRow } from '../growth/series';
import { INDICATORS } from '../growth/types';
import { listAges } from '../text/ageText';
import { getIndicatorLabel } from '../text/labels';
import { describeScore } from '../text/standardText';
import { html } from './html';
import { describeMeasurement, renderMeasurementTable } from './measurementTable';
import { createFootnote, describeBirth, listValueTexts, type ReportInput } from './reportText';

/** Android passes the body in an intent, whose size is limited. */
const MAX_BODY_MEASUREMENTS = 100;

function listIntroLines(input: ReportInput): string[] {
  const isTruncated = input.series.rows.length > MAX_BODY_MEASUREMENTS;
  const scope = isTruncated
    ? [
        t`These are the latest ${{ count: MAX_BODY_MEASUREMENTS }} entries. The attached CSV has all of them.`,
      ]
    : [];
  return [describeBirth(input), ...scope];
}

export function createHtmlBody(input: ReportInput): string {
  const intro = listIntroLines(input).map((line) => html`<p>${line}</p>`);
  const measurements = input.series.rows
    .slice(-MAX_BODY_MEASUREMENTS)
    .map((row) => describeMeasurement(row, input));
  return html`${intro}${renderMeasurementTable(measurements, input)}
    <p>${createFootnote(input)}</p>`.markup;
}

function formatMeasurementBlock(row: SeriesRow, { baby, formatter }: ReportInput): string {
  const { date, note } = row.measurement;
  const valueLines = INDICATORS.flatMap((indicator) => row[indicator] ?? []).map(
    ({ indicator, value, score }) => {
      const measure = getIndicatorLabel(indicator);
      const values = listValueTexts(indicator, value, formatter).join(' · ');
      return t`${measure}: ${values} (${{ percentile: describeScore(score, formatter) }})`;
    },
  );
  const heading = [formatter.formatDate(date), ...listAges(baby, date)].join(' · ');
  return [heading, ...valueLines, ...(note ? [t`Note: ${note}`] : [])].join('\n  ');
}

/** One block for each measurement, because columns do not align in a proportional font. */
export function createPlainBody(input: ReportInput): string {
  const blocks = input.series.rows
    .slice(-MAX_BODY_MEASUREMENTS)
    .map((row) => formatMeasurementBlock(row, input));
  return [...listIntroLines(input), ...blocks, createFootnote(input)].join('\n\n');
}
