import { Amount, Email, Phone, SignInCode, typedNumber, WITH_FIELD_CODES } from '@qaris/contract';
import {
  dailyRate,
  groupThousands,
  shortAmount,
  SPEC_FIELDS,
  tidyText,
  toMoney,
} from '@qaris/market';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

function read(schema, typed) {
  const { data, error } = schema.safeParse(typed, WITH_FIELD_CODES);
  return error ? error.issues[0].message : data;
}

describe('amounts', () => {
  test.each([
    45000,
    '45000',
    '45,000',
    '45،000',
    '٤٥٬٠٠٠',
    '۴۵۰۰۰',
    '45 000',
    '45\u00A0000',
    '45 ألف',
    '45الف',
    '٤٥ الف ريال',
    '45k',
    '45 K',
    '45000 ريال',
    '45,000 ر.س',
    'SAR 45,000.00',
    '45000sr',
    '45000 ﷼',
    '\u200F 45000\u200E ',
    '45,000 ريال سعودي',
  ])('%j is 45,000', (typed) => {
    expect(read(Amount, typed)).toBe('45000.00');
  });

  test.each([
    ['13،5', '13.50'],
    ['١٣٫٥', '13.50'],
    ['1.5 مليون', '1500000.00'],
    ['3 آلاف', '3000.00'],
    ['.5', '0.50'],
    [19.99, '19.99'],
    ['45.000', 'ambiguous_number'],
    ['1.250.000', 'ambiguous_number'],
    ['52000 آلاف', 'ambiguous_number'],
    ['4,5000', 'ambiguous_number'],
    ['45 50', 'ambiguous_number'],
    ['خمسين ألف', 'not_a_number'],
    ['ألف', 'not_a_number'],
    ['1e5', 'not_a_number'],
    ['400-500', 'not_a_number'],
    ['10.1234', 'too_many_decimals'],
    [12.345, 'too_many_decimals'],
    ['0', 'out_of_range'],
    [-5, 'out_of_range'],
    ['500 مليون', 'out_of_range'],
    ['', 'required'],
  ])('%j reads as %s', (typed, expected) => {
    expect(read(Amount, typed)).toBe(expected);
  });

  test('every amount that is shown reads back the same, in both digit sets', () => {
    const toArabic = (text) =>
      text
        .replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])
        .replaceAll(',', '٬')
        .replace('.', '٫');
    fc.assert(
      fc.property(fc.bigInt({ min: 1n, max: 100_000_000_00n }), (halalas) => {
        const money = toMoney(halalas);
        for (const shown of [money, shortAmount(money), toArabic(groupThousands(money))])
          expect(read(Amount, shown)).toBe(money);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('a monthly price has a daily rate in whole riyals', () => {
    expect(['9000.00', '4515.00', '4514.00'].map(dailyRate)).toEqual([
      '300.00',
      '151.00',
      '150.00',
    ]);
  });
});

test.each([
  ['unitTempMinC', '-18', -18],
  ['unitTempMinC', '١٨-', -18],
  ['unitTempMinC', '−18 °C', -18],
  ['unitTempMinC', '-18 درجة مئوية', -18],
  ['unitTempMinC', '+4', 4],
  ['mileageKm', '250 ألف كم', 250_000],
  ['mileageKm', '250k km', 250_000],
  ['capacityTons', '٤٫٥ طن', 4.5],
  ['year', '٢٠١٩', 2019],
  ['year', '1440', 'out_of_range'],
])('%s typed as %j is %j', (key, typed, expected) => {
  expect(read(typedNumber(SPEC_FIELDS[key]), typed)).toBe(expected);
});

test.each([
  '0501234567',
  '501234567',
  '+966501234567',
  '00966501234567',
  '966501234567',
  '+966 (0) 50 123 4567',
  '050-123.4567',
  '٠٥٠١٢٣٤٥٦٧',
  '۰۵۰۱۲۳۴۵۶۷',
  '\u202A+966 50 123 4567\u202C',
  '966501234567+',
])('%j is one phone number', (typed) => {
  expect(read(Phone, typed)).toBe('+966501234567');
});

test.each(['0112345678', '+971501234567', '05012345', '05012345678'])(
  '%j is no Saudi mobile',
  (typed) => {
    expect(read(Phone, typed)).toBe('invalid_phone');
  },
);

test('addresses and codes are read in any case and digit set', () => {
  expect(read(Email, ' Fahad@Example.COM\u200F')).toBe('fahad@example.com');
  expect(read(Email, 'a@example.com\r\nBcc: b@example.com')).toBe('invalid_email');
  expect(read(SignInCode, '١٢٣ ٤٥٦')).toBe('123456');
});

test('stored text keeps its lines and emoji, and loses what would corrupt it', () => {
  expect(tidyText(' a\u0000\r\nb\u202E 👨‍🔧\uD83D ')).toBe('a\nb 👨‍🔧');
});
