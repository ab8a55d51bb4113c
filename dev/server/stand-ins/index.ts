import { MovableClock } from './clock';
import { TestGateway } from './gateway';
import { Outbox } from './outbox';
import { FixedWriter } from './writer';

export interface StandIns {
  outbox: Outbox;
  clock: MovableClock;
  gateway: TestGateway;
  writer: FixedWriter;
}

export function createStandIns(): StandIns {
  return {
    outbox: new Outbox(),
    clock: new MovableClock(),
    gateway: new TestGateway(),
    writer: new FixedWriter(),
  };
}
