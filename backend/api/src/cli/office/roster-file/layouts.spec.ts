import { describe, expect, it } from 'vitest';
import { ridesIn, understand } from '../../../../test/office/roster-files';

const lines = (...rows: string[]) => rows.join('\n');

describe('a different ride home', () => {
  const rows = ['1,Ana,4,Gate,,', '2,Ben,4,Gate,5,Club', '3,Cy,4,Gate,none,', '4,Di,,,5,Club'];

  it.each([
    'Bus,Stop,PM Bus,PM Stop',
    'Bus No,Pickup Point,Drop Bus No,Drop Point',
    'Route,Stop,Afternoon Route,Drop-off Location',
    'bus,stop,Bus (PM),Stop (PM)',
    'Bus,Stop,Return Bus,Stop',
    'Bus,Stop,Bus home (if different),PM stop if different',
  ])('is the same bus when empty, under %s', async (header) => {
    expect(await ridesIn(lines(`ID,Name,${header}`, ...rows))).toEqual([
      'Ana: 4 Gate',
      'Ben: 4 Gate, 5 Club',
      'Cy: 4 Gate, -',
      'Di: -, 5 Club',
    ]);
  });

  it.each([
    ['AM Bus,AM Stop,PM Bus,PM Stop'],
    ['In Bus,In Bus Stop,Out Bus,Out Bus Stop'],
    ['AM Route #,Pick up Address,PM Route #,Drop off Address'],
    ['Bus to school,Stop,Bus home,Stop'],
    ['A.M. Travel route,Stop,P.M. Travel route,Stop'],
    ['A.M. Travel route,Stop,P.M. Travel route,Stop', 'bus=3', 'stop=4'],
  ])('is no ride when empty, under %s', async (header, ...map) => {
    const rides = await ridesIn(lines(`ID,Name,${header}`, ...rows), { map });
    expect(rides.slice(0, 2)).toEqual(['Ana: 4 Gate, -', 'Ben: 4 Gate, 5 Club']);
  });

  it('is the same bus when a column for the morning is the only one', async () => {
    expect(await ridesIn('ID,Name,Pickup Bus\n1,Ana,4')).toEqual(['Ana: 4']);
  });

  it('can be said to be the same', async () => {
    const file = lines(
      'ID,Name,AM Bus,Stop,PM Bus,PM Stop',
      '1,Ana,5,Mill,6,Club',
      '2,Ben,4,Gate,Same,same',
    );
    expect(await ridesIn(file)).toEqual(['Ana: 5 Mill, 6 Club', 'Ben: 4 Gate']);
  });

  it.each([
    ['Daycare', '4 Gate, 4 Daycare'],
    ['After School Club', '4 Gate, 4 After School Club'],
    ["Parent's home", "4 Gate, 4 Parent's home"],
    ['Parent pickup', '4 Gate, -'],
    ['N', '4 Gate, -'],
    ['Yes', '4 Gate'],
    ['School', '4 Gate'],
    ['3:30 PM', '4 Gate'],
  ])('is read from a drop of %s as %s', async (drop, rides) => {
    expect(await ridesIn(`ID,Name,Bus,Stop,Drop\n1,Ana,4,Gate,${drop}`)).toEqual([`Ana: ${rides}`]);
  });

  it('is not ignored when only its route is given', async () => {
    const file = 'ID,Name,Bus,PM Route\n1,Ana,4,5';
    await expect(understand(file)).rejects.toThrow('--map pm_bus=4');
    expect(await ridesIn(file, { map: ['pm_bus=4'] })).toEqual(['Ana: 4, 5']);
    expect(await ridesIn(file, { map: ['pm_route='] })).toEqual(['Ana: 4']);
  });

  it.each([
    ['AMPM', 'AM', 'PM'],
    ['FromTo', 'To School', 'From School'],
    ['Trip Type', 'Pickup', 'Drop'],
  ])('can have a row of its own, under %s', async (heading, am, pm) => {
    const file = lines(
      `ID,Name,${heading},Bus,Route,Stop`,
      `1,Ana,${pm},4,Out,Club`,
      `2,Ben,${am},4,In,Gate`,
      `1,Ana,${am},4,In,Gate`,
      `3,Cy,${am},Walker,,`,
      `3,Cy,${pm},5,,Mill`,
      '4,Di,Both,5,,Mill',
    );
    expect(await ridesIn(file)).toEqual([
      'Ana: 4 Gate, 4 Club',
      'Ben: 4 Gate, -',
      'Cy: -, 5 Mill',
      'Di: 5 Mill',
    ]);
    expect((await understand(file)).skipped).toEqual([]);
  });

  it.each(['1,Ana,AM,5', '1,Ben,PM,4', '1,Ana,,4'])(
    'does not excuse %s beside a morning row',
    async (row) => {
      const { problems } = await understand(lines('ID,Name,Direction,Bus', '1,Ana,AM,4', row));
      expect(problems).toMatchObject([{ line: 3, column: 'student_id' }]);
    },
  );

  it('is none for a child who is said to walk home', async () => {
    const file = 'ID,Name,Bus,WALKS_TO_SCHOOL,WALKS_HOME_FROM_SCHOOL\n1,Ana,4,N,Y\n2,Ben,4,Y,N';
    expect(await ridesIn(file)).toEqual(['Ana: 4, -', 'Ben: -, 4']);
  });

  it("orders its stops by its own times, or else by the morning's order", async () => {
    const orders = async (...homeward: string[]) => {
      const rows = ['1,Ana,4,Gate', '2,Ben,4,Mill', '3,Cy,4,Mill'].map(
        (row, at) => `${row},${homeward[at]}`,
      );
      const { children } = await understand(lines('ID,Name,Bus,Stop,PM Stop,PM Time', ...rows));
      return children.map(({ pmStopOrder }) => pmStopOrder);
    };
    expect(await orders('Club,', 'Gate,', ',')).toEqual([3, 1, 2]);
    expect(await orders('Club,3:40', 'Gate,1:05', ',12:50')).toEqual([3, 2, 1]);
  });

  it('fills a bus by its fuller direction', async () => {
    const file = 'ID,Name,AM Bus,PM Bus,Seats\n1,Ana,4,,1\n2,Ben,,4,1';
    expect((await understand(file)).warnings.join()).not.toContain('capacity');
  });
});

