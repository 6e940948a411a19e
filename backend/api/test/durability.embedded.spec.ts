import fs from 'node:fs';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { readServerUrl } from '../src/config/server-url';
import { tidy } from '../src/infra/database/embedded/upkeep';
import { busWithPhone, TestApi, useApi } from './support';

const api = useApi();
afterEach(() => vi.restoreAllMocks());

describe('the embedded database', () => {
  it('syncs its log to the disk before a mark is acknowledged', async () => {
    const { phone, ann } = await busWithPhone(api);
    await phone.start();
    const synced: number[] = [];
    const { fdatasyncSync } = fs;
    vi.spyOn(fs, 'fdatasyncSync').mockImplementation((fd) => {
      synced.push(fs.fstatSync(fd).ino);
      fdatasyncSync(fd);
    });
    await phone.send(phone.mark(ann));
    const log = `${api.settings.dataDir}/database/pg_wal`;
    const logFiles = fs.readdirSync(log).map((name) => fs.statSync(`${log}/${name}`).ino);
    expect(synced.filter((file) => logFiles.includes(file))).toHaveLength(1);
  });

  it('refuses a second server on its folder, and carries on', async () => {
    await expect(new TestApi().start(api.settings)).rejects.toThrow(
      'Another school-transport is using',
    );
    await api.get('/health').expect(200);
    expect(readServerUrl(api.settings.dataDir)).toBe(api.url);
  });

  it('gathers statistics, reclaims dead rows and shortens its log', async () => {
    const { pool } = api.database;
    await pool.query(
      "create table churn as select n, repeat('x', 500) from generate_series(1, 40000) n",
    );
    await pool.query('delete from churn where n > 100');
    await pool.query('select pg_stat_force_next_flush()');
    await tidy(pool);
    const { rows } = await pool.query(`
      select reltuples, relpages < 20 as shrunk, pg_current_wal_lsn() - redo_lsn < 1e6 as settled
      from pg_class, pg_control_checkpoint() where relname = 'churn'`);
    expect(rows).toEqual([{ reltuples: 100, shrunk: true, settled: true }]);
  });
});
