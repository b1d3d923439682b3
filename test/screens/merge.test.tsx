import { act, render, screen } from '@testing-library/react-native';
import { PasscodeLock } from '../../src/controllers/lock/passcodeLock';
import { AppProviders } from '../../src/navigation/AppProviders';
import { AppRoot } from '../../src/navigation/AppRoot';
import { parseBackup } from '../../src/records/backupFile';
import { ROOT_KEY } from '../../src/records/storageFormat';
import { SendToPhoneRow } from '../../src/screens/Backup/SendToPhoneRow';
import { createBaby, createRecords } from '../support/builders';
import { createIncomingBackup } from '../support/phones';
import {
  advanceTime,
  createSeededServices,
  pressControl,
  readStoredMeasurements,
  renderApp,
} from '../support/renderApp';

const maya = createBaby();
const records = createRecords([
  [maya, [{ day: 1, weightKg: 3.4 }]],
  [createBaby({ name: 'Leo', sex: 'male' }), []],
]);
const otherRecords = createRecords([[maya, [{ day: 8, weightKg: 3.6 }]]]);

let services;

async function openFromOtherApp(file) {
  await act(async () => services.files.subscribeToOpenedFiles.mock.lastCall[0](file));
  await advanceTime();
}

beforeEach(async () => {
  services = await createSeededServices(records);
});

describe('a file that another app opens', () => {
  beforeEach(() => renderApp(services));

  test.each([
    [false, 1],
    [true, 0],
  ])('with isPartial %s has %i Restore option', async (isPartial, expectedCount) => {
    await openFromOtherApp(createIncomingBackup(otherRecords, { isPartial }));
    expect(screen.getByText('1 new entry')).toBeOnTheScreen();
    expect(screen.queryAllByText('Restore')).toHaveLength(expectedCount);
  });

  test('can be merged, and the merge undone', async () => {
    await openFromOtherApp(createIncomingBackup(otherRecords));
    await pressControl('Merge');
    expect(await readStoredMeasurements(services)).toHaveLength(2);
    await pressControl('Undo');
    expect(await readStoredMeasurements(services)).toHaveLength(1);
  });

  test('asks about a child that each phone added before it previews', async () => {
    await openFromOtherApp(
      createIncomingBackup(createRecords([[createBaby(), [{ day: 1, weightKg: 3.4 }]]])),
    );
    await pressControl('Same child');
    expect(screen.getByText('1 entry typed on both phones, kept once')).toBeOnTheScreen();
  });

  test('offers no Merge button if it holds nothing new', async () => {
    await openFromOtherApp(createIncomingBackup(records));
    expect(screen.getByText('Nothing new')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Merge' })).toBeNull();
  });

  test('points out a birth date in the future', async () => {
    await openFromOtherApp(
      createIncomingBackup(createRecords([[createBaby({ birthDate: '2028-01-08' }), []]])),
    );
    await pressControl('Restore', 'radio');
    expect(screen.getByText(/date in the future for Maya/)).toBeOnTheScreen();
  });
});

test('an opened file waits for the passcode', async () => {
  await new PasscodeLock(services, jest.fn()).setPasscode('1234');
  await renderApp(services);
  await openFromOtherApp(createIncomingBackup(otherRecords));
  expect(screen.queryByText('1 new entry', { includeHiddenElements: true })).toBeNull();
  for (const digit of '1234') await pressControl(digit);
  expect(screen.getByText('1 new entry')).toBeOnTheScreen();
});

test('"Send to another phone" shares a partial file with that baby alone', async () => {
  render(
    <AppProviders services={services}>
      <AppRoot />
      <SendToPhoneRow baby={maya} />
    </AppProviders>,
  );
  await advanceTime();
  await pressControl(/^Send to another phone/);
  const [{ name, content }] = services.files.shareFile.mock.lastCall;
  expect(name).toMatch(/^Maya-.*\.inchling$/);
  expect(parseBackup(content)).toMatchObject({ isPartial: true, records: { babies: [maya] } });
});

test('Recovery refuses to restore a partial file', async () => {
  await services.storage.setItem(ROOT_KEY, '{');
  services.files.pickFile.mockResolvedValue(
    createIncomingBackup(otherRecords, { isPartial: true }),
  );
  await renderApp(services);
  await pressControl(/^Restore from a file/);
  expect(screen.getByRole('alert')).toHaveTextContent(/not a whole backup/);
});

describe('entries without a copy for 30 days', () => {
  const NOTICE = 'No backup for 30+ days';

  async function relaunchApp() {
    screen.unmount();
    await renderApp(services);
  }

  beforeEach(() => renderApp(services));

  test('are no longer mentioned after a dismissal', async () => {
    await pressControl(`Dismiss: ${NOTICE}`);
    await relaunchApp();
    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('are no longer mentioned once a backup file is saved', async () => {
    await pressControl(NOTICE);
    await pressControl('Save a backup file');
    await relaunchApp();
    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
