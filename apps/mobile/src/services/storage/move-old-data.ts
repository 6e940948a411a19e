import type { KeyValueStore } from '../trip-queue/disk';

/** What releases up to 0.2.0 kept in AsyncStorage, but for the transporter's cache, which stays. */
const OLD_KEY = /^(session|session\.secret|device-id|board-habits|(register\/|ended-session\.).+)$/;

/** Lists the keys that have been copied, and is written in the same transaction as the copies. */
const COPIED_KEY = 'copied-keys';

/**
 * Moves an earlier release's data. The app may be killed before the originals are gone, so no key
 * is copied twice: a tap that has since been discarded, or a session that has ended, stays gone.
 * What cannot be read now is left for the next launch. Rejects only if `to` fails.
 */
export async function moveOldData(from: KeyValueStore, to: KeyValueStore): Promise<void> {
  const oldKeys = (await from.getAllKeys().catch(() => [])).filter((key) => OLD_KEY.test(key));
  if (oldKeys.length === 0) return;

  const copied = new Set((await to.getItem(COPIED_KEY))?.split('\n'));
  const present = new Set(await to.getAllKeys());
  const copies: [string, string][] = [];
  for (const key of oldKeys.filter((key) => !copied.has(key))) {
    const value = await from.getItem(key).catch(() => null);
    if (value === null) continue;
    copied.add(key);
    if (!present.has(key)) copies.push([key, value]);
  }
  await to.multiSet([...copies, [COPIED_KEY, [...copied].join('\n')]]);
  await from.multiRemove(oldKeys.filter((key) => copied.has(key))).catch(() => undefined);
}
