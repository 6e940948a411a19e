import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readDays, readRoster } from '../src';
import { outcome, SETUP } from './support';

const list = (...lines: string[]) => ['ID,Name,Bus,Stop', ...lines].join('\n');

describe('a list made for printing', () => {
  it('has its titles, repeated headers, dittos, totals and footers passed over', async () => {
    const page = 'Autumn term\n\nID,Name,Bus,Stop';
    const file = `${page}\n1,Ana,7,Gate\n,,Bus 7 total,1\n${page}\n2,Do,-do-,same\nPrinted by Pat`;
    expect(await outcome(file)).toEqual([
      'Ana bus=7 stop=Gate',
      'status=total',
      'Do bus=7 stop=Gate',
    ]);
  });

  it.each([
    [
      list('1,Ana,7,', 'Waiting list', '2,Ben,7,'),
      'label:waiting list?',
      'skip',
      ['Ana bus=7', 'Ben status=left out'],
    ],
    ['Bus 4\nID,Name,Class\n1,Ana,3', 'label:bus 4?bus', 'bus', ['Ana class=3 bus=Bus 4']],
    [
      list('1,Ana,7,Gate', '2,Ben,,Pond'),
      'empty:bus?',
      'above',
      ['Ana bus=7 stop=Gate', 'Ben stop=Pond bus=7'],
    ],
    [
      list('1,Ana,7,Gate', '2,Ben,7,', '3,Cy,7,', '4,Di,8,'),
      'empty:stop?',
      'above',
      ['Ana bus=7 stop=Gate', 'Ben bus=7 stop=Gate', 'Cy bus=7 stop=Gate', 'Di bus=8'],
    ],
    [
      'ID,Name,Morning,,Afternoon\n,,Bus,Stop,Bus\n1,Ana,7,Gate,8',
      'header-rows?2',
      '2',
      ['Ana stop=Gate pm_bus=8 am_bus=7'],
    ],
    ['ID,Name,Bus,Status\n1,Ana,7,0', 'value:status:0?', 'no', ['Ana status=inactive']],
    [
      'ID,Name,Bus,Travel Mode\n1,Ana,7,Walk\n2,Ben,,Car',
      'value:travelmode:walk?',
      'yes',
      ['Ana bus=7', 'Ben'],
    ],
    [
      'ID,Name,Bus,Direction\n1,Ana,7,Ida',
      'direction:direction:ida?',
      'to_school',
      ['Ana bus=7 direction=to_school'],
    ],
    [
      list('1,Ana,7,Gate', '2,Ben,Room 12,Gate'),
      'bus:ROOM12?',
      'none',
      ['Ana bus=7 stop=Gate', 'Ben bus=none stop=Gate'],
    ],
    [list('1,Ana,R12,'), 'bus:R12?bus', 'bus', ['Ana bus=R12']],
  ])('%j asks %s', async (file, question, answer, rows) => {
    expect(await outcome(file)).toEqual([question]);
    const answers = { capacity: '40', [question.split('?')[0]!]: answer };
    expect(await outcome(file, { setup: { answers } })).toEqual(rows);
  });

  it("does not fill a walker's empty bus because an earlier file was grouped", async () => {
    const setup = { answers: { capacity: '40', 'empty:bus': 'above' } };
    expect((await outcome(list('1,Ana,7,', '2,Ben,7,', '3,Cy,,'), { setup })).at(-1)).toBe('Cy');
  });

  it('is asked for a header that it does not know', async () => {
    expect(await outcome('名簿\n番号,氏名,路線\n1,花,7')).toEqual(['header?2']);
  });

  it.each([
    ['1,Ana & Ben Paz,7,', 'two children'],
    ['1 & 2,Paz,7,', 'two children'],
    ['1,Paz, Ana,7,Gate', '5 cells under a header of 4'],
    ['"1,Ana,7,Gate"', 'in one cell'],
    ['2,Ben,7,\nName,ID,Stop,Bus\nAna,1,Gate,7', 'a second header'],
  ])('is refused for %j', async (lines, message) => {
    expect(await outcome(list(lines))).toEqual([expect.stringMatching(`^[23]: .*${message}`)]);
  });
});

