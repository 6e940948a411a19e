import { MAX_ROSTER_FILE_BYTES, MAX_ROSTER_ROWS } from '@school-transport/types';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import type { ColumnMap } from './column-map';
import { encodingsIn } from './encodings';
import { findHeader } from './header';
import { DELIMITERS, HEADER_SEARCH_ROWS, type Table, type TableRow } from './table';

const OVERLONG_LINE = /^[^\n]{100001}/m;
const FEWEST_COLUMNS = 5;
const HEADER_SEARCH_CHARACTERS = 64 * 1024;

interface TextOptions {
  encoding?: string;
  timezone?: string;
}

function decode(bytes: Buffer, options: TextOptions): { text: string; encoding: string } {
  const { all: includeEncodings, local: noMatchEncoding } = encodingsIn(options.timezone);
  const encoding =
    options.encoding ??
    chardet.detect(bytes, { maxBytes: MAX_ROSTER_FILE_BYTES, includeEncodings, noMatchEncoding })
      .encoding;
  if (!encoding) throw new Error('This is not a CSV, TSV or XLSX file.');
  if (!iconv.encodingExists(encoding)) {
    throw new Error(`There is no encoding "${encoding}". Try utf-8 or windows-1252.`);
  }
  return { text: iconv.decode(bytes, encoding), encoding };
}

/** The delimiter that makes the best header. A `sep=` line is then just another title. */
function findDelimiter(text: string, map: ColumnMap): string {
  const lines = text
    .slice(0, HEADER_SEARCH_CHARACTERS)
    .split('\n')
    .filter((line) => /\p{L}/u.test(line));
  const scores = DELIMITERS.map((delimiter) => {
    const rows = lines
      .slice(0, HEADER_SEARCH_ROWS)
      .map((line) => ({ line: 0, cells: line.split(delimiter) }));
    const header = findHeader(rows, map);
    // Of two that name as many fields, the one that makes more columns.
    return header ? header.score + 1 - 1 / header.row.cells.length : 0;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function strayQuote(line: number): Error {
  return new Error(
    `Line ${line} has a quotation mark (") that is not closed. Close it, or if it is a ditto mark, write the value itself.`,
  );
}

function firstLineOf(cells: string[], lastLine: number, delimiter: string): number {
  const tall = cells.filter((cell) => cell.includes('\n'));
  if (tall.length === 0) return lastLine;
  const line = lastLine - (tall.join('').split('\n').length - 1);
  // A stray quotation mark swallows the rows up to the next one, which would lose those children.
  const swallows = (cell: string): boolean =>
    cell.startsWith('"') || cell.split(delimiter).length >= Math.max(cells.length, FEWEST_COLUMNS);
  if (tall.some(swallows)) throw strayQuote(line);
  return line;
}

function parseRows(text: string, delimiter: string, fromLine: number, most: number): TableRow[] {
  const rows: TableRow[] = [];
  let linesRead = fromLine - 1;
  try {
    parse(text, {
      delimiter,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      from_line: fromLine,
      to: most,
      on_record: (cells, info) => {
        linesRead = info.lines;
        const line = firstLineOf(cells, linesRead, delimiter);
        // Under the header, empty cells at the end of a row would only take memory.
        const width = rows.length === 0 ? cells.length : cells.findLastIndex(Boolean) + 1;
        rows.push({ line, cells: cells.slice(0, width) });
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? strayQuote(linesRead + 1) : error;
  }
  return rows;
}

export function readTextFile(bytes: Buffer, map: ColumnMap, options: TextOptions): Table {
  const { text: decoded, encoding } = decode(bytes, options);
  const text = decoded.replace(/\r\n?/g, '\n');
  if (OVERLONG_LINE.test(text)) throw new Error('A line is over 100,000 characters, the limit.');
  const delimiter = findDelimiter(text, map);
  // The parser is slow on every row that is not as wide as its first, so it starts at the header.
  const top = parseRows(text, delimiter, 1, HEADER_SEARCH_ROWS);
  const headerLine = findHeader(top, map)?.row.line ?? 1;
  // One row more than is allowed, to tell that there are too many.
  const rows = parseRows(text, delimiter, headerLine, 1 + MAX_ROSTER_ROWS + 1);
  return { sheets: [{ rows }], encoding };
}
