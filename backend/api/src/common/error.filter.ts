import { Catch, HttpException, type ArgumentsHost } from '@nestjs/common';
import type { ErrorCode, ErrorReply } from '@school-transport/types';
import type { FastifyReply } from 'fastify';
import { isBadValue, isUnavailable, isUniqueViolation } from '../infra/database/failures';
import { ApiError } from './api-error';
import { logFault } from './log';

declare module 'fastify' {
  interface FastifyReply {
    /** The code that the request was refused with, for its line in the log. */
    refusal?: ErrorCode;
  }
}

function statusOf(error: unknown): number | undefined {
  if (error instanceof HttpException) return error.getStatus();
  return (error as { statusCode?: number } | null)?.statusCode;
}

/** What to tell the caller. A fault of our own is also logged. */
export function toApiError(error: unknown, requestId?: string): ApiError {
  if (error instanceof ApiError) return error;
  const status = statusOf(error) ?? 500;
  if (status === 404) return new ApiError('not_found');
  if (status === 413) return new ApiError('too_large');
  if (status < 500 || isBadValue(error)) return new ApiError('invalid_request');
  if (isUniqueViolation(error)) return new ApiError('conflict');
  if (isUnavailable(error)) return new ApiError('unavailable');
  logFault(error, requestId);
  return new ApiError('internal');
}

export function errorBody({ code, message, details }: ApiError): ErrorReply {
  return { error: { ...details, code, message } };
}

export function sendError(reply: FastifyReply, error: unknown): void {
  const refusal = toApiError(error, reply.request.id);
  reply.refusal = refusal.code;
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
