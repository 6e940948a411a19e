import { parse } from 'csv-parse/sync';
import { expect, seedSchool, test } from './support';
import { office } from './support/office';
import { TripBoard } from './support/trip-board';

/** The export gives whole seconds, and the phone knows the server's clock only to a reply's age. */
const SLACK_MS = 1500;

test('both trips are run with no API, across relaunches, and the export has every tap’s time', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server, { buses: [{ number: '7', students: 2 }] });
  const [ann, ben] = await school.children('7');
  const phone = await openPhone();
  const board = await TripBoard.open(phone, await school.driverCode('7'));
  await phone.setOffline(true);

  const tapped: Record<string, [from: number, to: number]> = {};
  async function timing(cells: string[], act: () => Promise<void>) {
    const from = Date.now();
    await act();
    for (const cell of cells) tapped[cell] = [from - SLACK_MS, Date.now() + SLACK_MS];
  }
  const mark = (cell: string, child: typeof ann, count: string) =>
    timing([cell], () => board.tap([child!]).then(() => board.seeCount(count)));
  const end = (way: string) =>
    timing([`${way} Ann trip_ended_at`, `${way} Ann bus_checked_at`], () => board.end());

  await timing(['to_school Ann trip_started_at'], () => board.start('to_school'));
  await mark('to_school Ann boarded_at', ann, '1/2 · 2 waiting');
  await phone.relaunch();
  await mark('to_school Ben boarded_at', ben, '2/2 · 3 waiting');
  await end('to_school');
  await phone.see('Keep the app open');

  await phone.relaunch();
  await timing(['from_school Ann trip_started_at'], () => board.start('from_school'));
  await mark('from_school Ann boarded_at', ann, '0/1 · 6 waiting');
  await mark('from_school Ben boarded_at', ben, '0/2 · 7 waiting');
  await board.choose('Drop-off');
  await mark('from_school Ann dropped_at', ann, '1/2 · 8 waiting');
  await mark('from_school Ben dropped_at', ben, '2/2 · 9 waiting');
  await end('from_school');
  await phone.relaunch();
  await phone.see('Keep the app open');
  const attendant = await school.drive('7');
  expect((await attendant.board()).trips).toEqual([]);

  // From here on, no time of arrival can pass for a tap's.
  const lastTap = Math.max(...Object.values(tapped).flat());
  await expect.poll(() => Date.now(), { timeout: 10_000 }).toBeGreaterThan(lastTap + 1000);
  await phone.setOffline(false);
  await phone.seeNo('Keep the app open');

  const { today, utcOffsetMinutes } = (await attendant.board()).school;
  const csv = await office(
    server,
    'export',
    '--school',
    school.code,
    '--from',
    today,
    '--to',
    today,
  );
  const rows = parse<Record<string, string>>(csv, { columns: true, bom: true });
  expect(rows.map(({ status }) => status).sort()).toEqual([
    'boarded',
    'boarded',
    'dropped',
    'dropped',
  ]);
  for (const [cell, [from, to]] of Object.entries(tapped)) {
    const [way, child, column] = cell.split(' ');
    const { name } = (child === 'Ann' ? ann : ben)!;
    const written = rows.find((row) => row.direction === way && row.name === name)![column!]!;
    const at = Date.parse(`${written.replace(' ', 'T')}Z`) - utcOffsetMinutes * 60_000;
    expect(at, cell).toBeGreaterThanOrEqual(from);
    expect(at, cell).toBeLessThanOrEqual(to);
  }
});
