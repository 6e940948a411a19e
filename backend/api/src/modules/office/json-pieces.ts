import { chunk } from 'es-toolkit';

const ITEMS_PER_PIECE = 500;

/** The JSON of objects that hold long lists, without ever having all of its text in memory. */
export function* jsonPieces(value: unknown): Generator<string> {
  let separator = '';
  if (Array.isArray(value)) {
    yield '[';
    for (const items of chunk(value, ITEMS_PER_PIECE)) {
      yield separator + JSON.stringify(items).slice(1, -1);
      separator = ',';
    }
    yield ']';
  } else if (typeof value === 'object' && value !== null) {
    yield '{';
    for (const [key, field] of Object.entries(value)) {
      if (field === undefined) continue;
      yield `${separator}${JSON.stringify(key)}:`;
      yield* jsonPieces(field);
      separator = ',';
    }
    yield '}';
  } else yield JSON.stringify(value);
}
