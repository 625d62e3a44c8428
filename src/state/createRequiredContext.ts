import { createContext, useContext, type Context } from "react";

/** Creates a context and a hook that throws when the context has no value. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  context.displayName = name;

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null)
      throw new Error(`${name} context has no value at this position in the tree`);
    return value;
  }

  return [context, useRequiredContext];
}
