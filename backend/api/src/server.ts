import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { API_PREFIX, OFFICE_PAGE_PATH } from '@school-transport/types';
import { AppModule } from './app.module';
import { AccessGuard } from './common/access/access.guard';
import { Clock } from './common/clock';
import type { Foundation } from './common/common.module';
import { log, nestLogger } from './common/log';
import { Secrets } from './common/secrets';
import { OFFICE_DIR } from './config/paths';
import { forgetServerUrl, recordServerUrl } from './config/server-url';
import type { Settings } from './config/settings';
import { createAdapter } from './http/adapter';
import { compressLists, setApiHeaders } from './http/api-replies';
import { Connections } from './http/connections';
import { allowLargeBodies } from './http/large-bodies';
import { logRequests } from './http/request-log';
import { serveWebApp } from './http/web-app';
import { openForServing } from './infra/database/open';
import { hasSchool } from './infra/database/prepare';
import { OpenApiController } from './modules/openapi/openapi.controller';

export interface RunningServer {
  /** The origin, without a trailing slash. */
  url: string;
  app: NestFastifyApplication;
  /** The database had no school. */
  startedEmpty: boolean;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

async function createApp(foundation: Foundation): Promise<NestFastifyApplication> {
  const { settings } = foundation;
  const adapter = createAdapter(settings);
  const app = await NestFactory.create<NestFastifyApplication>(AppModule.on(foundation), adapter, {
    logger: nestLogger,
    bodyParser: false,
    abortOnError: false,
  });
  app.setGlobalPrefix(API_PREFIX);
  app.get(OpenApiController).describe(app);
  const fastify = adapter.getInstance();
  logRequests(fastify);
  setApiHeaders(fastify);
  allowLargeBodies(fastify, app.get(AccessGuard));
  await serveWebApp(fastify, settings.webDir);
  await serveWebApp(fastify, OFFICE_DIR, OFFICE_PAGE_PATH);
  await compressLists(fastify);
  return app;
}

async function listen(app: NestFastifyApplication, { host, port }: Settings): Promise<string> {
  try {
    return await app.getHttpAdapter().getInstance().listen({ host, port });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE')
      throw new Error(`Port ${port} is in use. Choose another with --port.`);
    throw new Error(`Cannot listen there (${message}). Check --host and --port.`);
  }
}

export async function startServer(settings: Settings, clock = new Clock()): Promise<RunningServer> {
  log.level = settings.logLevel;
  const secrets = new Secrets(settings.serverSecret);
  const database = await openForServing(settings, secrets.fingerprint);
  const connections = new Connections();
  let app: NestFastifyApplication | undefined;
  const close = async (): Promise<void> => {
    if (app) await connections.drainDuring(app.close());
    if (!settings.databaseUrl) forgetServerUrl(settings.dataDir);
    await database.close();
  };
  try {
    app = await createApp({ settings, database, secrets, clock });
    await app.init();
    connections.watch(app.getHttpServer());
    const startedEmpty = !(await hasSchool(database));
    const url = await listen(app, settings);
    if (!settings.databaseUrl) recordServerUrl(settings.dataDir, url);
    return { url, app, startedEmpty, close };
  } catch (error) {
    await close();
    throw error;
  }
}
