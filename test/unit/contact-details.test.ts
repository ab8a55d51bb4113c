import { withoutContactDetails } from '@qaris/server/modules/descriptions/contact-details';
import { expect, test } from 'vitest';
import { SAMPLE_LISTINGS } from '../../dev/server/samples/listings';

test.each([
  '0501234567',
  '050 123 4567',
  '050-123-4567',
  '05.01.23.45.67',
  '٠٥٠١٢٣٤٥٦٧',
  '۰۵۰ ۱۲۳ ۴۵۶۷',
  '+966 50 123 4567',
  '00966501234567',
  '966501234567',
  '501234567',
  '50 123 4567',
  '011 234 5678',
  '(011) 2345678',
  '920012345',
  '9200 12345',
  '800 123 4567',
  '+971 50 123 4567',
  'wa.me/966501234567',
  't.me/reefers',
  'https://example.com/a?b=1',
  'www.example.sa',
  'cold-trucks.com.sa',
  'sales@example.com',
  '@cold_trucks',
  'سناب: abu.fahad',
  'سناب شات fahad99',
])('%s is removed', (contact) => {
  expect(withoutContactDetails(`موديل 2019 ${contact} بحالة جيدة`)).toBe('موديل 2019 بحالة جيدة');
});

test.each([
  '2014 2015 2016',
  '120,000',
  '500000 كم',
  '-18',
  'R404A V-500 78-1306',
  'الممشى 50000 2019',
  '800000 2014',
  '500000 120,000',
  'من 5000-55000 ريال',
  '4.5 طن و13.6 متر',
  '٥٠٠٠٠٠ كم',
  'من -25 إلى +25',
])('%s stays', (text) => {
  expect(withoutContactDetails(text)).toBe(text);
});

test('ordinary descriptions come through untouched', () => {
  for (const { description } of SAMPLE_LISTINGS)
    expect(withoutContactDetails(description)).toBe(description);
});
