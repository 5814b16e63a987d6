import type { ZonedTime } from '../domain';
import type { Clock } from '../services/types';

/** A point in time on both clocks: the wall clock can be changed, and the monotonic one pauses. */
export interface Deadline {
  epochMs: number;
  monotonicMs: number;
}

export function createDeadline(clock: Clock, durationMs: number): Deadline {
  return {
    epochMs: clock.getEpochMs() + durationMs,
    monotonicMs: clock.getMonotonicMs() + durationMs,
  };
}

/** Returns 0 once either clock has passed `deadline`, and for no deadline. */
export function getRemainingMs(clock: Clock, deadline: Deadline | undefined): number {
  if (!deadline) return 0;
  const wallRemainingMs = deadline.epochMs - clock.getEpochMs();
  const monotonicRemainingMs = deadline.monotonicMs - clock.getMonotonicMs();
  return Math.max(0, Math.min(wallRemainingMs, monotonicRemainingMs));
}

export function getZonedTime(clock: Clock, epochMs: number = clock.getEpochMs()): ZonedTime {
  return { epochMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(epochMs) };
}
