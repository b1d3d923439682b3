import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createRequiredContext } from './createRequiredContext';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 10_000;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

/** Replaces the current toast; undefined dismisses it. */
type ShowToast = (toast: Toast | undefined) => void;

const [ShowToastContext, useShowToast] = createRequiredContext<ShowToast>('ShowToastContext');
export { useShowToast };

export const CurrentToastContext = createContext<Toast | undefined>(undefined);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutMs = toast.action || toast.isError ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(undefined), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}
