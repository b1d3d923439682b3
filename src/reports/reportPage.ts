import { getInitialWindow } from '../chart/ageWindow';
import { computeChartGeometry, type ChartGeometry, type Size } from '../chart/geometry';
import { buildChartModel, buildComplementModel, getDefaultStandard } from '../chart/model';
import { getScoringAge } from '../growth/age';
import { getCoverage } from '../growth/reference';
import { INDICATORS, type Indicator } from '../growth/types';
import { UNIT_SYMBOLS } from '../growth/units';
import { THEMES, type Theme } from '../styles/themes';
import { listAges } from '../text/ageText';
import { getIndicatorLabel } from '../text/labels';
import { renderChartSvg } from './chartSvg';
import { Html, html } from './html';
import { listPointLines, renderMeasurementTable } from './measurementTable';
import { describeBirth, REPORT_FOOTNOTE, type ReportInput } from './reportText';

const CHART_SIZE = { width: 350, height: 280 };

function createStyleSheet(theme: Theme): Html {
  return new Html(`
    @page { margin: 14mm; }
    body { margin: 0; font: 11px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${theme.ink}; -webkit-print-color-adjust: exact; }
    header { padding: 14px 18px; border-radius: 12px; background: ${theme.headerEnd}; font-size: 12px; }
    h1 { margin: 0; font-size: 24px; overflow-wrap: anywhere; }
    h2 { margin: 14px 0 6px; font-size: 10px; letter-spacing: 1.5px; text-transform: uppercase; color: ${theme.primary}; }
    .grid { display: grid; gap: 8px; }
    .values { grid-template-columns: repeat(4, 1fr); }
    .charts { grid-template-columns: repeat(2, 1fr); }
    .card { padding: 8px 10px; border: 1px solid ${theme.border}; border-radius: 10px; }
    .value { font-size: 17px; font-weight: bold; }
    .detail { color: ${theme.softInk}; }
    .card, tbody { break-inside: avoid; }
    .new-page { page-break-before: always; }
    svg { display: block; width: 100%; }
  `);
}

/** Lays out all points of `indicator` on the default standard, as the Chart tab first shows them. */
export function computeExportGeometry(
  { baby, series, formatter, today }: ReportInput,
  indicator: Indicator,
  size: Size,
): ChartGeometry {
  const currentAgeDays = getScoringAge(baby, today).days;
  const model = buildChartModel(
    series,
    indicator,
    getDefaultStandard(series, indicator, currentAgeDays),
  );
  return computeChartGeometry(
    model,
    getInitialWindow(model, currentAgeDays),
    size,
    formatter.options.units,
  );
}

function renderLatestValue({ series, formatter }: ReportInput, indicator: Indicator): Html {
  const point = series.points[indicator].at(-1);
  const [value = '–', ...details] = listPointLines(point, formatter);
  const date =
    point && formatter.formatDate(point.date) + (point.age.isCorrected ? ', corrected age' : '');
  return html`<div class="card">
    <b>${getIndicatorLabel(indicator)}</b>
    <div class="value">${value}</div>
    <div>${details.join(' · ')}</div>
    <div class="detail">${date}</div>
  </div>`;
}

function renderChart(input: ReportInput, geometry: ChartGeometry): Html {
  const { standard, indicator } = geometry.model.tableKey;
  const unit = UNIT_SYMBOLS[input.formatter.options.units][indicator];
  return html`<div class="card">
    <b>${getIndicatorLabel(indicator)}</b>
    <span class="detail">${unit} · ${standard}, ${getCoverage(standard, indicator).label}</span>
    ${renderChartSvg(geometry, THEMES[input.baby.theme], input.formatter)}
  </div>`;
}

/** Paper has no switch between standards, so points without curves get a chart of their own. */
function renderComplementCharts(input: ReportInput, geometries: ChartGeometry[]): Html | undefined {
  const charts = geometries
    .flatMap(({ model }) => buildComplementModel(model) ?? [])
    .map((model) =>
      computeChartGeometry(
        model,
        getInitialWindow(model, 0),
        CHART_SIZE,
        input.formatter.options.units,
      ),
    )
    .map((geometry) => renderChart(input, geometry));
  if (charts.length === 0) return undefined;
  return html`<h2 class="new-page">Ages that the other standard covers</h2>
    <div class="grid charts">${charts}</div>`;
}

/** Returns the self-contained HTML document that is printed as the doctor's report. */
export function createReportPage(input: ReportInput): string {
  const { baby, series, formatter, today } = input;
  const geometries = INDICATORS.map((indicator) =>
    computeExportGeometry(input, indicator, CHART_SIZE),
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Growth report for ${baby.name}</title>
        <style>
          ${createStyleSheet(THEMES[baby.theme])}
        </style>
      </head>
      <body>
        <header>
          <h1>${baby.name}</h1>
          <div>${describeBirth(input)}</div>
          <div>
            Growth report,
            ${[formatter.formatDate(today, 'long'), ...listAges(baby, today)].join(' · ')}
          </div>
        </header>
        <h2>Latest values</h2>
        <div class="grid values">
          ${INDICATORS.map((indicator) => renderLatestValue(input, indicator))}
        </div>
        <h2>Charts</h2>
        <div class="grid charts">${geometries.map((geometry) => renderChart(input, geometry))}</div>
        <p class="detail">${REPORT_FOOTNOTE}</p>
        ${renderComplementCharts(input, geometries)}
        <h2 class="new-page">All measurements</h2>
        ${renderMeasurementTable(series.rows, input)}
      </body>
    </html>`.markup;
}
