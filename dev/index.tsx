import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { App } from '../App';
import { toCalendarDate } from '../src/growth/calendarDate';
import type { Services } from '../src/services/services';
import { PhoneFrame } from './PhoneFrame';
import { generateFamily } from './samples/generateFamily';
import { SAMPLE_FAMILY } from './samples/profiles';
import { serializeRecords } from './samples/serializeRecords';
import { standInDateTimePicker } from './standIns/dateTimePicker';
import { createMemoryStorage } from './standIns/memoryStorage';

async function createSampleStorage() {
  const records = generateFamily(SAMPLE_FAMILY, toCalendarDate(new Date()), 1);
  return createMemoryStorage(await serializeRecords(records));
}

async function startApp() {
  const isSample = new URLSearchParams(location.search).has('sample');
  const services: Services = {
    storage: isSample ? await createSampleStorage() : AsyncStorage,
    dateTimePicker: standInDateTimePicker,
    haptics: { playFeedback: () => undefined },
    createId: randomUUID,
  };
  registerRootComponent(() => (
    <PhoneFrame>
      <App services={services} />
    </PhoneFrame>
  ));
}

void startApp();
