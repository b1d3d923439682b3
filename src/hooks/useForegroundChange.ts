import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function useForegroundChange(onChange: (isForeground: boolean) => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      handleChange(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
