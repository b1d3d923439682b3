import { addMinutes } from 'date-fns/addMinutes';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { IconButton } from '../../src/components/IconButton';
import { TextField } from '../../src/components/TextField';
import { toTimeOfDay, toTimePickerValue } from '../../src/growth/timeOfDay';
import { ReminderSchema } from '../../src/records/schemas';
import type { InlinePickerProps } from '../../src/services/dateTimePicker';
import { FONT_FAMILIES, SPACING, TEXT_SIZES } from '../../src/styles/tokens';

const STEP_MINUTES = 30;

export function TimePicker({ value, onChange }: InlinePickerProps) {
  const [text, setText] = useState(() => toTimeOfDay(value));

  function changeText(newText: string) {
    setText(newText);
    onChange(v.is(ReminderSchema.entries.time, newText) ? toTimePickerValue(newText) : undefined);
  }
  const shiftTime = (minutes: number) => changeText(toTimeOfDay(addMinutes(value, minutes)));

  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label="30 minutes earlier"
        onPress={() => shiftTime(-STEP_MINUTES)}
      />
      <TextField
        label="Type a time"
        placeholder="HH:MM"
        selectTextOnFocus
        value={text}
        onChangeText={changeText}
        style={styles.input}
      />
      <IconButton icon="add" label="30 minutes later" onPress={() => shiftTime(STEP_MINUTES)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.lg },
  input: {
    width: 164,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_SIZES.display.fontSize,
  },
});
