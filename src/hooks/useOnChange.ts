import { useEffect, useRef } from 'react';

/** Calls `listener` after each render in which `value` changed, but not after the first render. */
export function useOnChange<Value>(value: Value, listener: (previousValue: Value) => void): void {
  const previousValueRef = useRef(value);
  useEffect(() => {
    const previousValue = previousValueRef.current;
    previousValueRef.current = value;
    if (previousValue !== value) listener(previousValue);
  });
}
