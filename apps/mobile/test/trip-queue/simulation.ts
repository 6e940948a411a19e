import { HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import { POLL_MS } from '../../src/services/trip-queue/sender';
import { Audit } from './audit';
import { atDepot, backUp, pass } from './handset';

/** Two phones on one bus, put through a schedule of taps and mishaps. */
export class Simulation {
  private readonly phones;
  private readonly audit: Audit;
  private readonly otherBus;
  private restore;

  private constructor(private readonly world) {
    const { fake, bus, phone, other } = world;
    this.phones = [phone, other];
    this.audit = new Audit(bus, this.phones);
    this.otherBus = fake.seed.bus(bus.school, { number: '8' });
    this.restore = backUp(bus, fake.state.children);
  }

  static async run(schedule, prepare = (_world) => {}) {
    const world = await atDepot({ students: 3 });
    prepare(world);
    const simulation = new Simulation(world);
    for (const next of schedule) await simulation.take(next);
    await simulation.calm();
    simulation.audit.close();
  }

  private async take({ name, ...step }) {
    const { fake, bus, children } = this.world;
    const { audit } = this;
    const phone = this.phones[step.phone];
    const students = phone.state.board?.students ?? [];
    const childId = (students[step.child % students.length] ?? children[0]).id;
    const tap = async (command, ...details) => {
      const { outcome } = await phone.tripQueue[command](...details);
      if (outcome === 'queued') audit.noteTap(phone);
      await pass();
    };
    const steps = {
      mark: () => tap('mark', childId, step.kind),
      undo: () => tap('undo', childId),
      slip: () => tap('mark', childId, step.kind).then(() => tap('undo', childId, step.kind)),
      explain: () => tap('explain', childId, step.explanation),
      addGuest: () => tap('addGuest', 'Guest'),
      start: () => tap('start', step.direction),
      end: () => tap('end', step.busChecked),
      cancel: () => tap('cancel'),
      resume: () => tap('resume'),
      switchDirection: () => tap('switchDirection'),
      stillDriving: () => tap('stillDriving'),
      needHelp: () => tap('needHelp'),
      // Two taps go up in the time that a request is given, and three do not.
      slowLink: () => (phone.bytesPerSecond = 30),
      wrongClock: () =>
        this.changeClock(phone, () =>
          phone.setClockUnseen(phone.clockError + step.hours * HOUR_MS),
        ),
      outage: () => {
        phone.faults.liftAll();
        phone.faults.until(step.fault, step.route);
      },
      reconnect: () => this.mend(phone),
      wait: () => pass(step.ms),
      sleep: () => jest.setSystemTime(Date.now() + step.ms),
      relaunch: () => phone.relaunch(),
      setClock: () => this.changeClock(phone, () => (phone.clockError += step.ms)),
      failWrites: () => phone.storage.fail('write', step.keys),
      sendNotSaved: () => phone.tripQueue.sendNotSaved(),
      regenerate: () => {
        fake.seed.regenerateCode(bus);
        audit.noteRevocation();
      },
      moveChild: () => {
        const child = children[step.child % children.length];
        const isListed = bus.students.some(({ id }) => id === child.id);
        const buses = isListed ? [bus, this.otherBus] : [this.otherBus, bus];
        fake.seed.moveChild(child, ...buses);
      },
      backUp: () => (this.restore = backUp(bus, fake.state.children)),
      restore: async () => {
        // No reply outlives the server's stop.
        while (this.phones.some(({ repliesDue }) => repliesDue > 0)) await this.dropReplies();
        audit.noteRestore(() => this.restore(step.lifted));
      },
    };
    await steps[name]();
    await pass(1);
    audit.watch();
  }

  /** Once between two contacts: a clock that goes wrong and right again leaves no sign of it. */
  private async changeClock(phone, change) {
    const isRight = Math.abs(phone.tripQueue.now() - Date.now()) < MINUTE_MS;
    if (isRight && !phone.tripQueue.clock.doubt?.resets && phone.state.board) await change();
  }

  private async dropReplies() {
    for (const phone of this.phones.filter(({ repliesDue }) => repliesDue > 0)) {
      phone.faults.liftAll();
      phone.faults.until('offline');
    }
    await pass(16_000);
  }

  private async mend(phone) {
    phone.storage.mend();
    await phone.reconnect();
    if (phone.revoked || !phone.state.board) await phone.scan(this.world.bus);
    const day = this.audit.dayAskedOf(phone);
    if (day) await phone.tap('answerDay', day);
  }

  private async drain(phone) {
    for (let turn = 0; turn < 60 && (phone.repliesDue || phone.state.sendFailing); turn++) {
      await pass(POLL_MS);
    }
  }

  /** Everything works again but a slow link, for long enough that each phone reads the whole board. */
  private async calm() {
    for (const phone of this.phones) {
      phone.faults.liftAll();
      phone.storage.mend();
    }
    await pass(POLL_MS);
    for (let round = 0; round < 2; round++) {
      jest.setSystemTime(Date.now() + 16 * MINUTE_MS);
      for (const phone of this.phones) {
        await this.mend(phone);
        await this.drain(phone);
        await pass(POLL_MS);
        this.audit.seeHeldKnown(phone);
        await phone.tap('sendNotSaved');
        await this.drain(phone);
        this.audit.watch();
      }
    }
    await pass(POLL_MS);
    this.audit.watch();
  }
}
