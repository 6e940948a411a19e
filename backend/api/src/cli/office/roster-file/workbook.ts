import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { checkSize, type Table, type TableRow } from './table';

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

function dateFormatFor(days: number): string {
  if (days < 1) return 'h:mm';
  return Number.isInteger(days) ? 'd-mmm-yyyy' : 'd-mmm-yyyy h:mm';
}

/** A cell as the office sees it. What a spreadsheet has spoilt is spelt so that the rules see it. */
function textOf({ t: type, v: value, w: shown, z: format, f: formula }: CellObject): string {
  if (type === 'e' || (type === 'z' && formula)) return shown ?? '#N/A';
  if (type === 'z') return '';
  if (typeof value !== 'number') return shown ?? String(value ?? '');
  if (format && SSF.is_date(format)) return SSF.format(dateFormatFor(value), value);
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

/** The sheets that were chosen, or else those that are not hidden. */
export function readWorkbook(bytes: Buffer, chosen?: readonly string[]): Table {
  const { SheetNames: names, Sheets: sheets, Workbook: properties } = open(bytes);
  const unknown = chosen?.find((name) => !names.includes(name));
  if (unknown !== undefined) {
    throw new Error(`There is no sheet "${unknown}". The workbook has "${names.join('", "')}".`);
  }
  const wanted = names.filter((name, index) =>
    chosen ? chosen.includes(name) : !properties?.Sheets?.[index]?.Hidden,
  );
  return { sheets: wanted.map((name) => ({ name, rows: rowsOf(sheets[name] ?? {}) })), names };
}
