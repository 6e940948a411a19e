import { createApi } from '@school-transport/api-client';
import { API_PREFIX } from '@school-transport/types';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { TripQueue } from '../../../../apps/mobile/src/services/trip-queue';
import { asyncStorageModule, FakeStorage } from '../../../../apps/mobile/test/fakes/storage';
import type { TestApi } from '../support';

export const SOON = { timeout: 30_000, interval: 10 };

/** The app's own queue, on the server's clock, calling whichever address the server has now. */
export class QueuePhone {
  hasSignal = true;
  readonly queue: TripQueue;

  constructor(private readonly api: TestApi) {
    const now = () => api.clock.now();
    this.queue = new TripQueue({
      storage: asyncStorageModule(new FakeStorage().connect(async () => {})).default,
      clocks: { wall: now, steady: now },
      newId: randomUUID,
      drawingMs: 0,
    });
    this.queue.onRevoked(() => void this.queue.close());
    onTestFinished(() => this.queue.close());
  }

  get state() {
    return this.queue.state.getState();
  }

  async scan(qr: string) {
    const { token, board } = await this.driverApi().openSession({ qr, deviceId: randomUUID() });
    await this.queue.open(this.driverApi().forBus(token, board.bus.id), board);
  }

  /** With signal, it also waits for the server's answer to be on the stored board. */
  async tap(command: string, ...details: unknown[]) {
    expect(await this.queue[command](...details)).toEqual({ outcome: 'queued' });
    if (!this.hasSignal) return;
    await expect.poll(() => this.queue['journal'].all, SOON).toEqual([]);
  }

  reconnect() {
    this.hasSignal = true;
    this.queue.sync();
  }

  /** Sends its queue and reads the board, and again for whatever that showed to be missing. */
  async catchUp() {
    this.hasSignal = true;
    const sender = this.queue['sender']!;
    for (let round = 0; round < 2; round++) {
      await sender['sendThenFetch']();
      await sender['refresh']();
    }
  }

  private driverApi() {
    const adapter = async (request) => {
      if (!this.hasSignal) throw new Error('No signal.');
      return axios.getAdapter('http')({ ...request, baseURL: this.api.url + API_PREFIX });
    };
    const credentials = { read: () => null, save() {}, onSessionEnded() {} };
    return createApi({ baseUrl: '', adapter, credentials }).driver;
  }
}
