import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { logFault, logOutput } from '../../src/common/log';
import { PASSWORD, signIn } from '../accounts/support';
import { busWithPhone, OFFICE_KEY, SERVER_SECRET } from '../support';
import { send, useWatchedApi } from '../walk/routes';
import { CHILD, rightfulRequest, withWorlds } from '../walk/world';
import { ownApi } from './support';

const { api, routes } = useWatchedApi({ logLevel: 'debug' });

let written: string[];
beforeEach(() => {
  written = [];
  vi.spyOn(logOutput, 'write').mockImplementation((line) => void written.push(line));
});
afterEach(() => vi.restoreAllMocks());

const lines = () => written.map((line) => JSON.parse(line));
const linesOf = (reply: { headers: Record<string, string> }) =>
  lines().filter(({ requestId }) => requestId === reply.headers['x-request-id']);

describe('the log', () => {
  it('holds no secret, token, email, query or name after a call to every route', async () => {
    const hidden = [PASSWORD, OFFICE_KEY, SERVER_SECRET, 'zuleikha', 'asha', '@', '?', 'Bearer'];
    for await (const { route, world } of withWorlds(api, routes)) {
      const codes = [world.qr, world.invitation].map((qr) => JSON.parse(qr).k);
      hidden.push(world.user.token, world.trip.token, ...codes);
      await send(api, rightfulRequest(api, world, route));
    }
    await api.get(`/buses/${CHILD}/board?q=${CHILD}`).set('X-Request-Id', CHILD);
    await api.get(`/${CHILD}`);

    await expect.poll(() => written.length).toBeGreaterThanOrEqual(routes.length + 2);
    const text = written.join('').toLowerCase();
    expect(hidden.filter((secret) => text.includes(secret.toLowerCase()))).toEqual([]);
  });

  it('has a line for a refusal, under the id that the reply carries', async () => {
    const reply = await signIn(api, 'nobody@school.test').expect(401);
    const line = { level: 'info', route: '/api/v1/auth/sign-in', refusal: 'wrong_credentials' };
    await expect.poll(() => linesOf(reply)).toMatchObject([{ ...line, address: '127.0.0.1' }]);
  });

  it('says where a database error came from, without the values that it quotes', async () => {
    const { phone } = await busWithPhone(api, [CHILD]);
    await api.database.pool.query(`
      create function complain() returns trigger language plpgsql as $$
        begin raise 'No room for %', new.name using detail = new.name, hint = new.name; end $$;
      create trigger complain before insert on trip_riders for each row execute function complain()`);
    const reply = await phone.tryStart('to_school').expect(500);
    await api.database.pool.query('drop function complain cascade');

    await expect
      .poll(() => linesOf(reply))
      .toMatchObject([
        { level: 'error', fault: { type: 'DatabaseError', code: 'P0001' } },
        { level: 'warn', status: 500, busId: phone.busId },
      ]);
    expect(written.join('') + reply.text).not.toContain(CHILD);
  });

  it('leaves out a message that imitates a stack, and a thrown value', () => {
    logFault(new Error(`Bad row\n    at ${CHILD}`));
    logFault(CHILD);
    expect(lines()[0].fault.stack[0]).toContain('logs.spec.ts');
    expect(written.join('')).not.toContain(CHILD);
  });

  it('leaves routine successes to the debug level', async () => {
    const usual = await ownApi({ logLevel: 'info' });
    const { phone, ann } = await busWithPhone(usual);
    await phone.start();
    await phone.send(phone.mark(ann));
    await phone.end();
    const steps = () =>
      lines()
        .filter(({ ms }) => ms < 1000)
        .map(({ route }) => route.split('/').at(-1));
    await expect.poll(() => lines().at(-1).route).toMatch(/end$/);
    expect(steps()).not.toContain('actions');
  });
});
