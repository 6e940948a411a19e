import { Command } from 'commander';
import { openFrontDoor } from './dev/front-door';
import { runOfficePage } from './dev/office-page';
import { runReloadingServer } from './dev/reloading-server';
import { runMetro } from './lib/metro';

// The app on a phone looks for the server on this port of the computer that runs Metro.
const PORT = 3000;
const API_PORT = 3001;
const OFFICE_PORT = 3002;
const METRO_PORT = 8081;

const { lan = false } = new Command('npm run dev --')
  .option('--lan', 'let in phones on the local network')
  .parse()
  .opts<{ lan?: true }>();

const door = await openFrontDoor({
  host: lan ? '0.0.0.0' : '127.0.0.1',
  port: PORT,
  api: `http://127.0.0.1:${API_PORT}`,
  office: `http://127.0.0.1:${OFFICE_PORT}`,
  app: `http://localhost:${METRO_PORT}`,
});
const stopServer = await runReloadingServer(API_PORT);
const officePage = await runOfficePage(OFFICE_PORT);
console.log(
  `\nOpen http://127.0.0.1:${PORT}, or /office/ there. Both pages and the server reload as you save.\n`,
);

const status = await runMetro({ lan }, '--port', String(METRO_PORT));
door.close();
await officePage.close();
await stopServer();
process.exit(status);
