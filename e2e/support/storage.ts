import type { Phone } from './phone';

/** Runs in the page. Makes the changes to the app's database, and gives all that it then holds. */
const OPEN = `async (changes) => {
  const done = (request) => new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
  const db = await done(indexedDB.open('school-transport'));
  const store = db.transaction('values', 'readwrite').objectStore('values');
  for (const [key, value] of Object.entries(changes)) store.put(value, key);
  const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
  db.close();
  return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
}`;

/** The app's database, after any `changes`. Call it once the app has shown a screen. */
export function database(
  { page }: Phone,
  changes: Record<string, string> = {},
): Promise<Record<string, string | undefined>> {
  return page.evaluate(`(${OPEN})(${JSON.stringify(changes)})`);
}

/** Everything that the app has stored, as one text to search. */
export async function storedText(phone: Phone): Promise<string> {
  const local = await phone.page.evaluate(() => JSON.stringify(localStorage));
  return local + JSON.stringify(await database(phone));
}
