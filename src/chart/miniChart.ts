import type { CalendarDate } from '../growth/calendarDate';
import { getPrimaryMeasure, type GrowthSeries } from '../growth/series';
import type { Theme } from '../styles/themes';
import { buildChartModel } from './model';
import { computePlot } from './plot';
import type { Size } from './rectangles';
import { listPlotShapes, type ChartShape } from './shapes';
import { getRangeWindow } from './window';

/** Keeps the latest marker inside the view. */
const INSET = 6;
const OMITTED_SHAPE_IDS = ['outer-curves', 'baby-markers'];

/** The bands, the line and the latest point of the baby's primary measure, without axes. */
export function listMiniChartShapes(
  series: GrowthSeries,
  today: CalendarDate,
  { width, height }: Size,
  theme: Theme,
): ChartShape[] {
  const { standardChoice } = series.context;
  const model = buildChartModel(series, {
    chartType: getPrimaryMeasure(series),
    standardChoice,
    today,
  });
  const area = { left: INSET, right: width - INSET, top: INSET, bottom: height - INSET };
  return listPlotShapes(computePlot(model, getRangeWindow(model), area), theme).filter(
    ({ id }) => !OMITTED_SHAPE_IDS.includes(id),
  );
}
