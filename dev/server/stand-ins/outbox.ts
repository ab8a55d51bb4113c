import type { Mail } from '@qaris/server/outside/mail/mail';
import type { Sms } from '@qaris/server/outside/sms/sms';

interface Sent {
  channel: 'sms' | 'email';
  to: string;
  text: string;
}

const KEPT = 500;

/** Keeps what would have been sent, newest first. */
export class Outbox {
  items: Sent[] = [];

  readonly sms: Sms = { send: ({ to, text }) => this.keep({ channel: 'sms', to, text }) };
  readonly mail: Mail = { send: ({ to, text }) => this.keep({ channel: 'email', to, text }) };

  private keep(sent: Sent): Promise<void> {
    this.items = [sent, ...this.items].slice(0, KEPT);
    return Promise.resolve();
  }
}
