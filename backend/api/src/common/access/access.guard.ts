import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { isAppTooOld } from '@school-transport/rules';
import { APP_VERSION_HEADER, HELD_TAPS_HEADER } from '@school-transport/types';
import { ApiError } from '../api-error';
import { validate } from '../validation';
import { isAccessToken } from './access-tokens';
import { bearerOf, type ApiRequest, type Caller } from './caller';
import { Callers } from './callers';
import { DriverAccess } from './driver-access';
import type { Access, EndpointSpec } from './endpoint';
import { OfficeAccess } from './office-access';
import { TransporterAccess } from './transporter-access';

const ROLES: Record<Exclude<Access, 'anyone'>, Caller['role'][]> = {
  account: ['transporter', 'staff'],
  transporter: ['transporter'],
  driver: ['driver'],
  either: ['transporter', 'driver'],
  office: ['office'],
};

function parseInput(request: ApiRequest, { body, query }: EndpointSpec): void {
  if (query) request.query = validate(query, request.query);
  if (body) request.body = validate(body, request.body);
}

/** Holds every request to its route's `@Endpoint`: the caller first, and then the input. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly callers: Callers,
    private readonly transporters: TransporterAccess,
    private readonly drivers: DriverAccess,
    private readonly office: OfficeAccess,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<ApiRequest>();
    const spec = request.routeOptions.config.endpoint;
    if (!spec) throw new ApiError('wrong_role');
    request.caller = await this.admit(request, spec.access);
    const { caller, headers } = request;
    // An app that is too old can send no taps, so it matters all the more that it holds some.
    if (caller?.role === 'driver') await this.drivers.hearHeld(caller, headers[HELD_TAPS_HEADER]);
    if (isAppTooOld(headers[APP_VERSION_HEADER])) throw new ApiError('update_required');
    parseInput(request, spec);
    if (request.caller?.role === 'office')
      await this.office.checkScope(request.caller, request, spec);
    return true;
  }

  async admit(request: ApiRequest, access: Access): Promise<Caller | undefined> {
    if (access === 'anyone') return undefined;
    const token = bearerOf(request);
    const known = await this.callers.identify(token);
    if (!known) {
      const wantsKey = access === 'office' && !isAccessToken(token);
      throw new ApiError(wantsKey ? 'wrong_office_key' : 'no_session');
    }
    const caller = (access === 'office' && 'office' in known && known.office) || known;
    if (!ROLES[access].includes(caller.role)) throw new ApiError('wrong_role');
    if (caller.role === 'driver') this.drivers.checkScope(caller, request.params);
    if (caller.role === 'transporter') await this.transporters.checkScope(caller, request.params);
    return caller;
  }
}
