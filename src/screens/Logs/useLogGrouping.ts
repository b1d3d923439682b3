import { useState } from 'react';
import { useControllers } from '../../contexts/ControllersContext';
import { updateSettings } from '../../records/records';
import type { Settings } from '../../records/schemas';

/** The log's grouping. It changes at once, and is remembered if storage can be written. */
export function useLogGrouping() {
  const { store, errorLog } = useControllers();
  const [grouping, setGrouping] = useState(store.getRecords().settings.logGrouping);

  function changeGrouping(logGrouping: Settings['logGrouping']) {
    setGrouping(logGrouping);
    store
      .commitChange((records) => updateSettings(records, { logGrouping }))
      .catch((error) => errorLog.logError('save', error));
  }

  return [grouping, changeGrouping] as const;
}
