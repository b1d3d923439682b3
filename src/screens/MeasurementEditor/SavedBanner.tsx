import { t } from '@lingui/core/macro';
import { Banner } from '../../components/Banner';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import { useSeries } from '../../hooks/useSeries';
import type { Baby, Measurement } from '../../records/schemas';
import { describeFirstWeeksConcern } from '../../text/firstWeeksText';

interface SavedBannerProps {
  saved: Measurement;
  /** The baby of `saved`. */
  baby: Baby;
  isNamed: boolean;
}

/** Confirms a save that kept the editor open. A twin's log is not shown next, so its concern is given here. */
export function SavedBanner({ saved, baby, isNamed }: SavedBannerProps) {
  const formatter = useFormatter();
  const concernText = describeFirstWeeksConcern(useSeries(baby), formatter, useToday());
  const values = formatter.withOptions({ preciseWeights: true }).formatValues(saved);
  const savedText = isNamed
    ? t`Saved ${values} for ${{ name: baby.name }}`
    : t`Saved ${values} on ${{ date: formatter.formatDate(saved.date) }}`;

  return isNamed && concernText ? (
    <Banner tone="notice" title={savedText} message={concernText} />
  ) : (
    <Banner tone="good" message={savedText} />
  );
}
