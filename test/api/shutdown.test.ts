import { expect, inject, test } from 'vitest';
import { Market } from '../support/market';

test('a server closed immediately after starting releases every database connection', async () => {
  const market = await new Market().open({ template: inject('templateDatabase') });

  await market.close();

  expect(market.app.services.db.pool.totalCount).toBe(0);
});
