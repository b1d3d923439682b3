import { screen } from '@testing-library/react-native';
import { readStoredRecords } from '../../src/controllers/storage/readStoredRecords';
import { serializeBackup } from '../../src/records/backupFile';
import { ROOT_KEY } from '../../src/records/storageFormat';
import { Formatter } from '../../src/text/formatter';
import { createBaby, createRecords, createWeighings } from '../support/builders';
import {
  advanceTime,
  createSeededServices,
  pressControl,
  readStoredMeasurements,
  renderApp,
} from '../support/renderApp';

let services;

beforeEach(async () => {
  services = await createSeededServices(createRecords([[createBaby(), createWeighings(251)]]));
});

test('a read that failed once can be tried again', async () => {
  jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('Database locked'));
  await renderApp(services);
  await pressControl('Try again');
  expect(screen.getByText('Maya')).toBeOnTheScreen();
});

test('the recovery screen writes nothing by itself', async () => {
  await services.storage.setItem(ROOT_KEY, '{');
  const keysBefore = await services.storage.getAllKeys();
  await renderApp(services);
  await advanceTime(10_000);
  expect(await services.storage.getAllKeys()).toEqual(keysBefore);
  expect(await services.storage.getItem(ROOT_KEY)).toBe('{');
});

test('the readable entries can be kept when one chunk is lost', async () => {
  await services.storage.multiRemove([
    (await readStoredRecords(services.storage)).layout.chunks[1].key,
  ]);
  await renderApp(services);
  await pressControl(/^Recover my records.*1 entry can’t be recovered/s);
  expect(await readStoredMeasurements(services)).toHaveLength(250);
});

test('a backup in a connected Dropbox can be restored', async () => {
  const records = createRecords([[createBaby(), createWeighings(2)]]);
  services.backupStore = {
    isConnected: async () => true,
    list: async () => [{ name: 'backup.json', modifiedAt: new Date(), size: 1000 }],
    download: async () => serializeBackup({ exportedAt: new Date(), records }),
  };
  await services.storage.setItem(ROOT_KEY, '{');
  await renderApp(services);
  await pressControl(/Restore · 1 kB/);
  await pressControl('Restore');
  expect(await readStoredMeasurements(services)).toHaveLength(2);
});

test('records from a newer version cannot be erased', async () => {
  await services.storage.setItem(ROOT_KEY, '{"version":3}');
  await renderApp(services);
  expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
});

test('a screen that throws offers a way back', async () => {
  await renderApp(services);
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const formatScore = jest.spyOn(Formatter.prototype, 'formatScore').mockImplementation(() => {
    throw new Error('Render failure');
  });
  await pressControl(/Weighed/);
  formatScore.mockRestore();
  consoleError.mockRestore();
  await pressControl('Back to my babies');
  expect(screen.getByText('Maya')).toBeOnTheScreen();
});

test('a build without a Dropbox key says so and still saves a file', async () => {
  await renderApp(services);
  await pressControl('Settings');
  await pressControl(/^Backup/);
  await pressControl('Save a backup file');
  expect(screen.getByText('Dropbox isn’t set up in this build')).toBeOnTheScreen();
  expect(services.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'application/json' }),
  );
});

test('About copies a failed save for a bug report', async () => {
  await renderApp(services);
  jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('database is locked'));
  await pressControl('Settings');
  await pressControl('Pink', 'radio');
  await pressControl('About');
  await pressControl(/^Copy details/);
  expect(services.copyToClipboard).toHaveBeenCalledWith(
    expect.stringMatching(/^Inchling.*save: Error: database is locked$/s),
  );
});
