import { t } from '@lingui/core/macro';
import { useState, type ComponentType } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useOpenOverlay, useOverlay } from '../contexts/OverlayContext';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { toCalendarDate, toLocalNoon, type CalendarDate } from '../growth/calendarDate';
import {
  toLocalInstant,
  toTimeOfDay,
  toTimePickerValue,
  type TimeOfDay,
} from '../growth/timeOfDay';
import type { InlinePickerProps, PickerRequest } from '../services/dateTimePicker';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface PickerSheetProps {
  title: string;
  request: PickerRequest;
  InlinePicker: ComponentType<InlinePickerProps>;
  onResult(value: Date | undefined): void;
}

function PickerSheet({ title, request, InlinePicker, onResult }: PickerSheetProps) {
  const { closeOverlay } = useOverlay();
  const theme = useTheme();
  const [value, setValue] = useState<Date | undefined>(request.value);

  function submitResult(result: Date | undefined) {
    closeOverlay();
    onResult(result);
  }

  return (
    <Sheet
      title={title}
      onDismiss={() => submitResult(undefined)}
      footer={<Button label={t`Done`} disabled={!value} onPress={() => submitResult(value)} />}
    >
      <View style={styles.picker}>
        <InlinePicker
          {...request}
          value={value ?? request.value}
          accentColor={theme.primary}
          onChange={setValue}
        />
      </View>
    </Sheet>
  );
}

interface DateBounds {
  minimum?: CalendarDate;
  maximum?: CalendarDate;
}

/** Both functions resolve to undefined if the user cancels. Callers validate the result. */
export function useDateTimePicker() {
  const { dateTimePicker } = useServices();
  const openOverlay = useOpenOverlay();

  function openPicker(title: string, request: PickerRequest): Promise<Date | undefined> {
    if (dateTimePicker.presentation === 'dialog') {
      Keyboard.dismiss();
      return dateTimePicker.openDialog(request);
    }
    const { InlinePicker } = dateTimePicker;
    return new Promise((resolve) =>
      openOverlay(
        <PickerSheet
          title={title}
          request={request}
          InlinePicker={InlinePicker}
          onResult={resolve}
        />,
      ),
    );
  }

  async function pickDate(
    title: string,
    value: CalendarDate,
    { minimum, maximum }: DateBounds = {},
  ) {
    // The native picker throws if its minimum is after its maximum.
    const hasUsableMinimum = minimum !== undefined && (maximum === undefined || minimum <= maximum);
    const result = await openPicker(title, {
      mode: 'date',
      value: toLocalNoon(value),
      minimumDate: hasUsableMinimum ? toLocalInstant(minimum, '00:00') : undefined,
      maximumDate: maximum === undefined ? undefined : toLocalInstant(maximum, '23:59'),
    });
    return result && toCalendarDate(result);
  }

  async function pickTime(title: string, value: TimeOfDay) {
    const result = await openPicker(title, { mode: 'time', value: toTimePickerValue(value) });
    return result && toTimeOfDay(result);
  }

  return { pickDate, pickTime };
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
