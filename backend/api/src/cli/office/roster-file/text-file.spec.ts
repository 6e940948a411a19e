import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { delimited, HEADER, ROSTER, ROWS, understand } from '../../../../test/office/roster-files';

const TABLE = [HEADER, ...ROWS];
const CLEAN = delimited(TABLE);
const BLANK = HEADER.map(() => '');
const each = (change: (cell: string) => string) => TABLE.map((cells) => cells.map(change));

describe('a text file gives the same roster', () => {
  it.each([
    ['in UTF-8', CLEAN],
    ['with a byte order mark', `\ufeff${CLEAN}`],
    ['in Windows-1252 with semicolons', iconv.encode(delimited(TABLE, ';', '\r\n'), 'cp1252')],
    ['in UTF-16 with tabs', iconv.encode(delimited(TABLE, '\t'), 'utf-16le', { addBOM: true })],
    ['in big-endian UTF-16', iconv.encode(CLEAN, 'utf-16be', { addBOM: true })],
    ['in Mac Roman', iconv.encode(CLEAN, 'macroman')],
    ['with bars', delimited(TABLE, '|')],
    ['with CR line ends', delimited(TABLE, ',', '\r')],
    ['with mixed line ends', CLEAN.replace('\n', '\r\n')],
    ['without a last line end', CLEAN.trimEnd()],
    ['under a sep= line', `sep=;\r\n${delimited(TABLE, ';')}`],
    ['under a title with commas', `Bus list, by name, 2026\n\n${delimited(TABLE, ';')}`],
    [
      'with line breaks in its title and header',
      `"Bus\nlist"\n${CLEAN.replace('student_id', '"Student\nID"')}`,
    ],
    ['with blank rows', delimited([BLANK, HEADER, BLANK, ...ROWS, [], BLANK])],
    ['with a repeated header', delimited([HEADER, ...ROWS.slice(0, 4), HEADER, ...ROWS.slice(4)])],
    [
      'with an empty first column',
      delimited(
        TABLE.map((cells) => ['', ...cells]),
        '\t',
      ),
    ],
    ['with a separator after each row', delimited([HEADER, ...ROWS.map((row) => [...row, ''])])],
    ['with its columns reversed', delimited(TABLE.map((cells) => cells.toReversed()))],
    ['with spaces around quotes', TABLE.map((cells) => `"${cells.join('" , "')}" `).join('\n')],
    ['with padded cells', delimited(each((cell) => `  ${cell} `))],
    ['with no-break spaces', delimited(each((cell) => `${cell} `.replaceAll(' ', '\u00a0')))],
    ['with line breaks in cells', delimited(each((cell) => cell.replace(' ', '\n')))],
    ['with decomposed accents', CLEAN.normalize('NFD')],
  ])('%s', async (_, content) => {
    expect(await understand(content)).toMatchObject(ROSTER);
  });
});

