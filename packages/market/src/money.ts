import { groupThousands, writeNumber } from './typed-number';

/** Riyals with exactly two decimals, such as "1200.00". Arithmetic is done in whole halalas. */
export type Money = string;

export const HIGHEST_AMOUNT_HALALAS = 100_000_000_00n;
const DAYS_IN_RENTAL_MONTH = 30n;

export function toHalalas(money: Money): bigint {
  return BigInt(money.replace('.', ''));
}

export function toMoney(halalas: bigint): Money {
  return writeNumber(halalas, 2);
}

function divideHalfUp(dividend: bigint, divisor: bigint): bigint {
  return (2n * dividend + divisor) / (2n * divisor);
}

/** A monthly price as whole riyals a day, for comparing it with daily offers. */
export function dailyRate(monthly: Money): Money {
  return toMoney(divideHalfUp(toHalalas(monthly), DAYS_IN_RENTAL_MONTH * 100n) * 100n);
}

/** An asking price as people write it: "45,000", or "13.50" when it has halalas. */
export function shortAmount(money: Money): string {
  return groupThousands(typedAmount(money));
}

/** An amount as a form shows it for editing: "45000", or nothing. */
export function typedAmount(money: Money | null | undefined): string {
  return money?.replace(/\.00$/, '') ?? '';
}

const SMALLEST_COMMISSION_HALALAS = 100n;

/** 1% of a deal, rounded half up, and at least one riyal. */
export function commissionOn(dealAmount: Money): Money {
  const onePercent = divideHalfUp(toHalalas(dealAmount), 100n);
  return toMoney(
    onePercent > SMALLEST_COMMISSION_HALALAS ? onePercent : SMALLEST_COMMISSION_HALALAS,
  );
}

export function contractTotal(rate: Money, periods: number): Money {
  return toMoney(toHalalas(rate) * BigInt(periods));
}

export function midway(first: Money, second: Money): Money {
  return toMoney(divideHalfUp(toHalalas(first) + toHalalas(second), 2n));
}
