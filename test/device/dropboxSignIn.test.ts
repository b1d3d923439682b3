import { createHash } from 'node:crypto';
import { configure, refresh } from '@react-native-community/netinfo';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createDeviceBackupStore } from '../../src/services/device/dropbox';
import { createTestServices } from '../support/testServices';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { dropboxAppKey: 'app-key' } } },
}));
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array) => nodeCrypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, text, { encoding }) =>
      nodeCrypto.createHash('sha256').update(text).digest(encoding),
  };
});

const getAuthorizeParameters = () =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);

function connectWithRedirect(createQuery) {
  openAuthSessionAsync.mockImplementation(async (_url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?${createQuery(getAuthorizeParameters())}`,
  }));
  return createDeviceBackupStore(createTestServices().secureStorage).connect();
}

const approveAccess = ({ state }) => `code=the-code&state=${state}`;

beforeEach(() => {
  jest.clearAllMocks();
  const body = JSON.stringify({
    access_token: 'access',
    refresh_token: 'refresh',
    expires_in: 14_400,
  });
  global.fetch = jest.fn(async () => ({
    status: 200,
    arrayBuffer: async () => Buffer.from(body),
    headers: new Map(),
  }));
});

test('the sign-in asks for offline access with PKCE', async () => {
  await connectWithRedirect(approveAccess);
  expect(getAuthorizeParameters()).toMatchObject({
    client_id: 'app-key',
    response_type: 'code',
    redirect_uri: 'inchling://dropbox',
    code_challenge_method: 'S256',
    token_access_type: 'offline',
    scope: 'files.content.write files.content.read files.metadata.read',
  });
});

test('the token request sends the verifier of the challenge', async () => {
  await connectWithRedirect(approveAccess);
  const verifier = new URLSearchParams(fetch.mock.lastCall[1].body).get('code_verifier');
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(
    getAuthorizeParameters().code_challenge,
  );
});

test('a redirect with another state is refused', async () => {
  await expect(connectWithRedirect(() => 'code=the-code&state=other')).rejects.toMatchObject({
    code: 'signInFailed',
  });
});

test('declining access is a cancellation', async () => {
  await connectWithRedirect(({ state }) => `error=access_denied&state=${state}`);
  expect(fetch).not.toHaveBeenCalled();
});

test('check 12: a phone without a network sends no request', async () => {
  refresh.mockResolvedValueOnce({ type: 'none', isConnected: false });
  const { secureStorage } = createTestServices();
  await secureStorage.writeSecret('dropboxRefreshToken', 'refresh');
  await expect(createDeviceBackupStore(secureStorage).upload('a.json', '{}')).rejects.toMatchObject(
    { code: 'offline' },
  );
  expect(fetch).not.toHaveBeenCalled();
});

test('NetInfo’s reachability ping is turned off before its first use', async () => {
  await connectWithRedirect(approveAccess);
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(refresh.mock.invocationCallOrder[0]);
});

test('the unknown network state at the start of an Android launch is not offline', async () => {
  refresh.mockResolvedValueOnce({ type: 'unknown', isConnected: false });
  await connectWithRedirect(approveAccess);
  expect(fetch).toHaveBeenCalled();
});
