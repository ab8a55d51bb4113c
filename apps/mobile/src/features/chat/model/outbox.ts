import type { Message } from '@qaris/contract';
import type { Instant } from '@qaris/market';
import type { StoreApi } from 'zustand';
import { Failure, type FailureCode } from '@/shared/api/failure';

/** A message that the server has not acknowledged. */
export interface Pending {
  clientId: string;
  conversationId: string;
  senderId: string;
  text: string | null;
  localImageUri?: string;
  createdAt: Instant;
  failure?: FailureCode;
}

/** Failures that say nothing about the message itself, and pass. */
const PASSING: (FailureCode | undefined)[] = ['offline', 'timeout', 'unavailable'];

/** Sends messages one at a time, in the order written, and keeps each until it is acknowledged. */
export class Outbox {
  private isDraining = false;

  constructor(
    private readonly store: StoreApi<{ pending: Pending[] }>,
    private readonly deliver: (pending: Pending) => Promise<Message>,
    private readonly onStored: (message: Message) => void,
  ) {}

  add(message: Pending): void {
    this.change((all) => [...all, message]);
    this.resume();
  }

  /** Tries again whatever the connection failed, and the named message whatever failed it. */
  resume(clientId?: string): void {
    this.change((all) =>
      all.map((one) =>
        one.clientId === clientId || PASSING.includes(one.failure)
          ? { ...one, failure: undefined }
          : one,
      ),
    );
    void this.drain();
  }

  /** Takes in a stored message. If it is one of ours, its acknowledgement is no longer needed. */
  settle(message: Message): void {
    this.onStored(message);
    this.remove(message.clientId);
  }

  remove(clientId: string): void {
    this.change((all) => all.filter((one) => one.clientId !== clientId));
  }

  private async drain(): Promise<void> {
    if (this.isDraining) return;
    this.isDraining = true;
    for (let next = this.next(); next; next = this.next()) {
      try {
        this.settle(await this.deliver(next));
      } catch (error) {
        this.fail(next.clientId, error instanceof Failure ? error.code : 'server_error');
      }
    }
    this.isDraining = false;
  }

  private next(): Pending | undefined {
    return this.store.getState().pending.find(({ failure }) => !failure);
  }

  private fail(clientId: string, failure: FailureCode): void {
    // Later messages wait behind one that the connection failed, so that none overtakes it.
    const isHit = (one: Pending): boolean =>
      one.clientId === clientId || (PASSING.includes(failure) && !one.failure);
    this.change((all) => all.map((one) => (isHit(one) ? { ...one, failure } : one)));
  }

  private change(update: (all: Pending[]) => Pending[]): void {
    this.store.setState(({ pending }) => ({ pending: update(pending) }));
  }
}
