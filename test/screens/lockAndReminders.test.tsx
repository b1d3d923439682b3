import { act, screen } from '@testing-library/react-native';
import { PasscodeLock } from '../../src/controllers/lock/passcodeLock';
import { createBaby, createRecords } from '../support/builders';
import {
  advanceTime,
  createSeededServices,
  pressControl,
  renderApp,
  setAppState,
  typeText,
} from '../support/renderApp';

const baby = createBaby();

let services;

async function enterPasscode(passcode) {
  for (const digit of passcode) await pressControl(digit);
}

async function leaveForOneMinute() {
  await setAppState('background');
  await advanceTime(60_000);
  await setAppState('active');
}

beforeEach(async () => {
  services = await createSeededServices(createRecords([[baby, []]]));
});

describe('with a passcode', () => {
  beforeEach(async () => {
    await new PasscodeLock(services, jest.fn()).setPasscode('1234');
    await renderApp(services);
  });

  test('nothing private is rendered before the first unlock', () => {
    expect(screen.queryByText(/Maya/, { includeHiddenElements: true })).toBeNull();
  });

  test('the app switcher is told to hide the content', () => {
    expect(services.setAppSwitcherPrivacy).toHaveBeenLastCalledWith(true);
  });

  test('a wrong code gives an error haptic', async () => {
    await enterPasscode('0000');
    expect(services.haptics.playFeedback).toHaveBeenCalledWith('error');
  });

  test('the content is covered as soon as the app is inactive', async () => {
    await enterPasscode('1234');
    await setAppState('inactive');
    expect(screen.queryByText('Maya')).toBeNull();
  });

  test('unlocking returns to half-typed input', async () => {
    await enterPasscode('1234');
    await pressControl('Add measurement for Maya');
    typeText('Weight', '8.');
    await leaveForOneMinute();
    await enterPasscode('1234');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('8.');
  });

  test('a tapped reminder opens the editor only after unlocking', async () => {
    await enterPasscode('1234');
    await leaveForOneMinute();
    act(() => services.reminderScheduler.tapNotification(baby.id));
    expect(screen.queryByText('New measurement', { includeHiddenElements: true })).toBeNull();
    await enterPasscode('1234');
    expect(screen.getByText('New measurement')).toBeOnTheScreen();
  });
});

describe('a tapped reminder', () => {
  const countEditors = () =>
    screen.queryAllByText('New measurement', { includeHiddenElements: true }).length;

  async function tapReminder() {
    act(() => services.reminderScheduler.tapNotification(baby.id));
    await advanceTime();
  }

  beforeEach(() => renderApp(services));

  test('stacks no second editor', async () => {
    await pressControl('Add measurement for Maya');
    await tapReminder();
    await pressControl('Close');
    await advanceTime();
    expect(countEditors()).toBe(0);
  });

  test('waits until a half-typed baby is saved', async () => {
    await pressControl('Edit Maya');
    typeText('Name', 'Mia');
    await tapReminder();
    const countWhileTyping = countEditors();
    await pressControl('Save');
    expect([countWhileTyping, countEditors()]).toEqual([0, 1]);
  });
});

describe('notification permission', () => {
  beforeEach(async () => {
    services.reminderScheduler.permissionStatus.mockResolvedValue('denied');
    await renderApp(services);
    await pressControl(/Not measured/);
    await pressControl('Reminders', 'tab');
  });

  test('is requested only when a reminder is saved', async () => {
    await pressControl('Add a reminder');
    expect(services.reminderScheduler.requestPermission).not.toHaveBeenCalled();
    await pressControl('Save');
    expect(services.reminderScheduler.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('that is denied links to system settings', async () => {
    await pressControl('Open system settings');
    expect(services.reminderScheduler.openSystemSettings).toHaveBeenCalled();
  });

  test('that is granted in system settings clears the banner on return', async () => {
    services.reminderScheduler.permissionStatus.mockResolvedValue('granted');
    await leaveForOneMinute();
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});
