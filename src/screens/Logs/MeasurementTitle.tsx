import { t } from '@lingui/core/macro';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import type { GrowthMeasurement, Indicator } from '../../growth/types';
import { SPACING } from '../../styles/tokens';
import { listAges } from '../../text/ageText';
import { getRelativeDayName } from '../../text/formatter';
import { useMeasurementActions } from './MeasurementActionsContext';
import { useRowActions } from './useRowActions';

interface MeasurementTitleProps {
  measurement: GrowthMeasurement;
  /** Set if the row shows only this value of the measurement. */
  indicator?: Indicator;
  /** Shows the weekday and omits the year, which the month heading gives. */
  isUnderMonthHeading?: boolean;
  /** Puts the age beside the date instead of below it. */
  isInline?: boolean;
}

/** A row's date and age. For screen readers it carries the row's Edit and Delete actions. */
export function MeasurementTitle({
  measurement: { id, date },
  indicator,
  isUnderMonthHeading,
  isInline,
}: MeasurementTitleProps) {
  const baby = useCurrentBaby();
  const formatter = useFormatter();
  const today = useToday();
  const { isNarrow } = useDisplay();
  const { editMeasurement } = useMeasurementActions();
  const actions = useRowActions(id, indicator);
  const dateText =
    getRelativeDayName(date, today) ??
    (isUnderMonthHeading
      ? formatter.formatDate(date, 'weekdayMonthDay')
      : formatter.formatShortDate(date, today));
  const ageTexts = listAges(baby, date, isNarrow && !isInline ? 'short' : 'long');

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    actions.find(({ name }) => name === nativeEvent.actionName)?.onPress();
  }

  return (
    <Touchable
      aria-label={t`Entry: ${{ dateAndAge: [dateText, ...ageTexts].join(', ') }}`}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={handleAction}
      onPress={() => editMeasurement(id)}
      style={isInline ? styles.inline : styles.stacked}
    >
      <AppText weight="semibold">{dateText}</AppText>
      <AppText size="caption" color="softInk">
        {ageTexts.join(isInline ? ' · ' : '\n')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  stacked: { flexGrow: 1, flexShrink: 1 },
});
