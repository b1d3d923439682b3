import { listChartCaptions } from '../chart/description';
import { computeChartGeometry } from '../chart/geometry';
import { buildChartModel, scoreChartPoint, type ChartModel } from '../chart/model';
import { getRangeWindow } from '../chart/window';
import { CHART_TYPES, getSourceIndicator } from '../growth/types';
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

/** A measure says something without curves; a ratio, such as BMI before the due date, does not. */
function hasReadablePoints(model: ChartModel): boolean {
  const isRatio = getSourceIndicator(model.chartType) === 'bmi';
  return model.points.some(
    (point) => !isRatio || scoreChartPoint(model, point).status === 'scored',
  );
}
export function renderCharts(input: ReportInput): Html[] {
  const { series, today } = input;
  const { standardChoice } = series.context;
  return CHART_TYPES.map((chartType) =>
    buildChartModel(series, { chartType, standardChoice, today }),
  )
    .filter(hasReadablePoints)
    .map((model) => renderChart(model, input));
}
