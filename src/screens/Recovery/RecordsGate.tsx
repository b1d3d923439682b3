import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { useRecordStore } from '../../contexts/RecordsContext';
import type { StoredState } from '../../services/readStoredRecords';
import { RecoveryScreen } from './RecoveryScreen';

/** Renders `children` once the records have loaded, or the recovery screen if they cannot. */
export function RecordsGate({ children }: PropsWithChildren) {
  const store = useRecordStore();
  const [status, setStatus] = useState<StoredState['status']>();
  const loadRecords = useCallback(() => {
    store.loadRecords().then(
      (state) => setStatus(state.status),
      () => setStatus('damaged'),
    );
  }, [store]);
  useEffect(loadRecords, [loadRecords]);

  if (!status) return null;
  return status === 'loaded' || status === 'empty' ? (
    children
  ) : (
    <RecoveryScreen onReload={loadRecords} />
  );
}
