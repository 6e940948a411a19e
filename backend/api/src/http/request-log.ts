import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { randomBytes } from 'node:crypto';
import { isIP } from 'node:net';
import { log } from '../common/log';
import { asId } from '../common/validation';

/** What every phone and monitor calls all day. */
const ROUTINE = /\/(board|actions|health)$/;
const SLOW_MS = 1000;

/** Unique across instances and restarts. A client's own id is not taken, since it is input. */
export function requestIds(): () => string {
  const run = randomBytes(4).toString('hex');
  let count = 0;
  return () => `${run}-${(++count).toString(36)}`;
}

function levelOf(route: string | undefined, reply: FastifyReply): 'debug' | 'info' | 'warn' {
  if (reply.statusCode >= 500 || reply.statusCode === 429) return 'warn';
  const wentWell = reply.statusCode < 400 && reply.elapsedTime < SLOW_MS;
  return wentWell && ROUTINE.test(route ?? '') ? 'debug' : 'info';
}

/** Names the route's pattern, since the address as sent can hold anything. */
function logRequest(request: FastifyRequest, reply: FastifyReply): void {
  const route = request.routeOptions.url;
  const level = levelOf(route, reply);
  if (!log.isLevelEnabled(level)) return;
  const line = {
    requestId: request.id,
    method: request.method,
    route,
    busId: asId((request.params as { busId?: string } | null)?.busId) ?? undefined,
    status: reply.statusCode,
    refusal: reply.refusal,
    cause: reply.outage,
    ms: Math.round(reply.elapsedTime),
    address: isIP(request.ip) ? request.ip : undefined,
  };
  log[level](line, 'request');
}

export function logRequests(fastify: FastifyInstance): void {
  fastify.decorateReply('refusal');
  fastify.decorateReply('outage');
  fastify.addHook('onResponse', (request, reply, done) => {
    logRequest(request, reply);
    done();
  });
}
