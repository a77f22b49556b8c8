import { isUtf8 } from 'node:buffer';
import { LIMITS, searchForm, type FieldProblem } from '@estate-pass/contract';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { fileRefusal, RosterRefusal } from './problems';

const COLUMNS = ['unit', 'name', 'email', 'role', 'gate'] as const;
const ESSENTIAL = ['name', 'email', 'role'];
const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN = 30;

export type Cells = Record<(typeof COLUMNS)[number], string>;

export interface Sheet {
  rows: { line: number; cells: Cells }[];
  problems: FieldProblem[];
}

export const tooLarge = (): RosterRefusal =>
  fileRefusal({ cause: 'file_too_large', limit: LIMITS.rosterBytes / 1024 ** 2 });

const tidy = (cell = ''): string =>
  cell
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

const AS_TYPED: Options = {
  record_delimiter: '\n',
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** The header is the first line that names the essential columns, and it gives the delimiter. */
function findHeader(text: string): { line: number; delimiter: string; names: string[] } {
  for (const [index, content] of text.split('\n', HEADER_WITHIN).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parse(content, {
        ...AS_TYPED,
        ltrim: false,
        delimiter,
        skip_records_with_error: true,
      });
      const names = cells.map((cell) => searchForm(tidy(cell)).replaceAll('"', ''));
      if (ESSENTIAL.every((name) => names.includes(name)))
        return { line: index + 1, delimiter, names };
    }
  }
  throw fileRefusal({ cause: 'no_header' });
}

/** Reads the file's cells as text, so that a unit 007 stays 007. */
export function readSheet(bytes: Uint8Array): Sheet {
  if (bytes.length > LIMITS.rosterBytes) throw tooLarge();
  // A byte-order mark, which every UTF-16 export has, overrides the encoding given here.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252').replace(
    /\r{1,2}\n|\r/g,
    '\n',
  );
  const { line: headerLine, delimiter, names } = findHeader(text);
  const repeated = COLUMNS.filter((name) => names.indexOf(name) !== names.lastIndexOf(name));
  if (repeated.length > 0) {
    throw new RosterRefusal(
      repeated.map((field) => ({ field, line: headerLine, cause: 'repeated' })),
    );
  }

  const sheet: Sheet = { rows: [], problems: [] };
  let lastLine = headerLine;
  function take(record: string[], { lines }: { lines: number }): null {
    const line = lastLine + 1;
    lastLine = headerLine + lines;
    if (record.every((cell) => cell.trim() === '')) return null;
    if (sheet.rows.length + sheet.problems.length === LIMITS.rosterRows) {
      throw fileRefusal({ cause: 'too_many_rows', limit: LIMITS.rosterRows });
    }
    if (record.slice(names.length).some(tidy)) {
      sheet.problems.push({ field: 'file', line, cause: 'extra_cells' });
    } else {
      const cells = COLUMNS.map((name) => [name, tidy(record[names.indexOf(name)])]);
      sheet.rows.push({ line, cells: Object.fromEntries(cells) as Cells });
    }
    return null;
  }

  try {
    const body = text.split('\n').slice(headerLine).join('\n');
    // Trimming would swallow the empty cells of a tab-separated row.
    parse(body, { ...AS_TYPED, ltrim: delimiter !== '\t', delimiter, on_record: take });
  } catch (error) {
    throw error instanceof CsvError
      ? fileRefusal({ cause: 'open_quote', line: lastLine + 1 })
      : error;
  }
  if (sheet.rows.length + sheet.problems.length === 0) throw fileRefusal({ cause: 'no_rows' });
  return sheet;
}
