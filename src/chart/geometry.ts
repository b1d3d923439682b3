import { scaleLinear } from 'd3-scale';
import type { Interval } from '../growth/interval';
import { convertFromSi, countDecimals } from '../growth/units';
import type { Formatter } from '../text/formatter';
import type { ChartModel } from './model';
import { computePlot } from './plot';
import type { Size } from './rectangles';
import { listXTicks } from './xTicks';

export const LABEL_FONT_SIZE = 11;
/** Labels follow the system text up to this factor; larger ones would leave no room for the plot. */
export const MAX_LABEL_FONT_SCALE = 1.5;

/** In multiples of the label font size. */
const MARGINS = { top: 1.8, right: 3.3, bottom: 2.1, left: 3.5 };
const VALUE_TICK_SPACING = 5;

interface GeometryOptions {
  size: Size;
  formatter: Formatter;
  fontScale?: number;
}

/** Lays out the part of `model` that lies in `window`, with its axes, in the pixels of `size`. */
export function computeChartGeometry(
  model: ChartModel,
  window: Interval,
  { size, formatter, fontScale = 1 }: GeometryOptions,
) {
  const fontSize = LABEL_FONT_SIZE * Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  const area = {
    left: MARGINS.left * fontSize,
    right: size.width - MARGINS.right * fontSize,
    top: MARGINS.top * fontSize,
    bottom: size.height - MARGINS.bottom * fontSize,
  };
  const plot = computePlot(model, window, area);

  const displayDomain = plot.valueDomain.map((value) =>
    convertFromSi(model.quantity, value, formatter.options.units),
  );
  const scaleDisplayValue = scaleLinear(displayDomain, [area.bottom, area.top]);
  const tickValues = scaleDisplayValue.ticks(
    Math.max(4, (area.bottom - area.top) / (VALUE_TICK_SPACING * fontSize)),
  );
  const decimals = Math.max(...tickValues.map(countDecimals));

  return {
    ...plot,
    size,
    formatter,
    fontSize,
    xTicks: listXTicks(plot, fontSize, formatter),
    valueTicks: tickValues.map((value) => ({
      text: formatter.formatNumber(value, decimals),
      y: scaleDisplayValue(value),
    })),
  };
}

export type ChartGeometry = ReturnType<typeof computeChartGeometry>;
