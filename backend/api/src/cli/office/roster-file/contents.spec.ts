import { describe, expect, it } from 'vitest';
import { ridesIn, understand } from '../../../../test/office/roster-files';

/** Ana, Ben and Cy on bus 4, each with their own cells under the last headings. */
const under = (headings: string, ...cells: string[]) =>
  [
    `ID,Name,Bus,${headings}`,
    ...cells.map((rest, id) => `${id + 1},${['Ana', 'Ben', 'Cy'][id]},4,${rest}`),
  ].join('\n');

describe('a ride in one direction', () => {
  it.each([
    ['AM,PM', 'Y,Y', 'Y,N', 'N,Y'],
    ['Morning,Afternoon', 'x,x', 'x,', ',x'],
    ['Rides AM,Rides PM', '1,1', '1,0', '0,1'],
    ['AM,PM', '✓,✓', '✓,-', '-,✓'],
    ['AM Bus,PM Bus', 'Yes,Yes', 'Yes,No', 'No,Yes'],
    ['AM Transportation,PM Transportation', 'Bus,Bus 4', 'Bus,Car rider', 'Walker,Bus'],
    ['Transport Type', 'Both', 'Pickup', 'Drop'],
    ['Route Type', 'Both', 'To School', 'From School'],
    ['One Way / Two Way', 'Two way', 'Pickup only', 'Drop only'],
    ['Mode', 'Two-way transport', 'One way - Pickup', 'One way - Drop'],
    ['Transport Mode', 'Two-way', 'One-way pickup', 'One-way drop'],
    ['Transport Mode', 'Bus', 'Pickup only', 'Drop only'],
  ])('is read from %s: %s / %s / %s', async (headings, ...cells) => {
    expect(await ridesIn(under(headings, ...cells))).toEqual(['Ana: 4', 'Ben: 4, -', 'Cy: -, 4']);
  });

  it.each(['PM', 'Dismissal', 'Bus Back'])('is under %s', async (heading) => {
    expect(await ridesIn(under(heading, '', 'Bus 5'))).toEqual(['Ana: 4', 'Ben: 4, 5']);
  });

  it.each([
    ['Dismissal', '3:15 PM'],
    ['Dismissal', '2'],
    ['PM', 'Chess club'],
    ['Session', 'AM'],
    ['Transport Type', 'Private'],
    ['Transportation Type', 'A'],
  ])('is not under %s over %s', async (heading, cell) => {
    expect(await ridesIn(under(heading, cell))).toEqual(['Ana: 4']);
  });

  it('is not taken away by a row with no tick at all', async () => {
    expect(await ridesIn(under('Afternoon', 'x', ''))).toEqual(['Ana: 4', 'Ben: 4']);
    expect(await ridesIn(under('AM,PM', 'x,x', ','))).toEqual(['Ana: 4', 'Ben: 4']);
  });

  it('has a dash for the other route', async () => {
    const file = 'ID,Name,Pickup Route,Drop Route\n1,Ana,R1,R1\n2,Ben,R1,-\n3,Cy,-,R1';
    expect(await ridesIn(file)).toEqual(['Ana: R1', 'Ben: R1, -', 'Cy: -, R1']);
  });
});

describe('a column of Y and N', () => {
  it('headed Bus leaves the route to name it', async () => {
    const file = 'ID,Name,Bus,Route\n1,Ana,Y,North\n2,Ben,N,\n3,Cy,y,Hill';
    expect(await ridesIn(file)).toEqual(['Ana: North', 'Cy: Hill']);
  });

  it('is named as the cause where nothing else names the bus', async () => {
    await expect(understand('ID,Name,Bus\n1,Ana,Y\n2,Ben,N')).rejects.toThrow(
      '"Bus" does not say which bus',
    );
  });

  it('stops the import where it contradicts the bus', async () => {
    const { problems } = await understand(under('Transport Required', 'Yes', 'No'));
    expect(problems).toMatchObject([{ line: 3 }]);
  });
});

describe('a child who has left', () => {
  it.each([
    ['student.endDate', '', '10/15/2021'],
    ['End Date', '12/31/2199', '15-OCT-21'],
    [
      'Enrolment status,Leaving date',
      'Single Registration,',
      'Single Registration,15 October 2021',
    ],
    ['Date of leaving', '', '"October 15, 2021"'],
    ['Exit Date', '', '20211015'],
    ['Exit Date', '73000', '44484'],
    ['Date Left', '', '15/10/2021'],
    ['Rider Status', 'Active', 'No longer riding'],
    ['Status', 'Active', 'Disabled'],
    ['Status', 'Active', 'T.C. Issued'],
    ['Status', 'Active', 'Transferred to Oak School'],
  ])('is known by %s: %s / %s', async (headings, ...cells) => {
    expect(await ridesIn(under(headings, ...cells))).toEqual(['Ana: 4']);
  });
});

it('keeps a child who is transferred to another bus', async () => {
  expect(await ridesIn(under('Status', 'Transferred to Bus 4'))).toEqual(['Ana: 4']);
});

it('reads a filled column before a better one that is empty', async () => {
  const { children } = await understand('SIS ID,Student Number,Name,Bus\n13001,,Ana,4');
  expect(children).toMatchObject([{ studentId: '13001' }]);
});

it('does not ask whether children with no ride share the stop above', async () => {
  const file = 'ID,Name,Bus,Stop\n1,Ana,4,Gate\n2,Ben,Walker,\n3,Cy,4,Mill\n4,Di,N,';
  expect(await ridesIn(file)).toEqual(['Ana: 4 Gate', 'Cy: 4 Mill']);
});
