import { listenForHints } from '@school-transport/api-client';
import { createFakeApi } from '@school-transport/fake-api';
import { API_PREFIX } from '@school-transport/types';
import { expect, it, onTestFinished, vi } from 'vitest';
import { useApi } from '../support';
import { realBackend } from './backends';
import { expectRefusal, World } from './world';

const api = useApi();
const world = new World(realBackend(api));
const eventually = (check: () => void) => vi.waitFor(check, 30_000);

it('the fake has every route of the server’s but the office’s', async () => {
  const { body } = await api.get('/openapi.json').expect(200);
  const routes = Object.entries<object>(body.paths)
    .map(([path, operations]) => [path.replace(API_PREFIX, ''), operations] as const)
    .filter(([url]) => !/^\/(office|openapi)/.test(url))
    .flatMap(([url, operations]) => Object.keys(operations).map((method) => ({ method, url })));
  expect(routes).toContainEqual({ method: 'get', url: '/health' });

  const { adapter } = createFakeApi();
  const replies = await Promise.all(routes.map((route) => adapter({ ...route, headers: {} })));
  expect(replies.filter(({ status }) => status === 404).map(({ config }) => config)).toEqual([]);
});

it('the client’s socket hears the server’s hints, and of a revocation', async () => {
  const { school, bus, token, line } = await world.depot();
  const listener = { baseUrl: api.url, token: () => token, onHint: vi.fn(), onGap: vi.fn() };
  onTestFinished(listenForHints(listener));
  await eventually(() => expect(listener.onGap).toHaveBeenCalled());

  await line.startTrip('to_school');
  const hint = { schoolId: school.id, busIds: [bus.id] };
  await eventually(() => expect(listener.onHint).toHaveBeenCalledWith(hint));

  listener.onGap.mockClear();
  await (await world.transporter(school)).api.fleet.regenerateCode(bus.id);
  await eventually(() => expect(listener.onGap).toHaveBeenCalled());
  await expectRefusal(line.board(), 'access_revoked');
});
