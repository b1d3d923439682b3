import * as v from 'valibot';
import { AppError } from '../../../records/errors';
import { parseChecked } from '../../../records/json';
import { TimestampSchema } from '../../../records/schemas';
import type { BackupStore, RemoteBackup } from '../../backupStore';
import type { SecureStorage } from '../../secureStorage';
import { computeDropboxHash } from './contentHash';
import {
  assertOnline,
  assertSuccess,
  getErrorTag,
  parseResponse,
  type DropboxConfig,
} from './http';
import { DropboxSession, type Authorization } from './session';

const PageSchema = v.object({
  entries: v.array(v.unknown()),
  cursor: v.string(),
  has_more: v.boolean(),
});

const BackupEntrySchema = v.object({
  '.tag': v.literal('file'),
  name: v.pipe(v.string(), v.endsWith('.json')),
  server_modified: TimestampSchema,
  size: v.number(),
});

const MetadataSchema = v.object({ name: v.string(), content_hash: v.string() });

/** An HTTP header must be ASCII, so Dropbox takes other characters as JSON escapes. */
function createArgumentHeader(argument: object): Record<string, string> {
  const escapeCharacter = (character: string) =>
    `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return {
    'Dropbox-API-Arg': JSON.stringify(argument).replace(/[\u007f-\uffff]/g, escapeCharacter),
  };
}

/** Keeps backups in the root of the Dropbox app folder. `signIn` resolves to undefined on cancel. */
export function createDropboxBackupStore(
  config: DropboxConfig,
  secureStorage: SecureStorage,
  signIn: (appKey: string) => Promise<Authorization | undefined>,
): BackupStore {
  const session = new DropboxSession(config, secureStorage);

  function callApi(route: string, argument: object) {
    return session.sendAuthorized({
      url: `${config.apiOrigin}/2/${route}`,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(argument),
    });
  }

  /** Resolves to undefined if Dropbox invalidates the cursor between pages. */
  async function listEntries(): Promise<unknown[] | undefined> {
    let page = parseResponse(PageSchema, await callApi('files/list_folder', { path: '' }));
    const entries = [...page.entries];
    while (page.has_more) {
      const response = await callApi('files/list_folder/continue', { cursor: page.cursor });
      if (getErrorTag(response) === 'reset') return undefined;
      page = parseResponse(PageSchema, response);
      entries.push(...page.entries);
    }
    return entries;
  }

  return {
    isConnected: async () => (await session.readRefreshToken()) !== null,

    async connect() {
      await assertOnline(config);
      const authorization = await signIn(config.appKey);
      if (authorization) await session.exchangeCode(authorization);
    },

    async disconnect() {
      await assertOnline(config);
      // A failure on Dropbox's side must not keep the token on this device.
      await session
        .sendAuthorized({ url: `${config.apiOrigin}/2/auth/token/revoke` })
        .catch(() => undefined);
      await session.clearTokens();
    },

    async upload(name, json) {
      // With a string body, Android can append a charset that Dropbox rejects.
      const body = new TextEncoder().encode(json);
      const contentHash = await computeDropboxHash(config, body);
      const response = await session.sendAuthorized({
        url: `${config.contentOrigin}/2/files/upload`,
        headers: {
          'Content-Type': 'application/octet-stream',
          ...createArgumentHeader({
            path: `/${name}`,
            mode: 'add',
            autorename: true,
            content_hash: contentHash,
          }),
        },
        body,
      });
      assertSuccess(response);
      const metadata = parseChecked(MetadataSchema, response.text);
      if (metadata?.content_hash !== contentHash) throw new AppError('uploadUnconfirmed');
      return metadata.name;
    },

    async list() {
      const entries = (await listEntries()) ?? (await listEntries());
      if (!entries) throw new AppError('dropboxBusy');
      return entries
        .filter((entry) => v.is(BackupEntrySchema, entry))
        .map((entry): RemoteBackup => ({
          name: entry.name,
          modifiedAt: new Date(entry.server_modified),
          size: entry.size,
        }));
    },

    async download(name) {
      const response = await session.sendAuthorized({
        url: `${config.contentOrigin}/2/files/download`,
        headers: createArgumentHeader({ path: `/${name}` }),
      });
      assertSuccess(response);
      // On Android a body that is cut off still resolves, with status 200.
      const metadata = parseChecked(MetadataSchema, response.headers.get('Dropbox-API-Result'));
      if (metadata?.content_hash !== (await computeDropboxHash(config, response.bytes)))
        throw new AppError('interrupted', {
          cause: new Error('The body does not match content_hash'),
        });
      return response.text;
    },
  };
}
