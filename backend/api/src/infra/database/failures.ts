/** Drizzle wraps the driver's error in one whose message lists the query's values. */
export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

export function codeOf(error: unknown): string {
  const cause = rootCause(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

export function isUniqueViolation(error: unknown): boolean {
  return codeOf(error) === '23505';
}

export function isLockTimeout(error: unknown): boolean {
  return codeOf(error) === '55P03';
}

/** The database could not take a value: out of range, or not text that it can store. */
export function isBadValue(error: unknown): boolean {
  return /^(22...|54000)$/.test(codeOf(error));
}

/** A value that does not fit its column, or a row that breaks a constraint. */
export function isInvalidRow(error: unknown): boolean {
  return /^2[23]...$/.test(codeOf(error));
}
