import * as fc from 'fast-check';
import { describeChartPoint } from '../../src/chart/description';
import { computeChartGeometry } from '../../src/chart/geometry';
import { getLabelRectangle, listChartLabels } from '../../src/chart/labels';
import { listMiniChartShapes } from '../../src/chart/miniChart';
import { buildChartModel, scoreChartPoint } from '../../src/chart/model';
import { listVisiblePoints, traceLines } from '../../src/chart/plot';
import { isClearOf } from '../../src/chart/rectangles';
import { sampleCurves, sampleCurvesAt } from '../../src/chart/sampling';
import { listChartShapes } from '../../src/chart/shapes';
import { positionTooltip } from '../../src/chart/tooltipPosition';
import { getRangeWindow, panWindow, zoomWindow } from '../../src/chart/window';
import { addDays } from '../../src/growth/calendarDate';
import { isInInterval } from '../../src/growth/interval';
import { convertToSi } from '../../src/growth/units';
import { THEMES } from '../../src/styles/themes';
import { createSeries, getMedian, PROPERTY_OPTIONS } from '../support/builders';
import { SI_FORMATTER, US_FORMATTER } from '../support/formatters';

const SIZE = { width: 340, height: 220 };
const BOUNDS = { start: 0, end: 1000 };

function createModel(specs, baby = {}, options = {}) {
  const series = createSeries(specs, baby);
  const today = addDays(series.context.baby.birthDate, Math.max(0, ...specs.map(({ day }) => day)));
  return buildChartModel(series, {
    chartType: 'weight',
    standardChoice: 'auto',
    today,
    ...options,
  });
}

const createGeometry = (model, window = getRangeWindow(model), options = {}) =>
  computeChartGeometry(model, window, { size: SIZE, formatter: SI_FORMATTER, ...options });
const listTexts = (geometry, kind) =>
  listChartLabels(geometry)
    .filter((label) => label.kind === kind)
    .map(({ text }) => text);
const getPath = (geometry, shapeId) =>
  listChartShapes(geometry, THEMES.blue).find(({ id }) => id === shapeId).attributes.d;
const createMedianWeighings = (days, sex = 'female') =>
  days.map((day) => ({ day, weightKg: getMedian('WHO', 'weight', sex, day) }));

describe('any chart', () => {
  const specArbitrary = fc.record({
    day: fc.oneof(fc.nat(100), fc.nat(900), fc.nat(7500)),
    weightKg: fc.integer({ min: 1, max: 90 }),
    heightCm: fc.integer({ min: 30, max: 190 }),
  });
  const modelArbitrary = fc
    .record({
      specs: fc.array(specArbitrary, { maxLength: 6 }),
      gestationWeeks: fc.constantFrom(25, 36, 40),
      chartType: fc.constantFrom('weight', 'height', 'weightForLength'),
      standardChoice: fc.constantFrom('auto', 'WHO', 'WHO+2007', 'CDC'),
    })
    .map(({ specs, gestationWeeks, ...options }) =>
      createModel(specs, { gestationWeeks }, options),
    );
  const geometryArbitrary = fc
    .tuple(
      modelArbitrary,
      fc.constantFrom(0.01, 1, 4, 500),
      fc.integer({ min: -3, max: 3 }),
      fc.constantFrom(SI_FORMATTER, US_FORMATTER),
    )
    .map(([model, scale, panFraction, formatter]) => {
      const zoomed = zoomWindow(getRangeWindow(model), scale, 0.5, model.bounds);
      return createGeometry(model, panWindow(zoomed, panFraction, model.bounds), { formatter });
    });
  const assertForAll = (arbitrary, assertion) =>
    fc.assert(fc.property(arbitrary, assertion), PROPERTY_OPTIONS);

  test('first shows every point inside the plot', () => {
    assertForAll(modelArbitrary, (model) => {
      const { babyLine, area } = createGeometry(model);
      const shownPoints = babyLine.filter(
        ({ isVisible, y }) => isVisible && y >= area.top && y <= area.bottom,
      );
      expect(shownPoints).toHaveLength(model.points.length);
    });
  });

  test('has finite paths at any zoom', () => {
    assertForAll(geometryArbitrary, (geometry) => {
      expect(JSON.stringify(listChartShapes(geometry, THEMES.blue))).not.toMatch(/NaN|Infinity/);
    });
  });

  test.each(['xTick', 'valueTick'])('has at least two %ss at any zoom', (kind) => {
    assertForAll(geometryArbitrary, (geometry) => {
      expect(listTexts(geometry, kind).length).toBeGreaterThanOrEqual(2);
    });
  });

  test('shows no negative age', () => {
    assertForAll(geometryArbitrary, (geometry) => {
      expect(listTexts(geometry, 'xTick').join()).not.toContain('-');
    });
  });

  test('has no label under the line', () => {
    assertForAll(geometryArbitrary, (geometry) => {
      const coveredLabels = listChartLabels(geometry).filter(
        (label) => !isClearOf(getLabelRectangle(label, geometry.fontSize), traceLines(geometry), 2),
      );
      expect(coveredLabels).toEqual([]);
    });
  });

  test('keeps every tooltip clear of every point', () => {
    assertForAll(geometryArbitrary, (geometry) => {
      const points = listVisiblePoints(geometry);
      for (const point of points)
        expect(
          isClearOf(positionTooltip(geometry, point, { width: 200, height: 48 }), points, 15),
        ).toBe(true);
    });
  });
});

