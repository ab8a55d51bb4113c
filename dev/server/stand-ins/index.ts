import { MovableClock } from './clock';
import { Outbox } from './outbox';

export interface StandIns {
  outbox: Outbox;
  clock: MovableClock;
}

export function createStandIns(): StandIns {
  return { outbox: new Outbox(), clock: new MovableClock() };
}
