import { API_PREFIX } from '@school-transport/types';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, onTestFinished, vi } from 'vitest';
import type { Settings } from '../../src/config/settings';
import { Database } from '../../src/infra/database/database';
import { Evaluator } from '../../src/modules/flags/evaluator';
import { startServer, type RunningServer } from '../../src/server';
import { Seed } from './seed';
import { freshSettings } from './settings';
import { MONDAY_MORNING, TestClock } from './test-clock';

/** The real server on a free port, with ways to call it, seed it and move its clock. */
export class TestApi {
  readonly seed = new Seed(this);
  settings!: Settings;
  private server?: RunningServer;

  constructor(readonly clock = new TestClock()) {}

  get url(): string {
    return this.server!.url;
  }

  get app() {
    return this.server!.app;
  }

  get database(): Database {
    return this.app.get(Database);
  }

  async start(settings: Settings): Promise<this> {
    this.settings = settings;
    this.server = await startServer(settings, this.clock);
    return this;
  }

  async close(): Promise<void> {
    await this.server?.close();
    this.server = undefined;
  }

  /** The same data on a new port. */
  async restart(): Promise<void> {
    await this.close();
    await this.start(this.settings);
  }

  /** A second server on the same PostgreSQL database and clock. The caller closes it. */
  anotherInstance(): Promise<TestApi> {
    return new TestApi(this.clock).start(this.settings);
  }

  /** A supertest request to a path under the API's prefix. */
  request(method: 'get' | 'post' | 'put' | 'patch' | 'delete', path: string, token?: string) {
    const request = supertest(this.url)[method](API_PREFIX + path);
    return token ? request.set('Authorization', `Bearer ${token}`) : request;
  }

  get(path: string, token?: string) {
    return this.request('get', path, token);
  }

  post(path: string, body?: object, token?: string) {
    return this.request('post', path, token).send(body);
  }

  delete(path: string, token?: string) {
    return this.request('delete', path, token);
  }
}

/** One server and one database for the file. The clock is put back before each test. */
export function useApi(overrides: Partial<Settings> = {}): TestApi {
  const api = new TestApi();
  beforeAll(async () => {
    await api.start({ ...(await freshSettings()), ...overrides });
  });
  beforeEach(() => api.clock.set(MONDAY_MORNING));
  afterAll(() => api.close());
  return api;
}

/** For a file that makes hundreds of schools, each of which the timed sweep would go through. */
export function withoutSweeps(api: TestApi): TestApi {
  beforeAll(() => void vi.spyOn(api.app.get(Evaluator), 'sweep').mockResolvedValue());
  return api;
}

/** A server that is closed when the running test ends. */
export function startOwn(settings: Settings): Promise<TestApi> {
  const api = new TestApi();
  onTestFinished(() => api.close());
  return api.start(settings);
}
