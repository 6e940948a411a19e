import { z } from 'zod';

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

function storable(schema: z.ZodString, max: number): z.ZodString {
  return schema
    .max(max, `Use at most ${max} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'This contains a character that is not allowed.');
}

/** Text exactly as typed, up to `max` characters. */
export function rawText(max: number): z.ZodString {
  return storable(z.string(), max);
}

/** Text without its surrounding spaces; it may not be empty. */
export function text(max: number, whenEmpty = 'This cannot be empty.'): z.ZodString {
  return storable(z.string().trim(), max).min(1, whenEmpty);
}

export const idSchema = z.guid('This is not a valid id.').toLowerCase();

/** A moment, as the server writes it: ISO 8601 in UTC. */
export const instantSchema = z.iso.datetime();

/** A moment from a client: ISO 8601 with any offset, turned into UTC. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'This is not an ISO 8601 time.' })
  .refine((value) => value >= '1970' && value < '9999', {
    abort: true,
    error: 'This time is out of range.',
  })
  .overwrite((value) => new Date(value).toISOString());

/** A calendar day in a school's timezone, YYYY-MM-DD. */
export const daySchema = z.iso.date('Write the date as YYYY-MM-DD.');

export const emailSchema = text(254, 'Enter your email address.')
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, 'Enter an email address such as name@school.org.');

/** The exact text of a QR code. */
export const qrTextSchema = text(2000, 'The code is empty.');

/** A number to call, as people write one. */
export const phoneNumberSchema = text(30, 'Type a phone number.').regex(
  /^\+?[ ().-]*(?:\d[ ().-]*){3,}$/,
  'Use only digits, spaces, brackets, dashes and a leading +.',
);

/** For replies: a value that a later release has added is read as `unknown`. */
export function orUnknown<const Value extends string>(known: {
  options: readonly Value[];
}): z.ZodType<Value | 'unknown'> {
  const values = z.enum([...known.options, 'unknown']);
  return z.preprocess(
    (value) => (typeof value === 'string' && !values.safeParse(value).success ? 'unknown' : value),
    values,
  ) as z.ZodType<Value | 'unknown'>;
}
