import { useState } from 'react';
import { useRecordStore } from '../../hooks/useRecords';
import { updateSettings } from '../../records/records';
import type { Settings } from '../../records/schemas';

/** The log's grouping. It changes at once, and is remembered if storage can be written. */
export function useLogGrouping() {
  const store = useRecordStore();
  const [grouping, setGrouping] = useState(store.getRecords().settings.logGrouping);

  function changeGrouping(logGrouping: Settings['logGrouping']) {
    setGrouping(logGrouping);
    store
      .commitChange((records) => updateSettings(records, { logGrouping }))
      .catch(() => undefined);
  }

  return [grouping, changeGrouping] as const;
}
