import { screen } from '@testing-library/react-native';
import { serializeBackup } from '../../src/records/backupFile';
import { createBaby, createRecords } from '../support/builders';
import {
  advanceTime,
  createSeededServices,
  pressControl,
  readStoredMeasurements,
  renderApp,
} from '../support/renderApp';

const leo = createBaby({ name: 'Leo', sex: 'male' });
const records = createRecords([
  [createBaby(), [{ date: '2026-03-16', weightKg: 5.9 }]],
  [leo, []],
]);

let services;

async function pickFile(text, name = 'log.csv') {
  services.files.pickFile.mockResolvedValue({
    name,
    size: text.length,
    readBytes: async () => new TextEncoder().encode(text),
  });
  await pressControl('Import');
  await advanceTime();
  await advanceTime();
}

const readWeights = async () =>
  (await readStoredMeasurements(services)).map(({ weightKg }) => weightKg);

beforeEach(async () => {
  services = await renderApp(await createSeededServices(records));
  await pressControl(/^Maya/);
});

test('an unticked row is left out', async () => {
  await pickFile('Date,kg\n2026-04-16,6.4\n2026-05-16,7');
  await pressControl(/2026-04-16/, 'checkbox');
  await pressControl('Import 1 entry');
  expect(await readWeights()).toEqual([5.9, 7]);
});

test('a row that conflicts with the log starts unticked', async () => {
  await pickFile('Date,kg\n2026-03-16,59');
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('a conflicting row is added once it is ticked', async () => {
  await pickFile('Date,kg\n2026-03-16,6');
  await pressControl(/2026-03-16/, 'checkbox');
  await pressControl('Import 1 entry');
  expect(await readWeights()).toEqual([5.9, 6]);
});

test('the rows of a twin can go into that twin’s log', async () => {
  await pickFile('Name,Date,kg\nLeo,2026-03-16,6');
  await pressControl('Leo', 'radio');
  await pressControl('Import 1 entry');
  expect(await readStoredMeasurements(services)).toContainEqual(
    expect.objectContaining({ babyId: leo.id, weightKg: 6 }),
  );
});

test('a photo is refused as a photo', async () => {
  await pickFile('', 'IMG_0042.HEIC');
  expect(screen.getByText(/can’t read measurements from a photo/)).toBeOnTheScreen();
});

test('a backup goes on to Merge and Restore', async () => {
  await pickFile(serializeBackup({ exportedAt: new Date(), records }), 'backup.json');
  expect(screen.getAllByText(/Merge/)).not.toHaveLength(0);
});

test('a refused file names its line', async () => {
  await pickFile('Date,kg\n2026-03-16,6\nDate,cm\n2026-03-16,58');
  expect(screen.getByText(/^Line 3 starts a second table/)).toBeOnTheScreen();
});
