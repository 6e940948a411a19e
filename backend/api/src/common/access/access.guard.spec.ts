import 'reflect-metadata';
import type { ExecutionContext } from '@nestjs/common';
import { expect, it } from 'vitest';
import { AccessGuard } from './access.guard';

it('closes a route that declares no access, even to the office', async () => {
  const callers = { identify: async () => ({ role: 'office' }) };
  const guard = new AccessGuard(
    callers as never,
    undefined as never,
    undefined as never,
    undefined as never,
  );
  const request = { headers: { authorization: 'Bearer key' }, routeOptions: { config: {} } };
  const context = { switchToHttp: () => ({ getRequest: () => request }) } as ExecutionContext;
  await expect(guard.canActivate(context)).rejects.toMatchObject({ status: 403 });
});
