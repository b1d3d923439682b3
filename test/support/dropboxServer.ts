import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { text as readBody } from 'node:stream/consumers';

import { createDropboxBackupStore } from '../../src/services/device/dropbox/backupStore';

const APP_KEY = 'test-app-key';
const REDIRECT_URI = 'inchling://dropbox';
const PAGE_SIZE = 2;

const computeChallenge = (verifier: string) =>
  createHash('sha256').update(verifier).digest('base64url');

const digestSha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest();

function computeContentHash(text: string) {
  const bytes = Buffer.from(text);
  const digests = Array.from({ length: Math.ceil(bytes.length / 2 ** 22) }, (_, index) =>
    digestSha256(bytes.subarray(index * 2 ** 22, (index + 1) * 2 ** 22)),
  );
  return digestSha256(Buffer.concat(digests)).toString('hex');
}

export const createApiError = (tag: string, details = {}) => ({
  error_summary: `${tag}/`,
  error: { '.tag': tag, ...details },
});

export function sendReply(response: ServerResponse, status: number, body: unknown, headers = {}) {
  response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
}

/** A loopback server with the request checks and response shapes of Dropbox's HTTP API. */
export class DropboxServer {
  readonly files = new Map<string, string>();
  readonly refreshTokens = new Set<string>();
  readonly accessTokens = new Map<string, { isExpired: boolean }>();
  readonly requestedPaths: string[] = [];
  /** Each handler answers one request to its path in place of the normal route. */
  readonly interceptors: { path: string; handleRequest(response: ServerResponse): void }[] = [];
  tokenLifetimeSeconds = 14_400;
  private origin: string;
  private readonly uploadTimes = new Map<string, string>();
  private readonly challengesByCode = new Map<string, string>();

  private readonly server = createServer(async (request, response) => {
    const body = await readBody(request);
    this.requestedPaths.push(request.url);
    if (this.interceptors[0]?.path === request.url)
      return this.interceptors.shift().handleRequest(response);
    sendReply(
      response,
      ...(request.url === '/oauth2/token'
        ? this.handleToken(request, body)
        : this.handleApi(request, body)),
    );
  });

