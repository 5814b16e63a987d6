import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { useActions, useAppState, useServices } from '../contexts/StoreContext';
import { getRemainingMs } from '../store/time';
import { useReminderContent } from './useReminderContent';

/** Calls `refreshTime` at each minute boundary and at each deadline. */
function useTimeRefresh(): void {
  const { clock, lifecycle } = useServices();
  const { refreshTime } = useActions();
  const parentModeExpiresAt = useAppState((state) => state.parentModeExpiresAt);
  const lockoutExpiresAt = useAppState((state) => state.lockoutExpiresAt);
  const toastExpiresAt = useAppState((state) => state.toast?.expiresAt);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleRefresh(): void {
      const deadlines = [parentModeExpiresAt, lockoutExpiresAt, toastExpiresAt];
      const delayMs = Math.min(
        millisecondsInMinute - (clock.getEpochMs() % millisecondsInMinute),
        ...deadlines.filter(Boolean).map((deadline) => getRemainingMs(clock, deadline)),
      );
      clearTimeout(timer);
      timer = setTimeout(runRefresh, Math.ceil(delayMs) + 1);
    }

    function runRefresh(): void {
      scheduleRefresh();
      refreshTime();
    }

    scheduleRefresh();
    // Timers pause in the background.
    const unsubscribe = lifecycle.subscribeToForeground(runRefresh);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, refreshTime, parentModeExpiresAt, lockoutExpiresAt, toastExpiresAt]);
}

function useReminderReconciliation(): void {
  const { lifecycle } = useServices();
  const { reconcileReminder } = useActions();
  const isReady = useAppState((state) => state.loadStatus === 'ready');
  const content = useReminderContent();

  useEffect(() => {
    if (!isReady) return undefined;
    void reconcileReminder(content);
    return lifecycle.subscribeToForeground(() => void reconcileReminder(content));
  }, [isReady, content, lifecycle, reconcileReminder]);
}

/** Loads the data, then keeps the day, each deadline and the reminder up to date. */
export function useAppLifecycle(): void {
  const { application } = useServices();
  const { loadData } = useActions();

  useEffect(() => {
    application.applyOrientationPolicy();
    void loadData();
  }, [application, loadData]);
  useTimeRefresh();
  useReminderReconciliation();
}
