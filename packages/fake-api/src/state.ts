import type {
  Action,
  ActionResult,
  Bus,
  DriverCode,
  Feedback,
  Mark,
  School,
  Student,
  Trip,
} from '@school-transport/types';

export interface FakeSchool extends School {
  utcOffsetMinutes: number;
}

export interface FakeTrip {
  trip: Trip;
  /** Everyone who was on the bus's list while the trip was open. */
  riders: Student[];
  marks: Mark[];
  /** Each action received, once, in order of arrival. */
  log: { action: Action; result: ActionResult; receivedAt: number }[];
}

export interface FakeBus extends Bus {
  school: FakeSchool;
  students: Student[];
  trips: FakeTrip[];
  code: DriverCode | null;
  version: number;
  lastHeardAt: string | null;
}

export interface FakeTransporter {
  id: string;
  email: string;
  password: string | null;
  schools: FakeSchool[];
  twoFactor: 'off' | 'unconfirmed' | 'on';
  /** The one-time codes that would be accepted now. */
  codes: Set<string>;
}

export interface TransporterSession {
  role: 'transporter';
  user: FakeTransporter;
  canSetPassword: boolean;
  refreshToken: string;
}

export interface DriverSession {
  role: 'driver';
  id: string;
  bus: FakeBus;
  /** The session lasts while this is the bus's code. */
  code: DriverCode;
  closed: boolean;
}

export type Session = TransporterSession | DriverSession;

/** What the fake has in place of a database. */
export class FakeState {
  readonly schools = new Map<string, FakeSchool>();
  readonly buses = new Map<string, FakeBus>();
  /** By email. */
  readonly transporters = new Map<string, FakeTransporter>();
  /** By email, known or not. */
  readonly failures = new Map<string, number[]>();
  /** By QR text. */
  readonly enrolments = new Map<string, { user: FakeTransporter; expiresAt: number }>();
  readonly challenges = new Map<string, { session: TransporterSession; expiresAt: number }>();
  /** By refresh token. */
  readonly signedIn = new Map<string, TransporterSession>();
  readonly bearers = new Map<string, { session: Session; expiresAt: number }>();
  readonly feedback: (Feedback & { role: Session['role']; busId: string | null })[] = [];
  private serial = 0;

  constructor(readonly now: () => number) {}

  /** Counted, so that a seeded simulation repeats exactly. */
  nextSerial(): number {
    return ++this.serial;
  }

  newId(): string {
    return `fa4e0000-0000-4000-8000-${String(this.nextSerial()).padStart(12, '0')}`;
  }
}
