import { fireEvent, screen } from '@testing-library/react-native';
import { serializeBackup } from '../../src/records/backupFile';
import { createBaby, createRecords } from '../support/builders';
import {
  advanceTime,
  createSeededServices,
  pressControl,
  renderApp,
  setAppState,
  typeText,
} from '../support/renderApp';

const records = createRecords([[createBaby(), [{ date: '2027-01-01', weightKg: 8.4 }]]]);
const DOWNLOAD_DURATION_MS = 20_000;

let services;

beforeEach(async () => {
  services = await createSeededServices(records);
  const json = serializeBackup({ exportedAt: new Date(), records });
  services.backupStore = {
    isConnected: async () => true,
    list: async () => [{ name: 'backup.json', modifiedAt: new Date(), size: 1000 }],
    download: () => new Promise((resolve) => setTimeout(resolve, DOWNLOAD_DURATION_MS, json)),
  };
  await renderApp(services);
});

describe('a slow download', () => {
  beforeEach(async () => {
    await pressControl('Settings');
    await pressControl(/^Backup/);
  });

  test('that was cancelled opens no dialog when it ends', async () => {
    await pressControl(/Restore · 1 kB/);
    await pressControl('Cancel');
    await advanceTime(DOWNLOAD_DURATION_MS);
    expect(screen.queryByText('Replace everything?')).toBeNull();
  });

  test('keeps a second restore from starting', async () => {
    const fileButton = screen.getByRole('button', { name: 'Restore from a file' });
    await pressControl(/Restore · 1 kB/);
    fireEvent.press(fileButton);
    expect(services.files.pickFile).not.toHaveBeenCalled();
  });
});

test('leaving the app just after a save takes the snapshot at once', async () => {
  await pressControl('Add measurement for Maya');
  typeText('Weight', '8.6');
  await pressControl('Save');
  await setAppState('background');
  await advanceTime(0);
  expect(await services.documents.listDocuments()).toContainEqual(
    expect.stringMatching(/^snapshot-/),
  );
});
