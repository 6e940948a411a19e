import { readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { beforeAll, describe, expect, it } from 'vitest';
import { buses, driverCodes } from '../../src/infra/database/schema';
import { answer, PASSWORD, signIn } from '../accounts/support';
import { freshSettings, OFFICE_KEY, Phone, useApi, type TestApi } from '../support';
import { AWKWARD_NAME, backUp, newFile, restoreTo, serve, useEverything } from './support';

/** Named here, so that the backup cannot excuse itself from another table. */
const NOT_BACKED_UP = ['failure_counts', 'socket_io_attachments'];

const api = useApi();
let world: Awaited<ReturnType<typeof useEverything>>;
let file: string;

beforeAll(async () => {
  world = await useEverything(api);
  await api.seed.students(await api.seed.bus(world.bus.schoolId, 0), 2500);
  await backUp(api.settings, (file = newFile()));
});

/** Read from the catalogue, which the backup does not use. */
async function contents({ database }: TestApi) {
  const tables = await database.runOnce<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public' and tablename <> all($1)`,
    [NOT_BACKED_UP],
  );
  const all: Record<string, Record<string, unknown>[]> = {};
  for (const { name } of tables) {
    all[name] = await database.runOnce(`select * from "${name}" t order by t::text`);
  }
  return all;
}

const columnsOf = ({ database }: TestApi) =>
  database.runOnce<{ table: string; column: string; type: string }>(
    `select table_name as table, column_name as column, udt_name as type
     from information_schema.columns where table_schema = 'public' and table_name <> all($1)`,
    [NOT_BACKED_UP],
  );

const structure = ({ database }: TestApi) =>
  database.runOnce(`
    select indexdef from pg_indexes where schemaname in ('public', 'drizzle')
    union all select conname || pg_get_constraintdef(oid) from pg_constraint where contype = 'f'
    order by 1`);

async function restored() {
  const settings = await freshSettings();
  await restoreTo(settings, file);
  return serve(settings);
}

describe('a backup of a running server', () => {
  it("is the owner's alone, and leaves nothing else behind", () => {
    expect(statSync(file).mode & 0o777).toBe(0o600);
    expect(readdirSync(dirname(file))).toEqual(['night.backup']);
    expect(readdirSync(api.settings.dataDir)).not.toContain('backup-in-progress');
  });

  it('names every table and column that the database has', async () => {
    const headings = gunzipSync(readFileSync(file))
      .toString()
      .match(/^\{"table".*/gm)!;
    const saved = headings
      .map((line) => JSON.parse(line))
      .flatMap(({ table, columns }) => columns.map((column: string) => `${table}.${column}`));
    const stored = (await columnsOf(api)).map(({ table, column }) => `${table}.${column}`);
    expect(saved.sort()).toEqual(stored.sort());
  });

  it('is tested with a value of every type, and there is no sequence to carry over', async () => {
    const rows = await contents(api);
    const columns = await columnsOf(api);
    const filled = columns.filter(({ table, column }) =>
      rows[table]!.some((row) => row[column] !== null),
    );
    const typesOf = (some: typeof columns) => new Set(some.map(({ type }) => type));
    expect(typesOf(filled)).toEqual(typesOf(columns));
    const sequences = `select sequencename as name from pg_sequences where schemaname = 'public'`;
    expect(await api.database.runOnce(sequences)).toEqual([
      { name: 'socket_io_attachments_id_seq' },
    ]);
  });

  it('brings back every table, column, key and index', async () => {
    const copy = await restored();
    const before = await contents(api);
    const lifted = before.buses!.map((bus) => ({ ...bus, version: expect.any(Number) }));
    const alert_rounds = expect.arrayContaining([
      expect.objectContaining({ restored_at: expect.anything() }),
    ]);
    expect(await contents(copy)).toEqual({ ...before, buses: lifted, alert_rounds });
    expect(await structure(copy)).toEqual(await structure(api));
  });

  it('lets phones carry on, with a newer board than any they saw, even after a second restore', async () => {
    const { user, bus, phone } = world;
    let seen = (await phone.board()).version + 100_000;
    for (let restores = 0; restores < 2; restores++) {
      const copy = await restored();
      const samePhone = Object.assign(new Phone(copy, bus.id, phone.token), {
        tripId: phone.tripId,
      });
      expect((await samePhone.board()).version).toBeGreaterThan(seen);
      const reply = await samePhone.send(samePhone.mark(bus.students[0]!));
      expect(reply.results).toMatchObject([{ outcome: 'applied' }]);
      seen = reply.version;

      copy.clock.advance(600_000);
      api.clock.set(copy.clock.now());
      const { challenge } = (await signIn(copy, user.email).expect(200)).body;
      await answer(copy, challenge, user.code()).expect(200);
    }
  });
});

describe('a backup of a stopped server', () => {
  it('replaces the earlier backup, and restores into a database never used', async () => {
    const source = await serve(await freshSettings());
    const night = newFile();
    await source.seed.school();
    await backUp(source.settings, night);
    const school = await source.seed.school();
    await source.close();
    await backUp(source.settings, night);

    const settings = await freshSettings({ blank: true });
    expect(await restoreTo(settings, night)).toMatchObject({ rows: 3 });
    const found = await (await serve(settings)).get('/office/schools', OFFICE_KEY);
    expect(found.body).toContainEqual(expect.objectContaining({ id: school.id }));
  });
});

// The file was made by the first release, from `useEverything`. It must never be made again.
describe('a backup in format 1', () => {
  it('opens, with its passwords, codes and marks', async () => {
    const settings = await freshSettings();
    await restoreTo(settings, join(import.meta.dirname, 'format-1.backup'));
    const old = await serve(settings);
    const { body: people } = await old.get('/office/transporters', OFFICE_KEY);
    const { email } = people.find(({ schools }: { schools: unknown[] }) => schools.length > 0);
    expect((await signIn(old, email, PASSWORD).expect(200)).body).toHaveProperty('challenge');

    const [bus] = await old.database.db.select().from(buses);
    const { qr } = await old.seed.driverCode(bus!.id);
    expect(await old.database.db.$count(driverCodes)).toBe(2);
    const { board } = (await old.post('/driver/sessions', { qr, deviceId: 'new' }).expect(200))
      .body;
    expect(board.students).toContainEqual(expect.objectContaining({ name: AWKWARD_NAME }));
    expect(await old.database.runOnce('select undone from marks order by 1')).toEqual([
      { undone: false },
      { undone: true },
    ]);
  });
});
