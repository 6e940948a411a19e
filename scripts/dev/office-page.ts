import { createServer, type Plugin, type ViteDevServer } from 'vite';
import reactNativeWeb from 'vite-plugin-react-native-web';
import { OFFICE_CONFIG } from '../build/office';
import { OFFICE } from '../lib/paths';

const define = { __DEV__: 'false' };

/** Or else Expo would ask Metro, which serves the phone app, to reload this page too. */
const withoutMetro: Plugin = {
  name: 'without-metro',
  enforce: 'post',
  config: () => ({ define, optimizeDeps: { rolldownOptions: { transform: { define } } } }),
};

/** Serves the office's page from its source, and reloads it as that is saved. */
export async function runOfficePage(port: number): Promise<ViteDevServer> {
  const vite = await createServer({
    ...OFFICE_CONFIG,
    root: OFFICE,
    configFile: false,
    envDir: false,
    logLevel: 'error',
    plugins: [reactNativeWeb(), withoutMetro],
    server: { host: '127.0.0.1', port, strictPort: true },
  });
  return vite.listen();
}
