import { API_PREFIX } from '@school-transport/types';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { beforeAll, vi } from 'vitest';
import type { EndpointSpec } from '../../src/common/access/endpoint';
import type { Settings } from '../../src/config/settings';
import { Evaluator } from '../../src/modules/flags/evaluator';
import { scratchFolder, useApi, withoutSweeps, type TestApi } from '../support';

export interface Route {
  /** The method and the path under the API's prefix, such as `GET /buses/:busId/roster`. */
  name: string;
  method: string;
  path: string;
  endpoint?: EndpointSpec;
}

/** A server with no web app, and all that it registers with Fastify, through Nest or not. */
export function useWatchedApi(overrides: Partial<Settings> = {}): {
  api: TestApi;
  routes: Route[];
} {
  const routes: Route[] = [];
  const note = ({ method: methods, url, config }: RouteOptions) => {
    const path = url.replace(API_PREFIX, '');
    // Fastify answers HEAD with the route's GET handler.
    for (const method of [methods].flat().filter((each) => each !== 'HEAD')) {
      routes.push({ name: `${method} ${path}`, method, path, endpoint: config?.endpoint });
    }
  };
  const watch = (message: unknown) => {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', note);
  };
  subscribe('fastify.initialization', watch);
  const api = withoutSweeps(useApi({ webDir: scratchFolder(), ...overrides }));
  beforeAll(() => {
    unsubscribe('fastify.initialization', watch);
    // Flags that are stored in the background would look like a later request's doing.
    vi.spyOn(api.app.get(Evaluator), 'evaluateSoon').mockReturnValue();
  });
  return { api, routes };
}

/** A request exactly as it is to be sent. */
export interface RawRequest {
  method: string;
  path: string;
  params: Record<string, string>;
  query?: Record<string, string>;
  token?: string;
  body?: string | Uint8Array<ArrayBuffer>;
  type?: string;
}

export async function send(api: TestApi, request: RawRequest) {
  const { method, token, body, type = 'application/json' } = request;
  const path = request.path.replace(/:(\w+)/g, (_, name: string) => request.params[name]!);
  const query = Object.entries(request.query ?? {}).map((pair) => pair.join('='));
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body !== undefined && { 'content-type': type }),
  };
  const reply = await fetch(`${api.url}${API_PREFIX}${path}?${query.join('&')}`, {
    method,
    headers,
    body,
  });
  return { status: reply.status, text: await reply.text() };
}

/** Gives a function that digests every row of every table but those named. */
export async function databaseDigest(api: TestApi, except: string[] = []) {
  const { pool } = api.database;
  const { rows } = await pool.query<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public' and tablename <> all($1)`,
    [['socket_io_attachments', 'failure_counts', ...except]],
  );
  const digests = rows.map(
    ({ name }) => `(select sum(hashtextextended(t::text, 0)) from "${name}" t) as "${name}"`,
  );
  const query = { name: `digest but ${except}`, text: `select ${digests.join()}` };
  return async (): Promise<unknown> => (await pool.query(query)).rows[0];
}
