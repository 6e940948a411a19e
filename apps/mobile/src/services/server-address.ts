import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 3000;

/** The server's origin, or null if this build has none that it may use. */
function findServer(): string | null {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, '');
  if (!__DEV__) return configured && /^https:\/\/./i.test(configured) ? configured : null;
  if (configured) return configured;

  // In development the server runs on the computer that the phone loaded the app from.
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return metroHost ? `http://${metroHost}:${DEVELOPMENT_PORT}` : null;
}

export const serverAddress = findServer();
