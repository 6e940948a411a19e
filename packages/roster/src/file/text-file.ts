import { CsvError, parse } from '#csv-parse';
import { MAX_ROSTER_FILE_BYTES, MAX_ROSTER_ROWS, type ImportSetup } from '@school-transport/types';
import { maxBy, median } from 'es-toolkit';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { knownHeading } from '../headings';
import { TOP_ROWS } from '../sheets';
import type { Table, TableRow } from '../types';
import { encodingsOf } from './encodings';

const DELIMITERS = [',', ';', '\t', '|'];
const OVERLONG_LINE = /^[^\n]{100001}/m;
const FEWEST_COLUMNS = 5;
const TOP_CHARACTERS = 64 * 1024;

type School = Pick<ImportSetup, 'timezone' | 'answers'>;

function detect(bytes: Uint8Array, { timezone, answers }: School): string | null {
  const { all: includeEncodings, usual: noMatchEncoding } = encodingsOf(timezone, answers.encoding);
  const options = { maxBytes: MAX_ROSTER_FILE_BYTES, includeEncodings, noMatchEncoding };
  return chardet.detect(bytes, options).encoding;
}

/** The delimiter that gives the most known headings, and then the most columns on a typical line. */
function findDelimiter(text: string): string {
  const lines = text.slice(0, TOP_CHARACTERS).split('\n').filter(Boolean).slice(0, TOP_ROWS);
  const scoreOf = (delimiter: string): number => {
    const rows = lines.map((line) => line.split(delimiter)).filter((cells) => cells.length > 1);
    const known = Math.max(0, ...rows.map((cells) => cells.filter(knownHeading).length));
    const usual = median([1, ...lines.map((line) => line.split(delimiter).length)]);
    return (known > 1 ? known : 0) + 1 - 1 / usual;
  };
  return maxBy(DELIMITERS, scoreOf) ?? ',';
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

export function readTextFile(bytes: Uint8Array, school: School, chosen?: string): Table {
  const encoding = chosen ?? detect(bytes, school);
  if (!encoding) throw new Error('This is not a CSV, TSV or XLSX file.');
  if (!iconv.encodingExists(encoding)) {
    throw new Error(`There is no encoding "${encoding}". Try utf-8 or windows-1252.`);
  }
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (OVERLONG_LINE.test(text)) throw new Error('A line is over 100,000 characters, the limit.');
  const delimiter = findDelimiter(text);
  // The parser is slow on every row that is not as wide as its first, so the titles are read apart.
  const top = parseRows(text, delimiter, 1, TOP_ROWS);
  const start = top.find(({ cells }) => cells.filter(Boolean).length > 2)?.line ?? 1;
  // One row past the limit, so that a file with too many can be refused.
  const rest = parseRows(text, delimiter, start, TOP_ROWS + MAX_ROSTER_ROWS + 1);
  const rows = [...top.filter(({ line }) => line < start), ...rest];
  return { sheets: [{ name: '', rows }], encoding };
}
