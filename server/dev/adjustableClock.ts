import type { Clock } from '../src/clock.js';

/** A running clock that can be moved to another instant. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setNow(now: Date): void {
    this.offsetMs = now.getTime() - Date.now();
  }
}