describe('the encoding', () => {
  it('is reported with a few accented names', async () => {
    const { reading } = await understand(iconv.encode(CLEAN, 'cp1252'));
    expect(reading.source).toEqual({ encoding: 'Windows-1252' });
    expect(reading.accentedNames.slice(0, 2)).toEqual(['Chloë Brühl', 'Inés Muñoz']);
  });

  it.each(['utf-8', 'cp1252'])(
    'is told from the last row of a long file in %s',
    async (encoding) => {
      const plain = Array.from(
        { length: 6000 },
        (_, id) => `${id},The Child,3,4,The Road,30,Gate,1\n`,
      );
      const text = `${HEADER}\n${plain.join('')}x,Zoë,3,4,The Road,30,Gate,1`;
      expect((await understand(iconv.encode(text, encoding))).children.at(-1)?.name).toBe('Zoë');
    },
  );

  it.each([
    ['cp1252', 'Europe/Madrid', 'José Muñoz,Iñaki Peña,Lucía Núñez,Pablo Ruiz'],
    ['cp1250', 'Europe/Warsaw', 'Michał Bąk,Łucja Wrona,Rafał Śliwa,Zofia Król'],
    ['cp1250', 'Europe/Prague', 'Jiří Dvořák,Eliška Černá,Matěj Kříž,Anna Malá'],
    ['cp1257', 'Europe/Vilnius', 'Eglė Žukaitė,Rūta Petrė,Lukas Šimkus,Ugnė Bartė'],
    ['cp1254', 'Europe/Istanbul', 'Ayşe Yılmaz,Ömer Kaya,Elif Çelik,Barış Öztürk'],
    ['cp1254', 'Europe/Berlin', 'Ayşe Yılmaz,İbrahim Doğan,Çağla Şahin,Barış Öztürk'],
    ['cp1251', 'Europe/Warsaw', 'Иван Петров,Мария Иванова,Ольга Смирнова,Анна Попова'],
    ['cp1253', 'UTC', 'Μαρία Παππά,Νίκος Γεωργίου,Ελένη Νικολάου,Άννα Οικονόμου'],
    ['cp1253', 'Europe/Athens', 'ΜΑΡΙΑ ΠΑΠΠΑ,ΝΙΚΟΣ ΓΕΩΡΓΙΟΥ,ΕΛΕΝΗ ΝΙΚΟΛΑΟΥ,ΑΝΝΑ ΟΙΚΟΝΟΜΟΥ'],
    ['cp1251', 'Europe/Sofia', 'ИВАН ПЕТРОВ,МАРИЯ ИВАНОВА,ГЕОРГИ ДИМИТРОВ,АННА ПОПОВА'],
    ['cp1255', 'UTC', 'נועה כהן,דוד לוי,יוסף מזרחי,תמר פרץ'],
    ['cp1256', 'UTC', 'محمد منصور,سارة النجار,عمر خالد,فاطمة علي'],
    ['cp874', 'UTC', 'สมชาย ใจดี,มานี ศรีสุข,สุดา ทองคำ,อนันต์ บุญมา'],
    ['cp950', 'UTC', '陳怡君,林志明,黃雅婷,張家豪'],
    ['gbk', 'UTC', '陈秀英,林小明,黄子涵,张浩然'],
    ['cp932', 'UTC', '佐藤さくら,鈴木太郎,高橋陽菜,田中ひなた'],
    ['cp949', 'UTC', '김민준,이서연,박지우,최하준'],
  ])('is told for names in %s at a school in %s', async (encoding, timezone, names) => {
    const rows = names.split(',').map((name, id) => `${id},${name},3,4,The Road,30,Gate,1`);
    const bytes = iconv.encode([HEADER, ...rows].join('\n'), encoding);
    const { children, problems } = await understand(bytes, { timezone });
    expect([children.map(({ name }) => name).join(), problems]).toEqual([names, []]);
  });

  it('can be chosen', async () => {
    const bytes = iconv.encode(CLEAN, 'cp850');
    expect(await understand(bytes, { encoding: 'cp850' })).toMatchObject(ROSTER);
    await expect(understand(bytes, { encoding: 'runes' })).rejects.toThrow('no encoding "runes"');
  });

  it('is not allowed to spoil a name', async () => {
    const { problems } = await understand(iconv.encode(CLEAN, 'cp1252'), { encoding: 'utf-8' });
    expect(problems[0]).toMatchObject({ line: 2, column: 'name' });
  });
});

describe('a faulty text file', () => {
  it('numbers lines as an editor does', async () => {
    const rows = [['Title'], [], HEADER, ROWS[0]!.with(6, 'Two\nlines'), [], ROWS[1]!.with(1, '')];
    const text = delimited(rows).replaceAll('\n', '\r\n');
    expect((await understand(text)).rows.map(({ line }) => line)).toEqual([4, 7]);
  });

  it('names a row with a separator outside quotes', async () => {
    expect((await understand(CLEAN.replaceAll('"', ''))).problems).toEqual([
      { line: 4, column: null, message: expect.stringContaining('9 cells under a header of 8') },
    ]);
  });

  it.each([
    ['has another separator', '0099;Ida Fox;3-B;4;The Road;30;Gate;1'],
    ['is quoted whole', '"0099,Ida Fox,3-B,4,The Road,30,Gate,1"'],
  ])('names a row that %s, and does not take it for a child with no bus', async (_, row) => {
    expect((await understand(`${CLEAN}${row}\nPrinted on Monday, by Pat`)).problems).toEqual([
      { line: 9, column: null, message: expect.stringContaining('in one cell') },
    ]);
  });

  it('names a second header with other columns', async () => {
    const { problems } = await understand(delimited([...TABLE, HEADER.toReversed()]));
    expect(problems).toMatchObject([
      { line: 9, message: expect.stringContaining('second header') },
    ]);
  });

  it.each([
    ['runs to the end', CLEAN.replace('Sören', '"Sören'), 8],
    ['runs to another quote', CLEAN.replace('Chloë', '"Chloë'), 2],
    ['is a ditto mark', CLEAN.replaceAll('Moor Route,2,Abbey', '",2,Abbey'), 6],
  ])('names a quote that %s', async (_, content, line) => {
    await expect(understand(content)).rejects.toThrow(`Line ${line} has a quotation mark`);
  });

  it.each([
    ['is empty', '', 'The file is empty.'],
    ['has no header', delimited(ROWS), 'No header row'],
    ['is not text', Buffer.from([1, 0, 0, 2, 3, 0, 4, 5, 0, 0, 0, 6]), 'not a CSV'],
    ['is over 20 MB', Buffer.alloc(20 * 2 ** 20 + 1, 'a'), 'over 20 MB'],
    ['has an endless line', `${HEADER}\n${','.repeat(100_001)}`, 'over 100,000 characters'],
    ['has too many rows', `${HEADER}\n${'1,,,,,,,\n'.repeat(100_001)}`, 'over 100,000 rows'],
  ])('is refused if it %s', async (_, content, cause) => {
    await expect(understand(content)).rejects.toThrow(cause);
  });
});