describe('a bus written only above its children', () => {
  const header = 'Bus,Stop,ID,Name';
  const filled = ['Ana: 4 Gate', 'Ben: 4 Gate', 'Cy: 5 Mill', 'Di: 5 Mill'];

  it.each([
    ['on its first row', 'bus,stop', ['4,Gate,1,Ana', ',,2,Ben', '5,Mill,3,Cy', ',,4,Di']],
    ['beside every stop', 'bus', ['4,Gate,1,Ana', ',Gate,2,Ben', '5,Mill,3,Cy', ',Mill,4,Di']],
    ['for just one bus', 'bus', ['4,Gate,1,Ana', '4,Gate,2,Ben', '5,Mill,3,Cy', ',Mill,4,Di']],
    [
      'on a row of its own',
      'bus',
      ['Bus 4,,,', ',Gate,1,Ana', ',Gate,2,Ben', 'Bus 5,,,', ',Mill,3,Cy', ',Mill,4,Di'],
    ],
    ['as its stop is', 'stop', ['4,Gate,1,Ana', '4,,2,Ben', '5,Mill,3,Cy', '5,,4,Di']],
  ])('stops the import, with advice that works: %s', async (_, fillDown, rows) => {
    const file = lines(header, ...rows);
    await expect(understand(file)).rejects.toThrow(`add --fill-down ${fillDown}.`);
    expect(await ridesIn(file, { fillDown })).toEqual(filled);
    expect(await ridesIn(file, { fillDown: 'none' })).not.toEqual(filled);
  });

  it.each([
    ['among riders', ['4,Gate,1,Ana', '4,Gate,2,Ben', ',Gate,3,Cy', '4,Mill,4,Di']],
    ['at the end', ['4,Gate,1,Ana', '4,Gate,2,Ben', ',,3,Cy', ',,4,Di', ',,5,Ed']],
    ['in a list by name', ['4,A,1,Ana', ',,2,Ben', '5,B,3,Cy', ',,4,Di', ',,5,Ed', '4,A,6,Flo']],
  ])('is not suspected of children with no bus %s', async (_, rows) => {
    const { children } = await understand(lines(header, ...rows));
    expect(children).toHaveLength(rows.filter((row) => !row.startsWith(',')).length);
  });

  it.each(['-do-', 'do', 'Ditto', '""""', "''", '〃', '",,"', 'same as above'])(
    'is repeated by the ditto mark %s',
    async (mark) => {
      const rows = ['4,Gate,1,Ana', `${mark},${mark},2,Ben`, '5,Mill,3,Cy', `${mark},${mark},4,Di`];
      expect(await ridesIn(lines(header, ...rows))).toEqual(filled);
    },
  );

  it('is not repeated from nothing, and Do stays a name', async () => {
    const file = 'ID,First Name,Surname,Bus\n1,Ana,Cruz,\n2,Minh,Do,-do-';
    expect(await understand(file)).toMatchObject({
      rows: [{}, { name: 'Minh Do' }],
      problems: [{ line: 3, column: 'bus' }],
    });
  });
});

