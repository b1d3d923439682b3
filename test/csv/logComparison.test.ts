import { ignoreProgress } from '../../src/csv/batches';
import { previewImport } from '../../src/csv/importPreview';
import { MAX_NOTE_LENGTH } from '../../src/records/limits';
import { createSeries } from '../support/builders';
import { planCsv } from '../support/planCsv';

const STORED = { id: 'stored', date: '2026-03-04', weightKg: 5.9 };

/** Each of `rows` holds a weight, a head size and a note for the date of `STORED`. */
async function planItems(rows, measurements = []) {
  const lines = ['Date,Weight (kg),Head (cm),Note', ...rows.map((row) => `${STORED.date},${row}`)];
  return (await planCsv(lines.join('\n'), { measurements })).items;
}

describe('rows of one date', () => {
  test('stay apart when they hold the same measure', async () => {
    expect(await planItems(['5,,', '5,,'])).toHaveLength(2);
  });

  test('keep both notes when they merge', async () => {
    expect(await planItems(['5,,home', ',38,clinic'])).toMatchObject([
      { content: { weightKg: 5, headCm: 38, note: 'home; clinic' } },
    ]);
  });
});

describe('a row on a logged date', () => {
  test('is skipped if its values are logged under an edited note', async () => {
    expect(await planItems(['5.9,,home'], [{ ...STORED, note: 'at home' }])).toEqual([]);
  });

  test('fills an empty note', async () => {
    expect(await planItems(['5.9,,home'], [STORED])).toMatchObject([
      { completedId: 'stored', content: { note: 'home' } },
    ]);
  });

  test.each(['5.9,38,', ',38,'])(
    'completes the measurement with the new measure of "%s"',
    async (row) => {
      const [{ completedId, content }] = await planItems([row], [STORED]);
      expect({ completedId, content }).toEqual({ completedId: 'stored', content: { headCm: 38 } });
    },
  );

  test('is added on its own once another row has completed the measurement', async () => {
    const items = await planItems([',38,', ',38.5,'], [STORED]);
    expect(items.map(({ completedId }) => completedId)).toEqual(['stored', undefined]);
  });

  test('conflicts with a corrected value', async () => {
    expect(await planItems(['59,,'], [STORED])).toMatchObject([
      { conflictingValues: { weightKg: 5.9 } },
    ]);
  });
});

test('a long note is shortened', async () => {
  const [{ content }] = await planItems([`5,,${'y'.repeat(5000)}`]);
  expect(content.note).toHaveLength(MAX_NOTE_LENGTH);
});

describe('preview warnings', () => {
  async function getWarningKind(row, specs = [{ weightKg: 3.2 }]) {
    const { items } = await planCsv(`Date,Weight (kg)\n${row}`);
    const [{ values }] = await previewImport(items, createSeries(specs), ignoreProgress);
    return values[0].warning?.kind;
  }

  test('flag a jump from a stored value', async () => {
    expect(await getWarningKind('2026-01-20,4.8')).toBe('largeChange');
  });

  test('do not flag a large gain along the curve', async () => {
    expect(await getWarningKind('2026-07-15,7.3')).toBeUndefined();
  });

  test('do not compare a value with a conflicting row', async () => {
    const { items } = await planCsv('Date,kg\n2026-03-04,59\n2026-03-20,6.2', {
      measurements: [STORED],
    });
    const [, { values }] = await previewImport(items, createSeries([STORED]), ignoreProgress);
    expect(values[0].warning).toBeUndefined();
  });

  test('do not doubt a stated unit', async () => {
    expect(await getWarningKind('2026-01-15,1.5', [])).toBeUndefined();
  });

  test('flag an extreme value in a stated unit', async () => {
    expect(await getWarningKind('2026-01-15,7.5', [])).toBe('extreme');
  });
});

test('a row whose date was corrected in the log is left out', async () => {
  const corrected = { ...STORED, date: '2026-04-03', stamps: { date: '2026-12-01T00:00:00.000Z' } };
  expect(await planItems(['5.9,,'], [corrected])).toMatchObject([
    { conflictingValues: { date: '2026-04-03' } },
  ]);
});
