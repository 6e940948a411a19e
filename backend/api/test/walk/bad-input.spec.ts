import { errorReplySchema } from '@school-transport/types';
import { chunk, partition } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { badBodies, badIds, badQueries, unreadableBodies } from './bad-values';
import { databaseDigest, send, useWatchedApi, type RawRequest, type Route } from './routes';
import { makeWorld, rightfulRequest } from './world';

const { api, routes } = useWatchedApi();

const AT_ONCE = 8;

type Judge = (request: RawRequest, route: Route) => boolean;

const always: Judge = () => true;
const breaksBodySchema: Judge = ({ body }, { endpoint }) =>
  !endpoint!.body!.safeParse(body ? JSON.parse(String(body)) : undefined).success;
/** Most text is a fair thing to search for. */
const holdsNul: Judge = ({ query }) => JSON.stringify(query).includes('%00');

function isOurError(text: string): boolean {
  return text.startsWith('{') && errorReplySchema.safeParse(JSON.parse(text)).success;
}

function faultIn({ status, text }: { status: number; text: string }, malformed: boolean) {
  if (status >= 500) return 'failed';
  if (status === 429) return 'was never looked at';
  if (status < 400) return malformed ? 'was accepted' : undefined;
  return isOurError(text) ? undefined : 'got a foreign error';
}

function described({ params, query, body, type }: RawRequest): string {
  return JSON.stringify({ query, body, type, params }).replace(/(.{1,7})\1{20,}/g, '$1…');
}

/** What went wrong when the route's rightful caller sent each spoilt request. */
async function faultsOf(route: Route, malformed: RawRequest[], wellFormed: RawRequest[]) {
  const digest = await databaseDigest(api);
  // A well-formed wrong password is rightly counted.
  const digestButGuesses = await databaseDigest(api, ['guesses']);
  const faults: string[] = [];
  const tryOne = async (request: RawRequest, isMalformed: boolean) => {
    const reply = await send(api, request);
    const fault = faultIn(reply, isMalformed);
    if (fault) faults.push(`${route.name} ${fault} (${reply.status}): ${described(request)}`);
    return reply.status;
  };
  const noteChange = (before: unknown, after: unknown) => {
    if (JSON.stringify(before) !== JSON.stringify(after)) faults.push(`${route.name} wrote`);
  };

  const untouched = await digest();
  for (const some of chunk(malformed, AT_ONCE)) {
    await Promise.all(some.map((request) => tryOne(request, true)));
  }
  noteChange(untouched, await digest());

  let before = await digestButGuesses();
  for (const request of wellFormed) {
    const status = await tryOne(request, false);
    const after = await digestButGuesses();
    if (status >= 400) noteChange(before, after);
    before = after;
  }
  return { faults, sent: malformed.length + wellFormed.length };
}

describe('bad input gets our error and never a 500, and a refusal changes nothing', () => {
  it.each([
    ['bodies with a bad part', badBodies, breaksBodySchema],
    ['bodies that are not JSON', unreadableBodies, always],
    ['ids in the path', badIds, always],
    ['queries', badQueries, holdsNul],
  ])('%s', async (_, spoil, isMalformed) => {
    const results = [];
    let world = await makeWorld(api);
    for (const route of routes) {
      const requests = spoil(rightfulRequest(api, world, route));
      if (requests.length === 0) continue;
      const [malformed, wellFormed] = partition(requests, (each) => isMalformed(each, route));
      results.push(await faultsOf(route, malformed, wellFormed));
      // No other request can have changed the world unnoticed.
      if (wellFormed.length > 0 && route.method !== 'GET') world = await makeWorld(api);
    }

    expect(results.flatMap(({ faults }) => faults)).toEqual([]);
    expect(results.reduce((total, { sent }) => total + sent, 0)).toBeGreaterThan(100);
  });

  it('has a sample to spoil for each route that takes input', async () => {
    const world = await makeWorld(api);

    for (const route of routes) {
      const { body, query } = rightfulRequest(api, world, route);
      expect.soft(Boolean(body), route.name).toBe(Boolean(route.endpoint?.body));
      expect.soft(Boolean(query), route.name).toBe(Boolean(route.endpoint?.query));
    }
  });
});