describe('Auto from birth to day 735', () => {
  const model = createModel(createMedianWeighings([0, 182, 365, 548, 735]));

  test('scores every point as the log does', () => {
    expect(model.points.map((point) => scoreChartPoint(model, point))).toEqual(
      model.points.map(({ source }) => source.score),
    );
  });

  test('draws each standard over its own ages', () => {
    expect(model.segments).toMatchObject([
      { table: { standard: 'WHO' }, start: 0, end: 730.5 },
      { table: { standard: 'CDC' }, start: 730.5 },
    ]);
  });

  test('names the seam', () => {
    expect(listTexts(createGeometry(model), 'seam').sort()).toEqual(['CDC', 'WHO']);
  });

  test('labels all seven CDC curves', () => {
    expect(listTexts(createGeometry(model), 'curve')).toHaveLength(7);
  });

  test('labels the latest value', () => {
    expect(listTexts(createGeometry(model), 'latest')).toEqual(['11.5 kg']);
  });
});

describe('where age correction ends', () => {
  const specs = [
    { day: 725, weightKg: getMedian('WHO', 'weight', 'female', 655) },
    { day: 735, weightKg: getMedian('CDC', 'weight', 'female', 735) },
  ];
  const { points, segments } = createModel(specs, { gestationWeeks: 30 });

  test('ten days take ten days of the axis', () => {
    expect(points[1].x - points[0].x).toBe(10);
  });

  test.each([0, 1])('median point %i lies on the median curve', (index) => {
    const { x, value } = points[index];
    const segment = segments.find((candidate) => isInInterval(x, candidate));
    expect(sampleCurvesAt(segment, 'female', x).values).toContainEqual(expect.closeTo(value));
  });
});

test.each([
  [31, [0, 77], 'sinceBirth', ['32 wk', '34 wk', '36 wk', '38 wk', 'Due', '2 wk']],
  [40, [0, 700], 'sinceBirth', ['Birth', '6 mo', '1 yr', '18 mo', '2 yr']],
  [40, [0, 765], 'lastThreeMonths', ['23 mo', '2 yr', '2 yr 1 mo']],
  [40, [0, 3660], 'lastYear', ['9 yr 6 mo', '10 yr']],
])(
  'born at %i weeks and weighed on days %j, the %s axis reads %j',
  (gestationWeeks, days, range, expected) => {
    const model = createModel(
      days.map((day) => ({ day, weightKg: 2 + day / 100 })),
      { gestationWeeks },
    );
    const geometry = createGeometry(model, getRangeWindow(model, range), {
      size: { ...SIZE, width: 356 },
    });
    expect(listTexts(geometry, 'xTick')).toEqual(expected);
  },
);

