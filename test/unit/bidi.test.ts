import { formatUserText, measureIn } from '@qaris/market';
import { expect, test } from 'vitest';

test('Arabic text that starts with a Latin make is marked right to left', () => {
  expect(formatUserText('Isuzu NPR 2022 دينا ثلاجة')).toBe('\u200FIsuzu NPR 2022 دينا ثلاجة');
});

test.each(['', '2022', 'دينا Isuzu NPR', 'Isuzu NPR reefer', 'Clean reefer truck for sale in جدة'])(
  '"%s" keeps the direction of its first letter',
  (text) => {
    expect(formatUserText(text)).toBe(text);
  },
);

test('each paragraph has its own direction', () => {
  expect(formatUserText('New tyres\nCarrier وحدة جديدة')).toBe(
    'New tyres\n\u200FCarrier وحدة جديدة',
  );
});

test('a typed temperature keeps its order and cannot wrap', () => {
  expect(formatUserText('تبرّد حتى -18 °C')).toBe('تبرّد حتى \u202A-18\u00A0°C\u202C');
});

test.each(['ar', 'en'])('a formatted temperature cannot wrap in %s', (language) => {
  expect(measureIn(language, -18, 'celsius')).toContain('-18\u00A0°C');
});
