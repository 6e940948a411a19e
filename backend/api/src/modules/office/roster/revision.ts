import { createHash } from 'node:crypto';
import { ApiError } from '../../../common/api-error';

/** A hash of stored children or buses, by which an edit is refused if they have changed meanwhile. */
export function revisionOf(records: readonly object[]): string {
  const hash = createHash('sha256');
  for (const record of records) hash.update(JSON.stringify(record));
  return hash.digest('base64url').slice(0, 22);
}

export function refuseIfChanged(record: object, revision: string): void {
  if (revisionOf([record]) !== revision) throw new ApiError('changed_meanwhile');
}
