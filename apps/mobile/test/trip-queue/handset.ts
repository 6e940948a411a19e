import { createApi } from '@school-transport/api-client';
import { createFakeApi } from '@school-transport/fake-api';
import { childStates } from '@school-transport/rules';
import { randomUUID } from 'node:crypto';
import { TripQueue } from '../../src/services/trip-queue';
import { FakeStorage, asyncStorageModule } from '../fakes/storage';

export const MORNING = Date.parse('2027-03-01T07:00:00Z');
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

const never = () => new Promise<never>(() => {});

/** One phone running the app's real queue against the fake, on Jest's fake timers. */
export class Handset {
  readonly storage = new FakeStorage();
  readonly faults;
  readonly requests;
  tripQueue: TripQueue;
  revoked = false;
  /** The id of the latest tap. */
  lastId = '';
  /** How far the phone's time of day is ahead of the server's. */
  clockError = 0;
  /** How long the steady clock has stood still. */
  slept = 0;
  private readonly adapter;
  private session: { token: string; busId: string };
  private run = { killed: false };

  constructor(private readonly fake) {
    ({ adapter: this.adapter, faults: this.faults, requests: this.requests } = fake.connect());
    this.boot();
  }

  get state() {
    return this.tripQueue.state.getState();
  }

  get view() {
    return this.state.view!;
  }

  async scan(bus) {
    const qr = this.fake.seed.driverCode(bus);
    const { token, board } = await this.api().driver.openSession({ qr, deviceId: 'handset' });
    this.session = { token, busId: bus.id };
    this.revoked = false;
    await this.tripQueue.open(this.line(), board);
    await pass();
  }

  /** The process dies with no warning, and the app is opened again. */
  async relaunch() {
    this.run.killed = true;
    this.boot();
    await this.tripQueue.load();
    if (this.state.board) this.tripQueue.resume(this.line());
    await pass();
  }

  async mark(child, kind = 'boarded') {
    const result = await this.tripQueue.mark(child.id, kind);
    await pass();
    return result;
  }

  async undo(child, kind = 'boarded') {
    const result = await this.tripQueue.undo(child.id, kind);
    await pass();
    return result;
  }

  async reconnect() {
    this.faults.liftAll();
    this.tripQueue.sync();
    await pass();
  }

  private boot() {
    const run = (this.run = { killed: false });
    const storage = this.storage.connect(async () => (run.killed ? never() : undefined));
    this.tripQueue = new TripQueue({
      storage: asyncStorageModule(storage).default,
      clocks: { wall: () => Date.now() + this.clockError, steady: () => Date.now() - this.slept },
      newId: () => (this.lastId = randomUUID()),
    });
    this.tripQueue.onRevoked(() => {
      this.revoked = true;
      this.tripQueue.close().catch(() => {});
    });
  }

  private api() {
    const { run } = this;
    const adapter = (request) => (run.killed ? never() : this.adapter(request));
    return createApi({ baseUrl: 'http://fake', adapter, credentials: { read: () => null } });
  }

  private line() {
    return this.api().driver.forBus(this.session.token, this.session.busId);
  }
}

/** A bus of four with a running trip, and two phones that have scanned it. */
export async function runningTrip({ direction = 'to_school', now = MORNING, students = 4 } = {}) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask'] });
  const fake = createFakeApi();
  const bus = fake.seed.bus(fake.seed.school(), { students, capacity: 100 });
  const [phone, other] = [new Handset(fake), new Handset(fake)];
  await phone.scan(bus);
  await phone.tripQueue.startTrip(direction);
  await other.scan(bus);
  return { fake, bus, record: bus.trips[0], children: [...bus.students], phone, other };
}

/** The phone shows exactly the server's standing marks, and has nothing left to send. */
export function expectAgreement(phone: Handset, record) {
  expect(Object.fromEntries(phone.view.children)).toMatchObject(
    Object.fromEntries(childStates(record.trip, record.riders, record.marks)),
  );
  expect(phone.view).toMatchObject({ waiting: 0, notSaved: 0 });
}

export const outcomes = (record) => record.log.map(({ result }) => result.reason ?? result.outcome);
