import { createRequire } from 'node:module';

/** The operating system holds the lock until the file is closed or the process dies. */
export const { tryLock } = createRequire(import.meta.url)('fs-native-extensions') as {
  tryLock: (fd: number) => boolean;
};
