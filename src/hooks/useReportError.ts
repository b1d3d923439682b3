import { useControllers } from '../contexts/ControllersContext';
import { useFormatter } from '../contexts/FormatterContext';
import type { Operation } from '../records/errors';
import { describeError } from '../text/errorText';

/** Returns a function that logs `error` and returns its user-facing message. */
export function useReportError() {
  const { errorLog } = useControllers();
  const formatter = useFormatter();
  return (operation: Operation, error: unknown) => {
    errorLog.logError(operation, error);
    return describeError(error, operation, formatter);
  };
}
