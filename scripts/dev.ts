import { Command } from 'commander';
import { openFrontDoor } from './dev/front-door';
import { runReloadingServer } from './dev/reloading-server';
import { runMetro } from './lib/metro';

// The app on a phone looks for the server on this port of the computer that runs Metro.
const PORT = 3000;
const API_PORT = 3001;
const METRO_PORT = 8081;

const { lan = false } = new Command('npm run dev --')
  .option('--lan', 'let in phones on the local network')
  .parse()
  .opts<{ lan?: true }>();

const door = await openFrontDoor({
  host: lan ? '0.0.0.0' : '127.0.0.1',
  port: PORT,
  api: `http://127.0.0.1:${API_PORT}`,
  app: `http://localhost:${METRO_PORT}`,
});
const stopServer = await runReloadingServer(API_PORT);
console.log(`\nOpen http://127.0.0.1:${PORT}. The server and the app reload as you save.\n`);

const status = await runMetro({ lan }, '--port', String(METRO_PORT));
door.close();
await stopServer();
process.exit(status);
