import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { IconButton } from '../../src/components/IconButton';
import { TextField } from '../../src/components/TextField';
import { Touchable } from '../../src/components/Touchable';
import { useFormatter } from '../../src/contexts/FormatterContext';
import {
  addDays,
  addMonths,
  isCalendarDate,
  toCalendarDate,
  toLocalNoon,
  type CalendarDate,
} from '../../src/growth/calendarDate';
import type { InlinePickerProps } from '../../src/services/dateTimePicker';
import { RADII, SPACING, TOUCH_TARGET } from '../../src/styles/tokens';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const GRID_CELL_COUNT = 42;

const getMonthStart = (date: CalendarDate) => `${date.slice(0, 7)}-01`;

/** The calendar keeps to the bounds; the text field accepts any date, so validation can be tried. */
export function CalendarPicker({
  value,
  minimumDate,
  maximumDate,
  accentColor,
  onChange,
}: InlinePickerProps) {
  const formatter = useFormatter();
  const [text, setText] = useState(() => toCalendarDate(value));
  const [monthStart, setMonthStart] = useState(() => getMonthStart(text));
  const gridStart = addDays(monthStart, -toLocalNoon(monthStart).getDay());

  function changeText(newText: string) {
    setText(newText);
    const isComplete = isCalendarDate(newText);
    onChange(isComplete ? toLocalNoon(newText) : undefined);
    if (isComplete) setMonthStart(getMonthStart(newText));
  }

  function renderDay(cellIndex: number) {
    const date = addDays(gridStart, cellIndex);
    if (getMonthStart(date) !== monthStart) return <View key={date} style={styles.cell} />;
    const noon = toLocalNoon(date);
    const isSelected = date === text;
    return (
      <Touchable
        key={date}
        aria-label={formatter.formatDate(date, 'long')}
        disabled={noon < (minimumDate ?? noon) || noon > (maximumDate ?? noon)}
        onPress={() => changeText(date)}
        style={styles.cell}
      >
        <View style={[styles.day, isSelected && { backgroundColor: accentColor }]}>
          <AppText weight="semibold" color={isSelected ? 'onPrimary' : 'ink'}>
            {noon.getDate()}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.picker}>
      <TextField
        label="Type a date"
        placeholder="YYYY-MM-DD"
        selectTextOnFocus
        value={text}
        onChangeText={changeText}
        style={styles.input}
      />
      <View style={styles.monthRow}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <AppText size="label" weight="bold">
          {formatter.formatDate(monthStart, 'monthYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText
            key={name}
            allowFontScaling={false}
            size="caption"
            color="softInk"
            align="center"
            style={styles.weekday}
          >
            {name}
          </AppText>
        ))}
        {Array.from({ length: GRID_CELL_COUNT }, (_, cellIndex) => renderDay(cellIndex))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'stretch', gap: SPACING.md },
  input: { textAlign: 'center' },
  monthRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: '14.28%' },
  cell: { width: '14.28%', height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
