import { expect, test } from 'vitest';
import { sharedMarket } from '../support/api-test';

const market = sharedMarket();

/** Calls the service directly, because only calls in one event loop iteration share a batch. */
function sendMessage(sender, chat, text, clientId?) {
  return market.app.services.chat
    .send(sender.id, { conversationId: chat.id, text, clientId })
    .catch((error) => error);
}

test('a block rejects only the blocked message of a batch', async () => {
  const [open, blocked] = [await market.chat(), await market.chat()];
  await blocked.seller.block({ userId: blocked.buyer.id });

  const results = await Promise.all([
    sendMessage(blocked.buyer, blocked, 'first'),
    sendMessage(open.buyer, open, 'second'),
  ]);

  expect(results).toMatchObject([{ body: { code: 'blocked' } }, { text: 'second' }]);
});

test('membership is checked for each message of a batch', async () => {
  const [own, foreign] = [await market.chat(), await market.chat()];

  const results = await Promise.all([
    sendMessage(own.buyer, own, 'first'),
    sendMessage(own.seller, foreign, 'second'),
  ]);

  expect(results).toMatchObject([{ text: 'first' }, { body: { code: 'not_found' } }]);
});

test('a resend in a batch returns the original message', async () => {
  const [retried, other] = [await market.chat(), await market.chat()];
  const original = await sendMessage(retried.buyer, retried, 'original');

  const results = await Promise.all([
    sendMessage(retried.buyer, retried, 'resend', original.clientId),
    sendMessage(other.buyer, other, 'new'),
  ]);

  expect(results).toMatchObject([original, { text: 'new' }]);
});

test('two messages to one conversation in a batch get consecutive sequence numbers', async () => {
  const chat = await market.chat();

  const results = await Promise.all([
    sendMessage(chat.buyer, chat, 'first'),
    sendMessage(chat.seller, chat, 'second'),
  ]);

  expect(results.map(({ seq }) => seq).sort()).toEqual([1, 2]);
});

test('a database error fails only the message that caused it', async () => {
  const checkViolation = '23514';
  const [valid, invalid] = [await market.chat(), await market.chat()];
  await market.sql("alter table messages add check (text <> 'invalid')");

  const results = await Promise.all([
    sendMessage(valid.buyer, valid, 'valid'),
    sendMessage(invalid.buyer, invalid, 'invalid'),
  ]);

  expect(results).toMatchObject([{ text: 'valid' }, { code: checkViolation }]);
});
