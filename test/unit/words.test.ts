import { brandNamed, findCities, fold, makeKey } from '@qaris/market';
import { expect, test } from 'vitest';

test.each([
  ['ثَلّاجـــة', 'ثلاجه'],
  ['إيسوزو', 'ايسوزو'],
  ['مؤسسة على حائل', 'موسسه علي حايل'],
  ['کاریر', 'كارير'],
  ['ﺩﻳﻨﺎ ٢٠٢٠', 'دينا 2020'],
  ['ISUZU', 'isuzu'],
])('%s folds to %s', (typed, folded) => {
  expect(fold(typed)).toBe(folded);
});

test.each([
  ['جده', 'jeddah'],
  ['رياض', 'riyadh'],
  ['السيح', 'al-kharj'],
  ['khamis', 'khamis-mushait'],
  ['AL-KHOBAR', 'al-khobar'],
  ['ابها', 'abha'],
  ['الهفوف', 'al-ahsa'],
])('the picker finds %s', (typed, id) => {
  expect(findCities(typed)[0].id).toBe(id);
});

test.each([
  ['اسوزو', 'isuzu'],
  ['Isuzo', 'isuzu'],
  ['ايسوزوو', 'isuzu'],
  ['دينا ايزوزو', 'isuzu'],
  ['Mercedes-Benz', 'mercedes'],
  ['ثيرمو كينغ', 'thermoking'],
  ['Ashok Leyland', 'ashokleyland'],
])('the make %s is filed under %s', (typed, key) => {
  expect(makeKey(typed)).toBe(key);
});

test.each(['ميسان', 'ضمان', 'center', 'دينا'])('%s is not mistaken for a brand', (word) => {
  expect(brandNamed(word)).toBeUndefined();
});
