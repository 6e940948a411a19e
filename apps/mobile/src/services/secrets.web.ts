import type { secrets as keychain } from './secrets';
import { storage } from './storage';

/** A browser has no keychain. The server's content policy keeps other scripts from this storage. */
export const secrets: typeof keychain = {
  read: storage.getItem,
  write: storage.setItem,
  remove: storage.removeItem,
};
