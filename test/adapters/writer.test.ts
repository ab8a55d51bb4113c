import { chatCompletionsWriter } from '@qaris/server/outside/writer/chat-completions';
import { expect, test } from 'vitest';
import { BAD_ANSWERS, localHttp } from '../support/local-http';

const completion = (content, reason = 'stop') => [
  200,
  { choices: [{ message: { content }, finish_reason: reason }] },
];

async function write(answer, path = '') {
  const { url, requests } = await localHttp(() => answer);
  const writer = chatCompletionsWriter({
    WRITER_URL: url + path,
    WRITER_MODEL: 'local',
    WRITER_API_KEY: 'key',
  });
  return { text: await writer.write('Year: 2020', 'ar', AbortSignal.timeout(1500)), requests };
}

test.each(['', '/v1'])('asks for a completion at a base address ending in "%s"', async (path) => {
  const { text, requests } = await write(completion(' دينا موديل 2020. '), path);
  expect(text).toBe('دينا موديل 2020.');
  expect(requests).toMatchObject([
    { path: '/v1/chat/completions', headers: { authorization: 'Bearer key' } },
  ]);
  expect(JSON.parse(requests[0].body)).toMatchObject({
    model: 'local',
    stream: false,
    messages: [
      { role: 'system', content: expect.stringContaining('Arabic') },
      { role: 'user', content: 'Year: 2020' },
    ],
  });
});

test.each(['<think>Hmm.</think>\nText', 'Hmm.</think>Text'])(
  'drops the thinking in %j',
  async (content) => {
    expect((await write(completion(content))).text).toBe('Text');
  },
);

test.each([
  ...BAD_ANSWERS,
  ['no choices', [200, { choices: [] }], /no finished text/],
  ['null content', completion(null), /no finished text/],
  ['text cut short', completion('دينا مود', 'length'), /no finished text/],
  ['unfinished thinking', completion('<think>Hmm'), /no finished text/],
])('fails on %s', async (_, answer, cause) => {
  await expect(write(answer)).rejects.toThrow(cause);
});
