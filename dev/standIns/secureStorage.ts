import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { SecureStorage } from '../../src/services/secureStorage';

const KEY_PREFIX = 'stand-in/secret/';

/** Keeps secrets unencrypted in `storage`. */
export function createStandInSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    readSecret: (name) => storage.getItem(KEY_PREFIX + name),
    writeSecret: (name, value) => storage.setItem(KEY_PREFIX + name, value),
    deleteSecret: (name) => storage.multiRemove([KEY_PREFIX + name]),
  };
}
