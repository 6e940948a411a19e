import { API_PREFIX } from '@school-transport/types';
import { expect, seedSchool, test, type Phone } from '../support';
import { accountRows } from './account.rows';
import { fleetRows } from './fleet.rows';
import { planRows } from './plan.rows';
import type { Row } from './row';
import { sessionRows } from './session.rows';
import { tripRows } from './trip.rows';

const ROWS: Row[] = [...sessionRows, ...tripRows, ...accountRows, ...fleetRows, ...planRows];

/** Lets the route's next request reach the server, then cuts the connection. Gives the status. */
async function loseReply(phone: Phone, route: string, act: () => Promise<unknown>) {
  const [method, path] = route.split(' ');
  const address = new RegExp(`${API_PREFIX}${path!.replace(/\{\w+\}/g, '[^/]+')}$`);
  let taken = false;
  let report!: (status: number) => void;
  const lost = new Promise<number>((resolve) => (report = resolve));
  await phone.context.route(address, async (call) => {
    if (taken || call.request().method() !== method) return call.fallback();
    taken = true;
    const reply = await call.fetch();
    await call.abort('connectionreset');
    report(reply.status());
  });
  await act();
  return lost;
}

for (const { route, outcome, ownServer, play } of ROWS) {
  test(`when the reply to ${route} is lost, ${outcome}`, async ({
    server: shared,
    openPhone,
    onTestFinished,
  }) => {
    const own = await ownServer?.();
    onTestFinished(() => own?.server.dispose());
    const server = own?.server ?? shared;
    const [school, phone] = await Promise.all([
      own?.school ?? seedSchool(server),
      openPhone({ server }),
    ]);
    const statuses: number[] = [];
    async function losingReply(act: () => Promise<unknown>) {
      statuses.push(await loseReply(phone, route, act));
    }

    await play({ server, school, phone, losingReply });
    expect(statuses).toEqual([expect.toBeOneOf([200, 204])]);
  });
}

test('every changing call that a phone can make has a row', async ({ server }) => {
  const { paths } = await (await fetch(`${server.url}${API_PREFIX}/openapi.json`)).json();
  const changing = Object.entries<object>(paths)
    .flatMap(([path, calls]) =>
      Object.keys(calls).map((method) => `${method.toUpperCase()} ${path.replace(API_PREFIX, '')}`),
    )
    // The app ends a driver's session by its key, which also works after a revocation.
    .filter((route) => route !== 'DELETE /driver/session')
    .filter((route) => !/^GET | \/office\//.test(route));

  expect(new Set(ROWS.map(({ route }) => route))).toEqual(new Set(changing));
});
