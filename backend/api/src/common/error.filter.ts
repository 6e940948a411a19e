import { Catch, HttpException, Logger, type ArgumentsHost } from '@nestjs/common';
import type { ErrorReply } from '@school-transport/types';
import type { FastifyReply } from 'fastify';
import {
  isBadValue,
  isUnavailable,
  isUniqueViolation,
  rootCause,
} from '../infra/database/failures';
import { ApiError } from './api-error';

const logger = new Logger('Errors');

function statusOf(error: unknown): number | undefined {
  if (error instanceof HttpException) return error.getStatus();
  return (error as { statusCode?: number } | null)?.statusCode;
}

/** What to tell the caller. A fault of our own is also logged. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = statusOf(error) ?? 500;
  if (status === 404) return new ApiError('not_found');
  if (status === 413) return new ApiError('too_large');
  if (status < 500 || isBadValue(error)) return new ApiError('invalid_request');
  if (isUniqueViolation(error)) return new ApiError('conflict');
  if (isUnavailable(error)) return new ApiError('unavailable');
  logFault(error);
  return new ApiError('internal');
}

/** Logs the root cause alone: its wrappers and fields can hold names and secrets. */
export function logFault(error: unknown): void {
  const cause = rootCause(error);
  logger.error(cause instanceof Error ? cause.stack : 'A value that is not an Error was thrown');
}

export function errorBody({ code, message, details }: ApiError): ErrorReply {
  return { error: { ...details, code, message } };
}

export function sendError(reply: FastifyReply, error: unknown): void {
  const refusal = toApiError(error);
  // A streamed reply that fails half way must not look complete.
  if (reply.raw.headersSent) reply.raw.destroy();
  else void reply.status(refusal.status).type('application/json').send(errorBody(refusal));
}

@Catch()
export class ErrorFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(host.switchToHttp().getResponse(), error);
  }
}
