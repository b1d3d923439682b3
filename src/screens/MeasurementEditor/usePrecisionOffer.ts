import { t } from '@lingui/core/macro';
import { useFormatter } from '../../contexts/FormatterContext';
import { useShowToast } from '../../contexts/ToastContext';
import { countDecimals } from '../../growth/units';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { useRecordStore } from '../../hooks/useRecords';
import { countMeasurements } from '../../records/records';
import type { Measurement } from '../../records/schemas';

/** The offer is made only to a new user. */
const MAX_MEASUREMENT_COUNT = 3;

/** Returns a function that offers "Precise weights" if the log will round the grams of `measurement`. */
export function usePrecisionOffer() {
  const store = useRecordStore();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const changeSettings = useChangeSettings();

  return function offerPrecision({ weightKg }: Measurement) {
    const { units, preciseWeights } = formatter.options;
    if (units !== 'SI' || preciseWeights || weightKg === undefined) return;
    if (
      countDecimals(weightKg) <= 1 ||
      countMeasurements(store.getRecords()) > MAX_MEASUREMENT_COUNT
    )
      return;
    showToast({
      message: t`Saved. Shown as ${{ weight: formatter.formatValue('weight', weightKg) }}`,
      action: {
        label: t`Show grams`,
        onPress: () => changeSettings({ preciseWeights: true }),
      },
    });
  };
}
