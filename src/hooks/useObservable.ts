import { useSyncExternalStore } from 'react';
import type { ObservableValue } from '../controllers/observableValue';

export function useObservable<Value>(observable: ObservableValue<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
