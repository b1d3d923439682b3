import { useCallback, useEffect } from 'react';
import { useControllers } from '../contexts/ControllersContext';
import { useRecords } from '../hooks/useRecords';
import { useForegroundChange } from './useForegroundChange';

/** Keeps the copy off the save path, and merges a run of quick saves into one write. */
const REFRESH_DELAY_MS = 2000;

/** Refreshes the local copies shortly after launch and each change, and on leaving the app. */
export function useLocalCopies(): void {
  const { localCopies } = useControllers();
  const records = useRecords((current) => current);
  const refreshCopies = useCallback(() => {
    // The records themselves are stored, and the next refresh tries again.
    localCopies.refreshCopies().catch(() => undefined);
  }, [localCopies]);

  useEffect(() => {
    const timer = setTimeout(refreshCopies, REFRESH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [refreshCopies, records]);

  useForegroundChange((isForeground) => {
    if (!isForeground) refreshCopies();
  });
}
