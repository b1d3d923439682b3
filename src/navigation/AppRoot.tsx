import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useControllers } from '../contexts/ControllersContext';
import { useServices } from '../contexts/ServicesContext';
import { openRecords, type LoadStatus } from '../controllers/storage/openRecords';
import { useAppFonts } from '../hooks/useAppFonts';
import { useObservable } from '../hooks/useObservable';
import { LockGate } from '../screens/Lock/LockGate';
import { ErrorBoundary } from '../screens/Recovery/ErrorBoundary';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen';
import { AppearanceProvider } from './AppearanceProvider';
import { RootNavigator } from './RootNavigator';

/** Loads fonts, passcode and records in parallel behind the splash screen, then shows the app. */
export function AppRoot() {
  const { files, getLocales, hideSplashScreen, setAppSwitcherPrivacy } = useServices();
  const controllers = useControllers();
  const { lock, isForeground, openedFile, errorLog } = controllers;
  const { status: lockStatus, hasPasscode } = useObservable(lock.state);
  const areFontsReady = useAppFonts();
  const [loadStatus, setLoadStatus] = useState<LoadStatus>();
  const isReady = areFontsReady && lockStatus !== 'loading' && loadStatus !== undefined;

  function loadRecords() {
    void openRecords(controllers, getLocales()[0]?.regionCode).then(setLoadStatus);
  }

  const startApp = useEffectEvent(() => {
    void lock.loadPasscode();
    loadRecords();
  });
  useEffect(() => startApp(), []);

  useEffect(() => {
    // If this fails, the lock's own cover still hides the content outside the foreground.
    setAppSwitcherPrivacy(hasPasscode).catch((error) => errorLog.logError('render', error));
  }, [setAppSwitcherPrivacy, hasPasscode, errorLog]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [hideSplashScreen, isReady]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      isForeground.setValue(state === 'active'),
    );
    return () => subscription.remove();
  }, [isForeground]);

  useEffect(
    () => files.subscribeToOpenedFiles((file) => openedFile.setValue(file)),
    [files, openedFile],
  );

  if (!isReady) return null;
  return (
    <AppearanceProvider>
      <LockGate>
        <ErrorBoundary onError={(error) => errorLog.logError('render', error)}>
          {loadStatus === 'ready' ? (
            <RootNavigator />
          ) : (
            <RecoveryScreen status={loadStatus} onReload={loadRecords} />
          )}
        </ErrorBoundary>
      </LockGate>
    </AppearanceProvider>
  );
}
