import { DATA_KEY_PREFIX, ROOT_KEY } from '../../records/storageFormat';
import { SECRET_NAMES } from '../../services/secureStorage';
import type { Services } from '../../services/services';
import { parseSnapshotName } from '../storage/snapshotNames';

const INSTALL_MARKER = 'installed';

/**
 * iOS keeps keychain items after the app is deleted. With no install marker and no data of any
 * kind this is a new installation, so those secrets are removed.
 */
export async function removeSecretsOfEarlierInstall({
  documents,
  storage,
  secureStorage,
}: Services): Promise<void> {
  const documentNames = await documents.listDocuments();
  if (documentNames.includes(INSTALL_MARKER)) return;

  const hasData =
    documentNames.some(parseSnapshotName) ||
    (await storage.getAllKeys()).some((key) => key === ROOT_KEY || key.startsWith(DATA_KEY_PREFIX));
  if (!hasData) await Promise.all(SECRET_NAMES.map((name) => secureStorage.deleteSecret(name)));
  // Without the marker, the next launch repeats this check and reaches the same result.
  await documents.writeDocument(INSTALL_MARKER, '').catch(() => undefined);
}
