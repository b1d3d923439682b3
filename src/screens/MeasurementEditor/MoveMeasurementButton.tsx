import { t } from '@lingui/core/macro';
import { BabyChooserSheet } from '../../components/BabyChooserSheet';
import { Button } from '../../components/Button';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useRecords } from '../../hooks/useRecords';
import type { MeasurementForm } from './useMeasurementForm';

export function MoveMeasurementButton({ form }: { form: MeasurementForm }) {
  const openOverlay = useOpenOverlay();
  const otherBabies = useRecords((records) => records.babies).filter(
    ({ id }) => id !== form.baby.id,
  );
  if (otherBabies.length === 0) return null;
  return (
    <Button
      label={t`Move to another baby`}
      icon="swap-horizontal"
      variant="secondary"
      isCompact
      onPress={() =>
        openOverlay(
          <BabyChooserSheet title={t`Move to`} babies={otherBabies} onSelect={form.setBaby} />,
        )
      }
    />
  );
}
