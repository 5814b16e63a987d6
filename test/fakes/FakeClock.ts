import { getUtcOffsetMinutes } from '../../src/services/clock';
import type { Clock } from '../../src/services/types';

export class FakeClock implements Clock {
  private epochMs: number;
  private monotonicMs = 0;

  /** Defaults to the evening of Thursday 21 January 2027 in Paris. */
  constructor(
    timestamp = '2027-01-21T18:42:05+01:00',
    public timeZone = 'Europe/Paris',
  ) {
    this.epochMs = Date.parse(timestamp);
  }

  getEpochMs(): number {
    return this.epochMs;
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  getUtcOffsetMinutes(epochMs: number): number {
    return getUtcOffsetMinutes(epochMs, this.timeZone);
  }

  async waitForNextFrame(): Promise<void> {}

  advanceBy(durationMs: number): void {
    this.epochMs += durationMs;
    this.monotonicMs += durationMs;
  }

  /** Moves only the wall clock, as sleeping or changing the system time does. */
  setWallTime(timestamp: string): void {
    this.epochMs = Date.parse(timestamp);
  }
}
