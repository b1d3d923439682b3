import '../support/deviceMocks';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { advanceTime, pressControl, typeText } from '../support/renderApp';
import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

async function pickBirthDate(date: Date) {
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, date));
  await pressControl('Birth date');
  if (Platform.OS === 'android') return;
  fireEvent(screen.UNSAFE_getByType('NativeDateTimePicker'), 'valueChange', {}, date);
  await pressControl('Done');
}

test('the phone entry mounts with its real services and adds a baby', async () => {
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
  await advanceTime();

  await pressControl('Add a baby');
  typeText('Name', 'Maya');
  await pressControl('Girl', 'radio');
  await pickBirthDate(new Date(2026, 6, 8, 23, 30));
  await pressControl('Save');
  expect(screen.getByRole('button', { name: /^Maya, 6 months/ })).toBeOnTheScreen();
});
