import { API_PREFIX } from '@school-transport/types';
import { describe, expect, it } from 'vitest';
import { runTrip } from '../fleet/support';
import { OFFICE_KEY } from '../support';
import { OUTSIDERS, type Outsider } from './outsiders';
import { databaseDigest, send, useWatchedApi, type Route } from './routes';
import { CHILD, makeWorld, rightfulRequest, samples, withWorlds } from './world';

const { api, routes } = useWatchedApi();

const closedRoutes = () => routes.filter(({ endpoint }) => endpoint?.access !== 'anyone');

const officeRoutes = () => routes.filter(({ endpoint }) => endpoint?.access === 'office');

const FOR_ANY_STAFF = ['GET /office/schools', 'GET /office/staff/me', 'GET /office/status'];
const FOR_STAFF_OF_ALL_SCHOOLS = ['POST /office/schools'];

/** The status that must refuse them, or null where the route deals only with what is theirs. */
function refusalFor({ role }: Outsider, { name, path, endpoint }: Route): number | null {
  if (!role) return 401;
  if (endpoint?.access === 'account') return role === 'driver' ? 403 : null;
  if (role === 'staff') return FOR_ANY_STAFF.includes(name) ? null : 403;
  // A transporter's feedback names the school in its body.
  if (endpoint?.access === 'either') return role === 'transporter' ? 403 : null;
  return endpoint?.access !== role || path.includes(':') ? 403 : null;
}

describe('every route', () => {
  it('declares its access, and is in the OpenAPI document with it', async () => {
    const listed = Object.entries(samples(api, await makeWorld(api)));
    const expected = Object.fromEntries(listed.map(([name, [access]]) => [name, access]));
    const { paths } = (await api.get('/openapi.json').expect(200)).body;
    const documented = Object.keys(paths).flatMap((url) =>
      Object.keys(paths[url]).map((method) => {
        const path = url.replace(API_PREFIX, '').replace(/\{(\w+)}/g, ':$1');
        return [`${method.toUpperCase()} ${path}`, paths[url][method]['x-access']];
      }),
    );
    const registered = routes.map(({ name, endpoint }) => [name, endpoint?.access ?? 'undeclared']);

    expect(Object.fromEntries(registered)).toEqual(expected);
    expect(Object.fromEntries(documented)).toEqual(expected);
  });

  it('admits the caller it is meant for', async () => {
    for await (const { route, world } of withWorlds(api, routes)) {
      const { status, text } = await send(api, rightfulRequest(api, world, route));

      expect.soft(status, `${route.name}: ${text}`).toBeOneOf([200, 204, 401, 409]);
      if (route.endpoint?.access !== 'anyone') expect.soft(status, route.name).not.toBe(401);
    }
  });

  it("of the office admits the school's staff, and logs what they change, with no child's name", async () => {
    for await (const { route, world } of withWorlds(api, officeRoutes())) {
      const forAll = FOR_STAFF_OF_ALL_SCHOOLS.includes(route.name);
      const { token, email } = await api.seed.staff(forAll ? 'all' : [world.school.id]);
      const { status, text } = await send(api, { ...rightfulRequest(api, world, route), token });
      const log = await api.get('/office/log', OFFICE_KEY).expect(200);

      expect.soft(status, `${route.name}: ${text}`).toBeOneOf([200, 204, 409]);
      const changed = status !== 409 && route.method !== 'GET' && route.endpoint?.log !== false;
      if (changed) expect.soft(log.body[0].email, route.name).toBe(email);
      expect.soft(log.text, route.name).not.toContain(CHILD);
    }
  });

  it("but the office's and the account's is closed to the school's own staff", async () => {
    const world = await makeWorld(api);
    const { token } = await api.seed.staff('all');

    for (const route of closedRoutes()) {
      if (['office', 'account'].includes(route.endpoint!.access)) continue;
      const { status } = await send(api, { ...rightfulRequest(api, world, route), token });
      expect.soft(status, route.name).toBe(403);
    }
  });

  it.each(Object.keys(OUTSIDERS))('gives nothing to %s', async (who) => {
    const world = await makeWorld(api);
    const outsider = await OUTSIDERS[who]!(api, world);
    await outsider.loseAccess?.();
    const { token } = outsider;
    const ask = (route: Route) => send(api, { ...rightfulRequest(api, world, route), token });
    // Any request of a driver's notes when that phone was last heard from.
    await api.get('/account', token);
    const digest = await databaseDigest(api);
    const before = await digest();

    for (const route of closedRoutes().filter((each) => refusalFor(outsider, each))) {
      expect.soft((await ask(route)).status, route.name).toBe(refusalFor(outsider, route));
    }
    expect(await digest()).toEqual(before);

    for (const route of closedRoutes().filter((each) => !refusalFor(outsider, each))) {
      const { status, text } = await ask(route);
      expect.soft(status, route.name).toBeLessThan(500);
      expect.soft(text, route.name).not.toMatch(RegExp(`${CHILD}|${world.school.id}`));
    }
  });

  it("keeps a trip from a driver who names it under their own bus's id", async () => {
    const world = await makeWorld(api);
    const own = await api.seed.bus(world.school.id);
    const { token } = await runTrip(api, own.id, 'to_school');
    const digest = await databaseDigest(api);
    const before = await digest();

    for (const route of routes.filter(({ path }) => path.includes(':tripId'))) {
      const params = { busId: own.id, tripId: world.trip.id };
      const reply = await send(api, { ...rightfulRequest(api, world, route), params, token });
      expect.soft(reply.status, route.name).toBe(404);
    }
    expect(await digest()).toEqual(before);
  });
});
