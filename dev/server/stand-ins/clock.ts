import type { Instant } from '@qaris/market';
import type { Clock } from '@qaris/server/core/clock';

/** The real time, shifted: back to give samples an age, or forward to see things expire. */
export class MovableClock implements Clock {
  shift = 0;

  now(): Instant {
    return new Date(Date.now() + this.shift).toISOString();
  }
}
