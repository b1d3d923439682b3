import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { useControllers } from '../contexts/ControllersContext';
import { OverlayKeysContext } from '../contexts/OverlayContext';
import { useServices } from '../contexts/ServicesContext';
import { ObservableValue } from '../controllers/observableValue';
import { useObservable } from '../hooks/useObservable';
import {
  getEditorKey,
  useMeasurementEditor,
} from '../screens/MeasurementEditor/useMeasurementEditor';

/**
 * Opens the baby's editor when a reminder is tapped. The tap waits for the lock and for any open
 * form or sheet, and lapses if that baby's editor is already open.
 */
export function useReminderTaps(): void {
  const { reminderScheduler } = useServices();
  const navigation = useNavigation();
  const openEditor = useMeasurementEditor();
  const [tappedBabyId] = useState(() => new ObservableValue<string | undefined>(undefined));
  const babyId = useObservable(tappedBabyId);
  const { status } = useObservable(useControllers().lock.state);
  const overlayKeys = useContext(OverlayKeysContext);
  const isEditingBaby = useSyncExternalStore(
    (listener) => navigation.addListener('state', listener),
    () => navigation.getState()?.routes.at(-1)?.name === 'BabyEditor',
  );

  useEffect(
    () => reminderScheduler.subscribeToTaps((id) => tappedBabyId.setValue(id)),
    [reminderScheduler, tappedBabyId],
  );

  useEffect(() => {
    if (babyId === undefined) return;
    if (overlayKeys.includes(getEditorKey(babyId))) return tappedBabyId.setValue(undefined);
    if (status !== 'unlocked' || overlayKeys.length > 0 || isEditingBaby) return;
    tappedBabyId.setValue(undefined);
    openEditor(babyId);
  }, [babyId, status, overlayKeys, isEditingBaby, tappedBabyId, openEditor]);
}
