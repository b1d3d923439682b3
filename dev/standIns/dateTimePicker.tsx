import type { DateTimePicker, InlinePickerProps } from '../../src/services/dateTimePicker';
import { CalendarPicker } from './CalendarPicker';
import { TimePicker } from './TimePicker';

function InlinePicker(props: InlinePickerProps) {
  return props.mode === 'date' ? <CalendarPicker {...props} /> : <TimePicker {...props} />;
}

export const standInDateTimePicker: DateTimePicker = { presentation: 'inline', InlinePicker };
