import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { ApiError } from '../common/api-error';
import { errorBody, sendError } from '../common/error.filter';
import type { Settings } from '../config/settings';
import { requestIds } from './request-log';

/** About three times a full batch of actions. A route that needs more says so in its `@Endpoint`. */
const BODY_LIMIT_BYTES = 256 * 1024;
/** Node's limit on a request's head, so that a long id is refused like any other bad id. */
const MAX_PARAM_LENGTH = 16 * 1024;
const HEADERS_TIMEOUT_MS = 20_000;
/** Ends a connection whose client has stopped reading its reply. */
const SILENCE_TIMEOUT_MS = 300_000;

/** Answers what Node could not read as HTTP. */
function refuseConnection(error: NodeJS.ErrnoException, socket: Socket): void {
  const overflow = error.code === 'HPE_HEADER_OVERFLOW';
  const refusal = new ApiError(overflow ? 'too_large' : 'invalid_request');
  const body = JSON.stringify(errorBody(refusal));
  // A timeout gets no answer: a phone retries a dropped connection, and takes a 400 as final.
  if (socket.writable && error.code?.startsWith('HPE_')) {
    socket.write(
      `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${Buffer.byteLength(body)}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}

/** JSON only. An empty body is no body, whatever type the client gave it. */
function acceptJson(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') return done(null);
      void parseJson(request, body, (error, value) =>
        done(error && new ApiError('invalid_request', 'The request is not valid JSON.'), value),
      );
    },
  );
  fastify.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => {
    const message = 'Send JSON, with Content-Type: application/json.';
    done(body.length === 0 ? null : new ApiError('invalid_request', message));
  });
}

export function createAdapter({ trustedProxies, requestTimeoutMs }: Settings): FastifyAdapter {
  const adapter = new FastifyAdapter({
    bodyLimit: BODY_LIMIT_BYTES,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
    requestTimeout: requestTimeoutMs,
    connectionTimeout: SILENCE_TIMEOUT_MS,
    http: {
      headersTimeout: Math.min(HEADERS_TIMEOUT_MS, requestTimeoutMs),
      connectionsCheckingInterval: 1000,
    },
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    genReqId: requestIds(),
    skipMiddie: true,
    // Requests that arrive during a shutdown are served, since the database closes last.
    return503OnClosing: false,
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(reply, error),
    clientErrorHandler: refuseConnection,
  });
  acceptJson(adapter.getInstance());
  return adapter;
}
