import { createApiError, DropboxServer, sendReply } from '../support/dropboxServer';
import { createTestServices } from '../support/testServices';

const UPLOAD_PATH = '/2/files/upload';
const TOKEN_PATH = '/oauth2/token';

let server: DropboxServer;

let secureStorage;

const createStore = (options?) => server.createClient(secureStorage, options);

async function createConnectedStore() {
  const store = createStore();
  await store.connect();
  server.requestedPaths.length = 0;
  return store;
}

beforeEach(async () => {
  server = new DropboxServer();
  await server.startListening();
  ({ secureStorage } = createTestServices());
});

afterEach(() => server.stopListening());

describe('connecting', () => {
  test('stores the refresh token in secure storage', async () => {
    await createConnectedStore();
    expect([await secureStorage.readSecret('dropboxRefreshToken')]).toEqual([
      ...server.refreshTokens,
    ]);
  });

  test('fails with a wrong verifier', async () => {
    const store = createStore({
      signIn: async () => ({ ...server.authorizeApp(), codeVerifier: 'wrong' }),
    });
    await expect(store.connect()).rejects.toMatchObject({ code: 'signInFailed' });
  });

  test('can be cancelled', async () => {
    const store = createStore({ signIn: async () => undefined });
    await store.connect();
    expect(await store.isConnected()).toBe(false);
  });
});

describe('disconnecting', () => {
  test('revokes the token', async () => {
    await (await createConnectedStore()).disconnect();
    expect(server.refreshTokens.size).toBe(0);
  });

  test('removes the token even if Dropbox fails', async () => {
    const store = await createConnectedStore();
    server.interceptOnce('/2/auth/token/revoke', 500, 'Internal error');
    await store.disconnect();
    expect(await store.isConnected()).toBe(false);
  });
});

describe('files', () => {
  beforeEach(() =>
    ['/a.json', '/b.json', '/notes.txt', '/c.json', '/d.json'].forEach((path) =>
      server.files.set(path, '{}'),
    ),
  );

  test('round-trip with non-ASCII names and content', async () => {
    const store = await createConnectedStore();
    await store.upload('zoë-李.json', '{"note":"重👶"}');
    expect(await store.download('zoë-李.json')).toBe('{"note":"重👶"}');
  });

  test('are never overwritten by an upload of the same name', async () => {
    await (await createConnectedStore()).upload('a.json', '[]');
    expect([server.files.get('/a.json'), server.files.get('/a (1).json')]).toEqual(['{}', '[]']);
  });

  test('are listed across pages', async () => {
    const backups = await (await createConnectedStore()).list();
    expect(backups.map(({ name }) => name)).toEqual(['a.json', 'b.json', 'c.json', 'd.json']);
  });

  test('are listed again from the start after a cursor reset', async () => {
    const store = await createConnectedStore();
    server.interceptOnce('/2/files/list_folder/continue', 409, createApiError('reset'));
    expect(await store.list()).toHaveLength(4);
  });

  test('that are gone are reported as such', async () => {
    await expect((await createConnectedStore()).download('gone.json')).rejects.toMatchObject({
      code: 'backupNotFound',
    });
  });
});

describe('content', () => {
  test('of more than one 4 MiB block is verified', async () => {
    const store = await createConnectedStore();
    expect(await store.upload('a.json', 'x'.repeat(5_000_000))).toBe('a.json');
  });

  test.each([
    ['a page that is not Dropbox’s', '<html>Welcome</html>'],
    ['another hash', { name: 'a.json', content_hash: '0'.repeat(64) }],
  ])('is not uploaded if the 200 reply is %s', async (_kind, body) => {
    const store = await createConnectedStore();
    server.interceptOnce(UPLOAD_PATH, 200, body);
    await expect(store.upload('a.json', '{}')).rejects.toThrow('uploadUnconfirmed');
  });

  test('that arrives truncated with status 200 is a lost connection', async () => {
    const store = await createConnectedStore();
    server.files.set('/a.json', '{"version":2}');
    server.interceptOnce(
      '/2/files/download',
      200,
      '{"ver',
      server.createDownloadHeaders('/a.json'),
    );
    await expect(store.download('a.json')).rejects.toThrow('interrupted');
  });

  test('of a list that arrives truncated is a lost connection', async () => {
    const store = await createConnectedStore();
    server.interceptOnce('/2/files/list_folder', 200, '{"entries":[');
    await expect(store.list()).rejects.toThrow('interrupted');
  });

  test('that resolves after its abort, as on Android, is a timeout', async () => {
    await createConnectedStore();
    jest.spyOn(global, 'fetch').mockImplementationOnce(async (_url, { signal }) => ({
      status: 200,
      arrayBuffer: () =>
        new Promise((resolve) => (signal.onabort = () => resolve(new ArrayBuffer(1)))),
    }));
    await expect(createStore({ timeoutMs: 10 }).list()).rejects.toThrow('timeout');
  });
});

