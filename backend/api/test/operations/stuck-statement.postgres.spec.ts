import { expect, it, onTestFinished } from 'vitest';
import { outageOf } from '../../src/infra/database/outages';
import { connectWithDeadlines } from '../../src/infra/database/postgres';
import { useApi } from '../support';

const api = useApi();

it('a stuck statement is ended by PostgreSQL, which frees its locks', async () => {
  const { id } = await api.seed.bus((await api.seed.school()).id, 0);
  const database = connectWithDeadlines(api.settings.databaseUrl!, 1000);
  onTestFinished(() => database.close());

  const stuck = database.holding('bus', id, (tx) => tx.runOnce('select pg_sleep(600)'));

  expect(outageOf(await stuck.catch((error) => error))).toBe('timed_out');
  const lock = 'select from buses where id = $1 for update nowait';
  expect(await api.database.runOnce(lock, [id])).toHaveLength(1);
});
