import { useEffect, useEffectEvent, useState } from 'react';
import { useToday } from '../../contexts/TodayContext';
import { scaleProgress, type ReportProgress } from '../../csv/batches';
import { detectColumns } from '../../csv/detectColumns';
import {
  planImport,
  type ImportInput,
  type ImportPlan,
  type ImportTarget,
} from '../../csv/importPlan';
import { previewImport, type PreviewedItem } from '../../csv/importPreview';
import { CsvFileError } from '../../csv/problems';
import { parseTable } from '../../csv/table';
import { useRecordStore } from '../../hooks/useRecords';
import { useReportError } from '../../hooks/useReportError';
import { selectSeries } from '../../hooks/useSeries';
import type { Baby } from '../../records/schemas';
import { describeFileError } from './importText';
import { startSlicedTask } from './slicedTask';

/** The fractions of the progress bar at which parsing and planning end. */
const PARSING_END = 0.2;
const PLANNING_END = 0.7;

export interface ImportPreview extends ImportPlan {
  input: ImportInput;
  items: PreviewedItem[];
}

async function createInput(
  fileName: string,
  text: string,
  { records }: ImportTarget,
  reportProgress: ReportProgress,
): Promise<ImportInput> {
  const table = await parseTable(text, scaleProgress(reportProgress, 0, PARSING_END));
  return { fileName, table, columns: detectColumns(table, records.babies), answers: {} };
}

async function createPreview(
  input: ImportInput,
  target: ImportTarget,
  reportProgress: ReportProgress,
): Promise<ImportPreview> {
  const plan = await planImport(
    input,
    target,
    scaleProgress(reportProgress, PARSING_END, PLANNING_END),
  );
  const series = selectSeries(target.records, plan.baby);
  const items = await previewImport(
    plan.items,
    series,
    scaleProgress(reportProgress, PLANNING_END, 1),
  );
  return { ...plan, input, items };
}

/** Reads the CSV `text`, and previews it again whenever `setInput` changes a column or an answer. */
export function useImportPreview(baby: Baby, fileName: string, text: string) {
  const store = useRecordStore();
  const today = useToday();
  const reportError = useReportError();
  // A snapshot, so that the import's own commit does not plan the whole file again.
  const [target] = useState(() => ({ records: store.getRecords(), baby, today }));
  const [input, setInput] = useState<ImportInput>();
  const [preview, setPreview] = useState<ImportPreview>();
  const [progress, setProgress] = useState<number | undefined>(0);
  const [errorMessage, setErrorMessage] = useState<string>();

  const showError = useEffectEvent((error: unknown) =>
    setErrorMessage(
      error instanceof CsvFileError ? describeFileError(error) : reportError('openFile', error),
    ),
  );

  useEffect(
    () =>
      startSlicedTask((reportProgress) => createInput(fileName, text, target, reportProgress), {
        onProgress: setProgress,
        onResult: setInput,
        onError: (error) => showError(error),
      }),
    [fileName, text, target],
  );

  useEffect(() => {
    if (!input) return undefined;
    return startSlicedTask((reportProgress) => createPreview(input, target, reportProgress), {
      onProgress: setProgress,
      onResult(result) {
        setPreview(result);
        setProgress(undefined);
      },
      onError: (error) => showError(error),
    });
  }, [input, target]);

  return { input, setInput, preview, progress, errorMessage };
}
