import { useEffect, useSyncExternalStore } from 'react';
import { useControllers } from '../../contexts/ControllersContext';
import { useObservable } from '../../hooks/useObservable';

const POLL_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the whole seconds left of the passcode lockout, or 0. */
export function useLockoutSeconds(): number {
  const { lock } = useControllers();
  const { lockoutEndsAt } = useObservable(lock.state);
  const seconds = useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((lockoutEndsAt - performance.now()) / 1000)),
  );

  useEffect(() => {
    if (seconds === 0) void lock.clearExpiredLockout();
  }, [lock, seconds]);
  return seconds;
}
