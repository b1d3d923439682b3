export interface Haptics {
  playFeedback(kind: 'success' | 'error'): void;
}
