import { t } from '@lingui/core/macro';
import { StyleSheet, Text, View, type AccessibilityActionEvent } from 'react-native';
import { MAX_FONT_SCALE, useTextStyle } from '../../components/AppText';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import { isLoggedOnItsDate } from '../../growth/measurementOrder';
import { toTimeOfDay } from '../../growth/timeOfDay';
import type { GrowthMeasurement, Indicator } from '../../growth/types';
import { SPACING } from '../../styles/tokens';
import { listAges } from '../../text/ageText';
import { getRelativeDayName } from '../../text/formatter';
import { useRowActions } from './useRowActions';

interface MeasurementTitleProps {
  measurement: GrowthMeasurement;
  /** Set if the row shows only this value of the measurement. */
  indicator?: Indicator;
  /** True if the log has another row of this date; the time then tells them apart. */
  sharesDate: boolean;
  /** Shows the weekday and omits the year, which the heading gives. */
  isUnderHeading?: boolean;
  /** Puts the age beside the date instead of below it. */
  isInline?: boolean;
}

/** A row's date and age. Its taps reach the row; for screen readers it carries the row's actions. */
export function MeasurementTitle({
  measurement,
  sharesDate,
  indicator,
  isUnderHeading,
  isInline,
}: MeasurementTitleProps) {
  const { id, date, createdAt } = measurement;
  const baby = useCurrentBaby();
  const formatter = useFormatter();
  const today = useToday();
  const { isNarrow } = useDisplay();
  const getTextStyle = useTextStyle();
  const actions = useRowActions(id, indicator);
  const dayText =
    getRelativeDayName(date, today) ??
    (isUnderHeading
      ? formatter.formatDate(date, 'weekdayMonthDay')
      : formatter.formatShortDate(date, today));
  const time =
    sharesDate && createdAt && isLoggedOnItsDate(measurement) && toTimeOfDay(new Date(createdAt));
  const dateText = time ? `${dayText}, ${formatter.formatTime(time)}` : dayText;
  const ageTexts = listAges(baby, date, isNarrow && !isInline ? 'short' : 'long');

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    actions.find(({ name }) => name === nativeEvent.actionName)?.onPress();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t`Entry: ${{ dateAndAge: [dateText, ...ageTexts].join(', ') }}`}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={handleAction}
      style={isInline ? styles.inline : styles.stacked}
    >
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={getTextStyle('body', 'semibold', 'ink')}>
        {dateText}
      </Text>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={getTextStyle('caption', 'medium', 'softInk')}
      >
        {ageTexts.join(isInline ? ' · ' : '\n')}
      </Text>
    </View>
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
