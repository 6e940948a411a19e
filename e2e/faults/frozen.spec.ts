import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { rosterRows } from '../support/roster';
import { officeOf } from '../support/school';
import { BUSES, startMarking } from './support/load';
import { hasPostgres, ownPostgres, ownServer } from './support/servers';

const WAITING = `
  select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;

it.runIf(hasPostgres)(
  'an instance frozen in an import delays one school, and not for ever',
  async () => {
    const url = (await ownPostgres()).url();
    const [healthy, frozen] = await Promise.all([ownServer(url), ownServer(url)]);
    const [imported, other] = await Promise.all([startMarking(healthy), startMarking(healthy)]);
    const rival = new pg.Client(url);
    await rival.connect();
    onTestFinished(() => rival.end());
    const waitingForRival = async () => (await rival.query(WAITING)).rowCount;

    // The import locks its buses and then waits for these children, which is where it is frozen.
    await rival.query('begin; select from students for no key update');
    const rows = rosterRows(BUSES).map((row) => ({ ...row, class: 'Moved up' }));
    const importing = officeOf(frozen).importRoster(imported.school.code, { rows });
    importing.catch(() => undefined);
    await expect.poll(waitingForRival).toBe(1);
    process.kill(frozen.pid!, 'SIGSTOP');
    try {
      await rival.query('rollback');
      await other.progress();
      expect((await fetch(`${healthy.url}/api/v1/health`)).status).toBe(200);
      await other.finish();
      expect(other.retried()).toEqual([]);

      await imported.progress();
      expect(new Set(imported.retried())).toEqual(new Set([503]));
    } finally {
      process.kill(frozen.pid!, 'SIGCONT');
    }
    await expect(importing).rejects.toThrow();
    await imported.finish();
    await officeOf(frozen).importRoster(imported.school.code, { rows });
  },
);
