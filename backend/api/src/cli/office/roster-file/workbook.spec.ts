import { utils, write, type CellObject, type WorkSheet } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { HEADER, ROSTER, ROWS, understand } from '../../../../test/office/roster-files';

const sheetOf = (rows: unknown[][] = ROWS) => utils.aoa_to_sheet([HEADER, ...rows]);

function workbook(sheets: Record<string, WorkSheet>, hidden?: string): Buffer {
  const book = utils.book_new();
  for (const [name, sheet] of Object.entries(sheets)) utils.book_append_sheet(book, sheet, name);
  if (hidden) utils.book_set_sheet_visibility(book, hidden, 1);
  return write(book, { type: 'buffer', bookType: 'xlsx' });
}

const withCell = (address: string, cell: CellObject) =>
  understand(workbook({ Roster: { ...sheetOf(), [address]: cell } }));

describe('a workbook', () => {
  it('gives the same roster as text', async () => {
    const read = await understand(workbook({ Roster: sheetOf() }));
    expect(read).toMatchObject({ ...ROSTER, reading: { source: { sheet: 'Roster' } } });
  });

  it.each<[string, string, CellObject]>([
    ['an id whose zeros are a format', 'A2', { t: 'n', v: 31, z: '0000' }],
    ['a bus shown as 4.0', 'D2', { t: 'n', v: 4, z: '0.0' }],
    ['a plain number', 'F2', { t: 'n', v: 30 }],
    ["a formula's result", 'F3', { t: 'n', v: 30, f: 'F2' }],
  ])('reads %s', async (_, address, cell) => {
    expect(await withCell(address, cell)).toMatchObject(ROSTER);
  });

  it('keeps every digit of a long id', async () => {
    const { children } = await withCell('A2', { t: 'n', v: 202600000000123 });
    expect(children[0]?.studentId).toBe('202600000000123');
  });

  it.each<[string, string, CellObject, string]>([
    ['a class turned into a date', 'C2', { t: 'n', v: 46085, z: 'd-mmm' }, 'into a date'],
    ['a class turned into a time', 'C2', { t: 'n', v: 1 / 24, z: 'h:mm AM/PM' }, 'date or time'],
    ['an id too long to be exact', 'A2', { t: 'n', v: 1234567890123450000 }, 'rounded'],
    ['a failed look-up', 'D2', { t: 'e', v: 0x2a }, '"#N/A" is a spreadsheet error'],
    ['a formula never worked out', 'D2', { t: 'n', f: 'D3' }, 'spreadsheet error'],
    ['a fraction hidden by its format', 'F2', { t: 'n', v: 30.4, z: '0' }, 'not a whole number'],
  ])('names %s', async (_, address, cell, cause) => {
    expect((await withCell(address, cell)).problems).toMatchObject([
      { line: 2, message: expect.stringContaining(cause) },
    ]);
  });

  it('gives a merged bus to each of its rows', async () => {
    const sheet = sheetOf(ROWS.map((row, index) => (index % 4 ? row.with(3, '') : row)));
    sheet['!merges'] = ['D2:D5', 'D6:D9'].map(utils.decode_range);
    expect(await understand(workbook({ Roster: sheet }))).toMatchObject(ROSTER);
  });

  it('numbers rows as the spreadsheet does', async () => {
    const sheet = utils.aoa_to_sheet([['Buses'], [], HEADER, [], ...ROWS], { origin: 'C3' });
    const read = await understand(workbook({ Roster: sheet }));
    expect(read).toMatchObject(ROSTER);
    expect(read.rows[0]?.line).toBe(7);
  });
});

describe('several sheets', () => {
  it('are searched for the one visible roster', async () => {
    const sheets = {
      Notes: utils.aoa_to_sheet([['Name', 'Phone']]),
      Old: sheetOf([]),
      New: sheetOf(),
    };
    expect(await understand(workbook(sheets, 'Old'))).toMatchObject(ROSTER);
  });

  it('are named when more than one could be the roster', async () => {
    const file = workbook({ Autumn: sheetOf([]), Spring: sheetOf() });
    await expect(understand(file)).rejects.toThrow('"Autumn", "Spring" could each be the roster');
    await expect(understand(file, { sheet: 'Summer' })).rejects.toThrow('"Autumn", "Spring"');
    expect(await understand(file, { sheet: 'Spring' })).toMatchObject(ROSTER);
  });
});

describe('a file that is no usable workbook', () => {
  const whole = workbook({ Roster: sheetOf() });
  const parts = unzipSync(whole);

  it.each([
    ['cut short', whole.subarray(0, 2000), 'damaged'],
    ['another kind of archive', zipSync({ 'a.txt': Buffer.from('a') }), 'not an XLSX'],
    ['an old or locked one', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old XLS or has a password'],
    ['too large unpacked', zipSync({ ...parts, 'a.xml': new Uint8Array(21 << 20) }), 'over 20 MB'],
  ])('is refused when %s', async (_, bytes, cause) => {
    await expect(understand(bytes)).rejects.toThrow(cause);
  });
});
