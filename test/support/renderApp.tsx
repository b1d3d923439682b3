import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../App';
import { serializeRecords } from '../../dev/samples/serializeRecords';
import { readStoredRecords } from '../../src/controllers/storage/readStoredRecords';
import type { Records } from '../../src/records/records';
import { createTestServices } from './testServices';

const appStateListeners = new Set<(state: string) => void>();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 10) });
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs pending promises, and timers for long enough to finish any transition. */
export const advanceTime = (durationMs = 600) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function createSeededServices(records: Records) {
  return createTestServices(await serializeRecords(records));
}

export async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export const setAppState = (state: string) =>
  act(async () => appStateListeners.forEach((listener) => listener(state)));

export async function readStoredMeasurements({ storage }) {
  return Object.values((await readStoredRecords(storage)).records.measurementsByBaby).flat();
}
