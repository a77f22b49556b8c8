import { stringify } from 'csv-stringify/sync';

/** A cell that a spreadsheet would run as a formula stays text. The mark makes Excel read UTF-8. */
export const toCsv = (rows: unknown[][], { opensFile }: { opensFile: boolean }): string =>
  stringify(rows, {
    bom: opensFile,
    escape_formulas: true,
    record_delimiter: 'windows',
    // Where the list separator is a semicolon, an unquoted one would start a new cell.
    quoted_match: /[;\t\r\n]/,
  });
