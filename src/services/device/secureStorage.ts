import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { SecureStorage } from '../secureStorage';

/** Items of this class are not migrated to another device. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorage = {
  readSecret: (name) => getItemAsync(name, OPTIONS),
  writeSecret: (name, value) => setItemAsync(name, value, OPTIONS),
  async deleteSecret(name) {
    await deleteItemAsync(name, OPTIONS);
    // iOS ignores deletion errors.
    if ((await getItemAsync(name, OPTIONS)) !== null)
      throw new Error(`Secret "${name}" still exists after deletion`);
  },
};
