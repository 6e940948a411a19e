import { execa } from 'execa';
import { MOBILE, ROOT } from './paths';

/** Runs a program, the project's own first. Its output is kept for the error, should it fail. */
export const tool = execa({ cwd: ROOT, preferLocal: true, localDir: ROOT });

/** The same in the app's folder, for Expo's commands, which are kept from calling Expo's servers. */
export const appTool = tool({
  cwd: MOBILE,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
