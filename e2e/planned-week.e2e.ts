import type { Direction } from '@school-transport/types';
import { parse } from 'csv-parse/sync';
import { onTestFinished } from 'vitest';
import { expect, officeOf, rosterRows, seedSchool, test, type Phone } from './support';
import { seeBusList, signIn } from './support/entry';
import { choose, openBus } from './support/fleet';
import { serverWithMovingClock } from './support/moving-clock';
import { office } from './support/office';
import { TripBoard } from './support/trip-board';

const DATES = {
  mon: '2027-03-01',
  tue: '2027-03-02',
  wed: '2027-03-03',
  thu: '2027-03-04',
  fri: '2027-03-05',
};
const [ILL, CLUB, GUEST, NEW, MET, OWN] = [
  'Ida Hale',
  'Cy Club',
  'Pia Pass',
  'Ned Newman',
  'Mia Small',
  'Otto Four',
];

const ROWS = rosterRows([
  { number: '7', students: [CLUB, ILL, MET, NEW, GUEST], stops: 1 },
  { number: '4', students: [OWN], stops: 1 },
]).map((row) => ({
  ...row,
  ...(row.name === NEW && { start_date: DATES.wed }),
  ...(row.name === MET && { met_by: 'Gran Small', medical_note: 'Nut allergy' }),
}));

const named = (...names: string[]) => names.map((name) => ({ name }));
const chip = (phone: Phone, name: string) => phone.page.getByLabel(name, { exact: true }).tap();

/** Starts a trip, and checks that its rows are these children, each saying these words. */
async function startWith(board: TripBoard, direction: Direction, rows: Record<string, string>) {
  await board.start(direction);
  await seeRows(board, rows);
}

async function seeRows(board: TripBoard, rows: Record<string, string>) {
  for (const [name, words] of Object.entries(rows)) {
    await expect
      .poll(() => board.row({ name }).getAttribute('aria-label'), { timeout: 30_000 })
      .toMatch(words || /Not marked|Came by bus today/);
  }
  expect(await board.list.getByLabel(/^Choices for /).count()).toBe(Object.keys(rows).length);
}

async function takeHome(board: TripBoard, ...names: string[]) {
  await board.tap(named(...names));
  await board.choose('Drop-off');
  for (const name of names) {
    await board.tap(named(name));
    if (name === MET) await board.phone.tap('Gran Small');
  }
  await board.seeCount(`${names.length}/${names.length}`);
  await board.end();
}

