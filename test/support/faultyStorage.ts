import { createMemoryDocuments } from '../../dev/standIns/documents';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';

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

/** Storage over `values` and documents over `texts` that fail one call, counted from `injectFault`. */
export function createFaultyStorage(
  values: Map<string, string>,
  texts = new Map<string, string>(),
) {
  let fault: Fault | undefined;
  let callCount = 0;

  const wrapMethod = (name, method) => async (firstArgument, secondArgument) => {
    const callIndex = callCount++;
    if (fault?.isFatal && callIndex > fault.callIndex) throw new Error('Process killed');
    if (callIndex !== fault?.callIndex) return method(firstArgument, secondArgument);

    if (fault.effect === 'full') await method(firstArgument, secondArgument);
    if (fault.effect === 'partial' && Array.isArray(firstArgument))
      await method(firstArgument.slice(0, -1));
    if (fault.effect === 'partial' && name === 'writeDocument')
      await method(firstArgument, secondArgument.slice(0, -9));
    throw new Error('Storage call failed');
  };
  const wrapMethods = (service) =>
    Object.fromEntries(
      Object.entries(service).map(([name, method]) => [name, wrapMethod(name, method)]),
    );

  return {
    storage: wrapMethods(createMemoryStorage(values)),
    documents: wrapMethods(createMemoryDocuments(texts)),
    injectFault(newFault: Fault | undefined) {
      fault = newFault;
      callCount = 0;
    },
    hasFaultOccurred: () => fault !== undefined && callCount > fault.callIndex,
  };
}

export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
