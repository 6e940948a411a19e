import fastifyCompress from '@fastify/compress';
import { API_PREFIX } from '@school-transport/types';
import type { FastifyInstance } from 'fastify';

const COMPRESS_FROM_BYTES = 4096;

const API_HEADERS = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
};

/** Few and fixed, since every mark pays for them. The web app's files have others. */
export function setApiHeaders(fastify: FastifyInstance): void {
  fastify.addHook('onRequest', (request, reply, done) => {
    void reply.header('x-request-id', request.id);
    if (request.url.startsWith(API_PREFIX)) void reply.headers(API_HEADERS);
    done();
  });
}

/** Boards, lists and a long queue's results are compressed. One mark's reply is too small. */
export async function compressLists(fastify: FastifyInstance): Promise<void> {
  fastify.addHook('onRoute', (route) => {
    // A small compressed body could unpack to far more than the limit.
    route.decompress = false;
  });
  await fastify.register(fastifyCompress, { encodings: ['gzip'], threshold: COMPRESS_FROM_BYTES });
}
