import { serializeRecords } from '../../dev/samples/serializeRecords';
import { createControllers } from '../../src/controllers/controllers';
import { saveReminder } from '../../src/records/reminderChanges';
import { createBaby, createRecords, createReminder } from '../support/builders';
import { flushPromises } from '../support/faultyStorage';
import { createTestServices } from '../support/testServices';

const baby = createBaby();
const reminder = createReminder(baby, { intervalDays: 3, startDate: '2026-02-01' });

let store;
let scheduler;
let sync;

afterEach(() => jest.useRealTimers());

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const records = createRecords([[baby, []]], { reminders: [reminder] });
  const services = createTestServices(await serializeRecords(records));
  scheduler = services.reminderScheduler;
  ({ store, reminderSync: sync } = createControllers(services));
  await store.loadRecords();
  await flushPromises();
});

test('an edit leaves no old notification', async () => {
  await store.commitChange((records, context) =>
    saveReminder(records, { ...reminder, intervalDays: 1 }, context),
  );
  await flushPromises();
  expect([...scheduler.pending.values()]).toMatchObject([{ trigger: { type: 'daily' } }]);
});

describe('a reminder that is due at 09:00 and not yet delivered', () => {
  async function saveAt(hour, minute, changes) {
    jest.setSystemTime(new Date(2027, 0, 8, hour, minute));
    const edited = { ...reminder, startDate: '2027-01-08', intervalDays: 30, ...changes };
    await store.commitChange((records, context) => saveReminder(records, edited, context));
    await flushPromises();
  }

  async function syncAt(hour, minute) {
    jest.setSystemTime(new Date(2027, 0, 8, hour, minute));
    scheduler.schedule.mockClear();
    await sync.syncNotifications();
  }

  const isPending = () =>
    [...scheduler.pending.keys()].some((id) => id.endsWith('2027-01-08:09:00'));

  test.each([
    [9, 5, true],
    [16, 0, false],
  ])('is still pending after a sync at %i:%i: %s', async (hour, minute, expected) => {
    await saveAt(8, 0, {});
    await syncAt(hour, minute);
    expect(isPending()).toBe(expected);
  });

  test('is not replaced if it repeats daily', async () => {
    await saveAt(8, 0, { intervalDays: 1 });
    await syncAt(9, 5);
    expect(scheduler.schedule).not.toHaveBeenCalled();
  });

  test('is cancelled if it is paused', async () => {
    await saveAt(8, 0, {});
    await saveAt(9, 5, { enabled: false });
    expect(isPending()).toBe(false);
  });
});

test('a scheduling failure is reported', async () => {
  scheduler.schedule.mockRejectedValueOnce(new Error('Alarm limit'));
  await sync.syncNotifications();
  expect(sync.status.getValue()).toBe('failed');
});

test('one failure does not stop the other notifications', async () => {
  scheduler.schedule.mockRejectedValueOnce(new Error('Alarm limit'));
  scheduler.pending.clear();
  await sync.syncNotifications();
  expect(scheduler.pending.size).toBe(59);
});

test('a failed rebuild keeps the notifications that are still planned', async () => {
  scheduler.schedule.mockRejectedValue(new Error('Unavailable'));
  await sync.syncNotifications();
  expect(scheduler.pending.size).toBe(60);
});

test('notifications that the device already lists are scheduled again', async () => {
  scheduler.schedule.mockClear();
  await sync.syncNotifications();
  expect(scheduler.schedule).toHaveBeenCalledTimes(60);
});
