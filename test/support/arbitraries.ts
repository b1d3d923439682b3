import * as fc from 'fast-check';
import { MEASURE_RANGES } from '../../src/records/limits';
import { normalizeNote } from '../../src/records/note';
import { hasAnyValue } from '../../src/records/schemas';

const createValueArbitrary = (range) =>
  fc.option(fc.double({ ...range, noNaN: true }), { nil: undefined, freq: 3 });

const noteArbitrary = fc
  .string({ unit: fc.constantFrom(...'ab1 é重👶=+-@\'",;\n\t<&\\'), maxLength: 12 })
  .map(normalizeNote);

/** Measurements crowd onto a few dates, so that repeats of a date are common. */
export const measurementSpecsArbitrary = fc.array(
  fc
    .record({
      day: fc.constantFrom(0, 1, 90, 300),
      weightKg: createValueArbitrary(MEASURE_RANGES.weight),
      heightCm: createValueArbitrary(MEASURE_RANGES.height),
      headCm: createValueArbitrary(MEASURE_RANGES.head),
      note: noteArbitrary,
    })
    .filter(hasAnyValue),
  { minLength: 1, maxLength: 8 },
);
