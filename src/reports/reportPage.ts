import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { summarizeFirstWeeks } from '../growth/firstWeeks';
import { THEMES } from '../styles/themes';
import { Html, html } from './html';
import { describeMeasurement, renderMeasurementTable } from './measurementTable';
import { paginateMeasurements } from './pagination';
import { renderCharts } from './reportCharts';
import { createStyleSheet } from './reportStyles';
import { renderSummary } from './reportSummary';
import type { ReportInput } from './reportText';

const MAX_TABLE_MEASUREMENTS = 500;
const CHARTS_PER_PAGE = 2;

/** A summary of one measure leaves room for its chart. */
function listSummaryAndChartPages(input: ReportInput): Html[] {
  const summary = renderSummary(input);
  const charts = renderCharts(input);
  if (charts.length === 1 && !summarizeFirstWeeks(input.series)) return [html`${summary}${charts}`];
  const pages = [summary];
  for (let index = 0; index < charts.length; index += CHARTS_PER_PAGE)
    pages.push(html`${charts.slice(index, index + CHARTS_PER_PAGE)}`);
  return pages;
}

function getTableHeading({ series, formatter }: ReportInput): string {
  if (series.rows.length <= MAX_TABLE_MEASUREMENTS) return t`All entries`;
  const shownCount = formatter.formatNumber(MAX_TABLE_MEASUREMENTS);
  const totalCount = formatter.formatNumber(series.rows.length);
  return t`The latest ${shownCount} of ${totalCount} entries`;
}

function listTablePages(input: ReportInput): Html[] {
  const measurements = input.series.rows
    .slice(-MAX_TABLE_MEASUREMENTS)
    .map((row) => describeMeasurement(row, input));
  return paginateMeasurements(measurements).map(
    (pageMeasurements) =>
      html`<h2>${getTableHeading(input)}</h2>
        <div class="measurements">${renderMeasurementTable(pageMeasurements, input)}</div>`,
  );
}

function renderPage(
  content: Html,
  pageNumber: number,
  pageCount: number,
  { baby, formatter }: ReportInput,
): Html {
  const { name } = baby;
  const date = formatter.formatDate(baby.birthDate);
  return html`<section>
    <div class="running-head detail">
      <span>${t`${name}, born ${date}`}</span>
      <span>${t`Page ${pageNumber} of ${pageCount}`}</span>
    </div>
    ${content}
  </section>`;
}

/** Returns the self-contained HTML document that is printed as the doctor's report. */
export function createReportPage(input: ReportInput): string {
  const { name, theme } = input.baby;
  const pages = [...listSummaryAndChartPages(input), ...listTablePages(input)];
  return html`<!doctype html>
    <html lang="${i18n.locale}">
      <head>
        <meta charset="utf-8" />
        <title>${t`Growth report for ${name}`}</title>
        <style>
          ${new Html(createStyleSheet(THEMES[theme]))}
        </style>
      </head>
      <body>
        ${pages.map((content, index) => renderPage(content, index + 1, pages.length, input))}
      </body>
    </html>`.markup;
}
