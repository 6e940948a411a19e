import { Controller, Get, type INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { z } from 'zod';
import { Endpoint } from '../../common/access/endpoint';

const outline = new DocumentBuilder()
  .setTitle('School Transport Attendance')
  .setDescription('Each operation names who may call it in `x-access`.')
  .setVersion('1')
  .addBearerAuth({
    type: 'http',
    bearerFormat: 'opaque',
    description: "A transporter's access token, a driver's token, or the office key.",
  })
  .build();

/** Swagger lists only the path parameters that a handler takes as strings. OpenAPI requires them all. */
function withPathParameters(document: OpenAPIObject): OpenAPIObject {
  for (const [path, item] of Object.entries(document.paths)) {
    const names = path.match(/(?<={)\w+/g) ?? [];
    const inPath = names.map((name) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    }));
    for (const operation of Object.values(item)) {
      const given: { in: string }[] = operation.parameters;
      operation.parameters = [...inPath, ...given.filter((each) => each.in !== 'path')];
    }
  }
  return document;
}

@Controller()
export class OpenApiController {
  private app?: INestApplication;
  private document?: OpenAPIObject;

  /** The application cannot be injected, so it is handed over once it exists. */
  describe(app: INestApplication): void {
    this.app = app;
  }

  @Get('openapi.json')
  @Endpoint({ access: 'anyone', summary: 'Read this document', reply: z.looseObject({}) })
  read(): OpenAPIObject | undefined {
    return (this.document ??=
      this.app && withPathParameters(SwaggerModule.createDocument(this.app, outline)));
  }
}
