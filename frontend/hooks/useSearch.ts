import { searchForm, searchIndex } from '@estate-pass/contract';
import { useEffect, useMemo } from 'react';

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
  useEffect(() => rows.forEach((row) => indexOf(row, fieldsOf)), [rows, fieldsOf]);
  return useMemo(() => {
    const wanted = searchForm(query);
    return wanted ? rows.filter((row) => indexOf(row, fieldsOf).includes(wanted)) : rows;
  }, [rows, query, fieldsOf]);
}
