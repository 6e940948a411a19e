/**
 * A version 7 UUID, from a time and a random version 4 one. Trip ids that rise with time keep a
 * day's marks together in the server's indexes.
 */
export function timeOrderedId(at: number, randomId: string): string {
  const time = Math.floor(at).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomId.slice(15)}`;
}
