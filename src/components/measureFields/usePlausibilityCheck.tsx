import { useFormatter } from '../../contexts/FormatterContext';
import type { Formatter } from '../../growth/formatter';
import { checkPlausibility, type PlausibilityWarning } from '../../growth/plausibility';
import { describeWarning } from '../../growth/plausibilityText';
import type { PointsByIndicator, SeriesPoint } from '../../growth/series';
import type { Measure } from '../../growth/types';
import type { FieldDrafts } from '../../records/fieldDraft';
import { AppText } from '../AppText';
import { useConfirm } from '../ConfirmDialog';
import { FactList } from '../FactList';

interface WarningDetailsProps {
  point: SeriesPoint;
  warning: PlausibilityWarning;
  formatter: Formatter;
}

function WarningDetails({ point, warning, formatter }: WarningDetailsProps) {
  const comparedPoints = point.previous ? [point.previous, point] : [point];
  const facts = comparedPoints.map(({ date, indicator, value }) => ({
    label: formatter.formatDate(date),
    text: formatter.formatValue(indicator, value),
  }));
  return (
    <>
      <AppText color="softInk">{describeWarning(point, warning, formatter)}</AppText>
      <FactList facts={facts} />
    </>
  );
}

/**
 * Returns a function that asks "Are you sure?" if any of `measures` has an implausible value, and
 * resolves to whether saving may proceed.
 */
export function usePlausibilityCheck() {
  const requestConfirmation = useConfirm();
  const formatter = useFormatter();

  return async function confirmValues(
    points: PointsByIndicator,
    drafts: FieldDrafts,
    measures: readonly Measure[],
  ) {
    const details = measures.flatMap((measure) => {
      const point = points[measure];
      const { units } = drafts[measure];
      const warning = point && checkPlausibility(point, units);
      if (!warning) return [];
      return (
        <WarningDetails
          key={measure}
          point={point}
          warning={warning}
          formatter={formatter.withOptions({ units })}
        />
      );
    });
    if (details.length === 0) return true;
    return requestConfirmation({
      title: 'Are you sure?',
      details,
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Check again',
    });
  };
}
