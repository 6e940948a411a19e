import { Catch, HttpException, type ArgumentsHost } from '@nestjs/common';
import type { ErrorCode, ErrorReply } from '@school-transport/types';
import type { FastifyReply } from 'fastify';
import { isBadValue, isUniqueViolation } from '../infra/database/failures';
import { outageOf, type Outage } from '../infra/database/outages';
import { bearerOf, type ApiRequest } from './access/caller';
import { ApiError } from './api-error';
import { logFault } from './log';
import { Vacancy } from './vacancy';

declare module 'fastify' {
  interface FastifyReply {
    /** The code that the request was refused with, for its line in the log. */
    refusal?: ErrorCode;
    /** Why it was refused as unavailable. */
    outage?: Outage;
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
  if (outageOf(error)) return new ApiError('unavailable');
  logFault(error, requestId);
  return new ApiError('internal');
}

export function errorBody({ code, message, details }: ApiError): ErrorReply {
  return { error: { ...details, code, message } };
}

export function sendError(reply: FastifyReply, error: unknown): void {
  const refusal = toApiError(error, reply.request.id);
  reply.refusal = refusal.code;
  reply.outage = outageOf(error);
  // A streamed reply that fails half way must not look complete.
  if (reply.raw.headersSent) reply.raw.destroy();
  else void reply.status(refusal.status).type('application/json').send(errorBody(refusal));
}

function showsToken(request: ApiRequest): boolean {
  return bearerOf(request) !== '' || Object.hasOwn(Object(request.body), 'refreshToken');
}

@Catch()
export class ErrorFilter {
  constructor(private readonly vacancy: Vacancy) {}

  async catch(error: unknown, host: ArgumentsHost): Promise<void> {
    const http = host.switchToHttp();
    const answer = showsToken(http.getRequest()) ? await this.vacancy.excuse(error) : error;
    sendError(http.getResponse(), answer);
  }
}
