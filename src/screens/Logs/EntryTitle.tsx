import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import { formatCorrectedAge, formatEntryAge } from '../../growth/ageFormat';
import { getRelativeDayName } from '../../growth/formatter';
import type { GrowthEntry, Indicator } from '../../growth/types';
import { SPACING } from '../../styles/tokens';
import { useEntryActions } from './EntryActionsContext';
import { useRowActions } from './useRowActions';

interface EntryTitleProps {
  entry: GrowthEntry;
  /** Set if the row shows only this value of the entry. */
  indicator?: Indicator;
  /** Shows the weekday and omits the year, which the month heading gives. */
  isUnderMonthHeading?: boolean;
  /** Puts the age beside the date instead of below it. */
  isInline?: boolean;
}

/** A row's date and age. For screen readers it carries the row's Edit and Delete actions. */
export function EntryTitle({
  entry: { id, date },
  indicator,
  isUnderMonthHeading,
  isInline,
}: EntryTitleProps) {
  const baby = useCurrentBaby();
  const formatter = useFormatter();
  const today = useToday();
  const { isNarrow } = useDisplay();
  const { editEntry } = useEntryActions();
  const actions = useRowActions(id, indicator);
  const dateText =
    getRelativeDayName(date, today) ??
    (isUnderMonthHeading
      ? formatter.formatDate(date, 'weekdayMonthDay')
      : formatter.formatShortDate(date, today));
  const ageTexts = [
    formatEntryAge(baby.birthDate, date, isNarrow && !isInline ? 'short' : 'long'),
    formatCorrectedAge(baby, date, 'short'),
  ].filter(Boolean);

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    actions.find(({ name }) => name === nativeEvent.actionName)?.onPress();
  }

  return (
    <Touchable
      aria-label={`Entry: ${[dateText, ...ageTexts].join(', ')}`}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={handleAction}
      onPress={() => editEntry(id)}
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
