import { createApi, REQUEST_TIMEOUT_MS } from '@school-transport/api-client';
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
  /** The bus code that it scanned. */
  code;
  revoked = false;
  /** The id of the latest tap. */
  lastId = '';
  /** How far the phone's time of day is ahead of the server's. */
  clockError = 0;
  /** How long the steady clock has stood still. */
  slept = 0;
  /** How fast taps go up. */
  bytesPerSecond = Infinity;
  repliesDue = 0;
  /** The bodies of the requests that got a 403. */
  readonly forbidden: string[] = [];
  readonly deviceId = randomUUID();
  private readonly adapter;
  private session: { token: string; busId: string; endKey: string };
  private run = { killed: false };

  constructor(private readonly fake) {
    ({ adapter: this.adapter, faults: this.faults, requests: this.requests } = fake.connect());
    this.boot();
  }

  get state() {
    return this.tripQueue.state.getState();
  }

  /** No test has a use for so many requests. They are cut off, so that it fails and does not hang. */
  get isLooping() {
    return this.requests.length > 3000;
  }

  get board() {
    return this.state.board!;
  }

  get view() {
    return this.state.view!;
  }

  async scan(bus) {
    const qr = this.fake.seed.driverCode(bus);
    const { token, endKey, board } = await this.api().driver.openSession({
      qr,
      deviceId: this.deviceId,
    });
    this.session = { token, endKey, busId: bus.id };
    this.code = bus.code;
    this.revoked = false;
    await this.tripQueue.open(this.client(), board);
    await pass();
  }

  /** The process dies with no warning, and the app is opened again. */
  async relaunch() {
    this.run.killed = true;
    this.boot();
    await this.tripQueue.load();
    if (this.state.board) this.tripQueue.connect(this.client());
    await pass();
  }

  /** The clock is changed while the app is closed. */
  async setClockUnseen(error: number) {
    this.run.killed = true;
    this.clockError = error;
    await this.relaunch();
  }

  /** Gives one of the queue's commands, and lets what follows at once happen. */
  async tap(command: string, ...details) {
    const result = await this.tripQueue[command](...details);
    await pass();
    return result;
  }

  mark(child, kind = 'boarded') {
    return this.tap('mark', child.id, kind);
  }

  undo(child, kind?: string) {
    return this.tap('undo', child.id, kind);
  }

  /** The server no longer has this phone's session, as after a restore to before its scan. */
  loseSession() {
    return this.client().closeSession();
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
      drawingMs: 0,
    });
    this.tripQueue.onRevoked(() => {
      this.revoked = true;
      this.api()
        .auth.endSession(this.session.endKey, this.tripQueue.held())
        .catch(() => {});
      this.tripQueue.close().catch(() => {});
    });
  }

  /** A request that is given up on before it has all gone never arrives. */
  private async upload(request) {
    const bytes = request.url.includes('/trips') ? request.data.length : 0;
    const ms = (1000 * bytes) / this.bytesPerSecond;
    if (ms > 0)
      await new Promise((resolve) => setTimeout(resolve, Math.min(ms, REQUEST_TIMEOUT_MS)));
    if (ms >= REQUEST_TIMEOUT_MS) throw new Error('Aborted');
    const reply = await this.adapter(request);
    if (reply.status === 403) this.forbidden.push(request.data);
    return reply;
  }

  private api() {
    const { run } = this;
    const adapter = (request) => {
      if (run.killed || this.isLooping) return never();
      this.repliesDue++;
      return this.upload(request).finally(() => this.repliesDue--);
    };
    return createApi({ baseUrl: 'http://fake', adapter, credentials: { read: () => null } });
  }

  private client() {
    return this.api().driver.forBus(this.session.token, this.session.busId);
  }
}

/** A bus of four with no trip, and two phones that have scanned it. */
export async function atDepot({ now = MORNING, students = 4 } = {}) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask'] });
  const fake = createFakeApi();
  const bus = fake.seed.bus(fake.seed.school(), { students, capacity: 100 });
  const [phone, other] = [new Handset(fake), new Handset(fake)];
  await phone.scan(bus);
  await other.scan(bus);
  return { fake, bus, children: [...bus.students], phone, other };
}

export async function runningTrip({ direction = 'to_school', ...plan } = {}) {
  const world = await atDepot(plan);
  await world.phone.tap('start', direction);
  await world.other.reconnect();
  return { ...world, record: world.bus.trips[0] };
}

/** Gives the function that puts the bus back as it is now. Our own restore lifts its version. */
export function backUp(bus, children = new Map()) {
  const copy = (trips) => trips.map((it) => ({ ...it, log: [...it.log] }));
  const { version, students, listChanges } = bus;
  const rides = [...children].map(([id, child]) => [id, child.rides.map((ride) => ({ ...ride }))]);
  const trips = copy(bus.trips);
  return (lifted = true) => {
    for (const [id, had] of rides) children.get(id).rides = had.map((ride) => ({ ...ride }));
    const restored = { trips: copy(trips), students, listChanges };
    Object.assign(bus, restored, { version: lifted ? bus.version + 1_000_000 : version });
  };
}

export const minute = (n) => new Date(MORNING + n * 60_000).toISOString();

/** The phone shows exactly the server's standing marks, and has nothing left to send. */
export function expectAgreement(phone: Handset, record) {
  // The board goes on looking for a child who rode in, whoever says Absent.
  const isOverruled = ({ kind, studentId }) =>
    kind === 'absent' &&
    record.trip.direction === 'from_school' &&
    phone.board.rodeInIds.includes(studentId);
  const marks = record.marks.filter((mark) => !isOverruled(mark));
  expect(Object.fromEntries(phone.view.children)).toMatchObject(
    Object.fromEntries(childStates(record.trip, record.riders, marks)),
  );
  expect(phone.view).toMatchObject({ waiting: 0, notSaved: 0 });
}

export const outcomes = (record) => record.log.map(({ result }) => result.reason ?? result.outcome);
