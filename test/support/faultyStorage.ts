import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export interface Fault {
  callIndex: number;
  /** How much of the failing call still reaches the disk. */
  effect: 'none' | 'partial' | 'full';
  /** True if every later call fails too, as when the process is killed. */
  isFatal: boolean;
}

export const FAULT_KINDS = (['none', 'partial', 'full'] as const).flatMap((effect) =>
  [false, true].map((isFatal) => ({ effect, isFatal })),
);

/** A storage over `values` that fails one call, counted from `injectFault`. */
export function createFaultyStorage(values: Map<string, string>) {
  let fault: Fault | undefined;
  let callCount = 0;

  const wrapMethod = (method) => async (firstArgument, secondArgument) => {
    const callIndex = callCount++;
    if (fault?.isFatal && callIndex > fault.callIndex) throw new Error('Process killed');
    if (callIndex !== fault?.callIndex) return method(firstArgument, secondArgument);
    if (fault.effect === 'full') await method(firstArgument, secondArgument);
    if (fault.effect === 'partial' && Array.isArray(firstArgument))
      await method(firstArgument.slice(0, -1));
    throw new Error('Storage call failed');
  };
  const methods = Object.entries(createMemoryStorage(values)).map(([name, method]) => [
    name,
    wrapMethod(method),
  ]);

  return {
    storage: Object.fromEntries(methods) as KeyValueStorage,
    injectFault(newFault: Fault | undefined) {
      fault = newFault;
      callCount = 0;
    },
    hasFaultOccurred: () => fault !== undefined && callCount > fault.callIndex,
  };
}

export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
