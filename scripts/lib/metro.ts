import type { Options } from 'execa';
import { appTool } from './tools';

const IPHONE_NOTE =
  'Expo Go on an iPhone opens the app only if it and this computer are signed in to one Expo\n' +
  'account: run "npx expo login", then this command again. Android and simulators need none.\n';

/** Expo's servers are contacted only for someone who has signed in to them. */
async function isSignedIn(): Promise<boolean> {
  const env = { EXPO_OFFLINE: process.env.EXPO_OFFLINE };
  return !(await appTool('expo', ['whoami'], { env, reject: false })).failed;
}

/** Runs Metro in this terminal until it is stopped, and returns its exit status. */
export async function runMetro(
  { lan }: { lan: boolean },
  ...more: string[]
): Promise<number | undefined> {
  const online = lan && (await isSignedIn());
  if (lan && !online) console.log(IPHONE_NOTE);
  const env: Options['env'] = {
    EXPO_OFFLINE: online ? undefined : '1',
    // A release's address, from the environment or a .env file, must not lead here to real data.
    EXPO_PUBLIC_SERVER_URL: undefined,
    EXPO_NO_DOTENV: '1',
  };
  const start = ['start', '--go', lan ? '--lan' : '--localhost', ...more];
  return (await appTool('expo', start, { env, stdio: 'inherit', reject: false })).exitCode;
}
