import { API_ERRORS, type ErrorCode } from '@school-transport/types';

/** A refusal. Its status and usual message come from the contract. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string = API_ERRORS[code][1],
    /** Further fields for the reply's `error` object. */
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
    this.status = API_ERRORS[code][0];
  }
}
