import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { onTestFinished } from 'vitest';
import { makeScratch, removeFolder } from '../scripts/lib/scratch';
import { expect, seedSchool, test } from './support';
import { SCHOOL_ZONE } from './support/morning';
import { office } from './support/office';
import type { ServerAddress } from './support/server';
import { signIn } from './support/transporter';
import { TripBoard } from './support/trip-board';

test('a full queue survives a kill and a relaunch with the API unreachable', async ({
  server,
  openPhone,
}) => {
  const school = await seedSchool(server);
  const children = await school.children('7');
  const phone = await openPhone();
  const board = await TripBoard.open(phone, await school.driverCode('7'));
  await board.start('to_school');
  await phone.seeNo('waiting');
  await phone.setOffline(true);
  await board.tap(children.slice(0, 19));
  await board.seeCount('19/20 · 19 waiting');

  await phone.relaunch();
  await board.seeCount('19/20 · 19 waiting');
  await board.tap(children.slice(19));
  await board.seeCount('20/20 · 20 waiting');

  await phone.setOffline(false);
  await board.seeCount('20/20 on board');
  expect((await (await school.drive('7')).board()).marks).toHaveLength(20);
});

const ROSTER = `student_id,name,class,bus,route,capacity,stop,stop_order
K-01,"O'Brien, Siobhán",3C,12A,Harbour Line,30,Fish Market,2
K-02,Nguyễn Văn An,5B,12A,Harbour Line,30,Lighthouse,1
K-03,李明,1A,12A,Harbour Line,30,Lighthouse,1
K-04,Tom Weller,2A,3,Hill Line,30,Summit,1
`;
const [SIOBHAN, AN, MING] = ["O'Brien, Siobhán", 'Nguyễn Văn An', '李明'].map((name) => ({ name }));

/** From an empty server to Bus 12A's code, with the built command and the transporter's calls. */
async function setUpSchool(server: ServerAddress) {
  const folder = await makeScratch('roster');
  onTestFinished(() => removeFolder(folder));
  const file = join(folder, 'roster.csv');
  await writeFile(file, ROSTER);
  const school = ['--name', 'Quayside Primary', '--city', 'Cork', '--timezone', SCHOOL_ZONE];
  await office(server, 'school', 'add', '--code', 'QUAY', ...school);
  await office(server, 'import', file, '--school', 'QUAY');
  const invite = ['transporter', 'invite', 'desk@quayside.test', '--school', 'QUAY', '--json'];
  const { qr } = JSON.parse(await office(server, ...invite));

  const { api } = await signIn(server.url, { qr });
  const { schools } = await api.account.read();
  const bus = (await api.fleet.buses(schools[0]!.id)).find(({ number }) => number === '12A')!;
  return { qr: (await api.fleet.generateCode(bus.id)).qr, roster: () => api.fleet.roster(bus.id) };
}

test('a school’s own roster is imported, both trips are run, and a restart loses nothing', async ({
  ownServer,
  openPhone,
}) => {
  const bus = await setUpSchool(ownServer);
  const phone = await openPhone({ server: ownServer });
  const board = await TripBoard.open(phone, bus.qr);
  await phone.see('Bus 12A');
  expect(await phone.text('Tom Weller').count()).toBe(0);

  await board.start('to_school');
  await board.tap([AN!, MING!, SIOBHAN!]);
  await board.end();
  await board.start('from_school');
  await board.tap([AN!, SIOBHAN!]);
  await board.choose('Drop-off');
  await phone.page.getByRole('dialog').getByText(MING!.name).waitFor();
  await phone.tap('Go to Drop-off');
  await board.tap([AN!, SIOBHAN!]);
  await board.end();
  await phone.seeNo('Keep the app open');

  await ownServer.restart();

  const fresh = await TripBoard.open(await openPhone({ server: ownServer }), bus.qr);
  await fresh.seeCount('2/2 dropped');
  await fresh.phone.see('Both trips are done for today');
  const { date } = (await bus.roster()).bus.trip!;
  const csv = await office(ownServer, 'export', '--school', 'QUAY', '--from', date, '--to', date);
  const rows = parse<Record<string, string>>(csv, { columns: true, bom: true });
  expect(
    rows.map((row) => [row.direction, row.name, !!row.boarded_at, !!row.dropped_at]).sort(),
  ).toEqual(
    [
      ['to_school', AN!.name, true, false],
      ['to_school', MING!.name, true, false],
      ['to_school', SIOBHAN!.name, true, false],
      ['from_school', AN!.name, true, true],
      ['from_school', MING!.name, false, false],
      ['from_school', SIOBHAN!.name, true, true],
    ].sort(),
  );
});
