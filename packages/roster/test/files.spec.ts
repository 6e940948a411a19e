import { utils, write, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { outcome, read } from './support';

describe('a text file', () => {
  const file = (name: string, gap = ',') => `ID,Name,Bus\r\n1,${name},7\r\n`.replaceAll(',', gap);

  it.each([
    ['Inés Muñoz', 'cp1252', 'Europe/Madrid', ';'],
    ['Inés Muñoz', 'utf16', 'Europe/Madrid', '\t'],
    ['Michał Wiśniewski', 'cp1250', 'Europe/Warsaw', '|'],
    ['ΕΛΕΝΗ ΠΑΠΠΑ', 'cp1253', 'Europe/Athens', ';'],
  ])('keeps %s in %s', async (name, encoding, timezone, gap) => {
    const bytes = iconv.encode(file(name, gap), encoding);
    expect(await outcome(bytes, { setup: { timezone } })).toEqual([`${name} bus=7`]);
  });

  it('is read in a chosen encoding, which is remembered without spoiling UTF-8', async () => {
    const [name, encoding] = ['Šárka Dvořák', 'windows-1250'];
    const bytes = iconv.encode(file(name), encoding);
    const setup = { answers: { encoding } };
    for (const result of [
      await read(bytes, { encoding }),
      await read(bytes, { setup }),
      await read(file(name), { setup }),
    ]) {
      expect(result.summary.accentedNames).toEqual([name]);
    }
  });

  it.each([
    ['ID,Name,Bus\n1,"Ana,7\n2,Ben,7', 'Line 2 has a quotation mark'],
    [`ID,Name,Bus\n${'x'.repeat(100_001)}`, 'over 100,000 characters'],
    [new Uint8Array(20 * 2 ** 20 + 1), 'over 20 MB'],
    [Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), 'old XLS'],
    [Uint8Array.of(0x50, 0x4b, 3, 4), 'damaged'],
    [
      zipSync({ big: new Uint8Array(21 * 2 ** 20) }, { level: 1 }),
      'Unpacked, the workbook is over',
    ],
  ])('is refused, case %#', (content, message) => expect(read(content)).rejects.toThrow(message));

  it('is refused past 100,000 rows', async () => {
    expect(await outcome(`ID,Name,Bus\n${'1,A,7\n'.repeat(100_001)}`)).toEqual([
      expect.stringContaining('over 100,000 rows'),
    ]);
  });
});

describe('a workbook', () => {
  const HEADER = ['ID', 'Name', 'Bus'];
  const sheet = (rows: unknown[][], more = {}) => Object.assign(utils.aoa_to_sheet(rows), more);
  const two = (more = {}) => sheet([HEADER, [1, 'Ana', 7], [2, 'Ben', 8]], more);
  const saved = (Sheets: Record<string, WorkSheet>, Workbook?: WorkBook['Workbook']): Uint8Array =>
    write({ SheetNames: Object.keys(Sheets), Sheets, Workbook }, { type: 'buffer', bookSST: true });
  const edited = (
    bytes: Uint8Array,
    ...edits: [path: string, from: string | RegExp, to: string][]
  ) => {
    const parts = unzipSync(bytes);
    for (const [path, from, to] of edits) {
      parts[`xl/${path}.xml`] = strToU8(strFromU8(parts[`xl/${path}.xml`]!).replace(from, to));
    }
    return zipSync(parts);
  };

  it.each([
    [false, 46569],
    [true, 45107],
  ])('with date1904 %s reads day %i as 1 July 2027', async (date1904, v) => {
    const dated = sheet([
      [...HEADER, 'End'],
      [1, 'Ana', 7, { t: 'n', v, z: 'dd/mm/yyyy' }],
    ]);
    const bytes = saved({ dated }, { WBProps: { date1904 } });
    expect(await outcome(bytes, { map: ['end_date=End'] })).toEqual([
      'Ana bus=7 end_date=2027-07-01',
    ]);
  });

  it("keeps a number's zeros, a merged cell's value and a formula's error", async () => {
    const rows = [
      HEADER,
      [{ t: 'n', v: 12, z: '0000' }, 'Ana', 7],
      [2, 'Ben'],
      [3, 'Cy', { t: 'e', v: 0x2a }],
    ];
    const result = await read(
      saved({ a: sheet(rows, { '!merges': [utils.decode_range('C2:C3')] }) }),
    );
    expect(result).toMatchObject({
      roster: { rows: [{ student_id: '0012' }, { bus: '7' }, { bus: '#N/A' }] },
    });
  });

  it('says that its formulas were never calculated', async () => {
    const bytes = edited(saved({ a: two() }), ['worksheets/sheet1', '<v>8</v>', '<f>C2</f><v/>']);
    expect(await outcome(bytes)).toEqual([expect.stringMatching(/no saved values, as on line 3/)]);
  });

  it('is asked about hidden rows and columns', async () => {
    const filtered = saved({ a: two({ '!rows': [{}, {}, { hidden: true }] }) });
    expect(await outcome(filtered, { accept: true })).toEqual(['hidden?']);
    expect(await outcome(filtered, { answers: { hidden: 'skip' } })).toEqual([
      'Ana bus=7',
      'Ben status=left out',
    ]);
    const rows = [
      [...HEADER, 'Bus 2027'],
      [1, 'Ana', 7, 8],
    ];
    const renewed = saved({ a: sheet(rows, { '!cols': [{}, {}, { hidden: true }] }) });
    expect(await outcome(renewed)).toEqual(['column:bus:hidden?ignore', 'column:bus2027?bus']);
  });

  it('is asked about rows and text that are struck through', async () => {
    const bytes = edited(
      saved({ a: sheet([HEADER, [1, 'Ana', '7 9'], [2, 'Ben', 8]]) }),
      ['styles', '</fonts>', '<font><strike/></font></fonts>'],
      ['styles', '</cellXfs>', '<xf numFmtId="0" fontId="1"/></cellXfs>'],
      ['worksheets/sheet1', '<c r="B3"', '<c r="B3" s="1"'],
      ['sharedStrings', '<t>7 9</t>', '<r><rPr><strike/></rPr><t>7</t></r><r><t> 9</t></r>'],
    );
    expect(await outcome(bytes)).toEqual(['struck?skip']);
    expect(await outcome(bytes, { accept: true })).toEqual(['Ana bus=9', 'Ben status=left out']);
  });

  it('has its sheets read where they are named for buses, and else is asked', async () => {
    const list = (id: number) =>
      sheet([
        ['ID', 'Name', 'Class'],
        [id, 'Ana', 3],
      ]);
    const notes = sheet([['Kept by Pat']]);
    expect(await outcome(saved({ notes, 'Bus 4': list(1), 'Bus 5': list(2) }))).toEqual([
      'Ana class=3 bus=4',
      'Ana class=3 bus=5',
    ]);
    const bytes = saved({ Riders: two(), More: sheet([[3, 'Cy', 9]]) });
    expect(await outcome(bytes)).toEqual(['sheet:riders?', 'sheet:more?']);
    expect(await outcome(bytes, { sheets: ['Riders'] })).toHaveLength(2);
    expect((await outcome(bytes, { sheets: ['Riders', 'More'] })).at(-1)).toBe('Cy bus=9');
    expect(await outcome(saved({ AM: two(), PM: two() }))).toEqual([
      'sheet:am?to_school',
      'sheet:pm?from_school',
    ]);
  });
});