describe('tokens', () => {
  test('are removed after a 401 with an unknown tag', async () => {
    const store = await createConnectedStore();
    server.interceptOnce(UPLOAD_PATH, 401, createApiError('route_access_denied'));
    await expect(store.upload('a.json', '{}')).rejects.toThrow('unauthorized');
    expect(await store.isConnected()).toBe(false);
  });
  test('are refreshed and the call repeated when Dropbox reports expiry', async () => {
    const store = await createConnectedStore();
    server.accessTokens.forEach((token) => (token.isExpired = true));
    await store.upload('a.json', '{}');
    expect(server.requestedPaths).toEqual([UPLOAD_PATH, TOKEN_PATH, UPLOAD_PATH]);
  });

  test('are refreshed ahead of expires_in', async () => {
    server.tokenLifetimeSeconds = 30;
    await (await createConnectedStore()).upload('a.json', '{}');
    expect(server.requestedPaths).toEqual([TOKEN_PATH, UPLOAD_PATH]);
  });

  test.each(['access', 'refresh'])('a revoked %s token disconnects', async (kind) => {
    const connectedStore = await createConnectedStore();
    const store = kind === 'access' ? connectedStore : createStore();
    server.accessTokens.clear();
    server.refreshTokens.clear();
    await expect(store.list()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(await store.isConnected()).toBe(false);
  });
});

describe('failures that keep the connection', () => {
  const replyWith =
    (...reply) =>
    (response) =>
      sendReply(response, ...reply);
  const cutBodyShort = (response) =>
    response.writeHead(200, { 'Content-Length': 100 }).write('{"name":', () => response.destroy());

  test.each([
    [
      'dropboxFull',
      '409',
      UPLOAD_PATH,
      replyWith(409, createApiError('path', { reason: { '.tag': 'insufficient_space' } })),
    ],
    [
      'dropboxBusy',
      '429',
      UPLOAD_PATH,
      replyWith(429, { error: { reason: { '.tag': 'too_many_requests' }, retry_after: 300 } }),
    ],
    ['dropboxBusy', '503', UPLOAD_PATH, replyWith(503, '<html>Unavailable</html>')],
    ['dropboxBusy', '500 on refresh', TOKEN_PATH, replyWith(500, '')],
    ['dropboxRefused', 'a plain-text 400 on refresh', TOKEN_PATH, replyWith(400, 'Bad request')],
    [
      'dropboxRefused',
      'a 401 that is not Dropbox’s',
      UPLOAD_PATH,
      replyWith(401, 'Proxy sign-in required'),
    ],
    ['interrupted', 'a body cut short', UPLOAD_PATH, cutBodyShort],
  ])('"%s" for %s', async (code, _cause, path, handleRequest) => {
    await createConnectedStore();
    const store = createStore();
    server.interceptors.push({ path, handleRequest });
    await expect(store.upload('a.json', '{}')).rejects.toMatchObject({ code });
    expect(await store.isConnected()).toBe(true);
  });

  test.each([
    ['before the headers', () => undefined],
    ['within the body', (response) => response.write('{')],
  ])('"timeout" for a stall %s', async (_stage, handleRequest) => {
    await createConnectedStore();
    const store = createStore({ timeoutMs: 100 });
    server.interceptors.push({ path: TOKEN_PATH, handleRequest });
    await expect(store.list()).rejects.toMatchObject({ code: 'timeout' });
    expect(await store.isConnected()).toBe(true);
  });

  test.each(['connect', 'disconnect', 'upload', 'list', 'download'])(
    '"offline" for %s, with no request sent',
    async (method) => {
      await createConnectedStore();
      await expect(
        createStore({ isOffline: async () => true })[method]('a.json', '{}'),
      ).rejects.toMatchObject({ code: 'offline' });
      expect(server.requestedPaths).toEqual([]);
    },
  );
});

test('a short rate limit is waited out', async () => {
  const store = await createConnectedStore();
  server.interceptOnce(UPLOAD_PATH, 429, '', { 'Retry-After': '0' });
  await store.upload('a.json', '{}');
  expect([...server.files.keys()]).toEqual(['/a.json']);
});
