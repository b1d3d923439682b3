import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Settings } from '../records/schemas';
import type { ColorScheme } from '../styles/themes';
import type { BackupStore } from './backupStore';
import type { DateTimePicker } from './dateTimePicker';
import type { DocumentStorage } from './documentStorage';
import type { FileExchange } from './files';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { Mailer } from './mailer';
import type { ReminderScheduler } from './reminderScheduler';
import type { SecureStorage } from './secureStorage';

/** Everything outside the app. An entry point supplies the implementations. */
export interface Services {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  documents: DocumentStorage;
  files: FileExchange;
  mailer: Mailer;
  reminderScheduler: ReminderScheduler;
  /** Undefined in a build without a Dropbox app key. */
  backupStore: BackupStore | undefined;
  dateTimePicker: DateTimePicker;
  haptics: Haptics;
  /** The phone's preferred languages, each with its region, most preferred first. */
  getLocales(): readonly { languageCode: string | null; regionCode: string | null }[];
  /** Returns a random UUID. */
  createId(): string;
  /** Returns the digest in hex. */
  computeSha256(text: string): Promise<string>;
  /** Returns a base64 PNG of a laid-out view. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
  copyToClipboard(text: string): Promise<void>;
  /** Hides or shows the app's content in the system's list of recent apps. */
  setAppSwitcherPrivacy(isPrivate: boolean): Promise<void>;
  /** Makes the system's own surfaces, such as the keyboard, pickers and navigation bar, match the app. */
  applyAppearance(appearance: Settings['appearance'], colorScheme: ColorScheme): Promise<void>;
  /** Whether `Animated` can hand an animation to the UI thread. */
  hasNativeAnimationDriver: boolean;
  /** Whether a covered screen keeps its size when detached. A list without one renders every row. */
  keepsLayoutWhenDetached: boolean;
  hideSplashScreen(): void;
}