  async startListening() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.origin = `http://127.0.0.1:${this.server.address().port}`;
  }

  /** The app's real client, pointed at this server. It starts without an access token, like a launch. */
  createClient(secureStorage, { signIn = async () => this.authorizeApp(), ...overrides } = {}) {
    const config = {
      appKey: APP_KEY,
      apiOrigin: this.origin,
      contentOrigin: this.origin,
      timeoutMs: 30_000,
      isOffline: async () => false,
      digestBytes: async (bytes) => Uint8Array.from(digestSha256(bytes)).buffer,
    };
    return createDropboxBackupStore({ ...config, ...overrides }, secureStorage, signIn);
  }

  interceptOnce(path: string, ...reply) {
    this.interceptors.push({ path, handleRequest: (response) => sendReply(response, ...reply) });
  }

  stopListening() {
    this.server.close().closeAllConnections();
  }

  /** Simulates the user approving the app in a browser. */
  authorizeApp() {
    const authorization = {
      code: randomUUID(),
      codeVerifier: randomUUID().repeat(2),
      redirectUri: REDIRECT_URI,
    };
    this.challengesByCode.set(authorization.code, computeChallenge(authorization.codeVerifier));
    return authorization;
  }

  private issueAccessToken() {
    const token = randomUUID();
    this.accessTokens.set(token, { isExpired: false });
    return { access_token: token, token_type: 'bearer', expires_in: this.tokenLifetimeSeconds };
  }

  private handleToken({ headers }, body: string) {
    const form = Object.fromEntries(new URLSearchParams(body));
    if (headers['content-type'] !== 'application/x-www-form-urlencoded')
      return [400, { error: 'invalid_request' }];
    if (form.client_id !== APP_KEY) return [400, { error: 'invalid_client' }];
    if (form.grant_type === 'refresh_token') {
      return this.refreshTokens.has(form.refresh_token)
        ? [200, this.issueAccessToken()]
        : [400, { error: 'invalid_grant' }];
    }
    if (form.grant_type !== 'authorization_code') return [400, { error: 'unsupported_grant_type' }];
    const isVerified =
      this.challengesByCode.get(form.code) === computeChallenge(form.code_verifier ?? '');
    if (!isVerified || form.redirect_uri !== REDIRECT_URI) return [400, { error: 'invalid_grant' }];
    const refreshToken = randomUUID();
    this.challengesByCode.delete(form.code);
    this.refreshTokens.add(refreshToken);
    return [200, { ...this.issueAccessToken(), refresh_token: refreshToken }];
  }

  private handleApi({ url, method, headers }, body: string) {
    const token = this.accessTokens.get(headers.authorization?.replace(/^Bearer /, ''));
    if (!token) return [401, createApiError('invalid_access_token')];
    if (token.isExpired) return [401, createApiError('expired_access_token')];

    const argumentHeader = headers['dropbox-api-arg'] ?? '{}';
    if (/[^\x20-\x7e]/.test(argumentHeader))
      return [400, 'Dropbox-API-Arg: could not decode input as JSON'];
    const {
      path,
      mode = 'add',
      autorename = false,
      content_hash: contentHash,
    } = JSON.parse(argumentHeader);
    switch (`${method} ${url} ${headers['content-type'] ?? ''}`.trim()) {
      case 'POST /2/auth/token/revoke':
        this.accessTokens.clear();
        this.refreshTokens.clear();
        return [200, null];
      case 'POST /2/files/upload application/octet-stream': {
        if (contentHash && contentHash !== computeContentHash(body))
          return [409, createApiError('content_hash_mismatch')];
        const isConflict = this.files.has(path) && (mode['.tag'] ?? mode) !== 'overwrite';
        if (isConflict && !autorename)
          return [409, createApiError('path', { reason: { '.tag': 'conflict' } })];
        const storedPath = isConflict ? path.replace('.json', ' (1).json') : path;
        this.files.set(storedPath, body);
        this.uploadTimes.set(storedPath, new Date().toISOString().replace(/\.\d+/, ''));
        return [200, this.describeFile(storedPath)];
      }
      case 'POST /2/files/download':
        return this.files.has(path)
          ? [200, this.files.get(path), this.createDownloadHeaders(path)]
          : [409, createApiError('path', { path: { '.tag': 'not_found' } })];
      case 'POST /2/files/list_folder application/json':
        return JSON.parse(body).path === ''
          ? [200, this.listPage(0)]
          : [400, 'Specify the root folder as an empty string.'];
      case 'POST /2/files/list_folder/continue application/json':
        return [200, this.listPage(Number(JSON.parse(body).cursor))];
      default:
        return [400, 'Unknown API function, or bad HTTP "Content-Type" header.'];
    }
  }

  createDownloadHeaders(path: string) {
    const escapeCharacter = (character) =>
      `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
    return {
      'Dropbox-API-Result': JSON.stringify(this.describeFile(path)).replace(
        /[^ -~]/g,
        escapeCharacter,
      ),
    };
  }

  private describeFile(path: string) {
    return {
      '.tag': 'file',
      name: path.slice(1),
      server_modified: this.uploadTimes.get(path) ?? '2027-01-01T15:00:00Z',
      content_hash: computeContentHash(this.files.get(path)),
      size: Buffer.byteLength(this.files.get(path)),
    };
  }

  private listPage(startIndex: number) {
    const endIndex = startIndex + PAGE_SIZE;
    const entries = [...this.files.keys()]
      .slice(startIndex, endIndex)
      .map((path) => this.describeFile(path));
    return { entries, cursor: String(endIndex), has_more: endIndex < this.files.size };
  }
}
