import { t } from '@lingui/core/macro';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { readFileText } from '../../controllers/incomingFile';
import { isBackupText, isDocumentName } from '../../csv/fileKind';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useReportError } from '../../hooks/useReportError';
import type { Baby } from '../../records/schemas';
import { useOpenBackupFile } from '../Backup/useOpenBackupFile';
import { ImportSheet } from './ImportSheet';

/** Returns a function that lets the user pick a CSV file and opens its preview. */
export function useCsvImport(baby: Baby) {
  const { files } = useServices();
  const openOverlay = useOpenOverlay();
  const openBackupFile = useOpenBackupFile();
  const showToast = useShowToast();
  const { runTask } = useAsyncTask('openFile');
  const reportError = useReportError();

  async function openPickedFile(pickAnotherFile: () => void) {
    const file = await files.pickFile();
    if (!file) return;
    if (isDocumentName(file.name)) {
      showToast({
        message: t`Inchling can’t read measurements from a photo, PDF or other document. Choose a CSV file, or add them with the + button.`,
        isError: true,
      });
      return;
    }
    const text = await readFileText(file, 'notUtf8Csv');
    if (isBackupText(text)) {
      openBackupFile(file);
      return;
    }
    openOverlay(
      <ImportSheet baby={baby} fileName={file.name} text={text} onPickFile={pickAnotherFile} />,
    );
  }

  const showError = (error: unknown) =>
    showToast({ message: reportError('openFile', error), isError: true });

  const startImport = (): Promise<void> =>
    runTask(() => openPickedFile(startImport).catch(showError));
  return startImport;
}
