import type { ExecutionContext } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../api-error';

export const WINDOW_SECONDS = 60;

/** A wrong credential, as opposed to bad input or a fault of ours. */
export function isFailure(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 401 || error.code === 'account_locked');
}

/** What failures are counted by. One IPv6 customer has a whole /64 to choose from. */
export function networkOf(context: ExecutionContext): string {
  const { ip } = context.switchToHttp().getRequest<FastifyRequest>();
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

export function tooMany(
  context: ExecutionContext,
  count: RateLimiterRes,
  message?: string,
): ApiError {
  const reply = context.switchToHttp().getResponse<FastifyReply>();
  void reply.header('retry-after', Math.ceil(count.msBeforeNext / 1000));
  return new ApiError('too_many_requests', message);
}
