import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../haptics';

export const deviceHaptics: Haptics = {
  playFeedback(kind) {
    const { Success, Error } = NotificationFeedbackType;
    // A device without a vibration motor rejects; the visual feedback remains.
    notificationAsync(kind === 'success' ? Success : Error).catch(() => undefined);
  },
};
