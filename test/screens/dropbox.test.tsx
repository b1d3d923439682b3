import { screen } from '@testing-library/react-native';
import { EMPTY_RECORDS } from '../../src/records/records';
import { ROOT_KEY } from '../../src/records/storageFormat';
import backupV1 from '../fixtures/backup-v1.json';
import { createBaby, createRecords } from '../support/builders';
import { createApiError, DropboxServer } from '../support/dropboxServer';
import {
  connectDropbox,
  launchPhone,
  leaveApp,
  openBackupScreen,
  pressAndWait,
  relaunchPhone,
  returnToApp,
  waitForRequests,
} from '../support/loopbackApp';
import {
  advanceTime,
  createSeededServices,
  pressControl,
  readStoredMeasurements,
} from '../support/renderApp';

const UPLOAD_PATH = '/2/files/upload';
const HOUR_MS = 3_600_000;
const FULL_REPLY = [409, createApiError('path', { reason: { '.tag': 'insufficient_space' } })];
const maya = createBaby();
const records = createRecords([[maya, [{ day: 1, weightKg: 3.4 }]]]);

let server: DropboxServer;
let phone;

const expectText = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();

/** Starts on the Backup screen. */
async function changeTheme() {
  await pressControl('Back');
  await pressControl('Pink', 'radio');
}

async function connectOtherPhone(otherRecords) {
  await relaunchPhone(await createSeededServices(otherRecords), server);
  await connectDropbox();
}

beforeEach(async () => {
  server = new DropboxServer();
  const listening = server.startListening();
  await advanceTime(0);
  await listening;
  phone = await createSeededServices(records);
  await launchPhone(phone, server);
  await connectDropbox();
});

afterEach(() => server.stopListening());

describe('automatic backup', () => {
  test('runs on leaving the app, and is listed apart', async () => {
    await leaveApp();
    expectText('Automatic backups');
    expect(screen.queryByText('Manual backups')).toBeNull();
  });

  test('uploads a change only once the last backup is over an hour old', async () => {
    await pressAndWait('Back up now');
    await changeTheme();
    await leaveApp();
    expect(server.files.size).toBe(1);
    jest.setSystemTime(Date.now() + HOUR_MS);
    await returnToApp();
    expect(server.files.size).toBe(2);
  });

  test('finds no change after a relaunch', async () => {
    await pressAndWait('Back up now');
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    await relaunchPhone(phone, server);
    await openBackupScreen();
    expectText('Nothing has changed since.');
    expect(server.files.size).toBe(1);
  });

  test('retries without a message', async () => {
    server.interceptOnce(UPLOAD_PATH, 503, '');
    await leaveApp();
    expect(screen.queryByRole('alert')).toBeNull();
    await returnToApp();
    expect(server.files.size).toBe(1);
  });

  test('sends no request once it is turned off', async () => {
    await pressControl('Back up automatically', 'switch');
    server.requestedPaths.length = 0;
    await leaveApp();
    await relaunchPhone(phone, server);
    expect(server.requestedPaths).toEqual([]);
  });

  test('never uploads an empty app', async () => {
    await connectOtherPhone(EMPTY_RECORDS);
    await leaveApp();
    expect(server.files.size).toBe(0);
  });

  test('never runs in Recovery', async () => {
    await phone.storage.setItem(ROOT_KEY, '{');
    await relaunchPhone(phone, server);
    await leaveApp();
    expect(server.files.size).toBe(0);
  });

  test('waits for the consent of someone who connected under 1.0.0', async () => {
    await phone.storage.multiRemove(['inchling/last-backup']);
    await relaunchPhone(phone, server);
    expect(server.files.size).toBe(0);
    await pressControl('Back up automatically?');
    await pressControl('Turn on');
    await leaveApp();
    expect(server.files.size).toBe(1);
  });

  test('shows a refused token on the Baby List, also after a relaunch', async () => {
    server.refreshTokens.clear();
    await relaunchPhone(phone, server);
    await relaunchPhone(phone, server);
    expectText('Reconnect Dropbox to back up');
  });

  test('of a new connection waits until the backups already there were offered', async () => {
    await pressAndWait('Back up now');
    await connectOtherPhone(records);
    await leaveApp();
    expect(server.files.size).toBe(1);
    await pressControl('Skip');
    await returnToApp();
    expect(server.files.size).toBe(2);
  });
});

