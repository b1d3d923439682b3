/** The phone entry on fakes of the native libraries that fail as their sources show. */
import './deviceMocks';
import '../../index';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { isRunningInExpoGo, registerRootComponent } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { setNotificationChannelAsync } from 'expo-notifications';
import { printToFileAsync } from 'expo-print';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { serializeRecords } from '../../dev/samples/serializeRecords';
import type { Records } from '../../src/records/records';
import { advanceTime } from './renderApp';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  isRunningInExpoGo: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => btoa('PNG') }));

const [RootComponent] = registerRootComponent.mock.lastCall;

const isExpoGoOnAndroid = () => Platform.OS === 'android' && isRunningInExpoGo();

/** In Expo Go on Android, a library's cache lies outside what the app may read. */
function writeToLibraryCache(name: string, text: string): string {
  const file = new File(Paths.cache, `${crypto.randomUUID()}-${name}`);
  if (!isExpoGoOnAndroid()) file.write(text);
  return file.uri;
}

/** Makes the next file picker return a file that holds `text`. */
export function offerPickedFile(name: string, text: string) {
  const original = new File(Paths.document, name);
  original.write(text);
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory = true }) => ({
    assets: [{ name, uri: copyToCacheDirectory ? writeToLibraryCache(name, text) : original.uri }],
  }));
}

export async function launchPhoneEntry(records: Records, { isExpoGo = false } = {}) {
  jest.clearAllMocks();
  isRunningInExpoGo.mockReturnValue(isExpoGo);
  const secrets = new Map();
  getItemAsync.mockImplementation(async (name) => secrets.get(name) ?? null);
  setItemAsync.mockImplementation(async (name, value) => secrets.set(name, value));
  setNotificationChannelAsync.mockImplementation(async () => {
    if (isExpoGoOnAndroid())
      throw new Error('null cannot be cast to NotificationsChannelsProvider');
  });
  printToFileAsync.mockImplementation(async ({ base64 }) => ({
    uri: writeToLibraryCache('report.pdf', 'PDF'),
    base64: base64 ? btoa('PDF') : undefined,
  }));

  await AsyncStorage.clear();
  await AsyncStorage.multiSet([...(await serializeRecords(records))]);
  render(<RootComponent />);
  await advanceTime();
}
