import { planNotifications } from '../../src/controllers/reminders/reminderPlan';
import { createBaby, createRecords, createReminder, TIME_ZONES } from '../support/builders';

const baby = createBaby();

/** The default `now` is a Friday, and a reminder's default start is the next Monday. */
function planReminders(overridesList, now = new Date(2027, 0, 8, 10)) {
  const reminders = overridesList.map((overrides) => createReminder(baby, overrides));
  return planNotifications(createRecords([[baby, [{ weightKg: 3.4 }]]], { reminders }), now);
}

test('every 3 days from Monday fires on Monday, Thursday and Sunday', () => {
  const dates = planReminders([{ intervalDays: 3 }]).map(({ trigger }) => trigger.date);
  expect(dates.slice(0, 3)).toEqual([11, 14, 17].map((day) => new Date(2027, 0, day, 9)));
});

test.each(TIME_ZONES)('the time of day holds across clock changes in %s', (timeZone) => {
  setTimeZone(timeZone);
  const times = planReminders([{ intervalDays: 30 }]).map(({ trigger }) =>
    trigger.date.toTimeString().slice(0, 5),
  );
  expect(new Set(times)).toEqual(new Set(['09:00']));
});

test.each([
  ['10:01', 8],
  ['10:00', 11],
])('at 10:00 on a due day, a reminder for %s next fires on day %i', (time, expectedDay) => {
  const [{ trigger }] = planReminders([{ intervalDays: 3, startDate: '2027-01-02', time }]);
  expect(trigger.date.getDate()).toBe(expectedDay);
});

test.each([
  [
    { intervalDays: 1, startDate: '2027-01-01' },
    { type: 'daily', hour: 9, minute: 0 },
  ],
  [{ intervalDays: 7 }, { type: 'weekly', dayOfWeek: 1, hour: 9, minute: 0 }],
])('%j repeats without end', (overrides, expectedTrigger) => {
  expect(planReminders([overrides]).map(({ trigger }) => trigger)).toEqual([expectedTrigger]);
});

test.each([1, 7])('a %i-day reminder does not fire before a later start date', (intervalDays) => {
  const [{ trigger }] = planReminders([{ intervalDays, startDate: '2027-01-18' }]);
  expect(trigger).toEqual({ type: 'date', date: new Date(2027, 0, 18, 9) });
});

test.each([1, 7, 60])('%i reminders each get a share within iOS’s limit of 64', (count) => {
  const plan = planReminders(
    Array.from({ length: count }, (_, index) => ({ intervalDays: index + 2 })),
  );
  expect(plan.length).toBeLessThanOrEqual(64);
  expect(new Set(plan.map(({ id }) => id.split(':')[0])).size).toBe(count);
});

test('the last dated notification asks to open the app', () => {
  expect(planReminders([{ intervalDays: 3 }]).at(-1).body).toContain('Open Inchling');
});

test('a notification names the baby and holds no measurement', () => {
  expect(planReminders([{}])).toMatchObject([
    { title: 'Time to measure Maya', body: 'Tap to log a measurement.' },
  ]);
});

test('a paused reminder plans nothing', () => {
  expect(planReminders([{ enabled: false }])).toEqual([]);
});
