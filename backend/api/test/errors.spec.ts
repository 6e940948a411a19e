import { errorReplySchema } from '@school-transport/types';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { useApi } from './support';

const api = useApi();

describe('the error reply', () => {
  it.each([
    ['an unknown API path', '/api/v1/nowhere', 404, 'not_found'],
    ['an unknown page', '/nowhere', 404, 'not_found'],
    ['a malformed address', '/api/v1/%E0%A4%A', 400, 'invalid_request'],
    ['an oversized head', `/api/v1/health?${'a'.repeat(20_000)}`, 413, 'too_large'],
  ])('has our shape for %s', async (_, path, status, code) => {
    const reply = await supertest(api.url).get(path).expect(status);
    expect(errorReplySchema.parse(reply.body).error.code).toBe(code);
  });
});

describe('the open routes', () => {
  it('answers the health check', async () => {
    await api.get('/health').expect(200, { status: 'ok' });
  });

  it('names the access of each route in the OpenAPI document', async () => {
    const { body } = await api.get('/openapi.json').expect(200);
    expect(body.paths['/api/v1/health'].get['x-access']).toBe('anyone');
  });

  it('declares a path parameter there even if the handler does not take it', async () => {
    const { body } = await api.get('/openapi.json').expect(200);
    expect(body.paths['/api/v1/buses/{busId}/trips/{tripId}/end'].post.parameters).toMatchObject([
      { name: 'busId', in: 'path', required: true },
      { name: 'tripId', in: 'path', required: true },
    ]);
  });
});
