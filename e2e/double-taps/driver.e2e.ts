import { HOUR_MS } from '@school-transport/rules';
import { expect, seedSchool, test } from '../support';
import { fill } from '../support/fleet';
import { centreOf } from '../support/finger';
import { TripBoard } from '../support/trip-board';
import { walk, WALKER } from './walk';

test('a driver’s double tap is one tap, through a school day', async ({ server, openPhone }) => {
  const school = await seedSchool(server);
  const [children, attendant] = [await school.children('7'), await school.drive('7')];
  const phone = await openPhone(WALKER);
  const board = new TripBoard(phone);
  await phone.showCamera(await school.driverCode('7'));
  const write = () => fill(phone, { 'Your message': 'The list is in the wrong order.' });
  const mark = (from: number, to: number) => () => board.tap(children.slice(from, to));

  await walk(phone, [
    [/^Driver/, 'No trip running'],
    ['Menu', 'Exit driver mode'],
    ['Feedback', 'Your message'],
    ['Back', 'Discard this message?', write],
    ['Keep writing', 'Your message'],
    ['Send', 'No trip running'],

    ['Start trip', 'End trip'],
    ['Menu', 'Cancel trip'],
    ['Cancel trip', 'Cancel this trip?'],
    ['Keep trip', 'End trip'],
    ['End trip', 'End this trip?'],
    ['Cancel trip', 'Cancel this trip?'],
    ['Cancel trip', 'No trip running'],

    [
      'Yes, from school',
      'End trip',
      () => board.choose('From school').then(() => phone.tap('Start trip')),
    ],
    ['Menu', 'Wrong direction?'],
    ['Wrong direction?', 'stay on the bus'],
    ['Keep this direction', 'End trip'],
    ['End trip', 'End this trip?'],
    ['Wrong direction?', 'stay on the bus'],
    ['Change to “To school”', 'on board'],
    ['Menu', 'Need help'],
    ['Need help', 'raises an alarm'],
    ['Tell the school', 'make a phone call too'],
    ['Close', 'End trip'],
    ['Search by name', 'Done', mark(0, 2)],
    ['Done', 'End trip'],
    ['End trip', 'End this trip?'],
    ['Close', 'End trip'],
    ['Menu', 'Add a guest'],
    ['Add a guest', 'for this trip only'],
    ['Add and board', '3/21', () => fill(phone, { 'Guest’s name': 'Ida Guest' })],
    ['Menu', 'Your name'],
    [/^Your name/, 'until you exit'],
    ['Save', 'End trip'],
    ['End trip', 'End this trip?'],
    [new RegExp(`^${children[2]!.name}`), 'On another bus'],
    ['Absent', 'Not marked (17)'],
    ['Add your name (optional)', 'until you exit'],
    ['Save', 'Driver: Sam', () => fill(phone, { Name: 'Sam' })],
    ['Not yet', 'End trip'],
    ['End trip', 'End this trip?'],
    ['Confirm and end', 'Trip ended at'],
    ['Resume trip', 'Resume this trip?'],
    ['Leave it ended', 'Trip ended at'],
    ['Resume trip', 'Resume this trip?'],
    ['Resume', 'End trip'],
    ['End trip', 'End this trip?'],
    ['Confirm and end', 'Trip ended at'],
    ['Check bus', 'Check the bus'],
    ['Record the check', 'Bus checked empty', () => tick('the bus is empty')],

    ['Start trip', 'Take children home now?', () => board.choose('From school')],
    ['Go back', 'Trip ended at'],
    ['Start trip', 'Take children home now?'],
    ['Yes, from school', 'End trip'],
    ['Hide marked children', 'End trip', () => tick('Remaining').then(mark(0, 1))],
    ['Menu', 'Exit driver mode'],
    [/^Exit driver mode/, 'Exit driver mode?'],
    ['Exit now', 'Know who is on every bus.'],
  ]);

  function tick(name: string) {
    return phone.page.getByRole('checkbox', { name }).tap();
  }
  const { trip, marks } = await attendant.board();
  expect(trip).toMatchObject({ direction: 'from_school', state: 'in_progress' });
  expect(marks).toMatchObject([{ studentId: children[0]!.id, kind: 'boarded' }]);
});

