import { t } from '@lingui/core/macro';
import { useShowToast } from '../../contexts/ToastContext';
import { useTryCommit } from '../../hooks/useTryCommit';
import { undoLastImport } from '../../records/importChanges';

/** Returns a function that undoes the last import of the baby `babyId`. */
export function useUndoImport() {
  const tryCommit = useTryCommit();
  const showToast = useShowToast();
  return async function undoImport(babyId: string) {
    const savedRecords = await tryCommit((records, context) =>
      undoLastImport(records, babyId, context),
    );
    if (savedRecords) showToast({ message: t`Import undone` });
  };
}
