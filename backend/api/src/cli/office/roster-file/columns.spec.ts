import { describe, expect, it } from 'vitest';
import { delimited, HEADER, ROSTER, ROWS, understand } from '../../../../test/office/roster-files';

const under = (header: string[], rows = ROWS) => delimited([header, ...rows]);
const withExtra = (heading: string) =>
  under(
    [...HEADER, heading],
    ROWS.map((row, index) => [...row, `extra-${index}`]),
  );
const SPLIT = ROWS.map(([id, name, ...rest]) => [id!, ...name!.split(' '), ...rest]);

describe('headings', () => {
  it.each([
    'Student ID,Student Name ,Class/Section,BUS NO,Route Name,Seats,Stop Name,Stop Order',
    'Adm. No.,Name of Student,Grade,Bus #,Bus Route,Seating Capacity,Pick-up Point,Stop No',
    "studentId,Pupil's name,Form,busNumber,routeName,CAPACITY,Bus stop,Sequence",
  ])('match whatever their case, spacing and synonym: %s', async (header) => {
    expect(await understand(under(header.split(',')))).toMatchObject(ROSTER);
  });

  it('join a first name and a surname', async () => {
    const header = ['Admission No', 'First Name', 'Surname', 'Form Group', ...HEADER.slice(3)];
    expect(await understand(under(header, SPLIT))).toMatchObject(ROSTER);
  });

  it('join a class and its section', async () => {
    const rows = ROWS.map((row) => row.toSpliced(2, 1, ...row[2]!.split('-')));
    expect(await understand(under(HEADER.toSpliced(3, 0, 'Section'), rows))).toMatchObject(ROSTER);
  });

  it.each(['Password', 'Parent Name', 'Driver ID'])('leave %s behind', async (heading) => {
    const read = await understand(withExtra(heading));
    expect(read.reading.ignored).toEqual([heading]);
    expect(JSON.stringify(read)).not.toContain('extra-');
  });

  it('name two columns that could be one field', async () => {
    await expect(understand(withExtra('Roll No'))).rejects.toThrow(
      '"student_id" (column 1) and "Roll No" (column 9) could each be student_id',
    );
  });

  it('do not guess whether Name beside Surname is the whole name', async () => {
    const file = under(HEADER.toSpliced(2, 0, 'Surname'), SPLIT);
    await expect(understand(file)).rejects.toThrow('--map first_name=HEADER');
    expect(await understand(file, { map: ['first_name=name'] })).toMatchObject(ROSTER);
  });

  it('name every missing column at once', async () => {
    await expect(understand(under(HEADER.with(0, 'Ref').with(3, 'Van')))).rejects.toThrow(
      /No column for student_id.*\n.*No column for bus/,
    );
  });
});

describe('--map', () => {
  it('settles an ambiguous column', async () => {
    const read = await understand(withExtra('Roll No'), { map: ['student_id=STUDENT ID'] });
    expect(read).toMatchObject({ ...ROSTER, reading: { ignored: ['Roll No'] } });
  });

  it('reads headings in any language', async () => {
    const header = ['学号', '姓名', 'Klasse', 'Línea', 'Ruta', 'Plätze', 'Arrêt', 'क्रम'];
    const map = HEADER.map((field, place) => `${field}=${header[place]}`);
    expect(await understand(delimited([header, ...ROWS], ';'), { map })).toMatchObject(ROSTER);
  });

  it('leaves out a field given no heading', async () => {
    expect(await understand(withExtra('Section'), { map: ['section='] })).toMatchObject(ROSTER);
  });

  it.each([
    [['bus=Van'], 'No column is headed "Van"'],
    [['colour=name'], 'is not FIELD=HEADER'],
    [['bus'], 'is not FIELD=HEADER'],
    [['bus=a', 'bus=b'], 'names bus twice'],
  ])('refuses %j', async (map, cause) => {
    await expect(understand(under(HEADER), { map })).rejects.toThrow(cause);
  });
});
