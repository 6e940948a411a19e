import { randomBytes } from 'node:crypto';
import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const DEFAULT_DATA_DIR = 'data';

const FILES = { OFFICE_KEY: 'office-key', SERVER_SECRET: 'server-secret' } as const;
export type SecretName = keyof typeof FILES;

export function localSecretPath(dataDir: string, name: SecretName): string {
  return join(dataDir, FILES[name]);
}

/** The secret that a server on the embedded database keeps in its data folder, if it has one. */
export function readLocalSecret(dataDir: string, name: SecretName): string | undefined {
  const path = localSecretPath(dataDir, name);
  return existsSync(path) ? /\S.*/.exec(readFileSync(path, 'utf8'))?.[0].trim() : undefined;
}

export function hasEmbeddedDatabase(dataDir: string): boolean {
  return existsSync(join(dataDir, 'database'));
}

/** Makes the secret, unless this data folder has one. */
export function makeLocalSecret(dataDir: string, name: SecretName): string {
  const made = randomBytes(32).toString('base64url');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // Appended, and the first line counts: a file left empty by a crash is mended, and two servers
  // that start together agree.
  appendFileSync(localSecretPath(dataDir, name), `${made}\n`, { mode: 0o600, flush: true });
  return readLocalSecret(dataDir, name) ?? made;
}

/** Reads the secret, making it first if this data folder has none. */
export function ensureLocalSecret(dataDir: string, name: SecretName): string {
  const kept = readLocalSecret(dataDir, name);
  if (kept !== undefined) return kept;
  // A new one could only be wrong, and would later be taken for the one that the backups need.
  if (name === 'SERVER_SECRET' && hasEmbeddedDatabase(dataDir)) {
    throw new Error(
      `The database in ${dataDir} needs the SERVER_SECRET that it was made with. Set that, or put it in ${localSecretPath(dataDir, name)}.`,
    );
  }
  return makeLocalSecret(dataDir, name);
}
