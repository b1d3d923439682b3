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
import { standInFiles } from './standIns/files';
import { MailPreview, standInMailer } from './standIns/mailer';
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
    files: standInFiles,
    mailer: standInMailer,
    // The real capture works in a browser, through a large library that only the browser needs.
    captureView: async (viewRef) =>
      (await import('../src/services/device/viewCapture')).captureView(viewRef),
    createId: randomUUID,
  };
  registerRootComponent(() => (
    <PhoneFrame>
      <App services={services} />
      <MailPreview />
    </PhoneFrame>
  ));
}

void startApp();
