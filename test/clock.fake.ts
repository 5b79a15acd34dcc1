import type { Clock } from '../src/services/clock';

export const DEFAULT_NOW = '2027-01-11T08:00:00+01:00';

/** Changes only through `setNow` and `advance`. */
export interface FakeClock extends Clock {
  setNow(now: Date | string): void;
  advance(durationMs: number): void;
}

export function createFakeClock(initialNow: Date | string, onChange: () => void): FakeClock {
  let nowMs = new Date(initialNow).getTime();

  function setNow(now: Date | string): void {
    nowMs = new Date(now).getTime();
    onChange();
  }

  return {
    getNow: () => new Date(nowMs),
    setNow,
    advance: (durationMs) => setNow(new Date(nowMs + durationMs)),
  };
}
