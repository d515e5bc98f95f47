import {useContext, type Context} from 'react';

/** Reads a context that has no meaning outside its provider. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('A hook was used outside its provider');
  }
  return value;
}
