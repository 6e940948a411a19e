import { expect, it } from 'vitest';
import { oneTimeCodeSchema } from './auth';
import { emailSchema, instantInputSchema, text } from './fields';

it('reads what people type', () => {
  expect(emailSchema.parse('  Ada@School.ORG ')).toBe('ada@school.org');
  expect(oneTimeCodeSchema.parse(' 123 456')).toBe('123456');
  expect(instantInputSchema.parse('2027-03-01T12:30:00+05:30')).toBe('2027-03-01T07:00:00.000Z');
  expect(text(10).parse('𠮷田')).toBe('𠮷田');
});

it.each(['a\u0000b', 'a\ud800', '   ', 'x'.repeat(11)])('refuses the text %j', (value) => {
  expect(text(10).safeParse(value).success).toBe(false);
});

it.each(['0000-01-01T00:00:00Z', '2027-02-30T00:00:00Z', '2027-03-01T07:00:00', 'soon'])(
  'refuses the time %s',
  (value) => expect(instantInputSchema.safeParse(value).success).toBe(false),
);
