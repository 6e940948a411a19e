import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { logOutput } from '../../src/common/log';
import { refusal } from '../accounts/support';
import { busWithPhone, type TestApi } from '../support';
import { ownApi } from './support';

/** The causes in the log, from now on. */
function watchCauses() {
  const written = vi.spyOn(logOutput, 'write').mockReturnValue();
  onTestFinished(() => written.mockRestore());
  return () => written.mock.calls.map(([line]) => JSON.parse(line).cause);
}

async function restartWith(api: TestApi, ...settings: string[]) {
  const name = new URL(api.settings.databaseUrl!).pathname.slice(1);
  for (const setting of settings)
    await api.database.runOnce(`alter database ${name} set ${setting}`);
  await api.restart();
}

const FILL_DISK = `
  create or replace function no_room() returns trigger language plpgsql as $$
    begin raise 'could not extend file' using errcode = 'disk_full'; end $$;
  create trigger no_room before insert on marks for each row execute function no_room()`;
const FREE_DISK = 'drop trigger no_room on marks';

describe('the health check', () => {
  it('fails while marks meet a full disk, until one is stored or none has come for a while', async () => {
    const api = await ownApi({ logLevel: 'warn' });
    const { phone, ann, ben } = await busWithPhone(api);
    await phone.start();
    const causes = watchCauses();
    const failToMark = async (child: typeof ann) => {
      await api.database.runOnce(FILL_DISK);
      await phone.onTrip('actions', { actions: [phone.mark(child)] }).expect(503);
      await api.get('/health').expect(503);
      await api.database.runOnce(FREE_DISK);
    };

    await failToMark(ann);
    await expect.poll(causes).toEqual(['disk_full', 'disk_full']);
    await phone.send(phone.mark(ann));
    await api.get('/health').expect(200);

    await failToMark(ben);
    api.clock.advance(30_000);
    await api.get('/health').expect(200);
  });

  it('fails on a database that has become read-only, which still shows a board', async () => {
    const api = await ownApi({ logLevel: 'warn' });
    const { phone } = await busWithPhone(api);
    api.clock.advance(60_000);
    const causes = watchCauses();
    const { pool } = api.database;
    const clients = await Promise.all(
      Array.from({ length: pool.options.max }, () => pool.connect()),
    );
    for (const client of clients) await client.query('set default_transaction_read_only = on');
    for (const client of clients) client.release();
    await api.get('/health').expect(503);
    await expect.poll(causes).toEqual(['read_only']);
    expect((await phone.board()).students).not.toEqual([]);
  });
});

describe('a database with no school', () => {
  it('ends no session, until it has one', async () => {
    const { phone, bus } = await busWithPhone(await ownApi());
    const empty = await ownApi();
    const calls = () => [
      empty.get(`/buses/${bus.id}/board`, phone.token),
      empty.get('/account', 'an.access.token'),
      empty.post('/auth/refresh', { refreshToken: 'a refresh token' }),
    ];
    for (const reply of await Promise.all(calls())) refusal('unavailable')(reply);
    await empty.get('/account').expect(401);
    await empty.get('/office/schools', 'a-wrong-key').expect(401);
    await empty.get('/health').expect(200);

    await empty.seed.school();
    for (const reply of await Promise.all(calls())) refusal('no_session')(reply);
  });
});

describe('a database with defaults of its own', () => {
  it('changes no date or time, and cannot acknowledge a mark before it is on disk', async () => {
    const api = await ownApi();
    api.clock.set(Date.parse('2027-01-06T02:00:00Z'));
    await restartWith(
      api,
      "datestyle = 'SQL, DMY'",
      "timezone = 'Asia/Kolkata'",
      'synchronous_commit = off',
      "default_transaction_isolation = 'serializable'",
    );
    const { phone, bus, school } = await busWithPhone(api);
    const { token } = await api.seed.transporter([school.id]);
    await phone.start();
    const { trip } = await phone.end();
    expect(trip).toMatchObject({ date: '2027-01-06', startedAt: '2027-01-06T02:00:00.000Z' });
    const { body } = await api.post(`/buses/${bus.id}/driver-code/regenerate`, {}, token);
    const stored = await api.get(`/buses/${bus.id}/driver-code`, token);
    expect([body.issuedAt, stored.body.issuedAt]).toEqual([trip!.startedAt, trip!.startedAt]);
    expect(
      await api.database.runOnce(
        `select date '2027-01-06' as day, current_setting('synchronous_commit') as sync, current_setting('transaction_isolation') as isolation`,
      ),
    ).toEqual([{ day: '2027-01-06', sync: 'on', isolation: 'read committed' }]);
  });
});
