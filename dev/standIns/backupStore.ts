import { AppError } from '../../src/records/errors';
import type { BackupStore } from '../../src/services/backupStore';
import type { DocumentStorage } from '../../src/services/documentStorage';
import type { SecureStorage } from '../../src/services/secureStorage';
import { conditions } from '../conditions';

const LATENCIES_MS = { online: 300, instant: 0, '401': 300, full: 300, slow: 30_000 };

/** Keeps backups in `files`, and fails as the dev panel's Dropbox condition says. */
export function createStandInBackupStore(
  files: DocumentStorage,
  secureStorage: SecureStorage,
): BackupStore {
  const removeToken = () => secureStorage.deleteSecret('dropboxRefreshToken');

  async function simulateRequest() {
    const { dropbox } = conditions.getValue();
    if (dropbox === 'offline' || !navigator.onLine) throw new AppError('offline');
    await new Promise((resolve) => setTimeout(resolve, LATENCIES_MS[dropbox]));
    if (dropbox === 'slow') throw new AppError('timeout');
    if (dropbox === '401') {
      await removeToken();
      throw new AppError('unauthorized');
    }
  }

  async function readBackup(name: string): Promise<string> {
    const json = await files.readDocument(name);
    if (json === null) throw new AppError('backupNotFound');
    return json;
  }

  async function describeBackup(name: string) {
    const json = await readBackup(name);
    return { name, modifiedAt: new Date(JSON.parse(json).exportedAt), size: new Blob([json]).size };
  }

  return {
    isConnected: async () => (await secureStorage.readSecret('dropboxRefreshToken')) !== null,
    connect: () =>
      simulateRequest().then(() => secureStorage.writeSecret('dropboxRefreshToken', 'stand-in')),
    disconnect: () => simulateRequest().then(removeToken),
    async upload(name, json) {
      await simulateRequest();
      if (conditions.getValue().dropbox === 'full') throw new AppError('dropboxFull');
      await files.writeDocument(name, json);
      return name;
    },
    list: () =>
      simulateRequest().then(async () =>
        Promise.all((await files.listDocuments()).map(describeBackup)),
      ),
    download: (name) => simulateRequest().then(() => readBackup(name)),
  };
}
