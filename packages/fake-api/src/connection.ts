import { isAppTooOld } from '@school-transport/rules';
import { APP_VERSION_HEADER, HELD_TAPS_HEADER, type HeldReport } from '@school-transport/types';
import type { Call } from './access';
import { Faults, type Fault } from './faults';
import { noteHeard } from './phones';
import { errorReply, type Reply } from './refusal';
import { answer, findRoute, type RouteName } from './router';
import type { FakeState } from './state';

/** The part of an axios request that the fake reads. */
interface AdapterRequest {
  method?: string;
  url?: string;
  params?: unknown;
  data?: unknown;
  headers: Record<string, unknown>;
  signal?: { addEventListener?: (type: 'abort', listener: () => void) => void };
}

type Adapter = <Request extends AdapterRequest>(
  config: Request,
) => Promise<Reply & { statusText: string; headers: Record<string, string>; config: Request }>;

/** One phone's connection to the fake, with its own faults. */
export interface Connection {
  /** For `createApi`. */
  adapter: Adapter;
  faults: Faults;
  /** Every request made, whatever became of it. */
  requests: { route: RouteName; ids: string[]; input: unknown }[];
}

function cannedReply(fault: Fault | undefined, { state, token = '' }: Call): Reply | undefined {
  switch (fault) {
    case 401: {
      const isDriver = state.bearers.get(token)?.session.role === 'driver';
      return errorReply(isDriver ? 'access_revoked' : 'no_session');
    }
    case 403:
      return errorReply('other_bus');
    case 'locked':
      return errorReply('account_locked');
    case 429:
      return errorReply('too_many_requests');
    case 500:
      return errorReply('internal');
    case 'html':
      return { status: 200, data: '<!doctype html><title>Sign in to Wi-Fi</title>' };
    default:
      return undefined;
  }
}

function serve(
  route: RouteName,
  call: Call,
  { headers }: AdapterRequest,
  isTooOld: boolean,
): Reply {
  const { state, token = '' } = call;
  const session = state.bearers.get(token)?.session;
  if (session?.role === 'driver' && !session.closed && session.code === session.bus.code) {
    const held = headers[HELD_TAPS_HEADER];
    noteHeard(
      state,
      session,
      typeof held === 'string' ? (JSON.parse(held) as HeldReport) : undefined,
    );
  }
  if (isTooOld || isAppTooOld(headers[APP_VERSION_HEADER])) return errorReply('update_required');
  return answer(route, call);
}

function untilAborted({ signal }: AdapterRequest): Promise<never> {
  return new Promise((_, reject) => {
    signal?.addEventListener?.('abort', () => reject(new Error('Aborted')));
  });
}

export function connect(state: FakeState): Connection {
  const faults = new Faults();
  const requests: Connection['requests'] = [];

  async function deliver(request: AdapterRequest): Promise<Reply> {
    const found = findRoute(request.method ?? 'get', request.url ?? '');
    if (!found) return errorReply('not_found');
    const { route, ids } = found;
    const input: unknown =
      typeof request.data === 'string' ? JSON.parse(request.data) : asQuery(request.params);
    const token = /^Bearer (.+)$/.exec(String(request.headers.Authorization))?.[1];
    const call = { state, token, ids, input };
    requests.push({ route, ids, input });

    const { fault, lifted } = faults.take(route) ?? {};
    if (fault === 'offline') throw new Error('Network Error');
    if (fault === 'timeout') return untilAborted(request);
    const reply = cannedReply(fault, call) ?? serve(route, call, request, fault === 426);
    if (fault === 'lost_reply') throw new Error('Connection reset');
    if (fault === 'held') await Promise.race([lifted, untilAborted(request)]);
    return reply;
  }

  const adapter: Adapter = async (config) => ({
    ...(await deliver(config)),
    statusText: '',
    headers: {},
    config,
  });
  return { adapter, faults, requests };
}

/** As the server reads a query string: every value is text, and an undefined one is left out. */
function asQuery(params: unknown): Record<string, string> | undefined {
  if (!params) return undefined;
  const given = Object.entries(params).filter(([, value]) => value !== undefined);
  return Object.fromEntries(given.map(([name, value]) => [name, String(value)]));
}
