import { commissionOn, toHalalas, toMoney } from '@qaris/market';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['120000.00', '1200.00'],
  ['0.01', '1.00'],
  ['100.49', '1.00'],
  ['100.50', '1.01'],
  ['1234.50', '12.35'],
])('the commission on %s is %s', (deal, commission) => {
  expect(commissionOn(deal)).toBe(commission);
});

test('a commission is the nearest halala to 1%, with halves going up', () => {
  fc.assert(
    fc.property(
      fc.bigInt({ min: 100n, max: 100_000_000n }),
      fc.bigInt({ min: 0n, max: 99n }),
      (riyals, halalas) => {
        const deal = riyals * 100n + halalas;
        const error = toHalalas(commissionOn(toMoney(deal))) * 100n - deal;
        expect(error > -50n && error <= 50n).toBe(true);
      },
    ),
    { seed: 5, numRuns: 2000 },
  );
});
