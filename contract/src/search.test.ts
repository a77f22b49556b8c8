import { expect, test } from 'vitest';
import { holdsWords, naturalOrder, partyIndex, searchWords } from './search';

const ROWS = [
  ['Lucía Díaz', 'A-3', 'KJA 482'],
  ['Siobhán O’Brien', 'A-4', null],
  ["D'Angelo Reed", 'B-12', null],
  ['María del Carmen Ruiz Vega', 'A-5', null],
  ['Søren Lebœuf', 'A-6', 'AB.123.CD'],
  ['Łukasz Weiß', 'A-7', null],
];
const found = (query) =>
  ROWS.filter(([visitor_name, unit_label, plate]) =>
    holdsWords(
      partyIndex({ visitor_name, host_name: null, unit_label, plate }),
      searchWords(query),
    ),
  ).map(([name]) => name);

test.for([
  [0, ['diaz', 'DÍAZ', 'kja482', 'kja-482', 'unit a-3', 'lucia diaz', '482']],
  [1, ['obrien', "o'brien", 'oʼbrien']],
  [2, ['d’angelo', 'reed b-12', 'unit b-12 angelo', 'logement B12 reed']],
  [3, ['maria ruiz', 'ruiz maria', 'Ruiz, María']],
  [4, ['soren', 'leboeuf', 'ab123']],
  [5, ['lukasz weiss']],
])('row %i is found by %j', ([row, queries]) => {
  for (const query of queries) expect([query, found(query)]).toEqual([query, [ROWS[row][0]]]);
});

test('a match needs every word, and does not span two fields', () => {
  for (const query of ['diaz reed', '3kja', '%']) expect(found(query)).toEqual([]);
  expect(found(' ')).toHaveLength(ROWS.length);
});

test('numbers in labels sort by value', () => {
  const labels = ['1-2', '1-10', '2-1', '10-1', 'A-2', 'A-10'];
  expect(labels.map(naturalOrder).sort()).toEqual(labels.map(naturalOrder));
});
