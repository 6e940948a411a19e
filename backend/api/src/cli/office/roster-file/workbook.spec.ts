import { utils, write, type CellObject, type WorkSheet } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { HEADER, ridesIn, ROSTER, ROWS, understand } from '../../../../test/office/roster-files';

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

  it('orders stops by cells formatted as times', async () => {
    const at = (minutes: number) => ({ t: 'n', v: minutes / 1440, z: 'h:mm AM/PM' });
    const rows = [
      ['ID', 'Name', 'Bus', 'Stop', 'Time'],
      [1, 'Ana', 4, 'Late', at(485)],
      [2, 'Ben', 4, 'Early', at(455)],
    ];
    const { children } = await understand(workbook({ Roster: utils.aoa_to_sheet(rows) }));
    expect(children.map(({ stopOrder }) => stopOrder)).toEqual([2, 1]);
  });

  it.each<[string, (xml: string) => string]>([
    [
      'with prefixed tags',
      (xml) => xml.replace(/<(\/?)(\w+)(?=[ >/])/g, '<$1x:$2').replace('xmlns=', 'xmlns:x='),
    ],
    ['without cell addresses', (xml) => xml.replace(/<c r="\w+"/g, '<c')],
    [
      'with whole columns merged',
      (xml) =>
        xml.replace('</sheetData>', '$&<mergeCells><mergeCell ref="K1:M1048576"/></mergeCells>'),
    ],
  ])('is read as other programs write it: %s', async (_, rewrite) => {
    const parts = unzipSync(workbook({ Roster: sheetOf() }));
    for (const name of ['xl/workbook.xml', 'xl/worksheets/sheet1.xml']) {
      parts[name] = Buffer.from(rewrite(Buffer.from(parts[name]!).toString()));
    }
    expect(await understand(zipSync(parts))).toMatchObject(ROSTER);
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

  const [first, second] = [ROWS.slice(0, 4), ROWS.slice(4)];
  const plain = (...rows: unknown[][]) => utils.aoa_to_sheet(rows);

  it('may list drivers or stops', async () => {
    const Riders = plain(['ID', 'Name', 'Bus'], [1, 'Ana', 4]);
    const Drivers = plain(['Bus', 'Driver', 'Phone'], [4, 'Dev Rao', '555 0101']);
    const Stops = plain(['No', 'Stop', 'Fee'], [2, 'Gate', 500]);
    expect(await ridesIn(workbook({ Riders, Drivers, Stops }))).toEqual(['Ana: 4']);
    const More = plain(['Ref', 'Name', 'Bus'], [2, 'Ben', 5]);
    await expect(understand(workbook({ Riders, More }))).rejects.toThrow('more children');
  });

  it.each(['Leavers', 'Waiting list', 'Example'])('ask about one named %s', async (name) => {
    const file = workbook({ One: sheetOf(first), [name]: sheetOf(second) });
    await expect(understand(file)).rejects.toThrow('If not, add --sheet "One".');
    expect(await understand(file, { sheet: ['One', name] })).toMatchObject(ROSTER);
  });

  it('are all read when each has a part of the roster, and faults name the sheet', async () => {
    const summary = plain(['Bus', 'Route', 'Children'], [4, 'Quay Road', 4]);
    const file = workbook({ Sum: summary, One: sheetOf(first), Two: sheetOf(second) });
    expect(await understand(file)).toMatchObject({
      ...ROSTER,
      reading: { source: { sheets: ['One', 'Two'], unread: ['Sum'] } },
    });
    const twice = workbook({ One: sheetOf(first), Two: sheetOf([...second, ROWS[0]!]) });
    expect((await understand(twice)).problems).toMatchObject([
      { sheet: 'Two', line: 5, message: expect.stringContaining('line 2 of "One"') },
    ]);
  });

  it.each([
    ['Bus A', 'Bus N', ['Ana: A', 'Ben: N']],
    ['Red Bus', 'Blue Route', ['Ana: Red Bus', 'Ben: Blue Route']],
  ])('can name the buses %s and %s', async (first, second, rides) => {
    const sheets = {
      [first]: plain(['ID', 'Name'], [1, 'Ana']),
      [second]: plain(['ID', 'Name'], [2, 'Ben']),
    };
    expect(await ridesIn(workbook(sheets))).toEqual(rides);
  });

  it('can have buses in a column where another has Y and N', async () => {
    const header = ['ID', 'Name', 'Bus', 'PM Bus'];
    const sheets = {
      '3A': plain(header, [1, 'Ana', 4, 5]),
      '3B': plain(header, [2, 'Ben', 4, 'Y'], [3, 'Cy', 4, 'N']),
    };
    expect(await ridesIn(workbook(sheets))).toEqual(['Ana: 4, 5', 'Ben: 4', 'Cy: 4, -']);
  });

  it('can name the bus, or the direction', async () => {
    const byBus = {
      'Bus 4': plain(['ID', 'Name'], [1, 'Ana']),
      'Bus 5': plain(['ID', 'Name'], [2, 'Ben']),
    };
    expect(await ridesIn(workbook(byBus))).toEqual(['Ana: 4', 'Ben: 5']);
    const header = ['ID', 'Name', 'Bus'];
    const byWay = {
      Morning: plain(header, [1, 'Ana', 4]),
      Afternoon: plain(header, [1, 'Ana', 5]),
    };
    expect(await ridesIn(workbook(byWay))).toEqual(['Ana: 4, 5']);
  });

  it.each([
    ['no header', plain(...second), 'same header row as "One"'],
    ['no header and other columns', plain(...second.map((row) => row.toReversed())), 'same header'],
    ['no header and other ids', plain(second[0]!.with(0, 'N-7')), 'same header'],
    ['an unknown heading', plain(HEADER.with(0, 'Ref'), ...second), 'No column for student_id'],
  ])('name one with children and %s', async (_, sheet, advice) => {
    const reading = understand(workbook({ One: sheetOf(first), Two: sheet }));
    await expect(reading).rejects.toThrow(
      new RegExp(`"Two" seems to list more children[^]*${advice}`),
    );
  });

  it('are not mixed when their columns differ, unless chosen', async () => {
    const file = workbook({
      One: sheetOf(first),
      Staff: plain(['ID', 'Name', 'Bus'], [9, 'Pat', 4]),
    });
    await expect(understand(file)).rejects.toThrow('add --sheet "One" --sheet "Staff"');
    expect(await ridesIn(file, { sheet: ['One', 'Staff'] })).toHaveLength(5);
  });

  it('are named when they are copies of the roster', async () => {
    const file = workbook({ Autumn: sheetOf(first), Spring: sheetOf() });
    await expect(understand(file)).rejects.toThrow('"Autumn", "Spring" list the same children');
    await expect(understand(file, { sheet: ['Summer'] })).rejects.toThrow('"Autumn", "Spring"');
    expect(await understand(file, { sheet: ['Spring'] })).toMatchObject(ROSTER);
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