test('so it is in the sheets of a day that goes wrong', async ({ server, openPhone }) => {
  const school = await seedSchool(server);
  const [children, attendant] = [await school.children('7'), await school.drive('7')];
  await attendant.start('to_school');
  await attendant.mark(children.slice(0, 2));
  await attendant.end();
  await attendant.start('from_school');
  const phone = await openPhone(WALKER);
  const board = await TripBoard.open(phone, await school.driverCode('7'));

  async function markOffline() {
    await board.choose('Boarding');
    await phone.setOffline(true);
    await board.tap([children[0]!]);
    await phone.see('1 waiting');
  }
  async function comeBackHoursLater() {
    await phone.kill();
    await phone.context.clock.setSystemTime(Date.now() + 4 * HOUR_MS);
    await phone.relaunch();
  }

  await walk(phone, [
    [() => phone.page.getByRole('radio', { name: 'Drop-off' }), 'Keep boarding'],
    ['Keep boarding', 'End trip'],
    ['Go to Drop-off', 'End trip', () => board.choose('Drop-off')],
    ['More choices', 'Staying at school', () => board.tap([children[1]!])],
    ['Close', 'End trip'],
    ['Menu', 'Exit driver mode', markOffline],
    [/^Exit driver mode/, 'Exit driver mode?'],
    ['Stay', 'End trip'],
    ['End the trip', 'End this trip?', comeBackHoursLater],
    ['Close', 'Still driving'],
    [/^Show details/, 'Send now'],
    ['Send now', 'Try again'],
    ['Still driving', 'End trip', () => phone.page.keyboard.press('Escape')],
    ['Menu', 'Exit driver mode'],
    [/^Exit driver mode/, 'Exit driver mode?'],
    ['Exit now', 'Know who is on every bus.'],
  ]);
});

test('and at the stops on the way home', async ({ server, openPhone }) => {
  const students = ['Ada', 'Ben', 'Cleo', 'Dev'];
  const columns = { Cleo: { met_by: 'Gran' } };
  const school = await seedSchool(server, {
    buses: [{ number: '7', students, stops: 2, columns }],
  });
  const attendant = await school.drive('7');
  const { students: children } = await attendant.start('from_school');
  await attendant.mark(children);
  await attendant.mark([children[0]!], 'dropped');
  const phone = await openPhone(WALKER);
  const board = await TripBoard.open(phone, await school.driverCode('7'));

  await walk(phone, [
    ['Gran', 'Past their stop', () => board.tap([children[2]!])],
    ['Show who is past their stop', 'Look for each child'],
    ['They get off later', 'End trip'],
  ]);
  const { marks } = await attendant.board();
  expect(marks.filter(({ kind }) => kind === 'dropped')).toHaveLength(2);
});

test('and when the phone asks which day it is', async ({ server, openPhone }) => {
  const school = await seedSchool(server);
  const phone = await openPhone(WALKER);
  await TripBoard.open(phone, await school.driverCode('7'));
  await phone.setOffline(true);
  await phone.relaunch();

  await walk(phone, [
    [/^Is today not/, 'Which day is it today?'],
    [
      'Use this day',
      'Start trip',
      () => phone.page.getByRole('dialog').getByRole('radio').last().tap(),
    ],
  ]);
});

test('different children, tapped with no gap at all, are each marked', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const children = (await school.children('7')).slice(0, 3);
  const phone = await openPhone();
  const board = await TripBoard.open(phone, await school.driverCode('7'));
  await board.start('to_school');

  for (const { x, y } of await Promise.all(children.map((child) => centreOf(board.row(child))))) {
    await phone.page.touchscreen.tap(x, y);
  }
  await board.seeCount('3/20 on board');
});
