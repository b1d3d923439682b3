import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { readFileText } from '../../controllers/incomingFile';
import { parseTable } from '../../csv/table';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useReportError } from '../../hooks/useReportError';
import type { Baby } from '../../records/schemas';
import { ImportSheet } from './ImportSheet';

/** Returns a function that lets the user pick a CSV file and opens its preview. */
export function useCsvImport(baby: Baby) {
  const { files } = useServices();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const { runTask } = useAsyncTask('openFile');
  const reportError = useReportError();

  async function pickAndPreview() {
    try {
      const file = await files.pickFile();
      if (!file) return;
      const table = parseTable(await readFileText(file, 'notUtf8Csv'));
      openOverlay(<ImportSheet baby={baby} fileName={file.name} table={table} />);
    } catch (error) {
      showToast({ message: reportError('openFile', error), isError: true });
    }
  }
  return () => runTask(pickAndPreview);
}
