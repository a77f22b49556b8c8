import { expect, test } from 'vitest';
import { naturalOrder, searchForm, searchIndex } from './search';

const row = searchIndex(['Lucía Díaz', null, 'B-12', 'KJA 482']);

test.for(['diaz', 'DÍAZ', 'kja482', 'kja-482', 'b 12', 'lucia diaz'])(
  '%s finds the row',
  (query) => {
    expect(row).toContain(searchForm(query));
  },
);

test('a match does not span two fields', () => {
  expect(row).not.toContain(searchForm('12kja'));
});

test('numbers in labels sort by value', () => {
  expect(naturalOrder('A-2') < naturalOrder('A-10')).toBe(true);
});
