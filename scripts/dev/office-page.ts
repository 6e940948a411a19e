import { createServer, type ViteDevServer } from 'vite';
import reactNativeWeb from 'vite-plugin-react-native-web';
import { OFFICE_CONFIG } from '../build/office';
import { OFFICE } from '../lib/paths';

/** Serves the office's page from its source, and reloads it as that is saved. */
export async function runOfficePage(port: number): Promise<ViteDevServer> {
  const vite = await createServer({
    ...OFFICE_CONFIG,
    root: OFFICE,
    configFile: false,
    envDir: false,
    logLevel: 'error',
    plugins: [reactNativeWeb()],
    // Or else Expo would call Metro, which serves the phone app, for its own reloading.
    define: { __DEV__: 'false' },
    server: { host: '127.0.0.1', port, strictPort: true },
  });
  return vite.listen();
}
