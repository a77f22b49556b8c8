import { searchForm, searchIndex } from '@estate-pass/contract';
import { useMemo } from 'react';

const indexes = new WeakMap<object, string>();

function indexOf<Row extends object>(row: Row, fieldsOf: (row: Row) => (string | null)[]): string {
  const index = indexes.get(row) ?? searchIndex(fieldsOf(row));
  indexes.set(row, index);
  return index;
}

/** `fieldsOf` must be the same function on every render. */
export function useSearch<Row extends object>(
  rows: Row[],
  query: string,
  fieldsOf: (row: Row) => (string | null)[],
): Row[] {
  // Indexed when the rows arrive, so that the first keystroke is as quick as the rest.
  const indexed = useMemo(() => rows.map((row) => indexOf(row, fieldsOf)), [rows, fieldsOf]);
  return useMemo(() => {
    const wanted = searchForm(query);
    return wanted ? rows.filter((_row, place) => indexed[place]?.includes(wanted)) : rows;
  }, [rows, indexed, query]);
}
