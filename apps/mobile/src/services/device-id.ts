import { newId } from './ids';
import { storage } from './storage';

const KEY = 'device-id';

/** Names this install to the server. It is only a label, so a failing disk does not stop a scan. */
export async function deviceId(): Promise<string> {
  const stored = await storage.getItem(KEY).catch(() => null);
  if (stored) return stored;
  const id = newId();
  await storage.setItem(KEY, id).catch(() => undefined);
  return id;
}
