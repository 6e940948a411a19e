import { listOn } from '@school-transport/rules';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import type { Settings } from '../../src/config/settings';
import { readLines, takeHeader } from '../../src/infra/backup/archive';
import { loadRows } from '../../src/infra/backup/load-rows';
import { backedUpAt, dropSchema, migrateBetween } from '../../src/infra/backup/schema-steps';
import { connectDatabase } from '../../src/infra/database/open';
import { signIn } from '../accounts/support';
import { restoreTo, serve } from '../backup/support';
import { freshSettings, OFFICE_KEY, Phone } from '../support';
import day from './school-day.json';

// Release 0.1.0 wrote this backup, and gave the replies in school-day.json. Never make them again.
const BACKUP = join(import.meta.dirname, 'school-day.backup');

/** The database as that release left it: its schema and its rows, with no later migration run. */
async function leaveAsReleased(settings: Settings, change = 'select') {
  const lines = readLines(BACKUP);
  const { schema } = await takeHeader(lines);
  const database = await connectDatabase(settings);
  await database.transaction(async (tx) => {
    await dropSchema(tx, 0);
    await migrateBetween(tx, 0, schema);
    await loadRows(tx, backedUpAt(schema), lines);
    await tx.runOnce(change);
  });
  await database.close();
}

describe.each([
  ['database', (settings: Settings) => leaveAsReleased(settings)],
  ['backup', (settings: Settings) => restoreTo(settings, BACKUP)],
])("release 0.1.0's %s", (_, lay) => {
  it('opens with its register, running trip, sessions and codes', async () => {
    const settings = await freshSettings({ blank: true });
    await lay(settings);
    const api = await serve(settings);
    const { version, serverTime, rodeInIds, ...board } = day.board;
    api.clock.set(serverTime);

    const { today } = board.school;
    const register = await api
      .get(`/office/schools/MARY/register?from=${today}&to=${today}`, OFFICE_KEY)
      .buffer()
      .parse((reply, done) => {
        reply.toArray().then((parts) => done(null, Buffer.concat(parts).toString()), done);
      });
    const rows = register.body.trim().split('\n');
    expect(rows.map((row: string) => JSON.parse(row))).toMatchObject(day.register);

    const phone = new Phone(api, board.bus.id, day.driver.token);
    phone.tripId = board.trip.id;
    const now = await phone.board();
    expect(now).toMatchObject(board);
    expect(now.rodeInIds.toSorted()).toEqual(rodeInIds.toSorted());
    expect(now.version).toBeGreaterThanOrEqual(version);
    for (const direction of ['to_school', 'from_school'] as const) {
      expect(listOn(now, now.school.today, direction)).toEqual(board.students);
    }
    expect((await phone.send(...day.sent)).results).toEqual(day.results);
    expect(await phone.outcomes(phone.mark(board.students[1]!))).toEqual(['applied']);
    await api.post('/driver/sessions', { qr: day.driver.qr, deviceId: 'new' }).expect(200);

    await api.post('/auth/refresh', { refreshToken: day.refreshToken }).expect(200);
    const { accessToken } = (await signIn(api, day.email, day.password).expect(200)).body;
    const { children } = (
      await api.post('/children/search', { q: 'obrien' }, accessToken).expect(200)
    ).body;
    expect(children).toMatchObject([{ name: 'Seán O’Brien' }]);
    expect((await api.get('/schools?q=st%20marys')).body).toMatchObject([{ code: 'MARY' }]);
  });
});

it.each([
  [23, ['child_not_dropped', 'no_bus_check', 'late_action']],
  [25, []],
])('flags what ended %i hours before the upgrade as %j', async (hours, kinds) => {
  const settings = await freshSettings({ blank: true });
  const then = `now() - interval '${hours} hours'`;
  await leaveAsReleased(
    settings,
    `update trips set ended_at = ${then} where ended_at is not null;
     update actions set received_at = ${then}`,
  );
  const api = await serve(settings);
  api.clock.set(day.board.serverTime);
  const { flags } = (await api.get('/office/schools/MARY/today', OFFICE_KEY).expect(200)).body;
  const raised: string[] = flags.map(({ kind }: { kind: string }) => kind);
  const ofEnding = ['child_not_dropped', 'no_bus_check', 'late_action'];
  expect(ofEnding.filter((kind) => raised.includes(kind))).toEqual(kinds);
});
