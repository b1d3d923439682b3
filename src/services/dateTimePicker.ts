import type { ComponentType } from 'react';

/** All dates are in the device's time zone. */
export interface PickerRequest {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export interface InlinePickerProps extends PickerRequest {
  accentColor: string;
  /** `value` is undefined while the picker's input is incomplete. It may lie outside the bounds. */
  onChange(value: Date | undefined): void;
}

/** Android presents its own dialog; on iOS the app embeds the picker in a sheet. */
export type DateTimePicker =
  | { presentation: 'dialog'; openDialog(request: PickerRequest): Promise<Date | undefined> }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };
