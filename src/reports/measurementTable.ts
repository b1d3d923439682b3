import type { SeriesPoint, SeriesRow } from '../growth/series';
import { INDICATORS } from '../growth/types';
import { COLORS } from '../styles/themes';
import { listAges } from '../text/ageText';
import type { Formatter } from '../text/formatter';
import { getIndicatorLabel } from '../text/labels';
import { html, type Html } from './html';
import { describeScore, type ReportInput } from './reportText';

// Styles are inline because mail apps drop style sheets.
const CELL_STYLE = `padding:5px 8px;text-align:left;vertical-align:top;border-top:1px solid ${COLORS.border}`;
const DETAIL_STYLE = `font-size:90%;color:${COLORS.softInk}`;

/** The value, then its percentile with the standard, then its z-score. */
export function listPointLines(point: SeriesPoint | undefined, formatter: Formatter): string[] {
  if (!point) return [];
  const { indicator, value, score } = point;
  const lines = [formatter.formatValue(indicator, value), describeScore(point, formatter)];
  return score.status === 'scored'
    ? [...lines, `z ${formatter.formatSignedNumber(score.z, 2)}`]
    : lines;
}

function renderCell([mainLine, ...details]: string[]): Html {
  const detailLines = details.map((detail) => html`<div style="${DETAIL_STYLE}">${detail}</div>`);
  return html`<td style="${CELL_STYLE}">${mainLine}${detailLines}</td>`;
}

function renderMeasurement(row: SeriesRow, { baby, formatter }: ReportInput): Html {
  const { date, note } = row.measurement;
  const cells = [
    [formatter.formatDate(date)],
    listAges(baby, date),
    ...INDICATORS.map((indicator) => listPointLines(row[indicator], formatter)),
  ];
  const noteStyle = `${DETAIL_STYLE};padding:0 8px 5px;white-space:pre-line;overflow-wrap:anywhere`;
  const noteRow =
    note &&
    html`<tr>
      <td></td>
      <td colspan="5" style="${noteStyle}"><i>${note}</i></td>
    </tr>`;
  return html`<tbody>
    <tr>
      ${cells.map(renderCell)}
    </tr>
    ${noteRow}
  </tbody>`;
}

/** The table of measurements that the mail and the report share. */
export function renderMeasurementTable(rows: readonly SeriesRow[], input: ReportInput): Html {
  const headings = ['Date', 'Age', ...INDICATORS.map((indicator) => getIndicatorLabel(indicator))];
  return html`<table style="width:100%;border-collapse:collapse">
    <thead>
      <tr style="background:${COLORS.tableHead}">
        ${headings.map((heading) => html`<th style="${CELL_STYLE}">${heading}</th>`)}
      </tr>
    </thead>
    ${rows.map((row) => renderMeasurement(row, input))}
  </table>`;
}
