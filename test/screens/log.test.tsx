import { fireEvent, screen, within } from '@testing-library/react-native';
import { readStoredRecords } from '../../src/controllers/storage/readStoredRecords';
import { createBaby, createRecords } from '../support/builders';
import {
  advanceTime,
  createSeededServices,
  pressControl,
  readStoredMeasurements,
  renderApp,
  typeText,
} from '../support/renderApp';

async function openLog(specs, settings = {}) {
  const services = await renderApp(
    await createSeededServices(createRecords([[createBaby(), specs]], settings)),
  );
  await pressControl(/Measured|Weighed/);
  return services;
}

const getRowTitles = () => screen.getAllByLabelText(/^Entry: /);
const getHeader = () => screen.getByLabelText('Latest values');

describe('by type', () => {
  const visit = { date: '2027-01-01', weightKg: 8.4, heightCm: 72, headCm: 44, note: 'Clinic' };
  const [HEAD_ROW_INDEX, BMI_ROW_INDEX] = [2, 3];

  async function deleteRow(rowIndex) {
    fireEvent(getRowTitles()[rowIndex], 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime();
  }

  test('deleting a head size keeps the rest of the visit', async () => {
    const services = await openLog([visit], { logGrouping: 'type' });
    await deleteRow(HEAD_ROW_INDEX);
    const [{ date, weightKg, heightCm, headCm, note }] = await readStoredMeasurements(services);
    expect({ date, weightKg, heightCm, headCm, note }).toEqual({ ...visit, headCm: undefined });
  });

  test('deleting the last value deletes the entry', async () => {
    const services = await openLog([{ weightKg: 3.3 }], { logGrouping: 'type' });
    await deleteRow(0);
    expect(await readStoredMeasurements(services)).toEqual([]);
  });

  describe('after two deletions', () => {
    let services;

    beforeEach(async () => {
      services = await openLog([visit], { logGrouping: 'type' });
      await deleteRow(HEAD_ROW_INDEX);
      await deleteRow(0);
      await advanceTime(60_000);
      await pressControl('Recently deleted (2)');
    });

    test('the first is restored in a tap', async () => {
      await pressControl(/^Restore:.*Head 44/);
      expect(await readStoredMeasurements(services)).toMatchObject([{ headCm: 44 }]);
    });

    test('one can be erased for good', async () => {
      await pressControl(/^Erase:.*Head 44/);
      await pressControl('Erase');
      expect(JSON.stringify((await readStoredRecords(services.storage)).records)).not.toContain(
        '"headCm":44',
      );
    });
  });

  test('a BMI cannot be deleted', async () => {
    await openLog([visit], { logGrouping: 'type' });
    expect(getRowTitles()[BMI_ROW_INDEX].props.accessibilityActions).toEqual([
      { name: 'edit', label: 'Edit' },
    ]);
  });
});

describe('editing an entry', () => {
  const specs = [
    { date: '2026-12-25', weightKg: 8.2 },
    { date: '2027-01-01', weightKg: 8.4 },
  ];

  async function editOlderMeasurement(label, text) {
    await pressControl(/^Entry: Fri, Dec 25/);
    typeText(label, text);
    await pressControl('Save');
  }

  test('updates its own row', async () => {
    await openLog(specs);
    await editOlderMeasurement('Note', 'Clinic');
    expect(screen.getAllByTestId('log-row')[1]).toHaveTextContent(/Clinic/);
  });

  test('updates the change in the next row', async () => {
    await openLog(specs);
    await editOlderMeasurement('Weight', '8.1');
    expect(screen.getAllByTestId('log-row')[0]).toHaveTextContent(/\+300 g/);
  });

  test('keeps its createdAt', async () => {
    const services = await openLog(specs);
    const [{ createdAt }] = await readStoredMeasurements(services);
    await editOlderMeasurement('Weight', '8.1');
    expect((await readStoredMeasurements(services))[0]).toMatchObject({ weightKg: 8.1, createdAt });
  });
});

describe('latest values', () => {
  const birth = { weightKg: 3.3, heightCm: 50, headCm: 34 };
  const weighingToday = { date: '2027-01-08', weightKg: 8.9 };

  test('that are older than the newest entry are dated in the header', async () => {
    await openLog([birth, weighingToday]);
    expect(within(getHeader()).getAllByText('at birth')).toHaveLength(3);
  });

  test('that are older than the newest entry are dated on the baby’s card', async () => {
    await renderApp(
      await createSeededServices(createRecords([[createBaby(), [birth, weighingToday]]])),
    );
    expect(screen.getByRole('button', { name: /Weighed today/ })).toHaveTextContent(
      /50\.0\scm.*at birth/,
    );
  });

  test.each([
    ['2026-12-11', 0],
    ['2026-12-10', 1],
  ])('from %s are dated in the header %i times', async (date, expectedCount) => {
    await openLog([{ date, weightKg: 8.5 }]);
    expect(within(getHeader()).queryAllByText(/Dec 1/)).toHaveLength(expectedCount);
  });
});

test('measurements that were logged on one day show their times', async () => {
  await openLog(
    [7, 9].map((hour) => ({
      date: '2027-01-08',
      weightKg: 8.4,
      createdAt: new Date(2027, 0, 8, hour).toISOString(),
    })),
  );
  expect(screen.getByText(/^Today, 7:00\sAM$/)).toBeOnTheScreen();
});

test('the grouping changes on a full disk', async () => {
  const services = await openLog([{ weightKg: 3.3 }]);
  jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));
  await pressControl('By type', 'radio');
  expect(screen.getByRole('radio', { name: 'By type' })).toBeChecked();
});
