import { t } from '@lingui/core/macro';
import { UNIT_SYSTEMS, type UnitSystem } from '../growth/types';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { useSetting } from '../hooks/useRecords';
import { createOptions } from './options';
import { Segments } from './Segments';

/** Sets the app's units, and forgets the units that single fields were switched to. */
export function UnitSegments({ onChange }: { onChange?(units: UnitSystem): void }) {
  const changeSettings = useChangeSettings();

  function selectUnits(units: UnitSystem) {
    void changeSettings({ units, fieldUnits: {} });
    onChange?.(units);
  }

  return (
    <Segments
      label={t`Units`}
      options={createOptions(UNIT_SYSTEMS, { SI: t`Metric (SI)`, US: t`US (lb, in)` })}
      value={useSetting('units')}
      onSelect={selectUnits}
    />
  );
}
