import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import type { Duplex } from 'node:stream';

/** By then a phone has given up on its request, and will send it again. */
const GRACE_MS = 15_000;
const SWEEP_EVERY_MS = 50;

/**
 * A closing server waits for every connection. Left alone, that includes one kept alive after its
 * last reply, one that never sent a request, and the websocket of a phone in a tunnel.
 */
export class Connections {
  private server?: Server;
  private readonly open = new Set<Socket>();
  private readonly upgraded = new WeakSet<Duplex>();

  watch(server: Server): void {
    this.server = server;
    server.on('upgrade', (_request, socket) => this.upgraded.add(socket));
    server.on('connection', (socket) => {
      this.open.add(socket);
      socket.once('close', () => this.open.delete(socket));
    });
  }

  /** Ends each connection once it has no request under way, and all of them after the grace. */
  async drainDuring(closing: Promise<void>): Promise<void> {
    const sweep = setInterval(() => this.endIdle(), SWEEP_EVERY_MS);
    const deadline = setTimeout(() => this.open.forEach((socket) => socket.destroy()), GRACE_MS);
    try {
      await closing;
    } finally {
      clearInterval(sweep);
      clearTimeout(deadline);
    }
  }

  private endIdle(): void {
    this.server?.closeIdleConnections();
    for (const socket of this.open) {
      if (socket.bytesRead === 0 || this.upgraded.has(socket)) socket.destroy();
    }
  }
}
