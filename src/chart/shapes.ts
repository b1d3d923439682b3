import { curveMonotoneX, line } from 'd3-shape';
import type { Theme } from '../styles/themes';
import type { ChartGeometry } from './geometry';
import type { CurveGroup, Plot, PlottedPoint } from './plot';
import { getDistance, type Position } from './rectangles';

const MIN_LINE_POINT_DISTANCE = 1.5;
const MIN_MARKER_DISTANCE = 10;

/** One SVG path; `attributes` use React's names. */
export interface ChartShape {
  id: string;
  /** True if the path extends beyond the plot and must be clipped to it. */
  isClipped?: boolean;
  attributes: {
    d: string;
    fill?: string;
    stroke?: string;
    strokeWidth?: number;
    strokeDasharray?: string;
    opacity?: number;
  };
}

const createLineGenerator = () =>
  line<Position>(
    ({ x }) => x,
    ({ y }) => y,
  ).digits(1);
const generatePolyline = createLineGenerator();
const generateMonotoneLine = createLineGenerator().curve(curveMonotoneX);

function createPolylinePath(positions: Position[]): string {
  return generatePolyline(positions) ?? '';
}

/** Drops positions closer than `minDistance` to the last one kept; always keeps both ends. */
function downsamplePositions(positions: Position[], minDistance: number): Position[] {
  let lastKept: Position | undefined;
  return positions.filter((position, index) => {
    if (lastKept && index < positions.length - 1 && getDistance(lastKept, position) < minDistance)
      return false;
    lastKept = position;
    return true;
  });
}

function splitAtTimeJumps(plottedLine: PlottedPoint[]): PlottedPoint[][] {
  const runs: PlottedPoint[][] = [];
  for (const plotted of plottedLine) {
    const run = runs.at(-1);
    if (run && run[0]?.point.timeOffset === plotted.point.timeOffset) run.push(plotted);
    else runs.push([plotted]);
  }
  return runs;
}

/** A monotone curve passes through its points and never overshoots them. */
function createSmoothPath(plottedLine: PlottedPoint[]): string {
  return splitAtTimeJumps(plottedLine)
    .map((run) => generateMonotoneLine(downsamplePositions(run, MIN_LINE_POINT_DISTANCE)))
    .join('');
}

function createCirclesPath(centers: Position[], radius: number): string {
  const arcs = `a${radius},${radius},0,1,0,${2 * radius},0a${radius},${radius},0,1,0,${-2 * radius},0`;
  return centers.map(({ x, y }) => `M${(x - radius).toFixed(1)},${y.toFixed(1)}${arcs}`).join('');
}

function listReferenceShapes({ curves }: CurveGroup, theme: Theme): ChartShape[] {
  const medianIndex = Math.floor(curves.length / 2);
  // Nested translucent bands darken toward the median.
  const bands = curves.slice(0, medianIndex).map((lowerCurve, index): ChartShape => {
    const upperCurve = [...(curves.at(-1 - index) ?? [])].reverse();
    const d = `${createPolylinePath([...lowerCurve, ...upperCurve])}Z`;
    return {
      id: `band-${index}`,
      attributes: { d, fill: theme.band, opacity: 0.42 / medianIndex },
    };
  });
  const paths = curves.map(createPolylinePath);
  const [medianPath = ''] = paths.splice(medianIndex, 1);
  return [
    ...bands,
    {
      id: 'outer-curves',
      attributes: { d: paths.join(''), stroke: theme.primary, strokeWidth: 1, opacity: 0.28 },
    },
    {
      id: 'median-curve',
      attributes: { d: medianPath, stroke: theme.primary, strokeWidth: 1.3, opacity: 0.8 },
    },
  ];
}

function selectMarkers(plottedLine: PlottedPoint[]): Position[] {
  return downsamplePositions(
    plottedLine.filter(({ isVisible }) => isVisible),
    MIN_MARKER_DISTANCE,
  );
}

function listLineShapes({ babyLine, siblingLine, latestMarker }: Plot, theme: Theme): ChartShape[] {
  return [
    {
      id: 'sibling-line',
      isClipped: true,
      attributes: {
        d: createSmoothPath(siblingLine),
        stroke: theme.siblingLine,
        strokeWidth: 2,
        strokeDasharray: '5 5',
      },
    },
    {
      id: 'sibling-markers',
      attributes: {
        d: createCirclesPath(selectMarkers(siblingLine), 2.5),
        fill: theme.siblingLine,
      },
    },
    {
      id: 'baby-line',
      isClipped: true,
      attributes: { d: createSmoothPath(babyLine), stroke: theme.babyLine, strokeWidth: 3 },
    },
    {
      id: 'baby-markers',
      attributes: {
        d: createCirclesPath(selectMarkers(babyLine), 3.5),
        fill: theme.card,
        stroke: theme.babyLine,
        strokeWidth: 2,
      },
    },

    {
      id: 'latest-marker',
      attributes: {
        d: createCirclesPath(latestMarker ? [latestMarker] : [], 6),
        fill: theme.babyLine,
        stroke: theme.card,
        strokeWidth: 2,
      },
    },
  ];
}

export function listPlotShapes(plot: Plot, theme: Theme): ChartShape[] {
  return [
    ...plot.curveGroups.flatMap((group) => listReferenceShapes(group, theme)),
    ...listLineShapes(plot, theme),
  ].filter(({ attributes }) => attributes.d !== '');
}

/** Lists the chart's paths from back to front, for the screen and the report alike. */
export function listChartShapes(geometry: ChartGeometry, theme: Theme): ChartShape[] {
  const { area, valueTicks, xTicks, curveGroups } = geometry;
  const gridPath = [
    ...[...valueTicks, { y: area.bottom }].map(
      ({ y }) => `M${area.left},${y.toFixed(1)}H${area.right}`,
    ),
    ...xTicks.map(({ x }) => `M${x.toFixed(1)},${area.bottom}v5`),
  ].join('');
  const seams = curveGroups.slice(1).map(({ left }): ChartShape => ({
    id: 'seam-line',
    attributes: {
      d: `M${left.toFixed(1)},2V${area.bottom}`,
      stroke: theme.controlBorder,
      strokeWidth: 1,
      strokeDasharray: '3 4',
    },
  }));
  return [
    { id: 'grid', attributes: { d: gridPath, stroke: theme.border, strokeWidth: 1 } },
    ...seams,
    ...listPlotShapes(geometry, theme),
  ];
}
