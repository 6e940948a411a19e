/** A version 4 UUID. Browsers withhold `crypto.randomUUID` from a page served over plain HTTP. */
export function newId(): string {
  const digits = [...crypto.getRandomValues(new Uint8Array(32))];
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) => {
    const digit = (digits.pop() ?? 0) % 16;
    return (place === 'y' ? 8 + (digit % 4) : digit).toString(16);
  });
}
