// Bundles the app for Android and iOS, which catches imports that only the web accepts.
import { join } from 'node:path';
import { WORK } from './lib/paths';
import { appTool } from './lib/tools';

const options = ['--platform', 'android', '--platform', 'ios'];
// Hermes's compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch !== 'x64') options.push('--no-bytecode');

await appTool('expo', ['export', ...options, '--output-dir', join(WORK, 'phones')], {
  stdio: 'inherit',
});
