import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from './ids';

const KEY = 'device-id';

/** Names this install to the server. It is only a label, so a failing disk does not stop a scan. */
export async function deviceId(): Promise<string> {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  if (stored) return stored;
  const id = newId();
  await AsyncStorage.setItem(KEY, id).catch(() => undefined);
  return id;
}