it("asks nothing about the school's own buses, and seats only of new ones", async () => {
  const setup = { buses: ['Blue'], formerBuses: ['8'], answers: {} };
  expect(await outcome(list('1,Ana,blue,', '2,Ben,8,'), { setup })).toHaveLength(2);
  expect(await outcome(list('1,Ana,9,'), { setup })).toEqual(['capacity?']);
});

it('guesses at no word in a bus column, and asks nothing of a cell that the server refuses', async () => {
  const words = list('1,Ana,Mum,Gate', '2,Ben,Mum,Gate', '3,Cy,Mum,Gate');
  expect(await outcome(words, { accept: true })).toEqual(['bus:MUM?']);
  expect(await outcome(list('1,Ana,7/8,', '2,Ben,7,'))).toEqual(['Ana bus=7/8', 'Ben bus=7']);
});

describe('days and dates', () => {
  it.each([
    ['M-F', 'mon,tue,wed,thu,fri'],
    ['TTh', 'tue,thu'],
    ['Mon-Wed-Fri', 'mon,wed,fri'],
    ['Sunday to Tuesday', 'mon,tue,sun'],
    ['Tues and Thurs only', 'tue,thu'],
    ['Daily', 'null'],
    ['Not Friday', 'undefined'],
  ])('%s are %s', (text, days) => expect(`${readDays(text)}`).toBe(days));

  const dated = (field: string, cells: string[], answers = {}) =>
    outcome(['ID,Name,Bus,When', ...cells.map((cell, id) => `${id},Ana,7,"${cell}"`)].join('\n'), {
      answers: { 'column:when': field, ...answers },
    });

  it('ask about each unknown word once', async () => {
    expect(await dated('days', ['Seg a Sex', 'Sex'])).toEqual(['day:seg?', 'day:a?', 'day:sex?']);
    const answers = { 'day:seg': 'mon', 'day:a': 'through', 'day:sex': 'fri' };
    expect(await dated('days', ['Seg a Sex'], answers)).toEqual([
      'Ana bus=7 days=mon,tue,wed,thu,fri',
    ]);
  });

  it.each([
    [['01/02/2027', '26/06/2027'], '2027-02-01'],
    [['1/2/27', '6/26/27'], '2027-01-02'],
    [['Thursday, 1 July 2027'], '2027-07-01'],
    [['2027-07-01T00:00:00'], '2027-07-01'],
    [['1.7.05', '31.7.05'], '2005-07-01'],
  ])('%j start with %s', async (cells, date) => {
    expect((await dated('end_date', cells))[0]).toBe(`Ana bus=7 end_date=${date}`);
  });

  it('ask which comes first where no date shows it, and take 1900 for never', async () => {
    expect(await dated('end_date', ['01/02/2027'])).toEqual(['dates?']);
    expect(await dated('end_date', ['1900-01-01'])).toEqual(['Ana bus=7']);
  });
});

it('comes to an end on any table and answers, and then asks nothing of the same file', () => {
  const heading = fc.constantFrom(
    ...'Stop,PM Bus,Days,Status,AM,Direction,End Date,School,Kod,Bus,'.split(','),
  );
  const cell = fc.constantFrom(...'7,8,,,Blue,__proto__,Mon,1/2/27,Y,Walker,",Total,PM'.split(','));
  const rows = fc.array(fc.array(cell, { maxLength: 6 }), { maxLength: 6 });
  const settles = fc.property(
    fc.array(heading, { maxLength: 3 }),
    rows,
    fc.nat(),
    (more, body, pick) => {
      const lines = [['ID', 'Name', 'Bus', ...more], ...body].filter((cells) =>
        cells.some(Boolean),
      );
      const table = {
        sheets: [{ name: '', rows: lines.map((cells, at) => ({ line: at + 1, cells })) }],
      };
      const answers: Record<string, string> = {};
      let result = readRoster(table, SETUP);
      for (let round = 0; result.state === 'questions'; round += 1) {
        expect(round).toBeLessThan(20);
        for (const [at, { id, choices }] of result.questions.entries()) {
          answers[id] = choices[(pick + at + round) % choices.length]?.value ?? '9';
        }
        result = readRoster(table, SETUP, { answers });
      }
      if (result.state !== 'ready') return;
      const remembered = { ...SETUP, answers: { ...SETUP.answers, ...result.roster.answers } };
      expect(readRoster(table, remembered)).toMatchObject({ roster: { rows: result.roster.rows } });
    },
  );
  fc.assert(settles, { seed: 3, numRuns: 400 });
});
