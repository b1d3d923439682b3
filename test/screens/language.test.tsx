import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createBaby, createRecords, createReminder } from '../support/builders';
import { advanceTime, createSeededServices, pressControl, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const baby = createBaby();
const records = createRecords([[baby, [{ date: '2027-01-01', weightKg: 8.4 }]]], {
  reminders: [createReminder(baby)],
});

async function chooseGerman() {
  await pressControl('Settings');
  if (Platform.OS === 'ios') await pressControl(/^Language/);
  fireEvent(screen.getAllByLabelText('Language').at(-1), 'valueChange', 'de');
  if (Platform.OS === 'ios') await pressControl('Done');
  await advanceTime();
}

test.each([
  [['es'], 'Ajustes'],
  [['ja', 'de'], 'Einstellungen'],
  [['ja'], 'Settings'],
])('a phone that prefers %j shows "%s"', async (languageCodes, name) => {
  const getLocales = () =>
    languageCodes.map((languageCode) => ({ languageCode, regionCode: 'CH' }));
  await renderApp({ ...createTestServices(), getLocales });
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

describe('a language chosen in Settings', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp(await createSeededServices(records));
    await pressControl(/Weighed/);
    await chooseGerman();
  });

  test('applies at once to the screen beneath', async () => {
    await pressControl('Zurück');
    expect(screen.getAllByText('Gewicht')).not.toHaveLength(0);
  });

  test('reschedules the notifications', () => {
    expect([...services.reminderScheduler.pending.values()]).toMatchObject([
      { title: expect.stringMatching(/messen/i) },
    ]);
  });
});
