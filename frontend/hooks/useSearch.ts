import { holdsWords, searchWords } from '@estate-pass/contract';
import { useMemo } from 'react';

const indexes = new WeakMap<object, string>();

function remembered<Row extends object>(row: Row, indexOf: (row: Row) => string): string {
  const index = indexes.get(row) ?? indexOf(row);
  indexes.set(row, index);
  return index;
}

/** `indexOf` must be the same function on every render. */
export function useSearch<Row extends object>(
  rows: Row[],
  query: string,
  indexOf: (row: NoInfer<Row>) => string,
): Row[] {
  // Indexed when the rows arrive, so that the first keystroke is as quick as the rest.
  const indexed = useMemo(() => rows.map((row) => remembered(row, indexOf)), [rows, indexOf]);
  return useMemo(() => {
    const words = searchWords(query);
    return words.length > 0
      ? rows.filter((_row, place) => holdsWords(indexed[place] ?? '', words))
      : rows;
  }, [rows, indexed, query]);
}
