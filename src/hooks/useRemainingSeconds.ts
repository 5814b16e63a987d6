import { useSyncExternalStore } from 'react';

import { useServices } from '../contexts/StoreContext';
import { type Deadline, getRemainingMs } from '../store/time';

// Shorter than a second, so that timer drift never skips a displayed value.
const POLL_INTERVAL_MS = 500;

function subscribeToInterval(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Renders the calling component once per second, so that component should be small. */
export function useRemainingSeconds(deadline: Deadline): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToInterval, () =>
    Math.ceil(getRemainingMs(clock, deadline) / 1000),
  );
}
