import { t } from '@lingui/core/macro';
import { Banner } from '../../components/Banner';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useToday } from '../../contexts/TodayContext';
import { needsBirthWeight } from '../../growth/firstWeeks';
import type { GrowthSeries } from '../../growth/series';
import { useMeasurementEditor } from './useMeasurementEditor';

/** Asks for the birth weight of a newborn who lacks one. */
export function BirthWeightPrompt({ series }: { series: GrowthSeries }) {
  const baby = useCurrentBaby();
  const today = useToday();
  const openEditor = useMeasurementEditor();
  if (!needsBirthWeight(series, today)) return null;
  return (
    <Banner
      tone="info"
      message={t`Add the birth weight. A newborn’s loss and gain are judged against it.`}
      action={{
        label: t`Add`,
        onPress: () => openEditor(baby.id, { initialDate: baby.birthDate }),
      }}
    />
  );
}
