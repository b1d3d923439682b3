import { listChartCaptions } from '../chart/description';
import { computeChartGeometry } from '../chart/geometry';
import { buildChartModel, type ChartModel } from '../chart/model';
import { getRangeWindow } from '../chart/window';
import { CHART_TYPES } from '../growth/types';
import { THEMES } from '../styles/themes';
import { getChartTypeLabel } from '../text/labels';
import { renderChartSvg } from './chartSvg';
import { html, type Html } from './html';
import type { ReportInput } from './reportText';

const CHART_SIZE = { width: 640, height: 350 };

function renderChart(model: ChartModel, { baby, formatter }: ReportInput): Html {
  const geometry = computeChartGeometry(model, getRangeWindow(model), {
    size: CHART_SIZE,
    formatter,
  });
  return html`<figure>
    <figcaption>
      <b>${getChartTypeLabel(model.chartType)}</b>
      <span class="detail">${listChartCaptions(geometry).join(' · ')}</span>
    </figcaption>
    ${renderChartSvg(geometry, THEMES[baby.theme])}
  </figure>`;
}

/** Renders each chart that has data. */
export function renderCharts(input: ReportInput): Html[] {
  const { series, today } = input;
  const { standardChoice } = series.context;
  return CHART_TYPES.map((chartType) =>
    buildChartModel(series, { chartType, standardChoice, today }),
  )
    .filter(({ points }) => points.length > 0)
    .map((model) => renderChart(model, input));
}
