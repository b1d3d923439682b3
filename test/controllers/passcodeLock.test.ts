import { createMemoryDocuments } from '../../dev/standIns/documents';
import { PasscodeLock } from '../../src/controllers/lock/passcodeLock';
import { ROOT_KEY } from '../../src/records/storageFormat';
import { createTestServices } from '../support/testServices';

const HOUR_MS = 3_600_000;

let services;

async function launchLock() {
  const lock = new PasscodeLock(services, jest.fn());
  await lock.loadPasscode();
  return lock;
}

async function failAttempts(lock, count) {
  for (let attempt = 0; attempt < count; attempt += 1) await lock.verifyPasscode('0000');
  return lock;
}

const getStatus = (lock) => lock.state.getValue().status;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  await (await launchLock()).setPasscode('1234');
});

afterEach(() => jest.useRealTimers());

test('the passcode is stored as a salted SHA-256 hash', async () => {
  const { salt, ...record } = JSON.parse(await services.secureStorage.readSecret('passcode'));
  expect(record).toEqual({ hash: await services.computeSha256(`${salt}1234`), failedAttempts: 0 });
});

describe('lockout', () => {
  test('does not start after four wrong tries', async () => {
    const lock = await failAttempts(await launchLock(), 4);
    expect(await lock.verifyPasscode('1234')).toBe(true);
  });

  test.each([
    [29_999, false],
    [30_000, true],
  ])('%i ms after five wrong tries, the right code gives %s', async (elapsedMs, expected) => {
    const lock = await failAttempts(await launchLock(), 5);
    jest.advanceTimersByTime(elapsedMs);
    expect(await lock.verifyPasscode('1234')).toBe(expected);
  });

  test('counts wrong tries across launches', async () => {
    await failAttempts(await launchLock(), 3);
    const lock = await failAttempts(await launchLock(), 2);
    expect(await lock.verifyPasscode('1234')).toBe(false);
  });

  test('is not shortened by changing the clock and relaunching', async () => {
    await failAttempts(await launchLock(), 5);
    jest.setSystemTime(Date.now() + HOUR_MS);
    expect(await (await launchLock()).verifyPasscode('1234')).toBe(false);
  });

  test('counts from zero again after the right code', async () => {
    await (await failAttempts(await launchLock(), 3)).verifyPasscode('1234');
    const lock = await failAttempts(await launchLock(), 4);
    expect(await lock.verifyPasscode('1234')).toBe(true);
  });
});

describe('with unwritable secure storage', () => {
  beforeEach(() => {
    jest.spyOn(services.secureStorage, 'writeSecret').mockRejectedValue(new Error('Keystore'));
  });

  test('the right code unlocks', async () => {
    const lock = await launchLock();
    await lock.verifyPasscode('1234');
    expect(getStatus(lock)).toBe('unlocked');
  });

  test('five wrong tries start the lockout', async () => {
    const lock = await failAttempts(await launchLock(), 5);
    expect(await lock.verifyPasscode('1234')).toBe(false);
  });
});

test.each([
  ['unlocked', '59 s', () => jest.advanceTimersByTime(59_000)],
  ['locked', '60 s', () => jest.advanceTimersByTime(60_000)],
  [
    'locked',
    'sleep that paused the monotonic clock',
    () => jest.setSystemTime(Date.now() + HOUR_MS),
  ],
  ['locked', 'the clock was set back', () => jest.setSystemTime(Date.now() - 1)],
])('the app is %s on return after %s', async (expected, _cause, passTime) => {
  const lock = await launchLock();
  await lock.verifyPasscode('1234');
  lock.handleForegroundChange(false);
  passTime();
  // iOS reports "inactive" again on the way back.
  lock.handleForegroundChange(false);
  lock.handleForegroundChange(true);
  expect(getStatus(lock)).toBe(expected);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Keystore'))],
  ['is corrupt', async () => '{"hash":'],
])('the app stays locked if secure storage %s', async (_problem, readSecret) => {
  services.secureStorage.readSecret = readSecret;
  expect(getStatus(await launchLock())).toBe('unreadable');
});

describe('without the install marker', () => {
  beforeEach(() => {
    services.documents = createMemoryDocuments();
  });

  test('a reinstall starts with no passcode', async () => {
    expect((await launchLock()).state.getValue()).toMatchObject({
      status: 'unlocked',
      hasPasscode: false,
    });
  });

  test('a reinstall drops the Dropbox token', async () => {
    await services.secureStorage.writeSecret('dropboxRefreshToken', 'token');
    await launchLock();
    expect(await services.secureStorage.readSecret('dropboxRefreshToken')).toBeNull();
  });

  test('remaining records keep their passcode', async () => {
    await services.storage.setItem(ROOT_KEY, '{}');
    expect(getStatus(await launchLock())).toBe('locked');
  });
});
