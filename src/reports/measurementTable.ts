import { t } from '@lingui/core/macro';
import { SeriesPoint, type SeriesRow } from '../growth/series';
import { THEMES } from '../styles/themes';
import { listAges } from '../text/ageText';
import { getIndicatorLabel } from '../text/labels';
import { describeScore } from '../text/standardText';
import { css, html, type Html } from './html';
import { listLoggedIndicators, listValueTexts, type ReportInput } from './reportText';

// Styles are inline because mail apps drop style sheets.
const { border, softInk, tableHead } = THEMES.blue;
const CELL_STYLE = css`
  padding: 4px 6px;
  text-align: left;
  vertical-align: top;
  border-top: 1px solid ${border};
`;
const DETAIL_STYLE = css`
  font-size: 90%;
  color: ${softInk};
`;
const NOTE_STYLE = css`
  ${DETAIL_STYLE} padding: 0 6px 4px;
  overflow-wrap: anywhere;
`;

/** One measurement as text. Each cell is a main line followed by detail lines. */
export interface MeasurementText {
  cells: string[][];
  note: string | undefined;
}

/** The value, then its percentile with the standard and z-score. */
function listPointLines(point: SeriesPoint | undefined, { formatter }: ReportInput): string[] {
  if (!point) return [];
  const { indicator, value, score } = point;
  const percentile = describeScore(score, formatter);
  const z = score.status === 'scored' && formatter.formatSignedNumber(score.z, 2);
  return [
    ...listValueTexts(indicator, value, formatter),
    z ? t`${percentile}, z\u00a0${z}` : percentile,
  ];
}

export function describeMeasurement(row: SeriesRow, input: ReportInput): MeasurementText {
  const { date, note } = row.measurement;
  const cells = [
    [input.formatter.formatDate(date)],
    listAges(input.baby, date),
    ...listLoggedIndicators(input).map((indicator) => listPointLines(row[indicator], input)),
  ];
  return { cells, note };
}

export function renderCell([mainLine, ...details]: readonly (string | Html)[]): Html {
  const detailLines = details.map((detail) => html`<div style="${DETAIL_STYLE}">${detail}</div>`);
  return html`<td style="${CELL_STYLE}">${mainLine}${detailLines}</td>`;
}

export function renderTable(headings: readonly string[], rows: readonly Html[]): Html {
  return html`<table style="width:100%;border-collapse:collapse">
    <thead>
      <tr style="background:${tableHead}">
        ${headings.map((heading) => html`<th style="${CELL_STYLE}">${heading}</th>`)}
      </tr>
    </thead>
    ${rows}
  </table>`;
}

function renderMeasurement({ cells, note }: MeasurementText): Html {
  const noteRow =
    note &&
    html`<tr>
      <td></td>
      <td colspan="${cells.length - 1}" style="${NOTE_STYLE}"><i>${note}</i></td>
    </tr>`;
  return html`<tbody>
    <tr>
      ${cells.map(renderCell)}
    </tr>
    ${noteRow}
  </tbody>`;
}

/** The table of measurements that the mail and the report share. */
export function renderMeasurementTable(
  measurements: readonly MeasurementText[],
  input: ReportInput,
): Html {
  const headings = [t`Measured`, t`Age`, ...listLoggedIndicators(input).map(getIndicatorLabel)];
  return renderTable(headings, measurements.map(renderMeasurement));
}
