import fc from 'fast-check';
import type { RawRequest } from './routes';

const SEED = 20_270_106;
const GENERATED = 8;
const DEPTH = 20_000;
const HOLE = 'the value to be replaced';

const HOSTILE_TEXT = ['', ' ', 'a\u0000b', 'a\ud800b', '\udc00', "' or 1=1; --", '{"a",}', '\\'];
const EDGE_TEXT = ['0000-01-01', '2026-02-30', '9999-12-31', '-1', '1e99', '__proto__'];
const EDGE_TIMES = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2026-03-02T07:30'];

/** JSON text, since some of these cannot be made by `JSON.stringify`. */
const BAD_JSON_VALUES = [
  ...['null', 'true', '-1', '0.5', '1e400', '2147483648', '[]', '{}', '[null]', '{"$ne":null}'],
  ...[...HOSTILE_TEXT, ...EDGE_TIMES, 'x'.repeat(100_000)].map((text) => JSON.stringify(text)),
  '['.repeat(DEPTH) + ']'.repeat(DEPTH),
  '{"a":'.repeat(DEPTH) + '1' + '}'.repeat(DEPTH),
];

/** Already percent-encoded, well or badly. */
const BAD_URL_VALUES = [
  ...['%', '%ff', '%ED%A0%80', '..%2F..', '00000000-0000-0000-0000-000000000000'],
  ...['a\u0000b', '   ', "' or 1=1; --", '{"a",}', '\\', ...EDGE_TEXT].map(encodeURIComponent),
  'x'.repeat(8_000),
];

let draws = 0;

function draw<T>(arbitrary: fc.Arbitrary<T>): T[] {
  return fc.sample(arbitrary, { seed: SEED + draws++, numRuns: GENERATED });
}

/** Copies of `value`, each with one part, at any depth, replaced by `fill`. */
function withEachPart(value: unknown, fill: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [fill];
  const deeper = Object.entries(value).flatMap(([key, part]) =>
    withEachPart(part, fill).map((changed) =>
      Array.isArray(value) ? value.with(Number(key), changed) : { ...value, [key]: changed },
    ),
  );
  return [fill, ...deeper];
}

/** Well-formed JSON in which one part is missing, hostile or generated. */
export function badBodies(good: RawRequest): RawRequest[] {
  if (typeof good.body !== 'string') return [];
  const sample: unknown = JSON.parse(good.body);
  const replaced = withEachPart(sample, HOLE).flatMap((holed) =>
    [...BAD_JSON_VALUES, ...draw(fc.json({ stringUnit: 'binary' }))].map((value) =>
      JSON.stringify(holed).replace(`"${HOLE}"`, () => value),
    ),
  );
  const missing = withEachPart(sample, undefined).map((rest) => JSON.stringify(rest) ?? '');
  return [...replaced, ...missing].map((body) => ({ ...good, body }));
}

/** Bodies that cannot be read as JSON at all. */
export function unreadableBodies(good: RawRequest): RawRequest[] {
  if (good.method === 'GET') return [];
  const json = typeof good.body === 'string' ? good.body : '{}';
  const noise = draw(fc.uint8Array({ minLength: 16 })).map((bytes) => Uint8Array.from(bytes));
  const bodies = [json.slice(0, -1), `${json}}`, '{"__proto__":{"a":1}}', '\u0000', ...noise];
  const types = ['text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data', ';'];
  return [
    ...bodies.map((body) => ({ ...good, body })),
    ...types.map((type) => ({ ...good, body: json, type })),
  ];
}

function badUrlValues(): string[] {
  const generated = draw(fc.string({ unit: 'binary', minLength: 3 }));
  return [...BAD_URL_VALUES, ...generated.map(encodeURIComponent)];
}

export function badIds(good: RawRequest): RawRequest[] {
  const names = Object.keys(good.params).filter((name) => good.path.includes(`:${name}`));
  return names.flatMap((name) =>
    badUrlValues().map((value) => ({ ...good, params: { ...good.params, [name]: value } })),
  );
}

export function badQueries(good: RawRequest): RawRequest[] {
  return Object.entries(good.query ?? {}).flatMap(([name, value]) => {
    const { [name]: _, ...rest } = good.query!;
    const values = [...badUrlValues(), '', `${value}&${name}=${value}`];
    const queries = [rest, { ...rest, [`${name}[a]`]: value }];
    return [...queries, ...values.map((bad) => ({ ...rest, [name]: bad }))].map((query) => ({
      ...good,
      query,
    }));
  });
}
