import { API_PREFIX } from '@school-transport/types';
import { expect, seedSchool, test, type Phone } from '../support';
import type { Row } from './row';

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

/** Makes a test of each row. Each table has a file of its own, so that they run side by side. */
export function testRows(rows: Row[]): void {
  for (const { route, outcome, ownServer, play } of rows) {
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
}
