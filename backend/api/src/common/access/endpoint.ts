import { applyDecorators, HttpCode, UseInterceptors } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import {
  ApiBearerAuth,
  ApiBody,
  ApiExtension,
  ApiOperation,
  ApiQuery,
  ApiResponse,
  type SchemaObject,
} from '@nestjs/swagger';
import { errorReplySchema } from '@school-transport/types';
import { z } from 'zod';
import { OfficeLogInterceptor } from '../office-log/office-log.interceptor';

/** `either` is a transporter or a driver; `account` is a transporter or a member of staff. */
export type Access = 'anyone' | 'account' | 'transporter' | 'driver' | 'either' | 'office';

export interface EndpointSpec {
  access: Access;
  summary: string;
  /** Checked before the handler runs; `@Body()` and `@Query()` give the parsed values. */
  body?: z.ZodType;
  query?: z.ZodObject;
  /** A JSON reply's schema, or another reply's media type. Without it the route answers 204. */
  reply?: z.ZodType | `${string}/${string}`;
  /** In bytes, where the usual limit is too small. The caller is then checked before it is read. */
  bodyLimit?: number;
  /**
   * Loosens `OfficeAccess`'s rule for an office route. `any staff`: the handler itself keeps to the
   * caller's schools. `named schools`: it touches a person in those schools and nowhere else.
   */
  scope?: 'any staff' | 'named schools';
  /**
   * An office route's line in the log: fixed words, with no child's name. Without it a GET has no
   * line, and any other method has its summary.
   */
  log?: string | false | ((input: never) => string | false);
}

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: EndpointSpec;
  }
}

function jsonSchema(schema: z.core.$ZodType, io: 'input' | 'output'): SchemaObject {
  return z.toJSONSchema(schema, {
    target: 'openapi-3.0',
    io,
    unrepresentable: 'any',
  }) as SchemaObject;
}

function describeReply({ reply }: EndpointSpec): MethodDecorator {
  if (!reply) return ApiResponse({ status: 204, description: 'Done' });
  const content =
    typeof reply === 'string'
      ? { [reply]: { schema: { type: 'string' } } }
      : { 'application/json': { schema: jsonSchema(reply, 'output') } };
  return ApiResponse({ status: 200, description: 'Done', content });
}

function describeInput({ body, query }: EndpointSpec): MethodDecorator[] {
  const parameters = Object.entries(query?.shape ?? {}).map(([name, field]) =>
    ApiQuery({
      name,
      required: !z.safeParse(field, undefined).success,
      schema: jsonSchema(field, 'input'),
    }),
  );
  return body ? [...parameters, ApiBody({ schema: jsonSchema(body, 'input') })] : parameters;
}

const refusal = jsonSchema(errorReplySchema, 'input');

/**
 * Opens a route: says who may call it, what it takes, and how it appears in the OpenAPI document.
 * Path parameters named `schoolId` and `busId` are checked against the caller's scope. An office
 * route is scoped by `OfficeAccess`, and logged.
 */
export function Endpoint(spec: EndpointSpec): MethodDecorator {
  return applyDecorators(
    RouteConfig({ endpoint: spec }),
    HttpCode(spec.reply ? 200 : 204),
    ApiOperation({ summary: spec.summary }),
    ApiExtension('x-access', spec.access),
    ...(spec.access === 'anyone' ? [] : [ApiBearerAuth()]),
    ...(spec.access === 'office' ? [UseInterceptors(OfficeLogInterceptor)] : []),
    ...describeInput(spec),
    describeReply(spec),
    ApiResponse({ status: 'default', description: 'Refused', schema: refusal }),
  );
}
