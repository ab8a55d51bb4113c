import { smtpMail } from '@qaris/server/outside/mail/smtp';
import { expect, onTestFinished, test } from 'vitest';
import { startSmtp } from '../support/local-smtp';

const MESSAGE = { to: 'fahad@example.com', subject: 'رمز التحقق', text: 'رمزك: <b>123456</b>' };

async function localSmtp(options?) {
  const { received, urlWith, stop } = await startSmtp(options);
  onTestFinished(stop);
  return {
    received,
    mailAs: (password) =>
      smtpMail({ SMTP_URL: urlWith(password), MAIL_FROM: 'codes@example.com' }, 1500),
  };
}

test('delivers Arabic mail as plain text', async () => {
  const { received, mailAs } = await localSmtp();
  await mailAs('p@ss').send(MESSAGE);
  expect(received).toMatchObject([
    {
      subject: MESSAGE.subject,
      html: false,
      to: { text: MESSAGE.to },
      from: { value: [{ address: 'codes@example.com' }] },
    },
  ]);
  expect(received[0].text.trim()).toBe(MESSAGE.text);
});

test('fails on a wrong password', async () => {
  const { mailAs } = await localSmtp();
  await expect(mailAs('wrong').send(MESSAGE)).rejects.toThrow('SMTP failed: 535');
});

test('fails on a refused recipient, without repeating the address', async () => {
  const { mailAs } = await localSmtp({
    onRcptTo: ({ address }, _, done) => done(new Error(`${address} is unknown`)),
  });
  await expect(mailAs('p@ss').send(MESSAGE)).rejects.toThrow(/^SMTP failed: 550$/);
});

test('gives up on a server that never greets', async () => {
  const { mailAs } = await localSmtp({ onConnect: () => undefined });
  await expect(mailAs('p@ss').send(MESSAGE)).rejects.toThrow('SMTP failed: ETIMEDOUT');
});
