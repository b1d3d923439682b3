import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../services';
import { deviceDateTimePicker } from './dateTimePicker';
import { deviceHaptics } from './haptics';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    dateTimePicker: deviceDateTimePicker,
    haptics: deviceHaptics,
    createId: randomUUID,
  };
}
