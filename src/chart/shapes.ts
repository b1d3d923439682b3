import { curveMonotoneX, line } from 'd3-shape';
import type { Theme } from '../styles/themes';
import { getDistance, type ChartGeometry, type PlottedPoint, type Position } from './geometry';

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

/** A monotone curve passes through its points and never overshoots them. */
function createSmoothPath(positions: Position[]): string {
  return generateMonotoneLine(downsamplePositions(positions, MIN_LINE_POINT_DISTANCE)) ?? '';
}

function createCirclesPath(centers: Position[], radius: number): string {
  const arcs = `a${radius},${radius} 0 1 0 ${2 * radius},0a${radius},${radius} 0 1 0 ${-2 * radius},0`;
  return centers.map(({ x, y }) => `M${(x - radius).toFixed(1)},${y.toFixed(1)}${arcs}`).join('');
}

function listReferenceShapes({ curves }: ChartGeometry, theme: Theme): ChartShape[] {
  const medianIndex = Math.floor(curves.length / 2);
  // Nested translucent bands darken toward the median.
  const bands = curves.slice(0, medianIndex).map((lowerCurve, index): ChartShape => {
    const upperCurve = [...(curves.at(-1 - index) ?? [])].reverse();
    const d = `${createPolylinePath([...lowerCurve, ...upperCurve])}Z`;
    return {
      id: `band-${index}`,
      attributes: { d, fill: theme.headerStart, opacity: 0.42 / medianIndex },
    };
  });
  const paths = curves.map(createPolylinePath);
  const [medianPath = ''] = paths.splice(medianIndex, 1);
  return [
    ...bands,
    {
      id: 'outer-curves',
      attributes: { d: paths.join(''), stroke: theme.primary, strokeWidth: 1, opacity: 0.4 },
    },
    {
      id: 'median-curve',
      attributes: { d: medianPath, stroke: theme.primary, strokeWidth: 1.6, opacity: 0.85 },
    },
  ];
}

function selectMarkers(plottedLine: PlottedPoint[]): Position[] {
  return downsamplePositions(
    plottedLine.filter(({ isVisible }) => isVisible),
    MIN_MARKER_DISTANCE,
  );
}

function listLineShapes(
  { babyLine, siblingLine, model }: ChartGeometry,
  theme: Theme,
): ChartShape[] {
  const latestMarkers = babyLine.filter(
    ({ point, isVisible }) => isVisible && point === model.points.at(-1),
  );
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
      id: 'latest-halo',
      attributes: { d: createCirclesPath(latestMarkers, 12), fill: theme.babyLine, opacity: 0.18 },
    },
    {
      id: 'latest-marker',
      attributes: {
        d: createCirclesPath(latestMarkers, 6.5),
        fill: theme.babyLine,
        stroke: theme.card,
        strokeWidth: 2,
      },
    },
  ];
}

/** Lists the chart's paths from back to front, for the screen and the report alike. */
export function listChartShapes(geometry: ChartGeometry, theme: Theme): ChartShape[] {
  const { plot, valueTicks, ageTicks } = geometry;
  const gridPath = [
    ...[...valueTicks, { y: plot.bottom }].map(
      ({ y }) => `M${plot.left},${y.toFixed(1)}H${plot.right}`,
    ),
    ...ageTicks.map(({ x }) => `M${x.toFixed(1)},${plot.bottom}v5`),
  ].join('');
  return [
    { id: 'grid', attributes: { d: gridPath, stroke: theme.border, strokeWidth: 1 } },
    ...listReferenceShapes(geometry, theme),
    ...listLineShapes(geometry, theme),
  ].filter(({ attributes }) => attributes.d !== '');
}
