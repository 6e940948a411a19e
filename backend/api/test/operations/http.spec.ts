import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { busWithPhone, scratchFolder, useApi } from '../support';

const SCRIPT = 'assets/index-B2Jk49Up.js';
const webDir = scratchFolder();
mkdirSync(join(webDir, 'assets'));
writeFileSync(join(webDir, 'index.html'), '<title>Bus</title>');
writeFileSync(join(webDir, SCRIPT), 'run()');
writeFileSync(join(webDir, `${SCRIPT}.gz`), gzipSync('run()'));

const api = useApi({ webDir });

describe('the web app', () => {
  it('has a strict policy that does not need HTTPS', async () => {
    const { headers } = await supertest(api.url).get('/').expect(200);
    const policy = headers['content-security-policy']!.split(';');
    expect(policy).toContain("default-src 'none'");
    expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
    expect(policy).toContain("frame-ancestors 'none'");
    expect(policy).not.toContain('upgrade-insecure-requests');
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      'permissions-policy': expect.stringContaining('camera=(self)'),
    });
  });

  it('has its page checked at each visit', async () => {
    const page = await supertest(api.url).get('/').expect('cache-control', 'no-cache');
    await supertest(api.url).get('/').set('If-None-Match', page.headers.etag!).expect(304);
  });

  it('has its hashed files kept, and compressed for those who ask', async () => {
    const get = (encoding: string) =>
      supertest(api.url).get(`/${SCRIPT}`).set('Accept-Encoding', encoding).expect(200, 'run()');
    expect((await get('gzip')).headers).toMatchObject({
      'cache-control': 'public, max-age=31536000, immutable',
      'content-encoding': 'gzip',
      vary: expect.stringMatching(/accept-encoding/i),
    });
    expect((await get('identity')).headers['content-encoding']).toBeUndefined();
  });
});

describe('the API', () => {
  it.each(['/health', '/account', '/nowhere'])('forbids caching of %s', async (path) => {
    await api
      .get(path)
      .expect('cache-control', 'no-store')
      .expect('x-content-type-options', 'nosniff');
  });

  it("compresses a transporter's long lists and a driver's board", async () => {
    const { school, bus, phone } = await busWithPhone(api, 100);
    const { token } = await api.seed.transporter([school.id]);
    const roster = await api
      .get(`/buses/${bus.id}/roster`, token)
      .expect('content-encoding', 'gzip');
    expect(roster.body.students).toHaveLength(100);
    await api.get(`/buses/${bus.id}/board`, phone.token).expect('content-encoding', 'gzip');
  });

  it("compresses the results of a long queue, which come over a phone's thin signal", async () => {
    const { bus, phone } = await busWithPhone(api, 40);
    await phone.start();
    const actions = bus.students.map((child) => phone.mark(child));
    await phone.onTrip('actions', { actions }).expect(200).expect('content-encoding', 'gzip');
  });

  it('does not unpack a compressed body', async () => {
    const reply = await fetch(`${api.url}/api/v1/auth/sign-out`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
      body: gzipSync(JSON.stringify({ refreshToken: 'unknown' })),
    });
    expect(reply.status).toBe(400);
  });
});
