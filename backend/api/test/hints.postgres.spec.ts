import { expect, it, onTestFinished } from 'vitest';
import { busWithPhone, useApi } from './support';
import { announceFrom, eventually, linkIsUp, listenTo } from './support/hints';

const api = useApi();

it('makes clients reconnect after the link between instances broke', async () => {
  const far = await api.anotherInstance();
  onTestFinished(() => far.close());
  await linkIsUp(api, 2);
  const { school, bus, phone } = await busWithPhone(api);
  const before = await listenTo(far, phone.token);
  await api.database.pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'LISTEN%'`);
  await eventually(() => expect(before.socket.connected).toBe(false));
  await linkIsUp(api, 2);
  const { heard } = await listenTo(far, phone.token);
  announceFrom(api, school.id, bus.id);
  await eventually(() => expect(heard).toHaveLength(1));
});
