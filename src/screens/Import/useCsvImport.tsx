import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { readFileText } from '../../controllers/incomingFile';
import { NOT_UTF8_CSV_MESSAGE, parseTable } from '../../csv/table';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { getUserMessage } from '../../records/errors';
import type { Baby } from '../../records/schemas';
import { ImportSheet } from './ImportSheet';

/** Returns a function that lets the user pick a CSV file and opens its preview. */
export function useCsvImport(baby: Baby) {
  const { files } = useServices();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const { runTask } = useAsyncTask();

  async function pickAndPreview() {
    try {
      const file = await files.pickFile();
      if (!file) return;
      const table = parseTable(await readFileText(file, NOT_UTF8_CSV_MESSAGE));
      openOverlay(<ImportSheet baby={baby} fileName={file.name} table={table} />);
    } catch (error) {
      showToast({ message: getUserMessage(error, 'That file couldn’t be opened.'), isError: true });
    }
  }
  return () => runTask(pickAndPreview);
}
