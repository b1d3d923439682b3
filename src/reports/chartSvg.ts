import type { ChartGeometry } from '../chart/geometry';
import { LABEL_FONT_SIZE, listChartLabels } from '../chart/labels';
import { listChartShapes, type ChartShape } from '../chart/shapes';
import type { Theme } from '../styles/themes';
import type { Formatter } from '../text/formatter';
import { html, type Html } from './html';

function renderPath({ attributes }: ChartShape): Html {
  const { d, fill = 'none', stroke = 'none', strokeWidth = 0, opacity = 1 } = attributes;
  return html`<path
    d="${d}"
    fill="${fill}"
    stroke="${stroke}"
    stroke-width="${strokeWidth}"
    opacity="${opacity}"
  />`;
}

/** Renders a chart whose window contains all of its points, so that nothing needs clipping. */
export function renderChartSvg(geometry: ChartGeometry, theme: Theme, formatter: Formatter): Html {
  const labels = listChartLabels(geometry, formatter).map(
    ({ x, y, anchor, text }) =>
      html`<text x="${x}" y="${y}" dy="0.35em" text-anchor="${anchor}">${text}</text>`,
  );
  const { width, height } = geometry.size;
  return html`<svg
    viewBox="0 0 ${width} ${height}"
    font-size="${LABEL_FONT_SIZE}"
    fill="${theme.softInk}"
    stroke-linejoin="round"
  >
    ${listChartShapes(geometry, theme).map(renderPath)}${labels}
  </svg>`;
}
