import {
  API_ERRORS,
  errorReplySchema,
  type ErrorCode,
  type ErrorReply,
} from '@school-transport/types';

/**
 * - `unreachable`: our server gave no definite answer, so try again, perhaps after an update.
 * - `unauthorized`: the session that made the request is over.
 * - `refused`: the server said no, and `message` says why.
 */
export type FailureKind = 'unreachable' | 'unauthorized' | 'refused';

/** Every failed call throws this. `code` is present exactly when the message is the server's. */
export class ApiFailure extends Error {
  override readonly name = 'ApiFailure';
  readonly kind: FailureKind;
  readonly status?: number;
  readonly code?: string;
  /** The reply's whole `error` object, which for some refusals says more. */
  readonly details?: unknown;

  constructor(
    kind: FailureKind,
    message: string,
    reply: { status?: number; code?: string; details?: unknown } = {},
  ) {
    super(message);
    this.kind = kind;
    this.status = reply.status;
    this.code = reply.code;
    this.details = reply.details;
  }

  /** The request may have taken effect: only its reply is known to be missing. */
  get leavesDoubt(): boolean {
    return this.kind === 'unreachable' && this.status !== 429 && this.status !== 426;
  }

  /** The server, or a proxy in front of it, was reached and could not do the work. */
  get isServerTrouble(): boolean {
    return this.status !== undefined && (this.status >= 500 || this.status === 429);
  }
}

const SESSION_OVER: readonly string[] = ['no_session', 'access_revoked'] satisfies ErrorCode[];

function kindOf(status: number, code: string): FailureKind {
  if (status < 400 || status >= 500 || [408, 426, 429].includes(status)) return 'unreachable';
  return status === 401 && SESSION_OVER.includes(code) ? 'unauthorized' : 'refused';
}

export function noAnswer(status?: number): ApiFailure {
  return new ApiFailure('unreachable', 'The server could not be reached.', { status });
}

/** What a schema found wrong. One that offers several shapes lists the faults of each. */
export interface Issue {
  code?: string;
  errors?: Issue[][];
}

function isUnknownValue({ code, errors }: Issue): boolean {
  return code === 'invalid_value' || !!errors?.some((issues) => issues.every(isUnknownValue));
}

/** A reply in our shape, with a value that this app does not know, comes from a newer server. */
export function unreadable(issues: Issue[]): ApiFailure {
  if (!issues.every(isUnknownValue)) return noAnswer(200);
  const code = 'update_required';
  return new ApiFailure('unreachable', API_ERRORS[code][1], { status: 200, code });
}

/** A reply without our error body came from a Wi-Fi login page or a proxy, whatever its status. */
export function failureOf({ status, data }: { status: number; data: unknown }): ApiFailure {
  const ours = errorReplySchema.safeParse(data);
  if (!ours.success) return noAnswer(status);
  const { code, message } = ours.data.error;
  return new ApiFailure(kindOf(status, code), message, {
    status,
    code,
    details: (data as ErrorReply).error,
  });
}

export function hasCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiFailure && error.code === code;
}
