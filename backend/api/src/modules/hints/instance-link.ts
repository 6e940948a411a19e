import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';

/**
 * Socket.IO's PostgreSQL adapter, which carries hints between instances. It listens on a connection
 * made here: one from the pool would never be given back after an outage, or at a shutdown that
 * comes while it is connecting.
 */
export class InstanceLink {
  private listener?: pg.Client;
  private closed = false;

  constructor(
    private readonly pool: pg.Pool,
    /** Called when the link is back after a gap, in which hints were lost. */
    private readonly onRestored: () => void,
  ) {}

  adapter(): ReturnType<typeof createAdapter> {
    const source = { query: this.pool.query.bind(this.pool), connect: () => this.connect() };
    return createAdapter(source as unknown as pg.Pool);
  }

  close(): void {
    this.closed = true;
    // The adapter reconnects when it hears "end".
    void this.listener?.removeAllListeners('end').end();
  }

  private async connect(): Promise<pg.Client & { release(): void }> {
    // The adapter retries a failure for ever, so after closing it gets no answer at all.
    if (this.closed) return new Promise(() => undefined);
    const restoring = this.listener !== undefined;
    const client = (this.listener = new pg.Client(this.pool.options));
    await client.on('error', () => undefined).connect();
    if (restoring) this.onRestored();
    return Object.assign(client, { release: () => undefined });
  }
}
