import type {
  CorrectionLine,
  Opening,
  RecordFacts,
  Review,
  Schedule,
  StoredFlag,
} from '@school-transport/rules';
import type {
  Action,
  ActionResult,
  AlertStatus,
  Bus,
  BusPhone,
  Direction,
  DriverCode,
  Feedback,
  FlagLevel,
  HeldReport,
  HelpRequest,
  PasswordChange,
  School,
  Student,
  Trip,
} from '@school-transport/types';

export interface FakeSchool extends School {
  utcOffsetMinutes: number;
  alerts?: AlertStatus;
  officePhone?: string;
}

interface LoggedAction {
  action: Action;
  result: ActionResult;
  sessionId: string;
  receivedAt: number;
  review?: Review;
  declinedBy?: string;
}

export interface FakeTrip {
  trip: Trip;
  /** Everyone who was on the bus's list while the trip was open. */
  riders: Student[];
  /** Marks and explanations. */
  marks: RecordFacts[];
  openings: (Opening & { receivedAt: string })[];
  endReceivedAt?: string;
  driverPhone?: string;
  driverName?: string;
  busCheckedBy?: string;
  /** Each action received, once, in order of arrival. */
  log: LoggedAction[];
  /** The student whom each matched guest is. */
  matches?: Record<string, string | undefined>;
}

export interface FakeStudent extends Student {
  /** For a child who rides this bus one way only. */
  only?: Direction;
  guardianPhone?: string;
}

/** Anyone whom a school has or had. */
export interface FakeChild extends Schedule {
  school: FakeSchool;
  student: FakeStudent;
}

export interface FakeBus extends Bus {
  lastOrderedStopHome: number;
  school: FakeSchool;
  students: FakeStudent[];
  /** Each version whose lists were changed, and when. */
  listChanges: { version: number; at: number }[];
  trips: FakeTrip[];
  code: DriverCode | null;
  version: number;
  lastHeardAt: string | null;
  /** By device id. */
  phones: Map<string, BusPhone & { sessionId: string }>;
  helpRequests: (HelpRequest & { receivedAt: string })[];
}

export interface FakeFlag extends StoredFlag {
  school: FakeSchool;
  dayLevel: FlagLevel;
}

export interface FakeTransporter {
  id: string;
  email: string;
  password: string | null;
  schools: FakeSchool[];
  twoFactor: 'off' | 'unconfirmed' | 'on';
  /** The one-time codes that are right now, and those of them that have been used. */
  codes: Set<string>;
  usedCodes: Set<string>;
  checkMail?: boolean;
}

export interface TransporterSession {
  role: 'transporter';
  user: FakeTransporter;
  canSetPassword: boolean;
  refreshToken: string;
  lastPasswordChange?: PasswordChange;
}

export interface FakeEnrolment {
  user: FakeTransporter;
  qr: string;
  expiresAt: number;
  scanned?: true;
  /** The session that it last opened, whose first request spends it. */
  session?: TransporterSession;
}

export interface FakeChallenge {
  session: TransporterSession;
  expiresAt: number;
  /** The QR that began it, if one did. */
  enrolment?: FakeEnrolment;
}

export interface DriverSession {
  role: 'driver';
  id: string;
  bus: FakeBus;
  /** The session lasts while this is the bus's code. */
  code: DriverCode;
  closed: boolean;
  deviceId: string;
  scannedAt: number;
}

export type Session = TransporterSession | DriverSession;

/** What the fake has in place of a database. */
export class FakeState {
  readonly schools = new Map<string, FakeSchool>();
  readonly buses = new Map<string, FakeBus>();
  readonly children = new Map<string, FakeChild>();
  /** By email. */
  readonly transporters = new Map<string, FakeTransporter>();
  /** By email, known or not. */
  readonly failures = new Map<string, number[]>();
  readonly enrolments = new Map<FakeTransporter, FakeEnrolment>();
  readonly challenges = new Map<string, FakeChallenge>();
  /** By the answer's id and its challenge. */
  readonly answered = new Map<string, FakeChallenge>();
  /** What ends a session, by its end key. */
  readonly endKeys = new Map<string, (held?: HeldReport) => void>();
  /** By refresh token. */
  readonly signedIn = new Map<string, TransporterSession>();
  readonly bearers = new Map<string, { session: Session; expiresAt: number }>();
  readonly feedback: (Feedback & {
    role: Session['role'];
    sender: string;
    busId: string | null;
  })[] = [];
  readonly corrections: CorrectionLine[] = [];
  readonly flags: FakeFlag[] = [];
  private serial = 0;

  constructor(readonly now: () => number) {}

  /** Counted, so that a seeded simulation repeats exactly. */
  nextSerial(): number {
    return ++this.serial;
  }

  newEndKey(end: (held?: HeldReport) => void): string {
    const endKey = `end-${this.endKeys.size + 1}`;
    this.endKeys.set(endKey, end);
    return endKey;
  }

  newId(): string {
    return `fa4e0000-0000-4000-8000-${String(this.nextSerial()).padStart(12, '0')}`;
  }
}
