import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { AccessGuard } from '../common/access/access.guard';
import type { ApiRequest } from '../common/access/caller';
import { keepHeapLean } from '../infra/lean-heap';

/** Applies an `@Endpoint`'s own body limit. Strangers are refused before such a body is read. */
export function allowLargeBodies(fastify: FastifyInstance, guard: AccessGuard): void {
  fastify.addHook('onRoute', (route) => {
    const endpoint = route.config?.endpoint;
    if (!endpoint?.bodyLimit) return;
    route.bodyLimit = endpoint.bodyLimit;
    const admit = async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
      await guard.admit(request as ApiRequest, endpoint.access);
      const bytes = Number(request.headers['content-length']);
      if (!reply.raw.closed) reply.raw.once('close', keepHeapLean(bytes));
    };
    route.onRequest = [route.onRequest ?? [], admit].flat();
  });
}
