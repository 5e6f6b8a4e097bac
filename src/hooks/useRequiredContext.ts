import { use, type Context } from 'react';

export function useRequiredContext<Value>(
  context: Context<Value | undefined>,
): Value {
  const value = use(context);
  if (value === undefined) {
    throw new Error(
      'context value is undefined, expected a provider above this component',
    );
  }
  return value;
}
