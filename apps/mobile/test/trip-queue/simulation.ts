import { MINUTE_MS } from '@school-transport/rules';
import fc from 'fast-check';
import { POLL_MS } from '../../src/services/trip-queue/sender';
import { expectAgreement, pass, runningTrip } from './handset';

const step = (weight, name, fields = {}) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), phone: fc.nat(1), ...fields }),
});
const child = fc.nat(2);
const kind = fc.constantFrom('boarded', 'boarded', 'dropped');
const fault = fc.oneof(
  fc.constant('lost_reply'),
  fc.constantFrom('offline', 'timeout', 'held', 'html', 403, 429, 500),
);
const route = fc.constantFrom(undefined, undefined, 'sendActions', 'board');

export const schedules = fc.array(
  fc.oneof(
    step(24, 'mark', { child, kind }),
    step(10, 'undo', { child, kind }),
    step(8, 'slip', { child, kind }),
    step(10, 'outage', { fault, route }),
    step(6, 'reconnect'),
    step(4, 'wait', { ms: fc.constantFrom(1500, 16_000, MINUTE_MS) }),
    step(2, 'sleep', { ms: fc.constantFrom(11 * MINUTE_MS, 31 * MINUTE_MS) }),
    step(4, 'relaunch'),
    step(2, 'setClock', { ms: fc.constantFrom(-15 * MINUTE_MS, 0, 15 * MINUTE_MS) }),
    step(2, 'failWrites', { keys: fc.constantFrom(/board/, /entry/) }),
    step(2, 'sendNotSaved'),
    step(1, 'regenerate'),
    step(1, 'endTrip'),
  ),
  { minLength: 10, maxLength: 50, size: 'max' },
);

/** Two phones on one bus, and a record of every tap that either of them accepted. */
export class Simulation {
  private readonly taps = [];
  private readonly shownAsRefused = new Set();
  private readonly phones;

  private constructor(private readonly world) {
    this.phones = [world.phone, world.other];
  }

  static async run(schedule, prepare = (_world) => {}) {
    const world = await runningTrip({ direction: 'from_school', students: 3 });
    prepare(world);
    const simulation = new Simulation(world);
    for (const next of schedule) await simulation.take(next);
    await simulation.calm();
    simulation.checkEnd();
  }

  private async take({ name, phone: index, child, kind, fault, route, ms, keys }) {
    const { fake, bus, record, children } = this.world;
    const phone = this.phones[index];
    const tap = async (type) => {
      const { outcome } = await phone[type](children[child], kind);
      if (outcome === 'queued') this.taps.push({ id: phone.lastId, lane: `${index}/${child}` });
    };
    const steps = {
      mark: () => tap('mark'),
      undo: () => tap('undo'),
      slip: () => tap('mark').then(() => tap('undo')),
      outage: () => {
        phone.faults.liftAll();
        phone.faults.until(fault, route);
      },
      reconnect: () => this.mend(phone),
      wait: () => pass(ms),
      sleep: () => jest.setSystemTime(Date.now() + ms),
      relaunch: () => phone.relaunch(),
      setClock: () => (phone.clockError = ms),
      failWrites: () => phone.storage.fail('write', keys),
      sendNotSaved: () => phone.tripQueue.sendNotSaved(),
      regenerate: () => fake.seed.regenerateCode(bus),
      endTrip: () => void phone.tripQueue.endTrip(record.trip.id, true).catch(() => {}),
    };
    await steps[name]();
    await pass(1);
    this.phones.forEach((each) => this.watch(each));
  }

  private async mend(phone) {
    phone.storage.mend();
    await phone.reconnect();
    if (phone.revoked || !phone.state.board) await phone.scan(this.world.bus);
  }

  private async calm() {
    for (const phone of this.phones) phone.faults.liftAll();
    await pass(POLL_MS);
    for (const phone of this.phones) {
      await this.mend(phone);
      await phone.tripQueue.sendNotSaved();
    }
    await pass(POLL_MS);
    this.phones.forEach((phone) => this.watch(phone));
  }

  /** At every moment, a row that shows a mark and no warning has that mark on the server. */
  private watch({ state: { view } }) {
    if (!view) return;
    for (const { action } of view.refusals) this.shownAsRefused.add(action.id);
    const accepted = this.world.record.log
      .filter(({ result }) => result.outcome !== 'refused')
      .map(({ action }) => action.id);
    for (const [studentId, marks] of view.standing) {
      if (view.children.get(studentId).delivery !== 'saved') continue;
      for (const { id } of Object.values(marks)) expect(accepted).toContain(id);
    }
  }

  private checkEnd() {
    const { record } = this.world;
    const applied = record.log
      .filter(({ result }) => result.outcome === 'applied')
      .map(({ action: { id: _, ...tap } }) => JSON.stringify(tap));
    if (new Set(applied).size < applied.length) throw new Error('A tap was applied twice.');

    const lastInLane = new Map();
    for (const { id, lane } of this.taps) {
      const place = record.log.findIndex(({ action }) => action.id === id);
      if (place === -1 || record.log[place].result.outcome === 'refused') {
        if (!this.shownAsRefused.has(id)) throw new Error('A tap vanished.');
      } else {
        if (place < lastInLane.get(lane)) throw new Error("A child's taps arrived out of order.");
        lastInLane.set(lane, place);
      }
    }
    for (const phone of this.phones) expectAgreement(phone, record);
  }
}
