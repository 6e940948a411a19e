import { z } from 'zod';
import { ApiError } from './api-error';

/** Words the faults that a schema has no sentence of its own for, naming the field. */
function describe(issue: z.core.$ZodRawIssue): string {
  const field = issue.path?.length ? `"${issue.path.join('.')}"` : 'The request body';
  return issue.input === undefined ? `${field} is missing.` : `${field} is not valid.`;
}

/** The input as the schema gives it, or a 400 with the first fault. */
export function validate<T>(schema: z.ZodType<T>, input: unknown): T {
  const quick = schema.safeParse(input);
  if (quick.success) return quick.data;
  // Parsing with options is several times slower, so only bad input pays for the wording.
  const [fault] = schema.safeParse(input, { error: describe }).error?.issues ?? [];
  throw new ApiError('invalid_request', fault?.message, { field: fault?.path.join('.') });
}

/** The id in its stored form, or null for text that cannot be an id. */
export function asId(text: string | undefined): string | null {
  return text !== undefined && z.regexes.guid.test(text) ? text.toLowerCase() : null;
}
