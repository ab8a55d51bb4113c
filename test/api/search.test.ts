import { beforeAll, expect, test } from 'vitest';
import { ids, sharedMarket } from '../support/api-test';

const market = sharedMarket();
const names = new Map();

const LISTINGS = {
  dyna: {
    title: 'دينة اسوزو ثلّاجة للإيجار',
    categoryId: 'rent',
    specs: { year: 2020, unitBrand: 'ثيرموكنج' },
  },
  man: { title: 'MAN TGX with reefer trailer', city: 'jeddah', specs: { unitBrand: 'Carrier' } },
  part: {
    title: 'كمبروسر ألماني عليه ضمان',
    categoryId: 'parts',
    city: 'al-kharj',
    specs: { partNumber: '78-1306', fits: 'V-500' },
  },
  haul: {
    title: 'نقل دواجن مجمدة',
    categoryId: 'transport',
    cargoType: 'الألبان',
    route: 'بريدة - تبوك',
    description: 'رحلات يومية بالتريلات',
  },
};

beforeAll(async () => {
  const owner = await market.member();
  for (const [name, fields] of Object.entries(LISTINGS))
    names.set((await owner.post(fields)).id, name);
});

const search = async (query) =>
  ids(await market.guest.searchListings({ query })).map((id) => names.get(id));

test.each([
  ['ايسوزو', ['dyna']],
  ['isuzu', ['dyna']],
  ['izuzu', ['dyna']],
  ['isuzo', ['dyna']],
  ['ايسو', ['dyna']],
  ['ديـــانا', ['dyna']],
  ['الدينا', ['dyna']],
  ['تأجير براد', ['dyna']],
  ['Thermo King', ['dyna']],
  ['ثيرمو كينغ', ['dyna']],
  ['٢٠٢٠', ['dyna']],
  ['تويوتا', []],
  ['مان', ['man']],
  ['کاریر', ['man']],
  ['جده', ['man']],
  ['مقطورة', ['haul', 'man']],
  ['ضم', ['part']],
  ['مبروسر', []],
  ['ضاغط السيح', ['part']],
  ['78-1306', ['part']],
  ['v500', ['part']],
  ['تبوك', ['haul']],
  ['البان', ['haul']],
  ['يومي', ['haul']],
  ['frozen', ['haul']],
  ['chilled', []],
  ['دينا جدة', []],
  ["'); drop table listings; -- & | !:*", []],
  ['؟!', ['haul', 'part', 'man', 'dyna']],
])('%s finds %j', async (q, expected) => {
  expect(await search({ q })).toEqual(expected);
});

test('a match is found behind thousands of newer listings', async () => {
  await market.sql(`
    insert into listings (owner_id, category_id, deal_kind, city, created_at, updated_at, title, specs, photo_ids, words, description, price_sar)
    select owner_id, category_id, deal_kind, city, now(), now(), title, specs, photo_ids, words, description, n
    from listings, generate_series(1, 2500) as n where category_id = 'parts'`);
  for (const sort of ['newest', 'price_asc'])
    expect(await search({ q: 'ثلاجة', sort })).toEqual(['man', 'dyna']);
  expect(await search({ q: 'ضمان', page: 125 })).toHaveLength(20);
  expect(await search({ q: 'ضمان', page: 126 })).toEqual(['part']);
});
