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

/**
 * Compresses what transporters and the office read, which grows with the fleet. A driver's replies
 * are small and many, and compressing one costs as much as making it.
 */
export async function compressLists(fastify: FastifyInstance): Promise<void> {
  fastify.addHook('onRoute', (route) => {
    const access = route.config?.endpoint?.access;
    const isList = route.method === 'GET' && (access === 'transporter' || access === 'office');
    if (!isList) route.compress = false;
    // A small compressed body could unpack to far more than the limit.
    route.decompress = false;
  });
  await fastify.register(fastifyCompress, { encodings: ['gzip'], threshold: COMPRESS_FROM_BYTES });
}
