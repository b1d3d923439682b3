import { runInThisContext } from 'node:vm';
import { act, screen } from '@testing-library/react-native';
import type { DropboxServer } from './dropboxServer';
import { advanceTime, pressControl, renderApp, setAppState } from './renderApp';

/** Expo's preset replaces the global `fetch` with one that needs its native module. */
const nodeFetch = runInThisContext('fetch');
const OPEN_DELAY_MS = 2000;
const pendingRequests = new Set<Promise<unknown>>();

async function fetchWholeResponse(url, options) {
  const response = await nodeFetch(url, options);
  const body = await response.arrayBuffer();
  return { status: response.status, headers: response.headers, arrayBuffer: async () => body };
}

beforeEach(() => {
  global.fetch = (url, options) => {
    const request = fetchWholeResponse(url, options).finally(() => pendingRequests.delete(request));
    pendingRequests.add(request);
    return request;
  };
});

/** Requests take real time, while the app's timers are fake. */
export async function waitForRequests() {
  await advanceTime(0);
  while (pendingRequests.size > 0) {
    await act(() => Promise.allSettled(pendingRequests));
    await advanceTime(0);
  }
}

export async function pressAndWait(name: string | RegExp, role?: string) {
  await pressControl(name, role);
  await waitForRequests();
}

/** Starts the app on `services` with a new real Dropbox client, and lets its launch work finish. */
export async function launchPhone(services, server: DropboxServer, clientOptions = {}) {
  services.backupStore = server.createClient(services.secureStorage, clientOptions);
  await renderApp(services);
  await advanceTime(OPEN_DELAY_MS);
  await waitForRequests();
}

export function relaunchPhone(services, server: DropboxServer, clientOptions = {}) {
  screen.unmount();
  return launchPhone(services, server, clientOptions);
}

export async function leaveApp() {
  await setAppState('background');
  await waitForRequests();
}

export async function returnToApp() {
  await setAppState('active');
  await advanceTime(OPEN_DELAY_MS);
  await waitForRequests();
}

export async function openBackupScreen() {
  await pressControl('Settings');
  await pressAndWait(/^Backup/);
}

export async function connectDropbox() {
  await openBackupScreen();
  await pressAndWait('Connect Dropbox');
}
