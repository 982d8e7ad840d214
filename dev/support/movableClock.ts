import type { Clock } from '../../backend/src/runtime';

export interface MovableClock extends Clock {
  set(moment: Date | string | number): void;
  advance(milliseconds: number): void;
}

/** Stands still until it is moved. */
export function movableClock(start: Date | string | number): MovableClock {
  let moment = new Date(start).getTime();
  return {
    now: () => new Date(moment),
    set: (next) => void (moment = new Date(next).getTime()),
    advance: (milliseconds) => void (moment += milliseconds),
  };
}
