import { codeMessage } from '@qaris/server/modules/auth/code-messages';
import { kannelSms } from '@qaris/server/outside/sms/kannel';
import { expect, test } from 'vitest';
import { localHttp } from '../support/local-http';

const MESSAGE = { to: '+966501234567', text: 'رمزك: 123456 & more', validForMinutes: 5 };

function smsThrough(url) {
  return kannelSms(
    {
      KANNEL_URL: url,
      KANNEL_USERNAME: 'qaris',
      KANNEL_PASSWORD: 'p&ss word',
      SMS_SENDER: 'Qaris',
    },
    1000,
  );
}

test.each(['0: Accepted for delivery', '3: Queued for later delivery'])(
  'sends Arabic as UCS-2: %s',
  async (answer) => {
    const kannel = await localHttp(() => [202, answer]);
    await smsThrough(kannel.url).send(MESSAGE);
    expect(kannel.requests).toMatchObject([
      {
        method: 'GET',
        path: '/cgi-bin/sendsms',
        query: {
          username: 'qaris',
          password: 'p&ss word',
          from: 'Qaris',
          to: MESSAGE.to,
          text: MESSAGE.text,
          coding: '2',
          charset: 'UTF-8',
          validity: '5',
        },
      },
    ]);
  },
);

test.each([
  [403, 'Authorization failed for sendsms'],
  [400, 'Missing receiver number, rejected'],
  [200, '<html>Some other server</html>'],
])('fails on %i', async (status, answer) => {
  const kannel = await localHttp(() => [status, answer]);
  await expect(smsThrough(kannel.url).send(MESSAGE)).rejects.toThrow(`Kannel answered ${status}`);
});

test('gives up on a gateway that never answers', async () => {
  const kannel = await localHttp(() => undefined);
  await expect(smsThrough(kannel.url).send(MESSAGE)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test.each(['ar', 'en'])('a code in %s fits one SMS', (language) => {
  expect(codeMessage(language, '123456').text.length).toBeLessThanOrEqual(70);
});
