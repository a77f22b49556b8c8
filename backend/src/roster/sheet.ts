import { isUtf8 } from 'node:buffer';
import { finished } from 'node:stream/promises';
import { LIMITS, type FieldProblem } from '@estate-pass/contract';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, Parser, type Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { inSlices } from '../support/turns';
import { cellsOf, findColumns, hasNameColumn, type Cells, type Places } from './columns';
import { fileRefusal, RosterRefusal } from './problems';

const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN = 30;
const PIECES = /.{1,4096}/gsu;

interface Header {
  line: number;
  delimiter: string;
  width: number;
  places: Places;
}

export interface Sheet {
  header: Header;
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

function headersIn(content: string, line: number): Header[] {
  return DELIMITERS.map((delimiter) => {
    const options = { ...AS_TYPED, ltrim: false, delimiter, skip_records_with_error: true };
    const [cells = []] = parse(content, options);
    return { line, delimiter, width: cells.length, places: findColumns(cells) };
  });
}

/** The header is the first line that names the most columns, and it gives the delimiter. */
function findHeader(text: string): Header {
  const count = ({ places }: Header): number => Object.keys(places).length;
  const [header] = text
    .split('\n', HEADER_WITHIN)
    .flatMap((content, index) => headersIn(content, index + 1))
    .sort((a, b) => count(b) - count(a));
  if (!header || count(header) < 2) throw fileRefusal({ cause: 'no_header' });

  const { line, places } = header;
  const problems: FieldProblem[] = Object.entries(places)
    .filter(([, found]) => found.length > 1)
    .map(([field]) => ({ field, line, cause: 'repeated' }));
  if (!hasNameColumn(places)) problems.push({ field: 'name', line, cause: 'missing_column' });
  if (!places.email) problems.push({ field: 'email', line, cause: 'missing_column' });
  if (problems.length > 0) throw new RosterRefusal(problems);
  return header;
}

/** Reads the file's cells as text, so that a unit 007 stays 007. */
export async function readSheet(bytes: Uint8Array): Promise<Sheet> {
  if (bytes.length > LIMITS.rosterBytes) throw tooLarge();
  // A byte-order mark, which every UTF-16 export has, overrides the encoding given here.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252').replace(
    /\r{1,2}\n|\r/g,
    '\n',
  );
  const header = findHeader(text);
  const { line: headerLine, delimiter, width, places } = header;
  const sheet: Sheet = { header, rows: [], problems: [] };
  let lastLine = headerLine;
  function take(record: string[], { lines }: { lines: number }): null {
    const line = lastLine + 1;
    lastLine = headerLine + lines;
    if (record.every((cell) => cell.trim() === '')) return null;
    if (sheet.rows.length + sheet.problems.length === LIMITS.rosterRows) {
      throw fileRefusal({ cause: 'too_many_rows', limit: LIMITS.rosterRows });
    }
    if (record.slice(width).some(tidy)) {
      sheet.problems.push({ field: 'file', line, cause: 'extra_cells' });
    } else {
      sheet.rows.push({ line, cells: cellsOf(record.map(tidy), places) });
    }
    return null;
  }

  const body = text.slice(text.split('\n', headerLine).join('\n').length + 1);
  try {
    // Trimming would swallow the empty cells of a tab-separated row.
    const parser = new Parser({
      ...AS_TYPED,
      ltrim: delimiter !== '\t',
      delimiter,
      on_record: take,
    });
    const feeding = inSlices(body.matchAll(PIECES), ([piece]) => parser.write(piece));
    await Promise.all([finished(parser.resume()), feeding.then(() => parser.end())]);
  } catch (error) {
    throw error instanceof CsvError
      ? fileRefusal({ cause: 'open_quote', line: lastLine + 1 })
      : error;
  }
  if (sheet.rows.length + sheet.problems.length === 0) throw fileRefusal({ cause: 'no_rows' });
  return sheet;
}