describe('with a second phone on the account', () => {
  const OFFER = '2 new entries from another phone';

  beforeEach(async () => {
    await connectOtherPhone(
      createRecords([
        [
          maya,
          [
            { day: 8, weightKg: 3.6 },
            { day: 15, weightKg: 3.9 },
          ],
        ],
      ]),
    );
    await leaveApp();
    await relaunchPhone(phone, server);
  });

  test('its entries are offered, and not merged unasked', async () => {
    expectText(OFFER);
    expect(await readStoredMeasurements(phone)).toHaveLength(1);
  });

  test('merging them ends the offer', async () => {
    await pressControl(OFFER);
    await pressControl('Merge');
    expect(await readStoredMeasurements(phone)).toHaveLength(3);
    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test('an undone merge is offered again', async () => {
    await pressControl(OFFER);
    await pressControl('Merge');
    await pressControl('Undo');
    await relaunchPhone(phone, server);
    expectText(OFFER);
  });

  test('a dismissed file is not downloaded again', async () => {
    await pressControl(`Dismiss: ${OFFER}`);
    server.requestedPaths.length = 0;
    await relaunchPhone(phone, server);
    expect(server.requestedPaths).not.toContain('/2/files/download');
  });
});

describe('the Backup screen', () => {
  test('lists backups from several pages', async () => {
    for (const name of 'abcd') server.files.set(`/${name}.json`, JSON.stringify(backupV1));
    await pressAndWait('Back up now');
    expect(screen.getAllByText(/^Restore ·/)).toHaveLength(5);
  });

  test('backs up with an expired access token', async () => {
    server.accessTokens.forEach((token) => (token.isExpired = true));
    await pressAndWait('Back up now');
    expectText('Backed up to Dropbox');
  });

  test('claims no last backup once its file is gone', async () => {
    await pressAndWait('Back up now');
    server.files.clear();
    await pressControl('Back');
    await pressAndWait(/^Backup/);
    expectText('No backup from this phone yet.');
  });

  test.each([
    [/Dropbox is full/, FULL_REPLY],
    [/Dropbox is busy/, [429, '', { 'Retry-After': '300' }]],
    [/Dropbox refused/, [400, 'Bad request']],
    [/didn’t confirm/, [200, '<html>Welcome</html>']],
    [/Please reconnect/, [401, createApiError('other')]],
  ])('reports a failed upload as %s', async (expectedMessage, reply) => {
    server.interceptOnce(UPLOAD_PATH, ...reply);
    await pressAndWait('Back up now');
    expectText(expectedMessage);
  });

  test('reports a timeout after the user has gone back', async () => {
    server.interceptors.push({ path: UPLOAD_PATH, handleRequest: () => undefined });
    await pressControl('Back up now');
    await pressControl('Back');
    await advanceTime(30_000);
    await waitForRequests();
    expectText(/within 30 seconds/);
  });

  test('reports a cut-off download in the dialog, as a lost connection', async () => {
    await pressAndWait('Back up now');
    const [path] = server.files.keys();
    server.interceptOnce(
      '/2/files/download',
      200,
      '{"version"',
      server.createDownloadHeaders(path),
    );
    await pressAndWait(/Restore ·/);
    expectText(/connection to Dropbox was lost/);
  });

  test('drops "You’re offline" once the list has loaded', async () => {
    const isOffline = jest.fn().mockResolvedValue(true);
    await relaunchPhone(phone, server, { isOffline });
    await openBackupScreen();
    await pressAndWait('Back up now');
    expect(screen.getByRole('alert')).toHaveTextContent(/offline/);
    isOffline.mockResolvedValue(false);
    await pressAndWait(/^Load the list again/);
    expect(screen.queryByText(/offline/)).toBeNull();
  });
});
