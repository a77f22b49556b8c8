/** Drops what a search ignores: case, accents, spaces and hyphens. */
export function searchForm(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s\u2010-\u2015-]/g, '')
    .toLowerCase();
}

/** Fields are kept apart, so that a match cannot span two of them. */
export function searchIndex(fields: readonly (string | null)[]): string {
  return fields.map((field) => searchForm(field ?? '')).join('\n');
}

const LEADING_ZEROS = '0'.repeat(12);

/** A key that sorts "A-2" before "A-10". */
export function naturalOrder(label: string): string {
  return searchForm(label).replace(/\d+/g, (digits) => (LEADING_ZEROS + digits).slice(-12));
}
