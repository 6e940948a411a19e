import { describe, expect, it } from 'vitest';
import { outcome, outcomeOf, read } from './support';

describe('known headings', () => {
  it.each([
    ['Adm. No,NAME OF STUDENT,Bus #\n1,Ana,7', 'Ana bus=7'],
    [
      '[Students]ID,student.firstName,Surname,Middle Name,Vehicle No\n1,Ana,Paz,-,7',
      'Ana Paz bus=7',
    ],
    ['ID,LastFirst,First,Last,Bus\n1,"Paz, Ana",Ana,Paz,7', 'Ana Paz bus=7'],
    ['ID,Name,Std,Div,Route\n1,Ana,3,B,7', 'Ana class=3-B bus=7 route=7'],
    ['ID,Name,Pickup Bus\n1,Ana,7', 'Ana bus=7'],
    [
      'ID,Name,AM Route,Stop,PM Route,Stop\n1,Ana,7,Gate,8,Pond',
      'Ana stop=Gate pm_bus=8 pm_stop=Pond am_bus=7 route=7',
    ],
    ['ID,Name,Bus,AM,PM\n1,Ana,7,Y,N', 'Ana bus=7 pm_bus=none'],
    ['ID,Name,Bus,Status\n1,Ana,7,Withdrawn', 'Ana status=inactive'],
    ['ID,Name,Bus,Enroll_Status\n1,Ana,7,0', 'Ana bus=7'],
    ['ID,Name,Bus,Password,DOB,Remarks\n1,Ana,7,secret,2019-01-01,', 'Ana bus=7'],
  ])('ask nothing in %j', async (file, row) => expect(await outcome(file)).toEqual([row]));
});

describe('a question about a column', () => {
  it.each([
    ['ID,Name,Bus,Remarks\n1,Ana,7,Shy', ['column:remarks?'], ['Ana bus=7']],
    ['ID,Name,Bus,Allergies\n1,Ana,7,Nuts', ['column:allergies?medical_note'], ['Ana bus=7']],
    ['ID,Name,Bus,end_date\n1,Ana,7,2020-01-01', ['column:enddate?end_date'], ['Ana bus=7']],
    [
      'ID,Name,Vorname,Bus\n1,Paz,Ana,7',
      ['column:name?last_name', 'column:vorname?first_name'],
      ['Ana Paz bus=7'],
    ],
    [
      'Roll No,GR No,Name,Bus\n1,55,Ana,7',
      ['column:rollno?ignore', 'column:grno?student_id'],
      ['Ana bus=7'],
    ],
    [
      'ID,Name,Bus,When?\n1,Ana,7,AM only\n2,Ben,7,Both',
      ['column:when?direction'],
      ['Ana bus=7 direction=to_school', 'Ben bus=7 direction=both'],
    ],
    ['ID,Name,Bus,PM\n1,Ana,7,12', ['column:pm?pm_bus'], ['Ana bus=7 pm_bus=12']],
    [
      'ID,Name,Bus,is_pickup\n1,Ana,7,no',
      ['column:ispickup?direction'],
      ['Ana bus=7 direction=from_school'],
    ],
    [
      'ID,Name,Bus,School\n1,Ana,7,Elm School\n2,Ben,8,Oak',
      ['column:school?only:elmschool'],
      ['Ana bus=7', 'Ben status=left out'],
    ],
    ['ID,Name,Bus,School\n1,Ana,7,Ash\n2,Ben,8,Oak', ['column:school?'], ['column:school?']],
    [
      'ID,Name,Bus,Sibling\n1,Ana,7,\n2,Ben,7,Cy',
      ['column:sibling?second_child'],
      [expect.stringMatching(/^3: .*second child/)],
    ],
    [
      'ID,Name,Bus,Transfer Bus\n1,Ana,7,9',
      ['column:transferbus?second_bus'],
      [expect.stringMatching(/^2: .*"Transfer Bus"/)],
    ],
  ])('is asked of %j, and accepted', async (file, questions, accepted) => {
    expect(await outcome(file)).toEqual(questions);
    expect(await outcome(file, { accept: true })).toEqual(accepted);
  });

  it('shows examples, and can be answered anew though it was never asked', async () => {
    const file = 'ID,Name,Bus,Grade\n1,Ana,7,3\n2,Ben,7,4';
    expect((await read(file)).answered).toContainEqual(
      expect.objectContaining({ id: 'column:grade', examples: ['3', '4'], answer: 'class' }),
    );
    expect(await outcome(file, { answers: { 'column:grade': 'ignore' } })).toEqual([
      'Ana bus=7',
      'Ben bus=7',
    ]);
  });

  it('is asked again where two columns are given one field', async () => {
    const answers = { 'column:old': 'bus', 'column:new': 'bus' };
    expect(await outcome('ID,Name,Old,New\n1,Ana,7,8', { answers })).toEqual([
      'column:old?',
      'column:new?',
    ]);
  });

  it('is asked when a rival to a remembered column appears', async () => {
    const setup = { answers: { 'column:coach': 'bus' } };
    expect(await outcome('ID,Name,Coach,Bus\n1,Ana,7,8', { setup })).toEqual(['column:bus?ignore']);
  });

  it('keeps an ignored column out of all that is sent', async () => {
    const result = await read('ID,Name,Bus,Password,Remarks\n1,Ana,7,secret,private', {
      accept: true,
    });
    expect(result).toMatchObject({ summary: { ignored: ['Password', 'Remarks'] } });
    expect(JSON.stringify(result.state === 'ready' && result.roster)).not.toMatch(/secret|private/);
  });
});

describe('--map', () => {
  const file = 'Kod,Ad,Stop,Stop,Bus,Section\n1,Ana,Gate,Pond,7,B';
  const map = ['student_id=Kod', 'name=2', 'stop=3', 'pm_stop=4', 'section='];

  it('is remembered by heading, so a column may move', async () => {
    const first = await read(file, { map });
    expect(outcomeOf(first)).toEqual(['Ana bus=7 stop=Gate pm_stop=Pond']);
    const setup = { answers: first.state === 'ready' ? first.roster.answers! : {} };
    expect(await outcome('Bus,Kod,Section,Ad,Stop,Stop\n7,1,B,Ana,Gate,Pond', { setup })).toEqual(
      outcomeOf(first),
    );
  });

  it('reads a list with no header', async () => {
    expect(await outcome('1,Ana,7\n2,Ben,8', { map: ['student_id=1', 'name=2', 'bus=3'] })).toEqual(
      ['Ana bus=7', 'Ben bus=8'],
    );
  });

  it.each([
    ['stop=Stop', '--map stop=3 or --map stop=4'],
    ['stop=Halt', 'No column is headed "Halt"'],
    ['halt=3', 'is not FIELD=HEADER'],
  ])('refuses %s', async (pair, message) => {
    expect(await outcome(file, { map: [pair] })).toEqual([expect.stringContaining(message)]);
  });
});

it.each([
  ['Name,Bus,Stop\nAna,7,Gate', 'No column for student_id'],
  ['ID,Name,Stop\n1,Ana,Gate', 'No column for bus'],
  ['ID,Name,Bus\n1,Ana,\n2,Ben,', 'No child in this file has a bus'],
  ['\n\n', 'The file is empty'],
])('refuses %j', async (file, message) => {
  expect(await outcome(file)).toEqual([expect.stringContaining(message)]);
});
