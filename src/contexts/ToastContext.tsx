import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createRequiredContext } from './createRequiredContext';
import { CurrentBabyContext } from './CurrentBabyContext';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 10_000;

export interface ToastAction {
  label: string;
  onPress(): void;
}

interface Toast {
  message: string;
  isError?: boolean;
  action?: ToastAction;
  secondaryAction?: ToastAction;
  /** Limits the toast to this baby's Dashboard. */
  babyId?: string;
}

/** Replaces the current toast; undefined dismisses it. */
type ShowToast = (toast: Toast | undefined) => void;

const [ShowToastContext, useSetToast] = createRequiredContext<ShowToast>('ShowToastContext');

/** A toast that is shown from a Dashboard, or from one of its overlays, belongs to that baby. */
export function useShowToast(): ShowToast {
  const setToast = useSetToast();
  const babyId = useContext(CurrentBabyContext)?.id;
  return (toast) => setToast(toast && { babyId, ...toast });
}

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
