import '../support/deviceMocks';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { deviceSecureStorage } from '../../src/services/device/secureStorage';

test('secrets are written so that they do not move to another device', async () => {
  await deviceSecureStorage.writeSecret('passcode', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('passcode', 'value', {
    keychainAccessible: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
  });
});

test('a decryption failure is not mistaken for an absent secret', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
  await expect(deviceSecureStorage.readSecret('passcode')).rejects.toThrow('Could not decrypt');
});

test('a deletion that silently failed is reported', async () => {
  getItemAsync.mockResolvedValueOnce('value');
  await expect(deviceSecureStorage.deleteSecret('passcode')).rejects.toThrow('still exists');
});
