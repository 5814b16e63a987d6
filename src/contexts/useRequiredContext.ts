import { type Context, use } from 'react';

export function useRequiredContext<Value>(
  context: Context<Value | undefined>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === undefined) throw new Error(`No ${providerName} above the calling component`);
  return value;
}
