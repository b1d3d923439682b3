import type { ChartGeometry } from '../chart/geometry';
import { listChartLabels } from '../chart/labels';
import { listChartShapes, type ChartShape } from '../chart/shapes';
import type { Theme } from '../styles/themes';
import { html, type Html } from './html';

function renderPath({ attributes }: ChartShape): Html {
  const {
    d,
    fill = 'none',
    stroke = 'none',
    strokeWidth = 0,
    strokeDasharray = 'none',
    opacity = 1,
  } = attributes;
  return html`<path
    d="${d}"
    fill="${fill}"
    stroke="${stroke}"
    stroke-width="${strokeWidth}"
    stroke-dasharray="${strokeDasharray}"
    opacity="${opacity}"
  />`;
}

/** Renders a chart whose window contains all of its points, so that nothing needs clipping. */
export function renderChartSvg(geometry: ChartGeometry, theme: Theme): Html {
  const labels = listChartLabels(geometry).map(
    ({ kind, x, y, anchor, text }) =>
      html`<text class="${kind}" x="${x}" y="${y}" dy="0.35em" text-anchor="${anchor}"
        >${text}</text
      >`,
  );
  const { width, height } = geometry.size;
  return html`<svg
    viewBox="0 0 ${width} ${height}"
    width="100%"
    height="${height}"
    font-size="${geometry.fontSize}"
    fill="${theme.softInk}"
    stroke-linejoin="round"
  >
    ${listChartShapes(geometry, theme).map(renderPath)}${labels}
  </svg>`;
}
