import fastifyHelmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { basename, dirname } from 'node:path';

const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    // The defaults include upgrade-insecure-requests, under which plain http on a LAN cannot load.
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      // The QR decoder is WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      manifestSrc: ["'self'"],
      fontSrc: ["'self'"],
      connectSrc: ["'self'", 'data:', 'blob:'],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // A school's other hosts are not ours to decide for.
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
};

const PERMISSIONS = 'camera=(self), microphone=(), geolocation=()';

/** The build puts a hash of the content in the name of every file in `assets`. */
function cachingOf(path: string): string {
  return basename(dirname(path)) === 'assets' ? 'public, max-age=31536000, immutable' : 'no-cache';
}

/** Serves a browser build. Only the files that are there at start get a route. */
export async function serveWebApp(
  fastify: FastifyInstance,
  folder: string,
  prefix = '/',
): Promise<void> {
  if (!existsSync(folder)) return;
  await fastify.register(async (site) => {
    await site.register(fastifyHelmet, SECURITY_HEADERS);
    await site.register(fastifyStatic, {
      root: folder,
      prefix,
      // From /office to /office/.
      redirect: prefix !== '/',
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) =>
        void reply
          .header('cache-control', cachingOf(path))
          .header('permissions-policy', PERMISSIONS),
    });
  });
}
