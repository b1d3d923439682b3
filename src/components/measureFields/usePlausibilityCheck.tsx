import { t } from '@lingui/core/macro';
import { useFormatter } from '../../contexts/FormatterContext';
import { checkPlausibility, type PlausibilityWarning } from '../../growth/plausibility';
import type { PointsByIndicator, SeriesPoint } from '../../growth/series';
import { MEASURE_KEYS, type Measure, type MeasureValues } from '../../growth/types';
import type { Formatter } from '../../text/formatter';
import { describeWarning } from '../../text/plausibilityText';
import { AppText } from '../AppText';
import { useChoice, type Choice } from '../ConfirmDialog';
import { FactList } from '../FactList';
import type { MeasureFieldsState } from './useMeasureFields';

interface QuestionedValue {
  measure: Measure;
  point: SeriesPoint;
  warning: PlausibilityWarning;
  /** Uses the units that the value was typed in. */
  formatter: Formatter;
}

function WarningDetails({ point, warning, formatter }: QuestionedValue) {
  const comparedPoints = (
    warning.kind === 'aboveNext' ? [point, warning.next] : [point.previous, point]
  ).filter((compared) => compared !== undefined);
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

/** Each choice names the questioned values that it saves. */
function listChoices(
  questionedValues: QuestionedValue[],
  typedValues: MeasureValues,
): Choice<MeasureValues>[] {
  const correctedValues = { ...typedValues };
  const typedTexts: string[] = [];
  const correctedTexts: string[] = [];
  for (const { measure, point, warning, formatter } of questionedValues) {
    const isWrongUnit = warning.kind === 'wrongUnit';
    const units = isWrongUnit ? warning.likelyUnits : formatter.options.units;
    const value = isWrongUnit ? warning.likelyValue : point.value;
    correctedValues[MEASURE_KEYS[measure]] = value;
    correctedTexts.push(formatter.withOptions({ units }).formatValue(measure, value));
    typedTexts.push(formatter.formatValue(measure, point.value));
  }

  const corrected = correctedTexts.join(' · ');
  const typed = typedTexts.join(' · ');
  const saveChoice = { label: t`Save ${corrected}`, value: correctedValues };
  return corrected === typed
    ? [saveChoice]
    : [saveChoice, { label: t`Keep ${typed}`, value: typedValues, variant: 'secondary' }];
}

/**
 * Returns a function that asks "Are you sure?" if any of `measures` has an implausible value. It
 * resolves to the values to save, or to undefined if the user returns to the form.
 */
export function usePlausibilityCheck() {
  const requestChoice = useChoice();
  const appFormatter = useFormatter();

  return async function confirmValues(
    points: PointsByIndicator,
    { drafts, values }: MeasureFieldsState,
    measures: readonly Measure[],
  ): Promise<MeasureValues | undefined> {
    const questionedValues = measures.flatMap((measure) => {
      const point = points[measure];
      const { units } = drafts[measure];
      const warning = point && checkPlausibility(point, units);
      const formatter = appFormatter.withOptions({ units, preciseWeights: true });
      return warning ? { measure, point, warning, formatter } : [];
    });
    if (questionedValues.length === 0) return values;

    const details = questionedValues.map((questioned) => (
      <WarningDetails key={questioned.measure} {...questioned} />
    ));
    return requestChoice(
      { title: t`Are you sure?`, details, cancelLabel: t`Check again` },
      listChoices(questionedValues, values),
    );
  };
}