test('a log that starts late opens on its entries', () => {
  const model = createModel([4400, 5000].map((day) => ({ day, weightKg: 45 })));
  expect(getRangeWindow(model).start).toBeGreaterThan(4000);
});

test('the line does not overshoot a plateau after a steep rise', () => {
  const geometry = createGeometry(
    createModel([3, 6, 6, 6].map((weightKg, index) => ({ day: index * 30, weightKg }))),
  );
  const controlYs = getPath(geometry, 'baby-line')
    .match(/[\d.]+/g)
    .filter((_, index) => index % 2 === 1);
  expect(Math.min(...controlYs)).toBeCloseTo(geometry.babyLine[1].y, 0);
});

test('the height curves step down from day 730 to day 731', () => {
  const [segment] = createModel([], {}, { chartType: 'height', standardChoice: 'WHO' }).segments;
  const medians = sampleCurves(segment, 'male', BOUNDS)
    .filter(({ x }) => x === 730 || x === 731)
    .map(({ values }) => values[2]);
  expect(medians).toEqual([expect.closeTo(87.8), expect.closeTo(87.13)]);
});

test('zooming keeps the age under the fingers in position', () => {
  expect(zoomWindow({ start: 100, end: 500 }, 2, 0.25, BOUNDS)).toEqual({ start: 150, end: 350 });
});

test('panning stops at the bounds', () => {
  expect(panWindow({ start: 100, end: 500 }, 5, BOUNDS)).toEqual({ start: 600, end: 1000 });
});

test('a point is described on the standard that the chart shows', () => {
  const model = createModel(
    [{ day: 731, heightCm: 87.13 }],
    { sex: 'male' },
    { chartType: 'height', standardChoice: 'WHO' },
  );
  expect(describeChartPoint(model, model.points[0], SI_FORMATTER).headline).toBe('87.1 cm · P50.0');
});

test('weight-for-length plots only the dates under two, by length', () => {
  const specs = [
    { day: 365, weightKg: 9, heightCm: 74 },
    { day: 800, weightKg: 12, heightCm: 88 },
  ];
  expect(createModel(specs, {}, { chartType: 'weightForLength' }).points).toMatchObject([
    { x: 74, value: 9 },
  ]);
});

test('a brother keeps his own percentile on his sister’s chart', () => {
  const siblingSeries = createSeries(createMedianWeighings([180], 'male'), { sex: 'male' });
  const model = createModel(createMedianWeighings([180]), {}, { siblingSeries });
  expect(scoreChartPoint(model, model.siblingPoints[0]).percentile).toBeCloseTo(50);
});

test('a preterm sibling’s line breaks where the correction ends', () => {
  const specs = createMedianWeighings([600, 725, 735, 800]);
  const model = createModel(
    specs,
    {},
    { siblingSeries: createSeries(specs, { gestationWeeks: 30 }) },
  );
  expect(getPath(createGeometry(model), 'sibling-line').match(/M/g)).toHaveLength(2);
});

test('the value axis is in pounds in US units', () => {
  const model = createModel([{ day: 365, weightKg: convertToSi('weight', 20, 'US') }]);
  const { valueTicks, babyLine } = createGeometry(model, undefined, { formatter: US_FORMATTER });
  expect(valueTicks).toContainEqual({ text: '20', y: expect.closeTo(babyLine[0].y) });
});

test('the small curve draws the measure that the child has', () => {
  const series = createSeries([
    { day: 30, heightCm: 54 },
    { day: 90, heightCm: 60 },
  ]);
  const shapes = listMiniChartShapes(series, '2026-05-01', SIZE, THEMES.blue);
  expect(shapes.map(({ id }) => id)).toEqual([
    'band-0',
    'band-1',
    'median-curve',
    'baby-line',
    'latest-marker',
  ]);
});
