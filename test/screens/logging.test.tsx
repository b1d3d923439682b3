import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { createBaby, createRecords } from '../support/builders';
import {
  advanceTime,
  createSeededServices,
  pressControl,
  readStoredMeasurements,
  renderApp,
  typeText,
} from '../support/renderApp';

const records = createRecords([[createBaby(), [{ date: '2027-01-01', weightKg: 8.456 }]]]);

let services;

/** Android has a back button; iOS has VoiceOver's escape gesture. */
async function performBackAction(sheet) {
  if (Platform.OS === 'android')
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(sheet, 'accessibilityEscape');
}

beforeEach(async () => {
  services = await renderApp(await createSeededServices(records));
});

describe('a new measurement', () => {
  beforeEach(() => pressControl('Add measurement for Maya'));

  test('opens with the weight focused on a decimal pad', () => {
    expect(screen.getByLabelText('Weight').props).toMatchObject({
      autoFocus: true,
      inputMode: 'decimal',
    });
  });

  test('is saved once on a double tap', async () => {
    typeText('Weight', '8,6');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('Save');
    expect((await readStoredMeasurements(services)).slice(1)).toMatchObject([
      { date: '2027-01-08', weightKg: 8.6 },
    ]);
  });

  test('is confirmed by a haptic and an announcement', async () => {
    typeText('Weight', '8.6');
    await pressControl('Save');
    expect(services.haptics.playFeedback).toHaveBeenCalledWith('success');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved');
  });

  test('is not offered for discarding by a back action just after its save', async () => {
    const sheet = screen.getByLabelText('New measurement');
    typeText('Weight', '8.6');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTime(50);
    await performBackAction(sheet);
    expect(await readStoredMeasurements(services)).toHaveLength(2);
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  test('says when its date already has that measure', async () => {
    typeText('Weight', '8.6');
    await pressControl('Save and add another');
    expect(screen.getByText('This date already has 8.6 kg')).toBeOnTheScreen();
  });

  test('counts down near the limit of the note', () => {
    typeText('Note', 'x'.repeat(190));
    expect(screen.getByText('10 characters left')).toBeOnTheScreen();
  });

  test('announces a field’s error', () => {
    typeText('Height', '250');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Height must be between 30 cm and 200 cm.',
    );
  });

  test('keeps the input after a failed write', async () => {
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
    typeText('Weight', '8.6');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('8.6');
  });

  test('limits the date picker to the days from birth to today', async () => {
    await pressControl('Earlier', 'radio');
    expect(services.dateTimePicker.openDialog).toHaveBeenCalledWith(
      expect.objectContaining({
        minimumDate: new Date(2026, 0, 15),
        maximumDate: new Date(2027, 0, 8, 23, 59),
      }),
    );
  });

  test('asks before the system’s back action discards input', async () => {
    typeText('Weight', '8.6');
    await performBackAction(screen.getByLabelText('New measurement'));
    await advanceTime();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a screen reader', () => {
  async function performAction(element, actionName) {
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();
  }

  beforeEach(() => pressControl(/Weighed/));

  test('can edit a row', async () => {
    await performAction(screen.getByLabelText(/^Entry: /), 'edit');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('8.456');
  });

  test('can delete a row', async () => {
    await performAction(screen.getByLabelText(/^Entry: /), 'delete');
    expect(await readStoredMeasurements(services)).toEqual([]);
  });

  test('can step to a point of the chart', async () => {
    await pressControl('Chart', 'tab');
    await performAction(
      screen.getByRole('adjustable', { name: /Weight chart for Maya/ }),
      'increment',
    );
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: /^8\.5 kg · P.*Jan 1, 2027$/,
    });
  });
});

test('the Standards table follows the platform’s picker', async () => {
  await pressControl(/Weighed/);
  await pressControl('Standards', 'tab');
  if (Platform.OS === 'ios') await pressControl('Standard, WHO');
  fireEvent(screen.getAllByLabelText('Standard').at(-1), 'valueChange', 'CDC');
  if (Platform.OS === 'ios') await pressControl('Done');
  await advanceTime();
  expect(screen.getByText('P95')).toBeOnTheScreen();
});