describe('a child who has left', () => {
  const under = (heading: string, current: string, left: string) =>
    `ID,Name,Bus,${heading}\n1,Ana,4,${current}\n2,Ben,4,${left}`;

  it.each([
    ['Active/Inactive', 'A', 'I'],
    ['Status', 'Paid', 'Withdrawn'],
    ['status', '', 'tobedeleted'],
    ['Status', 'Active', 'Left on 3 May'],
    ['Student Status,Transport Status', 'Active,Active', 'Active,Inactive'],
    ['Active', 'Y', 'N'],
    ['Is Active', '1', '0'],
    ['Inactive', 'FALSE', 'TRUE'],
    ['Enroll_Status', '0', '2'],
    ['Exit Date', '06/30/2099', '10/15/2021'],
    ['Date of Leaving', '01/01/1900', '3-Mar-2021'],
    ['ExitDate', '0/0/0', '2021-03-04'],
    ['Status,Exit Date', 'Active,2021-03-04', 'Left,'],
  ])('is skipped, under %s', async (heading, current, left) => {
    const read = await understand(under(heading, current, left));
    expect(read).toMatchObject({
      children: [{ name: 'Ana' }],
      skipped: [{ name: 'Ben', reason: 'inactive' }],
    });
    expect(read.rows.map(({ status }) => status)).toEqual([undefined, 'inactive']);
  });

  it('is not guessed from a code', async () => {
    const file = under('Status', '1', '0');
    await expect(understand(file)).rejects.toThrow('--map active=4');
    expect(await ridesIn(file, { map: ['active=4'] })).toEqual(['Ana: 4']);
    expect(await ridesIn(file, { map: ['enroll_status=4'] })).toEqual(['Ben: 4']);
    expect(await ridesIn(file, { map: ['status='] })).toHaveLength(2);
  });

  it('is not guessed from a way of travel that contradicts the bus', async () => {
    const file = `${under('Mode of travel', 'Bus', 'Walk')}\n3,Cy,,Car`;
    expect(await understand(file)).toMatchObject({
      problems: [{ line: 3, message: expect.stringContaining('--map mode=') }],
      skipped: [{ name: 'Cy', reason: 'not_riding' }],
    });
    expect(await ridesIn(file, { map: ['mode='] })).toHaveLength(2);
  });
});

it('loses no list above a header with more columns', async () => {
  const file = 'ID,Name,Bus\n1,Ana,4\nID,Name,Bus,Stop,Class\n2,Ben,5,Gate,3';
  expect((await understand(file)).problems).toMatchObject([{ line: 3 }, { line: 4 }]);
});
