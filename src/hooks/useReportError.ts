import { useControllers } from '../contexts/ControllersContext';
import type { Operation } from '../records/errors';
import { describeError } from '../text/errorText';
import { Formatter } from '../text/formatter';

/** Returns a function that logs `error` and returns its user-facing message. */
export function useReportError() {
  const { errorLog, store } = useControllers();
  return (operation: Operation, error: unknown) => {
    errorLog.logError(operation, error);
    // Read here, so that a change of units does not render every component that can fail.
    return describeError(error, operation, new Formatter(store.getRecords().settings));
  };
}
