import { t } from '@lingui/core/macro';
import { useShowToast } from '../contexts/ToastContext';
import { useRecordStore } from '../hooks/useRecords';
import type { Records, RecordsChange } from '../records/records';
import { useReportError } from './useReportError';

/** Returns a function that commits a change. It resolves to the result, or reports a failure in a toast. */
export function useTryCommit() {
  const store = useRecordStore();
  const showToast = useShowToast();
  const reportError = useReportError();
  const tryCommit = async (change: RecordsChange): Promise<Records | undefined> => {
    try {
      return await store.commitChange(change);
    } catch (error) {
      const action = { label: t`Retry`, onPress: () => tryCommit(change) };
      showToast({ message: reportError('save', error), isError: true, action });
      return undefined;
    }
  };
  return tryCommit;
}
