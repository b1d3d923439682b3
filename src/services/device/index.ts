import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import type { Services } from '../services';
import { applyAppearance } from './appearance';
import { setAppSwitcherPrivacy } from './appSwitcher';
import { copyToClipboard } from './clipboard';
import { deviceCrypto } from './crypto';
import { deviceDateTimePicker } from './dateTimePicker';
import { deviceDocuments } from './documentStorage';
import { createDeviceBackupStore } from './dropbox';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceMailer } from './mailer';
import { createDeviceReminderScheduler } from './reminderScheduler';
import { deviceSecureStorage } from './secureStorage';
import { captureView } from './viewCapture';

/** Call once, before the first render. The splash screen stays up until `hideSplashScreen`. */
export function createDeviceServices(): Services {
  void SplashScreen.preventAutoHideAsync();
  return {
    storage: AsyncStorage,
    secureStorage: deviceSecureStorage,
    documents: deviceDocuments,
    files: deviceFiles,
    mailer: deviceMailer,
    reminderScheduler: createDeviceReminderScheduler(),
    backupStore: createDeviceBackupStore(deviceSecureStorage),
    dateTimePicker: deviceDateTimePicker,
    haptics: deviceHaptics,
    ...deviceCrypto,
    getLocales,
    captureView,
    copyToClipboard,
    setAppSwitcherPrivacy,
    applyAppearance,
    hasNativeAnimationDriver: true,
    keepsLayoutWhenDetached: true,
    hideSplashScreen: SplashScreen.hide,
  };
}
