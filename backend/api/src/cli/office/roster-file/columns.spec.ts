import { describe, expect, it } from 'vitest';
import {
  delimited,
  HEADER,
  ridesIn,
  ROSTER,
  ROWS,
  understand,
} from '../../../../test/office/roster-files';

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

  it.each([
    'Stop Location',
    'Stop Description',
    'Seq No',
    'Direction',
    'Trip Type',
    'Preferred First Name',
  ])('are not confused by one more, %s', async (heading) => {
    expect(await understand(withExtra(heading))).toMatchObject(ROSTER);
  });

  it('take Pickup & Drop for a way to ride', async () => {
    expect(await ridesIn('ID,Name,Bus,Transport\n1,Ana,4,Pickup & Drop')).toEqual(['Ana: 4']);
  });

  it('name two columns that could be one field', async () => {
    await expect(understand(withExtra('Admission No'))).rejects.toThrow(
      '"student_id" (column 1) and "Admission No" (column 9) could each be student_id',
    );
  });

  it('name two lists side by side, and offer no choice that would lose one', async () => {
    const failure = await understand('ID,Name,Bus,,ID,Name,Bus\n1,Ana,4,,2,Ben,5').catch(String);
    expect(failure).toContain('side by side');
    expect(failure).not.toContain('--map');
  });

  it('name a missing id column', async () => {
    await expect(understand('Transport,Student,Roll Group\nBus 4,Ana,7A')).rejects.toThrow(
      /has: Transport, Student, Roll Group.\n {2}No column for student_id[^\n]*$/,
    );
  });

  it('do not guess whether Name beside Surname is the whole name', async () => {
    const file = under(HEADER.toSpliced(2, 0, 'Surname'), SPLIT);
    await expect(understand(file)).rejects.toThrow('--map first_name=2');
    expect(await understand(file, { map: ['first_name=2'] })).toMatchObject(ROSTER);
  });

  it('name every missing column at once', async () => {
    await expect(
      understand(under(HEADER.with(0, 'Ref').with(3, 'Van').with(4, 'Way'))),
    ).rejects.toThrow(/No column for student_id.*\n.*No column for bus/);
  });
});

describe("a school system's export", () => {
  it.each([
    [
      'OneRoster',
      'sourcedId,status,enabledUser,role,givenName,familyName,identifier,grades,metadata.bus,metadata.stop',
      '31,active,false,student,Ana,Cruz,X9,3,4,Gate',
    ],
    [
      'School Data Sync',
      'SIS ID,School SIS ID,First Name,Last Name,Username,Student Number,Grade,Status,Bus,Stop',
      '9001,77,Ana,Cruz,acruz,31,3,Active,4,Gate',
    ],
    [
      'PowerSchool',
      'ID,Student_Number,LastFirst,First_Name,Last_Name,Grade_Level,Home_Room,Enroll_Status,Bus_Route,Bus_Stop',
      '9001,31,"Cruz, Ana",Ana,Cruz,3,Mr Low,0,4,Gate',
    ],
    [
      'PowerSchool, by table',
      '[Students]Student_Number,[Students]First_Name,[Students]Last_Name,Students.Grade_Level,[Transportation]BusNumber,Bus_Stop',
      '31,Ana,Cruz,3,4,Gate',
    ],
    [
      'Infinite Campus',
      'student.personID,student.studentNumber,student.lastName,student.firstName,student.grade,transportation.inBus,transportation.inBusStop,transportation.outBus,transportation.outBusStop',
      '9001,31,Cruz,Ana,3,4,Gate,4,Gate',
    ],
    [
      'Infinite Campus, with underscores',
      'student_studentNumber,student_lastName,student_firstName,student_grade,transportation_inBus,transportation_inBusStop,transportation_outBus',
      '31,Cruz,Ana,3,4,Gate,4',
    ],
    [
      'Smart School',
      'Class - Section,Admission No,Student Name,Mobile No,Father Name,Route Title,Vehicle No,Pickup Point,Driver Name',
      '3,31,Ana Cruz,555,Rui Cruz,North,4,Gate,Ravi',
    ],
    [
      'a database, with NULL',
      'ID,First Name,Middle Name,Last Name,Class,Section,Bus,Stop,PM Bus,PM Stop',
      '31,Ana,NULL,Cruz,3,-,4,Gate,NULL,NULL',
    ],
    [
      "a form with a parent's name",
      'First Name,Last Name,Student Name,Student ID,Grade,Bus,Stop',
      'Rui,Cruz,Ana Cruz,31,3,4,Gate',
    ],
    [
      'SIMS',
      'Adno,UPN,Legal Surname,Preferred Surname,Forename,Year,Reg,Mode of travel,Route,Stop',
      '31,A123,Cruz,Cross,Ana,Year 3,3,Dedicated School Bus,4,Gate',
    ],
    [
      'an Indian ERP',
      'S.No.,Roll No,Admission(Num),Name(student),Class_Sec,Father Name,Route No,Route Title,Vehicle_Num,Pickup Point,Drop Point',
      '1,17,31,Ana Cruz,3,Rui Cruz,R9,North,4,Gate,Gate',
    ],
  ])('is read as it stands: %s', async (_, header, row) => {
    const child = { studentId: '31', name: 'Ana Cruz', classSection: '3', stopName: 'Gate' };
    expect(await understand(`${header}\n${row}`)).toMatchObject({
      problems: [],
      children: [{ ...child, bus: '4', pmBus: '4', pmStopName: 'Gate' }],
    });
  });

  it('has its bus named by the route, or by a column headed Transport', async () => {
    const byNumber = await understand('ID,Name,Route Name,Route No\n1,Ana,North,R9');
    expect(byNumber.buses).toMatchObject([{ number: 'R9', routeName: 'North' }]);
    expect(await ridesIn('ID,Name,Transport\n1,Ana,Bus 4')).toEqual(['Ana: 4']);
  });
});

describe("the driver's note", () => {
  const noteUnder = async (heading: string, map?: string[]) =>
    (await understand(withExtra(heading), { map })).children[0]?.driverNote;

  it.each(['Notes', 'Note', 'Medical note', 'Remarks', 'Comments', 'Driver', 'Alert'])(
    'is never guessed to be under %s',
    async (heading) => expect(await noteUnder(heading)).toBe(''),
  );

  it('is read from its own heading, or a chosen one', async () => {
    expect(await noteUnder('Driver Note')).toBe('extra-0');
    expect(await noteUnder('Remarks', ['driver_note=Remarks'])).toBe('extra-0');
  });
});

describe('--map', () => {
  it.each(['5', '#5', 'column 5'])('names a column by its position: %s', async (position) => {
    const file = 'ID,Name,Bus,Stop,Stop\n1,Ana,4,Old,New';
    await expect(understand(file)).rejects.toThrow('--map stop=4, and add --map pm_stop=5');
    expect(await ridesIn(file, { map: [`stop=${position}`] })).toEqual(['Ana: 4 New']);
  });

  it('reads by position a file with unknown headings, or none', async () => {
    const map = ['student_id=1', 'name=2', 'bus=3'];
    const rows = '1;Ana;4\n2;Ben;5';
    for (const file of [rows, `Liste\nKennung;Kind;Linie\n${rows}`]) {
      expect(await ridesIn(file, { map })).toEqual(['Ana: 4', 'Ben: 5']);
    }
  });

  it('settles an ambiguous column', async () => {
    const read = await understand(withExtra('Adm No'), { map: ['student_id=STUDENT ID'] });
    expect(read).toMatchObject({ ...ROSTER, reading: { ignored: ['Adm No'] } });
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
