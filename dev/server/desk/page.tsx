import { localMobile } from '@qaris/market';
import { SAMPLE_ACCOUNTS } from '../samples/accounts';
import type { StandIns } from '../stand-ins';
import type { Outbox } from '../stand-ins/outbox';
import { devPage } from './frame';
import { writerSwitch } from './switches';

export function deskPage({ writer, gateway }: StandIns, browserAppUrl?: string): string {
  return devPage(
    'Qaris dev desk',
    <main>
      <header>
        <h1>Qaris dev desk</h1>
        {browserAppUrl && (
          <>
            <a href={browserAppUrl}>Open the app</a> ·{' '}
          </>
        )}
        <a href="/console/">Console</a> · <a href="/">Public site</a> ·{' '}
        <a href="/openapi.json">OpenAPI</a>
      </header>
      <section>
        <h2>Test logins</h2>
        <ul>
          {Object.values(SAMPLE_ACCOUNTS).map(({ phone, displayName, about }) => (
            <li key={phone}>
              <span>
                <bdi>{displayName}</bdi>
                <small>
                  {localMobile(phone)} · {about}
                </small>
              </span>
              {(browserAppUrl || phone === SAMPLE_ACCOUNTS.moderator.phone) && (
                <a href={`/dev/open?phone=${encodeURIComponent(phone)}`} target="_blank">
                  Open as
                </a>
              )}
            </li>
          ))}
        </ul>
      </section>
      <section>
        <h2>Outbox</h2>
        <iframe title="Outbox" src="/dev/outbox/page" />
        {writerSwitch(writer)}
        <h2>Open payments</h2>
        {[...gateway.sessions.values()]
          .filter(({ state }) => state === 'open')
          .map(({ id, checkoutUrl }) => (
            <p key={id}>
              <a href={checkoutUrl}>{id}</a>
            </p>
          ))}
      </section>
    </main>,
  );
}

export function outboxPage({ items }: Outbox): string {
  return devPage(
    'Outbox',
    <ul>
      {items.length === 0 && (
        <li>Sign in with any Saudi mobile or e-mail address. Its code appears here.</li>
      )}
      {items.slice(0, 30).map(({ channel, to, text }, index) => (
        <li key={index}>
          <span>
            <small>
              {channel} to {to}
            </small>
            <bdi>{text}</bdi>
          </span>
        </li>
      ))}
    </ul>,
    3,
  );
}
