import {useContext} from 'react';
import type {Context} from 'react';

/** Reads `context`, and throws when no `providerName` is mounted above. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${providerName} is missing from the component tree`);
  }
  return value;
}
