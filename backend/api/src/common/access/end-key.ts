import type { Secrets } from '../secrets';

/**
 * A key that can end one session and open nothing: its token's stored hash, signed so that a copy
 * of the database gives nobody the means to put every driver off their bus.
 */
export function endKeyOf(secrets: Secrets, tokenHash: string): string {
  return `${tokenHash}.${secrets.hash(`end ${tokenHash}`)}`;
}

/** The token hash in a genuine end key. */
export function hashInEndKey(secrets: Secrets, endKey: string): string | undefined {
  const [tokenHash = ''] = endKey.split('.');
  return secrets.same(endKey, endKeyOf(secrets, tokenHash)) ? tokenHash : undefined;
}
