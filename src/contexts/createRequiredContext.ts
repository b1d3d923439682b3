import { createContext, useContext } from 'react';

/** Returns a context and a hook that reads it and throws outside its provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);
  Context.displayName = name;

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`${name} was read outside its provider`);
    return value;
  }
  return [Context, useRequiredContext] as const;
}
