import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../services';
import { deviceDateTimePicker } from './dateTimePicker';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceMailer } from './mailer';
import { captureView } from './viewCapture';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    dateTimePicker: deviceDateTimePicker,
    haptics: deviceHaptics,
    files: deviceFiles,
    mailer: deviceMailer,
    captureView,
    createId: randomUUID,
  };
}
