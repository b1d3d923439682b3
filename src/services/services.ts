import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { DateTimePicker } from './dateTimePicker';
import type { FileExchange } from './files';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { Mailer } from './mailer';

/** Everything outside the app. An entry point supplies the implementations. */
export interface Services {
  storage: KeyValueStorage;
  dateTimePicker: DateTimePicker;
  haptics: Haptics;
  files: FileExchange;
  mailer: Mailer;
  /** Returns a base64 PNG of a visible view. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
  /** Returns a random UUID. */
  createId(): string;
}
