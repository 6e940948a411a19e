import { ENROLMENT_LIFE_MS, EVERY_DAY, holdLateChange, writeQr } from '@school-transport/rules';
import { directionSchema, type Student, type TokenPair } from '@school-transport/types';
import { editorOf } from './plans';
import { publishRosterChange } from './riders';
import { issueTokens, newSession, passEnrolment } from './routes/auth';
import { ensureCode, replaceCode } from './routes/fleet';
import type {
  FakeBus,
  FakeChild,
  FakeSchool,
  FakeState,
  FakeStudent,
  FakeTransporter,
} from './state';

const CHILDREN_PER_STOP = 4;

export interface BusPlan extends Partial<
  Pick<FakeBus, 'number' | 'routeName' | 'capacity' | 'lastOrderedStopHome'>
> {
  /** How many ("Child 1" and "Child 2" of "Stop 1", and so on), or each one's particulars. */
  students?: number | Partial<Omit<FakeStudent, 'id'>>[];
}

export interface TransporterPlan extends Partial<Pick<FakeTransporter, 'email' | 'password'>> {
  twoFactor?: boolean;
}

/** Does what the transport office would. It returns the fake's own live records. */
export class Seeder {
  constructor(private readonly state: FakeState) {}

  school(plan: Partial<Omit<FakeSchool, 'id'>> = {}): FakeSchool {
    const school = {
      id: this.state.newId(),
      name: 'Hillside School',
      code: `SCH${this.state.schools.size + 1}`,
      city: 'Leeds',
      utcOffsetMinutes: 0,
      ...plan,
    };
    this.state.schools.set(school.id, school);
    return school;
  }

  bus(school: FakeSchool, { students = 20, ...plan }: BusPlan = {}): FakeBus {
    const children = Array.isArray(students)
      ? students
      : Array.from({ length: students }, () => ({}));
    const bus: FakeBus = {
      id: this.state.newId(),
      number: '7',
      routeName: 'North Loop',
      capacity: 40,
      lastOrderedStopHome: 0,
      ...plan,
      school,
      students: children.map((particulars, index) => ({ ...this.child(index), ...particulars })),
      listChanges: [],
      trips: [],
      code: null,
      version: 1,
      lastHeardAt: null,
      phones: new Map(),
      helpRequests: [],
    };
    this.state.buses.set(bus.id, bus);
    for (const student of bus.students) this.addRides(student, bus, null);
    return bus;
  }

  transporter(schools: FakeSchool[], plan: TransporterPlan = {}): FakeTransporter {
    const user: FakeTransporter = {
      id: this.state.newId(),
      email: `transporter${this.state.transporters.size + 1}@example.org`,
      password: 'right-password-1',
      ...plan,
      schools,
      twoFactor: plan.twoFactor ? 'on' : 'off',
      codes: new Set(),
      usedCodes: new Set(),
    };
    this.state.transporters.set(user.email, user);
    return user;
  }

  /** Tokens as if the transporter had signed in. */
  session(user: FakeTransporter): TokenPair {
    return issueTokens(this.state, newSession(this.state, user, false));
  }

  enrolmentQr(user: FakeTransporter): string {
    const qr = writeQr({ t: 'enrol', s: user.schools[0]?.id ?? '', k: this.state.newId() });
    passEnrolment(this.state, user, undefined);
    this.state.enrolments.set(user, { user, qr, expiresAt: this.state.now() + ENROLMENT_LIFE_MS });
    return qr;
  }

  /** What the transporter's authenticator app would show. It works once. */
  oneTimeCode(user: FakeTransporter): string {
    const code = String(700_000 + this.state.nextSerial());
    user.codes.add(code);
    return code;
  }

  /** The text of the bus's active QR code, made if there is none. */
  driverCode(bus: FakeBus): string {
    return ensureCode(this.state, bus).qr;
  }

  regenerateCode(bus: FakeBus): string {
    return replaceCode(this.state, bus).qr;
  }

  /** The child stays on a running trip of the bus. */
  removeChild(child: Student, from: FakeBus): void {
    this.moveChild(child, from, null);
  }

  /** As an import does: the child stays on a running trip of the old bus, and joins one of the new. */
  moveChild({ id }: Student, from: FakeBus, to: FakeBus | null): void {
    const { state } = this;
    const before = state.children.get(id);
    const student = from.students.find((child) => child.id === id);
    if (!before || !student) return;
    const editor = editorOf(state, from.school, 'Roster import');
    const rides = before.rides.map((ride) =>
      ride.busId === from.id ? { ...ride, endedAt: ride.endedAt ?? editor.now } : ride,
    );
    state.children.set(id, { ...before, rides });
    from.students = from.students.filter((child) => child !== student);
    if (to) {
      to.students = [...to.students, student];
      this.addRides(student, to, editor.now);
    }
    const after = state.children.get(id) as FakeChild;
    after.plans.push(...holdLateChange(before, after, editor, 'import'));
    for (const bus of to ? [from, to] : [from]) publishRosterChange(state, bus);
  }

  private addRides(student: FakeStudent, bus: FakeBus, madeAt: string | null): void {
    const { id: studentId, stopName, stopOrder, only } = student;
    const child = this.state.children.get(studentId) ?? {
      studentId,
      student,
      school: bus.school,
      rides: [],
      plans: [],
    };
    const stop = { busId: bus.id, busNumber: bus.number, stopName, stopOrder };
    for (const direction of only ? [only] : directionSchema.options) {
      child.rides.push({ ...stop, ...EVERY_DAY, direction, madeAt, endedAt: null });
    }
    this.state.children.set(studentId, { ...child, student });
  }

  private child(index: number): Student {
    const stopOrder = Math.floor(index / CHILDREN_PER_STOP) + 1;
    const name = `Child ${index + 1}`;
    return {
      id: this.state.newId(),
      name,
      classSection: '4A',
      stopName: `Stop ${stopOrder}`,
      stopOrder,
    };
  }
}