test(
  'each driver has the right list on each day of a week that is known ahead',
  { timeout: 600_000 },
  async ({ openPhone }) => {
    const clock = await serverWithMovingClock(Date.parse(`${DATES.mon}T07:00Z`));
    const { server } = clock;
    onTestFinished(() => server.dispose());
    const school = await seedSchool(server, { buses: [], timezone: 'UTC' });
    await officeOf(server).importRoster(school.code, { rows: ROWS });
    const options = { server, steerableClock: true };
    const [desk, seven, four] = await Promise.all([
      openPhone(options),
      openPhone(options),
      openPhone(options),
    ]);
    /** Time passes with the apps closed. */
    async function goTo(day: keyof typeof DATES, time: string, phones: Phone[]) {
      const now = Date.parse(`${DATES[day]}T${time}Z`);
      clock.set(now);
      await Promise.all(
        phones.map(async (phone) => {
          await phone.kill();
          await phone.context.clock.setSystemTime(now);
          await phone.relaunch();
        }),
      );
    }
    await goTo('mon', '07:00', [desk, seven, four]);
    const bus7 = await TripBoard.open(seven, await school.driverCode('7'));
    const bus4 = await TripBoard.open(four, await school.driverCode('4'));

    // The transporter hears of an illness and a club, and the office of a pass.
    await signIn(desk, school);
    await openBus(desk, '7');
    await desk.tap(ILL);
    await desk.tap('Add a plan');
    await choose(desk, 'radio', 'Absent');
    await chip(desk, 'Wed 3 Mar');
    await desk.screenshot('plans/new-plan');
    expect(await desk.accessibilityFaults()).toEqual([]);
    await desk.tap('Save plan');
    await desk.see('Absent from Mon 1 Mar until Wed 3 Mar');
    await desk.screenshot('plans/child');
    await desk.tap(/^Back$/);
    await desk.tap(CLUB);
    await desk.tap('Add a plan');
    await choose(desk, 'radio', 'Staying at school');
    await choose(desk, 'radio', 'Every week');
    await chip(desk, 'Tue');
    await desk.tap('Save plan');
    await desk.see('Staying at school on Tuesdays');
    const pass = [
      '--student',
      'S5',
      '--from',
      DATES.thu,
      '--bus',
      '4',
      '--direction',
      'from_school',
    ];
    await office(server, 'plan', 'add', '--school', school.code, ...pass);
    expect(await office(server, 'plan', 'list', '--school', school.code)).toContain(
      'Rides Bus 4 (Oak Lane) on Thu 4 Mar',
    );

    const usual = { [CLUB]: '', [GUEST]: '', [MET]: 'Nut allergy' };
    await goTo('mon', '15:00', [seven]);
    await startWith(bus7, 'from_school', { ...usual, [ILL]: 'Absent' });
    await takeHome(bus7, CLUB, GUEST, MET);
    await seven.setOffline(true);

    await goTo('tue', '07:30', [seven]);
    await startWith(bus7, 'to_school', { ...usual, [ILL]: 'Absent' });
    await bus7.tap(named(CLUB, GUEST, MET));
    await bus7.end();
    await goTo('tue', '15:00', [seven]);
    await startWith(bus7, 'from_school', { ...usual, [ILL]: 'Absent', [CLUB]: 'Staying' });
    await takeHome(bus7, GUEST, MET);
    await seven.setOffline(false);
    await seven.seeNo('Keep the app open');

    await goTo('wed', '15:00', [seven, four]);
    await startWith(bus7, 'from_school', { ...usual, [ILL]: 'Absent', [NEW]: '' });
    await takeHome(bus7, CLUB, GUEST, MET, NEW);
    await startWith(bus4, 'from_school', { [OWN]: '' });
    await takeHome(bus4, OWN);

    await goTo('thu', '15:00', [seven, four]);
    const everyone = { ...usual, [ILL]: '', [NEW]: '' };
    await startWith(bus7, 'from_school', { ...everyone, [GUEST]: 'On Bus 4 today' });
    await takeHome(bus7, CLUB, ILL, MET, NEW);
    await startWith(bus4, 'from_school', { [OWN]: '', [GUEST]: 'today only' });
    await takeHome(bus4, OWN, GUEST);

    // Bus 7 breaks down with Mia aboard, an hour after Bus 4 has ended its trip.
    await goTo('fri', '15:00', [four]);
    await startWith(bus4, 'from_school', { [OWN]: '' });
    await takeHome(bus4, OWN);
    await goTo('fri', '16:00', [desk, seven, four]);
    await startWith(bus7, 'from_school', everyone);
    await bus7.tap(named(MET));
    await bus7.pending.waitFor({ state: 'detached' });
    await seeBusList(desk);
    await desk.page.evaluate('window.taps = 0; addEventListener("click", () => taps++, true)');
    await openBus(desk, '7');
    await desk.tap('Breakdown');
    await choose(desk, 'radio', /^Bus 4/);
    await desk.screenshot('plans/breakdown');
    expect(await desk.accessibilityFaults()).toEqual([]);
    await desk.tap('Move 5 children');
    await desk.see('Moved to Bus 4');
    await desk.screenshot('plans/moved');
    expect(await desk.page.evaluate('taps')).toBe(4);

    const all = Object.keys(everyone);
    const saying = (words: string) => Object.fromEntries(all.map((name) => [name, words]));
    await seeRows(bus7, saying('Moved to Bus 4'));
    await bus7.explain({ name: MET }, 'Moved to another bus');
    await bus7.end();
    await four.see('5 children were moved to this bus');
    await four.tap(/^Resume trip/);
    await four.tap(/^Resume$/);
    await bus4.choose('Boarding');
    await bus4.reach({ name: MET });
    await seeRows(bus4, {
      ...saying('Moved here from Bus 7'),
      [MET]: 'Nut allergy',
      [OWN]: 'Dropped',
    });
    await bus4.tap(named(...all));
    await bus4.choose('Drop-off');
    await bus4.tap(named(CLUB, ILL, NEW, GUEST, MET));
    await four.tap('Gran Small');
    await bus4.seeCount('6/6');
    await bus4.end();

    const today = JSON.parse(await office(server, 'today', '--school', school.code, '--json'));
    expect(today.unaccounted).toEqual([]);
    const csv = await office(
      server,
      'export',
      '--school',
      school.code,
      '--from',
      DATES.tue,
      '--to',
      DATES.tue,
    );
    const home = parse<Record<string, string>>(csv, { columns: true, bom: true }).filter(
      ({ direction }) => direction === 'from_school',
    );
    expect(
      home
        .map(({ name, status, explanation, met_by }) => [name, explanation || status, met_by])
        .sort(),
    ).toEqual([
      [CLUB, 'staying', ''],
      [ILL, 'absent', ''],
      [MET, 'dropped', 'Gran Small'],
      [GUEST, 'dropped', ''],
    ]);
  },
);
