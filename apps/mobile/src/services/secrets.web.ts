import type { secrets as keychain } from './secrets';

/** A browser has no keychain. The server's content policy keeps other scripts from this storage. */
export const secrets: typeof keychain = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
