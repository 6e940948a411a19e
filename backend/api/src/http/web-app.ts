import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';

/** Serves the app's browser build. Only the files that are there at start get a route. */
export async function serveWebApp(fastify: FastifyInstance, folder: string): Promise<void> {
  if (existsSync(folder)) await fastify.register(fastifyStatic, { root: folder, wildcard: false });
}
