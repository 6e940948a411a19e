import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { API_PREFIX } from '@school-transport/types';
import { AppModule } from './app.module';
import { AccessGuard } from './common/access/access.guard';
import { Clock } from './common/clock';
import type { Foundation } from './common/common.module';
import { Secrets } from './common/secrets';
import { forgetServerUrl, recordServerUrl } from './config/server-url';
import type { Settings } from './config/settings';
import { createAdapter } from './http/adapter';
import { allowLargeBodies } from './http/large-bodies';
import { serveWebApp } from './http/web-app';
import { openDatabase } from './infra/database/open';
import { OpenApiController } from './modules/openapi/openapi.controller';

export interface RunningServer {
  /** The origin, without a trailing slash. */
  url: string;
  app: NestFastifyApplication;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

async function createApp(foundation: Foundation): Promise<NestFastifyApplication> {
  const adapter = createAdapter();
  const app = await NestFactory.create<NestFastifyApplication>(AppModule.on(foundation), adapter, {
    logger: ['fatal', 'error', 'warn'],
    bodyParser: false,
    abortOnError: false,
  });
  app.setGlobalPrefix(API_PREFIX);
  app.get(OpenApiController).describe(app);
  allowLargeBodies(adapter.getInstance(), app.get(AccessGuard));
  await serveWebApp(adapter.getInstance(), foundation.settings.webDir);
  return app;
}

export async function startServer(settings: Settings, clock = new Clock()): Promise<RunningServer> {
  const secrets = new Secrets(settings.serverSecret);
  const database = await openDatabase(settings, secrets.fingerprint);
  let app: NestFastifyApplication | undefined;
  const close = async (): Promise<void> => {
    await app?.close();
    if (!settings.databaseUrl) forgetServerUrl(settings.dataDir);
    await database.close();
  };
  try {
    app = await createApp({ settings, database, secrets, clock });
    await app.init();
    const fastify = app.getHttpAdapter().getInstance();
    const url = await fastify.listen({ host: settings.host, port: settings.port });
    if (!settings.databaseUrl) recordServerUrl(settings.dataDir, url);
    return { url, app, close };
  } catch (error) {
    await close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${settings.port} is in use. Choose another with --port.`);
  }
}
