import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { toCalendarDate } from '../src/growth/calendarDate';
import { copyToClipboard } from '../src/services/device/clipboard';
import { deviceCrypto } from '../src/services/device/crypto';
import type { KeyValueStorage } from '../src/services/keyValueStorage';
import type { Services } from '../src/services/services';
import { conditions } from './conditions';
import { generateFamily } from './samples/generateFamily';
import { SAMPLE_FAMILY } from './samples/profiles';
import { serializeRecords } from './samples/serializeRecords';
import { applyStandInAppearance } from './standIns/appearance';
import { createStandInBackupStore } from './standIns/backupStore';
import { standInDateTimePicker } from './standIns/dateTimePicker';
import { createBrowserDocuments, createMemoryDocuments } from './standIns/documents';
import { standInFiles } from './standIns/files';
import { standInMailer } from './standIns/mailer';
import { createMemoryStorage } from './standIns/memoryStorage';
import { createStandInReminderScheduler } from './standIns/reminderScheduler';
import { createStandInSecureStorage } from './standIns/secureStorage';

const SAMPLE_SEED = 1;

async function createSampleStorage(): Promise<KeyValueStorage> {
  return createMemoryStorage(
    await serializeRecords(generateFamily(SAMPLE_FAMILY, toCalendarDate(new Date()), SAMPLE_SEED)),
  );
}

async function assertFreeSpace(): Promise<void> {
  if (conditions.getValue().storage === 'full')
    throw new Error('database or disk is full (code 13 SQLITE_FULL)');
}

/** With `isSample`, everything lives in memory and the browser's stored data is left alone. */
export async function createDevServices(isSample: boolean): Promise<Services> {
  const storage = isSample ? await createSampleStorage() : AsyncStorage;
  const createDocuments = (name: string) =>
    isSample ? createMemoryDocuments() : createBrowserDocuments(name);
  const secureStorage = createStandInSecureStorage(storage);
  return {
    storage: {
      ...storage,
      setItem: (key, value) => assertFreeSpace().then(() => storage.setItem(key, value)),
      multiSet: (entries) => assertFreeSpace().then(() => storage.multiSet(entries)),
    },
    secureStorage,
    documents: createDocuments('inchling-documents'),
    files: standInFiles,
    mailer: standInMailer,
    reminderScheduler: createStandInReminderScheduler(),
    backupStore: createStandInBackupStore(createDocuments('inchling-dropbox'), secureStorage),
    dateTimePicker: standInDateTimePicker,
    haptics: { playFeedback: () => undefined },
    ...deviceCrypto,
    copyToClipboard,
    getLocales,
    // The real capture works in a browser, through a large library that only the browser needs.
    captureView: async (viewRef) =>
      (await import('../src/services/device/viewCapture')).captureView(viewRef),
    setAppSwitcherPrivacy: async () => undefined,
    applyAppearance: applyStandInAppearance,
    hasNativeAnimationDriver: false,
    keepsLayoutWhenDetached: false,
    hideSplashScreen: () => undefined,
  };
}
