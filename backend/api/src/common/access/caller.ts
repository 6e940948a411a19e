import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

export interface TransporterCaller {
  role: 'transporter';
  sessionId: string;
  transporterId: string;
  /** As linked at this request. */
  schoolIds: string[];
}

export interface DriverCaller {
  role: 'driver';
  sessionId: string;
  busId: string;
  schoolId: string;
  timezone: string;
  /** The bus's, when the session was checked. Regenerating its code raises it. */
  version: number;
  scannedAt: string;
  otherPhonesHeardAt: string[];
}

export type Caller = TransporterCaller | DriverCaller | { role: 'office' };

export type ApiRequest = FastifyRequest<{ Params: Partial<Record<string, string>> }> & {
  caller?: Caller;
};

export function bearerOf(request: ApiRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Who the guard let in. */
export const Who = createParamDecorator(
  (_: unknown, context) => context.switchToHttp().getRequest<ApiRequest>().caller,
);
