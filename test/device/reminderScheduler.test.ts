import '../support/deviceMocks';
import * as Notifications from 'expo-notifications';
import { parseTrigger } from 'expo-notifications/build/scheduleNotificationAsync';
import { createDeviceReminderScheduler } from '../../src/services/device/reminderScheduler';
import { activateLanguage } from '../../src/text/language';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const CONTENT = { id: 'reminder:date', babyId: 'baby', title: 'Title', body: 'Body' };
const TAP_RESPONSE = { notification: { request: { content: { data: { babyId: 'baby' } } } } };

let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  activateLanguage('en');
  scheduler = createDeviceReminderScheduler();
});

test.each([
  [
    { type: 'date', date: new Date(5000) },
    { type: 'date', timestamp: 5000 },
  ],
  [
    { type: 'daily', hour: 0, minute: 0 },
    { type: 'daily', hour: 0, minute: 0 },
  ],
  [
    { type: 'weekly', dayOfWeek: 0, hour: 9, minute: 30 },
    { type: 'weekly', weekday: 1, hour: 9, minute: 30 },
  ],
])('the library’s own parser accepts the trigger for %j', async (trigger, expected) => {
  await scheduler.schedule({ ...CONTENT, trigger });
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(parseTrigger(request.trigger)).toEqual({ ...expected, channelId: 'reminders' });
});

test('the channel is named in the active language', async () => {
  activateLanguage('de');
  await scheduler.requestPermission();
  expect(Notifications.setNotificationChannelAsync.mock.lastCall[1].name).toBe(
    'Erinnerungen ans Messen',
  );
});

test('the channel is created before permission is requested', async () => {
  await scheduler.requestPermission();
  const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(permission);
  expect(await scheduler.permissionStatus()).toBe(expected);
});

test('notifications show while the app is open', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test('the tap that launched the app is reported and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  const listener = jest.fn();
  scheduler.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith('baby');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
