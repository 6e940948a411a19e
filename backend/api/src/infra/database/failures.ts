/** Drizzle wraps the driver's error in one whose message lists the query's values. */
export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

function codeOf(error: unknown): string {
  const cause = rootCause(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

export function isUniqueViolation(error: unknown): boolean {
  return codeOf(error) === '23505';
}

const LOCK_NOT_AVAILABLE = '55P03';

/** Another transaction kept a row for as long as a request can wait. */
export class RowHeld extends Error {
  readonly code = LOCK_NOT_AVAILABLE;
}

export function isLockTimeout(error: unknown): boolean {
  return codeOf(error) === LOCK_NOT_AVAILABLE;
}

/** The database could not take a value: out of range, or not text that it can store. */
export function isBadValue(error: unknown): boolean {
  return /^(22...|54000)$/.test(codeOf(error));
}

/** A value that does not fit its column, or a row that breaks a constraint. */
export function isInvalidRow(error: unknown): boolean {
  return /^2[23]...$/.test(codeOf(error));
}

/**
 * SQLSTATE classes: connection, deadlock, resources, shutdown, system. Then read-only, idle
 * for too long, a held lock, and the network's codes.
 */
const PASSING_CODE =
  /^((08|40|53|57|58)...|25006|25P03|55P03|E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH))$/;
/** The driver gives these no code. */
const PASSING_MESSAGE =
  /^Connection terminated|^Query read timeout|^timeout exceeded when|is not queryable$/;

/** The database is away or busy, and the same request may succeed later. */
export function isUnavailable(error: unknown): boolean {
  const cause = rootCause(error);
  return (
    PASSING_CODE.test(codeOf(cause)) ||
    (cause instanceof Error && PASSING_MESSAGE.test(cause.message))
  );
}
