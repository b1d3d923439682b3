import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { AppState, Platform } from 'react-native';
import type { DateTimePicker, InlinePickerProps, PickerRequest } from '../dateTimePicker';

function openAndroidDialog(request: PickerRequest): Promise<Date | undefined> {
  // A native dialog is drawn above the lock screen, so it must not outlive the foreground.
  // Android rejects a dismissal once it has saved the activity's state, so it is repeated on return.
  const subscription = AppState.addEventListener('change', () => {
    void Promise.allSettled([DateTimePickerAndroid.dismiss(request.mode)]);
  });
  return new Promise<Date | undefined>((resolve) => {
    DateTimePickerAndroid.open({
      ...request,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(undefined),
      onError: () => resolve(undefined),
    });
  }).finally(() => subscription.remove());
}

function IosInlinePicker({ onChange, ...pickerProps }: InlinePickerProps) {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialog }
    : { presentation: 'inline', InlinePicker: IosInlinePicker };
