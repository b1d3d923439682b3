import * as fc from 'fast-check';
import { getInitialWindow, panWindow, zoomWindow } from '../../src/chart/ageWindow';
import { describeChartPoint } from '../../src/chart/description';
import { computeChartGeometry } from '../../src/chart/geometry';
import { LABEL_LINE_HEIGHT, listChartLabels } from '../../src/chart/labels';
import { buildChartModel } from '../../src/chart/model';
import { sampleCurves } from '../../src/chart/sampling';
import { listChartShapes } from '../../src/chart/shapes';
import { convertToSi } from '../../src/growth/units';
import { THEMES } from '../../src/styles/themes';
import { createSeries, PROPERTY_OPTIONS } from '../support/builders';
import { SI_FORMATTER } from '../support/formatters';

const SIZE = { width: 286, height: 240 };
const BOUNDS = { start: 0, end: 1000 };

const modelArbitrary = fc
  .record({
    specs: fc.array(fc.record({ day: fc.nat(7500), weightKg: fc.integer({ min: 1, max: 90 }) }), {
      maxLength: 6,
    }),
    gestationWeeks: fc.constantFrom(25, 40),
    standard: fc.constantFrom('WHO', 'CDC'),
  })
  .map(({ specs, gestationWeeks, standard }) =>
    buildChartModel(createSeries(specs, { gestationWeeks }), 'weight', standard),
  );

const geometryArbitrary = fc
  .tuple(
    modelArbitrary,
    fc.constantFrom(0.01, 1, 4, 500),
    fc.integer({ min: -3, max: 3 }),
    fc.constantFrom('SI', 'US'),
  )
  .map(([model, scale, panFraction, units]) => {
    const zoomed = zoomWindow(getInitialWindow(model, 100), scale, 0.5, model.bounds);
    return computeChartGeometry(model, panWindow(zoomed, panFraction, model.bounds), SIZE, units);
  });

const assertForAll = (arbitrary, assertion) =>
  fc.assert(fc.property(arbitrary, assertion), PROPERTY_OPTIONS);

test('the initial frame shows every point inside the plot', () => {
  assertForAll(modelArbitrary, (model) => {
    const { babyLine, plot } = computeChartGeometry(
      model,
      getInitialWindow(model, 100),
      SIZE,
      'SI',
    );
    const shownPoints = babyLine.filter(
      ({ isVisible, y }) => isVisible && y >= plot.top && y <= plot.bottom,
    );
    expect(shownPoints).toHaveLength(model.points.length);
  });
});

test('every path is finite at any zoom', () => {
  assertForAll(geometryArbitrary, (geometry) => {
    expect(JSON.stringify(listChartShapes(geometry, THEMES.blue))).not.toMatch(/NaN|Infinity/);
  });
});

test.each(['ageTick', 'valueTick'])('there are at least two round %ss at any zoom', (kind) => {
  assertForAll(geometryArbitrary, (geometry) => {
    const texts = listChartLabels(geometry, SI_FORMATTER)
      .filter((label) => label.kind === kind)
      .map(({ text }) => `${text};`);
    expect(texts.join('')).toMatch(/^((Birth|Due|-?[\d,]+(\.\d\d?)?);){2,}$/);
  });
});

test('curve labels never collide', () => {
  assertForAll(geometryArbitrary, (geometry) => {
    const ys = listChartLabels(geometry, SI_FORMATTER)
      .filter(({ kind }) => kind === 'curve')
      .map(({ y }) => y);
    const gaps = ys.slice(1).map((y, index) => ys[index] - y);
    expect(Math.min(...gaps)).toBeGreaterThan(LABEL_LINE_HEIGHT - 0.001);
  });
});

test('the line does not overshoot a plateau after a steep rise', () => {
  const series = createSeries(
    [3, 6, 6, 6].map((weightKg, index) => ({ day: index * 30, weightKg })),
  );
  const geometry = computeChartGeometry(
    buildChartModel(series, 'weight', 'WHO'),
    { start: 0, end: 100 },
    SIZE,
    'SI',
  );
  const { d } = listChartShapes(geometry, THEMES.blue).find(
    ({ id }) => id === 'baby-line',
  ).attributes;
  const controlYs = d.match(/[\d.]+/g).filter((_, index) => index % 2 === 1);
  expect(Math.min(...controlYs)).toBeCloseTo(geometry.babyLine[1].y, 0);
});

test('the height curves step down from day 730 to day 731', () => {
  const samples = sampleCurves({ standard: 'WHO', indicator: 'height', sex: 'male' }, BOUNDS);
  const medians = samples
    .filter(({ ageDays }) => ageDays === 730 || ageDays === 731)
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
  const model = buildChartModel(
    createSeries([{ day: 731, heightCm: 87.13 }], { sex: 'male' }),
    'height',
    'WHO',
  );
  expect(describeChartPoint(model, model.points[0], SI_FORMATTER).headline).toBe('87.1 cm · P50.0');
});

test('the value axis is in pounds in US units', () => {
  const model = buildChartModel(
    createSeries([{ day: 365, weightKg: convertToSi('weight', 20, 'US') }]),
    'weight',
    'WHO',
  );
  const { valueTicks, babyLine } = computeChartGeometry(
    model,
    getInitialWindow(model, 365),
    SIZE,
    'US',
  );
  expect(valueTicks).toContainEqual({ value: 20, y: expect.closeTo(babyLine[0].y) });
});
