import type { DateTimePicker } from './dateTimePicker';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';

/** Everything outside the app. An entry point supplies the implementations. */
export interface Services {
  storage: KeyValueStorage;
  dateTimePicker: DateTimePicker;
  haptics: Haptics;
  /** Returns a random UUID. */
  createId(): string;
}
