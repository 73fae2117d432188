import {type Context, createContext, useContext} from 'react';

/** Creates a context, and a hook that throws when it is called outside the provider. */
export function createRequiredContext<Value>(
  name: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  context.displayName = name;

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`Context "${name}" has no provider`);
    }
    return value;
  }

  return [context, useRequiredContext];
}
