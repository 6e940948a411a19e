import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Writes `sw.js`, which keeps the files in `folder` so that the app opens with no network. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    mode: 'production',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    globDirectory: folder,
    globPatterns: [
      'index.html',
      'manifest.webmanifest',
      'icons/*.png',
      'assets/*.{js,wasm,ttf,png}',
    ],
    // A driver never needs these. They are kept once they have been used.
    globIgnores: ['assets/later-*'],
    runtimeCaching: [
      {
        urlPattern: /\/assets\/later-/,
        handler: 'CacheFirst',
        options: { cacheName: 'later', expiration: { maxEntries: 10 } },
      },
    ],
    // Their names hold a hash, so the copy that the page has just downloaded is the right one.
    dontCacheBustURLsMatching: /^assets\//,
    navigateFallback: 'index.html',
    // The app has this one path. The API and the office's page are left to the server.
    navigateFallbackAllowlist: [/^\/(\?|$)/],
    clientsClaim: true,
  });
  // Workbox leaves out a file that is too large with only a warning.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
