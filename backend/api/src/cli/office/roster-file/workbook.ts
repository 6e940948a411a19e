import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { findHeader } from './header';
import type { ColumnMap } from './headings';
import { checkSize, type Table, type TableRow } from './table';

/** A sheet whose header names this many fields could be the roster, or a part of it. */
const ROSTER_SHEET_SCORE = 4;
/** Excel keeps 15 digits of a number and silently zeroes the rest. */
const EXACT_BELOW = 1e15;

function open(bytes: Buffer): WorkBook {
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
    const bounded = zipSync(unzipSync(bytes), { level: 0 });
    return read(bounded, { dense: true, cellNF: true, cellHTML: false, sheetStubs: true });
  } catch (error) {
    throw unreadable(error);
  }
}

/** A cell as the office sees it. What a spreadsheet has spoilt is spelt so that the rules see it. */
function textOf({ t: type, v: value, w: shown, z: format, f: formula }: CellObject): string {
  if (type === 'e' || (type === 'z' && formula)) return shown ?? '#N/A';
  if (type === 'z') return '';
  if (typeof value !== 'number') return shown ?? String(value ?? '');
  if (format && SSF.is_date(format)) return SSF.format('d-mmm-yyyy', value + Number(value < 1));
  if (value >= EXACT_BELOW) return value.toExponential(5);
  const isFormatted = format !== undefined && format !== 'General' && format !== '@';
  return isFormatted && shown && Number.isInteger(value) ? shown : String(value);
}

function rowsOf(sheet: WorkSheet): TableRow[] {
  const data: CellObject[][] = sheet['!data'] ?? [];
  const grid = data.map((cells) => cells.map(textOf));
  // A cell merged down several rows, such as a bus beside its children, belongs to each of them.
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const text = grid[start.r]?.[start.c] ?? '';
    grid.slice(start.r + 1, end.r + 1).forEach((cells) => {
      if (cells.some(Boolean)) cells[start.c] = text;
    });
  }
  return grid.flatMap((cells, index) =>
    cells.some((cell) => cell.trim()) ? [{ line: index + 1, cells }] : [],
  );
}

export function readWorkbook(bytes: Buffer, map: ColumnMap, chosenSheet?: string): Table {
  const { SheetNames: names, Sheets: sheets, Workbook: properties } = open(bytes);
  const quoted = (list: string[]): string => list.map((name) => `"${name}"`).join(', ');
  const considered = names.filter((name, index) =>
    chosenSheet ? name === chosenSheet : !properties?.Sheets?.[index]?.Hidden,
  );
  const ranked = considered
    .map((sheet) => {
      const rows = rowsOf(sheets[sheet] ?? {});
      return { sheet, rows, score: findHeader(rows, map).score };
    })
    .sort((a, b) => b.score - a.score);
  const rivals = ranked.filter(({ score }) => score >= ROSTER_SHEET_SCORE);
  if (rivals.length > 1) {
    throw new Error(
      `The sheets ${quoted(rivals.map(({ sheet }) => sheet))} could each be the roster. Put the whole school on one, or choose with --sheet NAME.`,
    );
  }
  const [best] = ranked;
  if (!best) throw new Error(`Choose one of the workbook's sheets with --sheet: ${quoted(names)}.`);
  return { rows: best.rows, source: { sheet: best.sheet } };
}
