import {type Context, useContext} from 'react';

/** The value of context. Throws without a provider; contextName identifies it in the message. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`No ${contextName} ancestor provides a value`);
  }
  return value;
}
