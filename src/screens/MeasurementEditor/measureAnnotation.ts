import { t } from '@lingui/core/macro';
import type { MeasureAnnotation } from '../../components/measureFields/MeasureRow';
import { DAYS_PER_YEAR, getScoringAge } from '../../growth/age';
import type { CalendarDate } from '../../growth/calendarDate';
import { SeriesPoint } from '../../growth/series';
import type { Measure } from '../../growth/types';
import {
  describeBirthWeightChange,
  describeChange,
  describeChangeWithInterval,
} from '../../text/changeText';
import { Formatter } from '../../text/formatter';
import type { MeasurementForm } from './useMeasurementForm';

function describeTypedValue(point: SeriesPoint, formatter: Formatter): string | undefined {
  const birthWeightChange = describeBirthWeightChange(point, formatter);
  if (!birthWeightChange) return describeChangeWithInterval(point, formatter);
  return `${describeChange(point, formatter)} · ${birthWeightChange}`;
}

/** What the editor shows beside the input of `measure`. */
export function annotateMeasure(
  { baby, date, preview, isNew }: MeasurementForm,
  measure: Measure,
  formatter: Formatter,
  today: CalendarDate,
): MeasureAnnotation {
  if (!preview) return {};
  const point = preview.points[measure];
  const previous = preview.previousPoints[measure];
  const isLyingDown = measure === 'height' && getScoringAge(baby, date).days < 2 * DAYS_PER_YEAR;
  const annotation = { point, instruction: isLyingDown ? t`lying down` : undefined };
  if (!previous) return annotation;

  const value = formatter.formatValue(measure, previous.value);
  if (isNew && previous.date === date)
    return {
      ...annotation,
      hint: t`This date already has ${value}`,
      isHintWarning: point !== undefined,
    };
  if (point) return { ...annotation, hint: describeTypedValue(point, formatter) };
  return {
    ...annotation,
    hint: t`Last ${value}, ${{ date: formatter.formatShortDate(previous.date, today) }}`,
  };
}
