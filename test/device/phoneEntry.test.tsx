import '../support/deviceMocks';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { scheduleNotificationAsync } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Appearance, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { EMPTY_RECORDS, updateSettings } from '../../src/records/records';
import backupV1 from '../fixtures/backup-v1.json';
import { createBaby, createRecords } from '../support/builders';
import { launchPhoneEntry, offerPickedFile } from '../support/phone';
import { advanceTime, pressControl, setAppState, typeText } from '../support/renderApp';

const records = createRecords([[createBaby(), [{ date: '2027-01-01', weightKg: 8.4 }]]]);
const isAndroid = Platform.OS === 'android';

const readSharedText = () => new File(shareAsync.mock.lastCall[0]).text();

async function pressControls(...names) {
  for (const name of names) await pressControl(name);
}

test('a birth date is taken from the native picker', async () => {
  const date = new Date(2026, 6, 8, 23, 30);
  await launchPhoneEntry(EMPTY_RECORDS);
  DateTimePickerAndroid.open.mockImplementationOnce(({ onValueChange }) => onValueChange({}, date));
  await pressControl('Add a baby');
  typeText('Name', 'Maya');
  await pressControl('Girl', 'radio');
  await pressControl('Birth date');
  if (!isAndroid) {
    fireEvent(screen.UNSAFE_getByType('NativeDateTimePicker'), 'valueChange', {}, date);
    await pressControl('Done');
  }
  await pressControl('Save');
  expect(screen.getByRole('button', { name: /^Maya, 6 months/ })).toBeOnTheScreen();
});

test('a dark appearance is handed to the system, for its keyboard and pickers', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launchPhoneEntry(updateSettings(records, { appearance: 'dark' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

describe.each([
  ['a build', false],
  ['Expo Go', true],
])('in %s', (_host, isExpoGo) => {
  beforeEach(async () => {
    await launchPhoneEntry(records, { isExpoGo });
    await pressControl(/Weighed/);
  });

  test('a reminder is scheduled', async () => {
    await pressControl('Reminders', 'tab');
    await pressControls('Add a reminder', 'Save');
    expect(scheduleNotificationAsync.mock.lastCall[0].content.title).toBe('Time to measure Maya');
  });

  test('a CSV file is read', async () => {
    offerPickedFile('log.csv', 'Date,Weight (kg)\n2026-12-01,8.1');
    await pressControl('Import');
    expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeEnabled();
  });

  test('a backup file is read', async () => {
    offerPickedFile('backup.json', JSON.stringify(backupV1));
    await pressControls('Settings', /^Backup/, /from a file/);
    await advanceTime();
    expect(screen.getAllByText(/Zoë/)).not.toHaveLength(0);
  });

  test('the report is shared as a PDF', async () => {
    await pressControls('Export', /^Report for the doctor/);
    expect(await readSharedText()).toBe('PDF');
  });
});

describe('mailing the log', () => {
  async function mailLog(hasAccount) {
    await launchPhoneEntry(records);
    isAvailableAsync.mockResolvedValue(hasAccount);
    await pressControls(/Weighed/, 'Export', 'Email the log');
  }

  test('attaches a readable CSV and picture', async () => {
    await mailLog(true);
    const texts = composeAsync.mock.lastCall[0].attachments.map((uri) => new File(uri).text());
    expect(await Promise.all(texts)).toEqual([expect.stringContaining('2027-01-01'), 'PNG']);
  });

  test('sends HTML only where it is not flattened', async () => {
    await mailLog(true);
    expect(composeAsync.mock.lastCall[0].isHtml).toBe(!isAndroid);
  });

  test('shares the CSV if there is no mail account', async () => {
    await mailLog(false);
    expect(await readSharedText()).toContain('2027-01-01');
  });
});

if (isAndroid) {
  test('a date dialog that survives leaving the app is dismissed on return', async () => {
    await launchPhoneEntry(records);
    DateTimePickerAndroid.dismiss.mockRejectedValueOnce(
      new Error('Can not perform this action after onSaveInstanceState'),
    );
    await pressControls('Edit Maya', /^Birth date/);
    await setAppState('background');
    await setAppState('active');
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(2);
  });
} else {
  test('the lock is mounted in the window, above a composer or share sheet', async () => {
    await launchPhoneEntry(records);
    await pressControls('Settings', /^Set passcode/, ...'12341234');
    await setAppState('background');
    await advanceTime(60_000);
    await setAppState('active');
    expect(
      within(screen.UNSAFE_getByType(FullWindowOverlay)).getByText('Enter your passcode'),
    ).toBeOnTheScreen();
  });
}
