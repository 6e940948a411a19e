import { Command } from 'commander';
import { ensureBuilt } from './build/parts';
import { DEMO_READY, printed, startCli } from './lib/built-cli';
import { runMetro } from './lib/metro';

const { loopback } = new Command('npm run demo:phone --')
  .option('--loopback', 'listen on this computer only, for a simulator')
  .parse()
  .opts<{ loopback?: true }>();

await ensureBuilt();

// In development the app looks for the server on the default port of the computer that runs Metro.
const demo = startCli(['demo', '--host', loopback ? '127.0.0.1' : '0.0.0.0'], {
  stdio: ['ignore', ['pipe', 'inherit'], 'inherit'],
  buffer: false,
});
const isRunning = await printed(demo, DEMO_READY).catch(() => false);
if (!isRunning) process.exit(1);

console.log('\nThe next QR code is not a bus code. It opens the app in Expo Go.\n');
const status = await runMetro({ lan: !loopback });
demo.kill();
await demo;
process.exitCode = status;
