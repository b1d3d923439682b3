import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Android can blank its recents preview only by blocking screenshots as well. */
export function setAppSwitcherPrivacy(isPrivate: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    return isPrivate
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  }
  return isPrivate
    ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}
