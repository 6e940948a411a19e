import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { makePhone } from '../../test/phone';
import { ApiFailure } from './failure';

async function apiServedBy(listener: RequestListener) {
  const server = createServer(listener);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  const { port } = server.address() as AddressInfo;
  return makePhone({ baseUrl: `http://127.0.0.1:${port}/` }).api;
}

const answering = (status: number, body: string) =>
  apiServedBy((_, response) => response.writeHead(status).end(body));
const ours = (code: string) => JSON.stringify({ error: { code, message: 'From the server.' } });
const PAGE = '<!doctype html><title>Sign in to Wi-Fi</title>';

afterEach(() => vi.useRealTimers());

describe('an error of ours', () => {
  it.each([
    [400, 'invalid_request', 'refused'],
    [401, 'no_session', 'unauthorized'],
    [401, 'access_revoked', 'unauthorized'],
    [401, 'wrong_credentials', 'refused'],
    [401, 'wrong_code', 'refused'],
    [401, 'bus_code_invalid', 'refused'],
    [403, 'other_bus', 'refused'],
    [408, 'too_slow', 'unreachable'],
    [409, 'from_a_newer_server', 'refused'],
    [423, 'account_locked', 'refused'],
    [426, 'update_required', 'unreachable'],
    [429, 'too_many_requests', 'unreachable'],
    [500, 'internal', 'unreachable'],
    [503, 'unavailable', 'unreachable'],
  ])('%i %s is %s, with the server’s message', async (status, code, kind) => {
    const api = await answering(status, ours(code));
    const failure = await api.driver
      .forBus('token', 'bus')
      .board()
      .catch((error) => error);
    expect(failure).toBeInstanceOf(ApiFailure);
    expect(failure).toMatchObject({ kind, status, code, message: 'From the server.' });
  });
});

describe('a reply from a newer server', () => {
  const id = '0b2f7c1e-5a52-4a0b-9d56-3f1f3c0d7a11';
  const send = async (result: object) => {
    const reply = { results: [{ id, ...result }], version: 2, novelty: true };
    const api = await answering(200, JSON.stringify(reply));
    return api.driver.forBus('token', 'bus').sendActions('trip', []);
  };

  it('is read with an unknown reason as unknown', async () => {
    expect(await send({ outcome: 'refused', reason: 'bus_is_full' })).toEqual({
      results: [{ id, outcome: 'refused', reason: 'unknown' }],
      version: 2,
    });
  });

  it('asks for an update where an unknown value leaves it with no meaning', async () => {
    await expect(send({ outcome: 'deferred' })).rejects.toMatchObject({ code: 'update_required' });
  });
});

describe('a reply that is not ours', () => {
  it.each([
    [200, PAGE],
    [200, '{"results":[]}'],
    [200, '{"results":['],
    [200, ours('no_session')],
    [401, PAGE],
    [403, '{"error":"Forbidden"}'],
    [404, ''],
    [502, PAGE],
  ])('%i %s is unreachable', async (status, body) => {
    const line = (await answering(status, body)).driver.forBus('token', 'bus');
    const unreachable = { kind: 'unreachable', status };
    await expect(line.sendActions('trip', [])).rejects.toMatchObject(unreachable);
    await expect(line.closeSession()).rejects.toMatchObject(unreachable);
  });

  it('does not pass for "this bus has no code"', async () => {
    const phone = makePhone({
      baseUrl: 'https://bus.test',
      adapter: async (config) => ({ status: 404, statusText: '', data: PAGE, headers: {}, config }),
    });
    phone.keychain.tokens = { accessToken: 'a', refreshToken: 'r' };
    await expect(phone.api.fleet.driverCode('bus')).rejects.toMatchObject({ kind: 'unreachable' });
  });
});

it('calls a broken connection unreachable', async () => {
  const api = await apiServedBy((request) => request.socket.destroy());
  await expect(api.schools.search('hill')).rejects.toMatchObject({ kind: 'unreachable' });
});

it.each([
  ['before it answers', () => {}],
  ['in the middle of its reply', (response: ServerResponse) => response.writeHead(200).write('[')],
])('aborts at 15 s when the server hangs %s', async (_, begin) => {
  let arrived: () => void;
  const arrival = new Promise<void>((resolve) => (arrived = resolve));
  const hungUp = vi.fn();
  const api = await apiServedBy((_request, response) => {
    response.on('close', hungUp);
    begin(response);
    arrived();
  });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const failed = vi.fn();
  const search = api.schools.search('hill').catch(failed);
  await arrival;

  await vi.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  await search;

  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ kind: 'unreachable' }));
  await vi.waitFor(() => expect(hungUp).toHaveBeenCalled(), 10_000);
});

it('keeps typed text and ids from changing the address', async () => {
  const seen: URL[] = [];
  const api = await apiServedBy((request, response) => {
    seen.push(new URL(request.url!, 'http://server'));
    response.end('[]');
  });
  await api.schools.search('a&b=#100% +é');
  await expect(api.driver.forBus('token', '../x?').board()).rejects.toThrow(ApiFailure);
  expect([...seen[0]!.searchParams]).toEqual([['q', 'a&b=#100% +é']]);
  expect(seen[1]!.pathname).toBe('/api/v1/buses/..%2Fx%3F/board');
});
