import { read, SSF, utils, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { UNCALCULATED } from '../rows';
import type { Sheet, Table, TableRow } from '../types';
import { checkSize } from './limits';

/** Excel keeps 15 digits of a number and silently zeroes the rest. */
const EXACT_BELOW = 1e15;

/** What SheetJS reads of a workbook's styles and parts, beyond its declared types. */
interface Book extends WorkBook {
  Styles?: { Fonts?: { strike?: unknown }[]; CellXf?: { fontId?: unknown }[] };
}

function open(bytes: Uint8Array): { book: Book; parts: Unzipped } {
  let unpacked = 0;
  const unreadable = (cause: unknown): Error =>
    new Error('This is not an XLSX workbook, or it is damaged. Save it again as XLSX.', { cause });
  try {
    unzipSync(bytes, { filter: ({ originalSize }) => ((unpacked += originalSize), false) });
  } catch (error) {
    throw unreadable(error);
  }
  checkSize(unpacked, 'Unpacked, the workbook');
  try {
    // fflate unpacks no more than each part declares, so the limit holds even if the sizes lie.
    const parts = unzipSync(bytes);
    const options = { dense: true, cellStyles: true, cellHTML: false };
    return { book: read(zipSync(parts, { level: 0 }), options), parts };
  } catch (error) {
    throw unreadable(error);
  }
}

function dateFormatFor(days: number): string {
  if (days < 1) return 'h:mm';
  return Number.isInteger(days) ? 'd-mmm-yyyy' : 'd-mmm-yyyy h:mm';
}

/** A cell's text. Dates and over-long numbers get one form, so that the server can spot them in an id. */
function textOf(cell: CellObject | undefined, date1904?: boolean): string {
  const { t: type, v: value, w: shown, z: format, f: formula } = cell ?? { t: 'z' };
  if (type === 'e') return shown ?? '#N/A';
  if (type === 'z' || value === undefined) return formula ? UNCALCULATED : '';
  if (typeof value !== 'number') return shown ?? String(value);
  if (format && SSF.is_date(format)) return SSF.format(dateFormatFor(value), value, { date1904 });
  if (value >= EXACT_BELOW) return value.toExponential(5);
  const isFormatted = format !== undefined && format !== 'General' && format !== '@';
  return isFormatted && shown && Number.isInteger(value) ? shown : String(value);
}

/** The attributes of each tag with this name. */
function tagsIn(part: Uint8Array | undefined, name: string): Record<string, string>[] {
  const tags = strFromU8(part ?? new Uint8Array()).match(
    new RegExp(`<(\\w+:)?${name} [^<>]*`, 'g'),
  );
  const pairsOf = (tag: string): string[][] =>
    [...tag.matchAll(/ (\w+)="([^"]*)"/g)].map((match) => match.slice(1));
  return tags?.map((tag) => Object.fromEntries(pairsOf(tag)) as Record<string, string>) ?? [];
}

/** The addresses of a sheet's cells whose font is struck through. SheetJS keeps no cell's font. */
function struckCells(book: Book, parts: Unzipped, index: number): Set<string | undefined> {
  const { Fonts = [], CellXf = [] } = book.Styles ?? {};
  const isStruck = CellXf.map(({ fontId }) => Boolean(Fonts[Number(fontId)]?.strike));
  if (!isStruck.includes(true)) return new Set();
  const { id } = (book.Workbook?.Sheets?.[index] ?? {}) as { id?: string };
  const link = tagsIn(parts['xl/_rels/workbook.xml.rels'], 'Relationship').find(
    ({ Id }) => Id === id,
  );
  const path = Object.keys(parts).find((name) => link?.Target && `/${name}`.endsWith(link.Target));
  const cells = tagsIn(parts[path ?? ''], 'c');
  return new Set(cells.filter(({ s = 0 }) => isStruck[Number(s)]).map(({ r }) => r));
}

/** A cell's text without the parts that are struck through. */
function unstruckText(text: string, { r: runs }: Partial<CellObject> = {}): string {
  if (typeof runs !== 'string' || !runs.includes('strike')) return text;
  const kept = runs.split('</r>').filter((run) => !/<strike(\/| \/| val="(1|true)")/.test(run));
  const entities: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
  return kept.join('').replace(/<[^<>]*>|&(\w+);/g, (_, name: string) => entities[name] ?? '');
}

function rowsOf(sheet: WorkSheet, struck: Set<string | undefined>, date1904?: boolean): TableRow[] {
  const data: CellObject[][] = sheet['!data'] ?? [];
  const grid = data.map((cells) => {
    const texts = cells.map((cell) => textOf(cell, date1904));
    // Only as far as the last value: a row may be styled to the sheet's edge.
    return Array.from(texts.slice(0, texts.findLastIndex(Boolean) + 1), (text = '') => text);
  });
  // A cell merged down several rows, such as a bus beside its children, belongs to each of them.
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const text = grid[start.r]?.[start.c] ?? '';
    grid.slice(start.r + 1, end.r + 1).forEach((cells) => {
      if (!text || cells.length === 0) return;
      while (cells.length < start.c) cells.push('');
      cells[start.c] = text;
    });
  }
  return grid.flatMap((cells, r) => {
    if (!cells.some((cell) => cell.trim())) return [];
    const row: TableRow = { line: r + 1, cells };
    const unstruck = cells.map((text, c) =>
      struck.size > 0 && struck.has(utils.encode_cell({ r, c }))
        ? ''
        : unstruckText(text, data[r]?.[c]),
    );
    if (unstruck.some((text, c) => text !== cells[c])) row.unstruck = unstruck;
    if (sheet['!rows']?.[r]?.hidden) row.hidden = true;
    return row;
  });
}

export function readWorkbook(bytes: Uint8Array): Table {
  const { book, parts } = open(bytes);
  const { SheetNames, Sheets, Workbook } = book;
  const sheets = SheetNames.map((name, index): Sheet => {
    const sheet = Sheets[name] ?? {};
    return {
      name,
      rows: rowsOf(sheet, struckCells(book, parts, index), Workbook?.WBProps?.date1904),
      hidden: Boolean(Workbook?.Sheets?.[index]?.Hidden),
      hiddenColumns: sheet['!cols']?.flatMap((column, place) => (column?.hidden ? place : [])),
    };
  });
  return { sheets };
}
