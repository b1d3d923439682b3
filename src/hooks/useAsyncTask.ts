import { useRef, useState } from 'react';
import type { Operation } from '../records/errors';
import { useReportError } from './useReportError';
import { waitForRender } from './waitForRender';

/**
 * Runs one task at a time and keeps its failure as a user-facing message. A call made while a task
 * is running is ignored, so a double tap acts once.
 */
export function useAsyncTask(operation: Operation) {
  const reportError = useReportError();
  const isRunningRef = useRef(false);
  const [runningTaskName, setRunningTaskName] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();

  /** Pass `taskName` to have it exposed as `runningTaskName`, for a progress indicator. */
  async function runTask(task: () => Promise<void>, taskName?: string): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningTaskName(taskName);
    setErrorMessage(undefined);
    if (taskName !== undefined) await waitForRender();
    try {
      await task();
    } catch (error) {
      setErrorMessage(reportError(operation, error));
    }
    isRunningRef.current = false;
    setRunningTaskName(undefined);
  }

  return { runTask, runningTaskName, errorMessage };
}
