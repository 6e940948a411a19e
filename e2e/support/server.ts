import { randomBytes } from 'node:crypto';
import type { ResultPromise } from 'execa';
import { printed, SERVE_READY, startCli } from '../../scripts/lib/built-cli';
import { makeScratch, removeFolder } from '../../scripts/lib/scratch';

/** All that a client needs to know of a server. */
export interface ServerAddress {
  url: string;
  officeKey: string;
}

const newSecret = (): string => randomBytes(32).toString('base64url');

/** The built `school-transport serve`, in a process of its own, on a scratch folder. */
export class BuiltServer implements ServerAddress {
  url = 'http://127.0.0.1:0';
  readonly officeKey = newSecret();
  private readonly secret = newSecret();
  private program?: ResultPromise;

  private constructor(
    readonly dataFolder: string,
    private readonly settings: NodeJS.ProcessEnv,
    private readonly cli?: string,
  ) {}

  /** On the embedded database, unless `settings` has a DATABASE_URL. `cli` is another build's. */
  static async launch(
    settings: NodeJS.ProcessEnv = {},
    dataFolder?: string,
    cli?: string,
  ): Promise<BuiltServer> {
    const server = new BuiltServer(dataFolder ?? (await makeScratch('server')), settings, cli);
    await server.start();
    return server;
  }

  get pid(): number | undefined {
    return this.program?.pid;
  }

  /** After a stop, it comes back at the same address with the same data. */
  async start(): Promise<void> {
    const place = ['--port', new URL(this.url).port, '--data', this.dataFolder];
    this.program = startCli(
      ['serve', '--host', '127.0.0.1', ...place],
      {
        env: this.environment(),
        buffer: false,
      },
      this.cli,
    );
    [this.url] = await printed(this.program, SERVE_READY);
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    this.program?.kill(signal);
    await this.program;
  }

  async restart(signal?: NodeJS.Signals): Promise<void> {
    await this.stop(signal);
    await this.start();
  }

  /** Stops it for good and deletes its data. */
  async dispose(): Promise<void> {
    await this.stop();
    await removeFolder(this.dataFolder);
  }

  private environment(): NodeJS.ProcessEnv {
    return {
      // A developer's own database is never used by accident.
      DATABASE_URL: undefined,
      OFFICE_KEY: this.officeKey,
      SERVER_SECRET: this.secret,
      ...this.settings,
    };
  }
}
