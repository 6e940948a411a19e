/** Expo writes these into the bundle when it is built. */
declare const process: { env: { EXPO_PUBLIC_SERVER_URL?: string } };

declare module '*.wasm' {
  const asset: string;
  export default asset;
}

declare module '*.po' {
  import type { Messages } from '@lingui/core';

  export const messages: Messages;
}
