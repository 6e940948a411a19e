import { Injectable } from '@nestjs/common';
import type { CallHandler, ExecutionContext, NestInterceptor } from '@nestjs/common';
import { concatMap, type Observable } from 'rxjs';
import type { ApiRequest } from '../access/caller';
import type { EndpointSpec } from '../access/endpoint';
import { inputOf } from '../access/office-access';
import { OfficeLog } from './office-log';

function actionOf(request: ApiRequest, spec: EndpointSpec): string | false {
  const input = inputOf(request, spec);
  if ('dryRun' in input && input.dryRun) return false;
  if (typeof spec.log === 'function') return spec.log(input as never);
  return spec.log ?? (!['GET', 'HEAD'].includes(request.method) && spec.summary);
}

/** Logs each office request that succeeds, before its reply leaves. No route writes its own line. */
@Injectable()
export class OfficeLogInterceptor implements NestInterceptor {
  constructor(private readonly log: OfficeLog) {}

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const request = context.switchToHttp().getRequest<ApiRequest>();
    const { caller } = request;
    const spec = request.routeOptions.config.endpoint;
    const action = caller?.role === 'office' && spec && actionOf(request, spec);
    if (!action) return next.handle();
    const write = await this.log.prepare(caller, action, inputOf(request, spec));
    return next.handle().pipe(concatMap((reply) => write().then(() => reply)));
  }
}
