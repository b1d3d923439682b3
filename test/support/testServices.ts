import { createHash, randomUUID } from 'node:crypto';
import { createMemoryDocuments } from '../../dev/standIns/documents';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createStandInSecureStorage } from '../../dev/standIns/secureStorage';
import type { PlannedNotification } from '../../src/services/reminderScheduler';
import type { Services } from '../../src/services/services';

export function createTestScheduler() {
  const pending = new Map<string, PlannedNotification>();
  const tapListeners = new Set<(babyId: string) => void>();
  return {
    pending,
    tapNotification: (babyId: string) => tapListeners.forEach((listener) => listener(babyId)),
    schedule: jest.fn(async (notification) => void pending.set(notification.id, notification)),
    cancel: async (id) => void pending.delete(id),
    listScheduledIds: async () => [...pending.keys()],
    permissionStatus: jest.fn().mockResolvedValue('granted'),
    requestPermission: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}

/** In-memory services whose key-value storage holds `values`. */
export function createTestServices(values = new Map<string, string>()) {
  const createAsyncMock = () => jest.fn().mockResolvedValue(undefined);
  return {
    storage: createMemoryStorage(values),
    secureStorage: createStandInSecureStorage(createMemoryStorage()),
    documents: createMemoryDocuments(),
    files: {
      pickFile: createAsyncMock(),
      subscribeToOpenedFiles: jest.fn(() => () => undefined),
      shareFile: createAsyncMock(),
      sharePdf: createAsyncMock(),
      clearTemporaryFiles: createAsyncMock(),
    },
    mailer: { supportsHtml: true, hasAccount: async () => true, composeMail: createAsyncMock() },
    reminderScheduler: createTestScheduler(),
    backupStore: undefined,
    dateTimePicker: { presentation: 'dialog', openDialog: createAsyncMock() },
    haptics: { playFeedback: jest.fn() },
    getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
    createId: () => randomUUID(),
    computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    captureView: async () => '',
    copyToClipboard: createAsyncMock(),
    setAppSwitcherPrivacy: createAsyncMock(),
    applyAppearance: createAsyncMock(),
    hasNativeAnimationDriver: true,
    keepsLayoutWhenDetached: true,
    hideSplashScreen: jest.fn(),
  } satisfies Services;
}
