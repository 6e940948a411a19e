import { codeOf, rootCause } from './failures';

/**
 * Why the database can fail a request that may succeed later, as the log names it. The first match
 * counts. A pattern is a SQLSTATE, the network's code, or a message to which the driver gives none.
 */
const SIGNS = [
  ['disk_full', /^53100$/],
  ['disk_failing', /^58...$/],
  ['read_only', /^25006$/],
  ['lock_held', /^(55P03|40...)$/],
  ['overloaded', /^(53...|timeout exceeded when .*)$/],
  ['timed_out', /^(25P03|57014|Query read timeout)$/],
  ['unreachable', /^((08|57)...|E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH))$/],
  ['unreachable', /^Connection terminated|is not queryable$/],
] as const;

export type Outage = (typeof SIGNS)[number][0] | 'no_school';

/** An outage that we noticed ourselves. */
export class OutageError extends Error {
  constructor(readonly outage: Outage) {
    super(`The database is unavailable: ${outage}.`);
  }
}

export function outageNamedBy(sign: string): Outage | undefined {
  return SIGNS.find(([, pattern]) => pattern.test(sign))?.[0];
}

export function outageOf(error: unknown): Outage | undefined {
  if (error instanceof OutageError) return error.outage;
  const cause = rootCause(error);
  return cause instanceof Error ? outageNamedBy(codeOf(cause) || cause.message) : undefined;
}
