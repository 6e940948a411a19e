import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

/** A member of the office's staff, or with no account a program that holds the office key. */
export interface OfficeCaller {
  role: 'office';
  accountId: string | null;
  email: string | null;
  schoolIds: string[] | 'all';
}

export interface TransporterCaller {
  role: 'transporter';
  sessionId: string;
  transporterId: string;
  /** As linked at this request. */
  schoolIds: string[];
  /** Who the same account is on the office's routes. */
  office: OfficeCaller | null;
}

/** Anyone who has signed in. Staff who are not also transporters have no schools of their own. */
export type AccountCaller =
  TransporterCaller | (Omit<TransporterCaller, 'role'> & { role: 'staff' });

export interface DriverCaller {
  role: 'driver';
  sessionId: string;
  busId: string;
  schoolId: string;
  timezone: string;
  /** The bus's, when the session was checked. Regenerating its code raises it. */
  version: number;
  scannedAt: string;
  deviceId: string;
  /** What the phone last said of its unsent taps. */
  heldHeader: string;
}

export type Caller = AccountCaller | DriverCaller | OfficeCaller;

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
