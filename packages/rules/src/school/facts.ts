import type {
  Bus,
  BusStop,
  ChildRecord,
  ChildStatus,
  ClosedWhy,
  CorrectionKind,
  Direction,
  Flag,
  FlagKind,
  FlagLevel,
  PlanReason,
  Refusal,
  Run,
  Student,
  Tapped,
  Trip,
} from '@school-transport/types';

/** What is stored of one school on one date. Times that are numbers are in milliseconds. */
export interface DayFacts {
  date: string;
  /** The date's first moment. */
  startsAt: number;
  now: number;
  buses: BusDay[];
  /** By bus. One that is left out has no history. */
  habits: ReadonlyMap<string, Record<Direction, Habit>>;
  /** By child, for everyone with a ride or a plan that day. It is never changed, only replaced. */
  due: ReadonlyMap<string, Due>;
  helpRequests: { id: string; busId: string; tripId: string | null; receivedAt: string }[];
  /** The runs for which a phone has said that it holds taps. */
  held: { busId: string; direction: Direction }[];
  /** When flags were first stored, for a school with data from before that. */
  carriedOverAt?: number;
}

/** It is never changed, only replaced, so that what is worked out from it can be kept. */
export interface BusDay {
  id: string;
  number: string;
  /** How many children are due on it. None, once it has left the roster. */
  listed: Record<Direction, number>;
  trips: TripFacts[];
  /** Oldest first. */
  lines: CorrectionLine[];
}

/** What a bus usually does in one direction. */
export interface Habit {
  /** From the first boarding until the trip is overdue. */
  minutes: number;
  /** When its Start reaches the server on this weekday, in minutes from midnight, if it runs then. */
  startMinute?: number;
}

/** What the roster and plans meant for a child in one direction, from one moment on. */
export interface Booking {
  since: number;
  busId: string | null;
  reason?: PlanReason;
  /** The plan that chose the bus, if one did. */
  plan?: { id: string; kind: 'assigned' | 'moved'; madeAt: number };
}

export interface Due {
  /** As it finally stood. */
  toSchool: Booking;
  /** As it stood at midnight, then after each change. */
  home: Booking[];
  /** The changes to the ride home that came too late to be made. */
  lateChanges: { id: string; busId: string; at: number }[];
  /** The child joined the roster that day. */
  isNew?: boolean;
}

export interface BusFacts extends Bus {
  active: boolean;
  hasDriverCode: boolean;
  lastHeardAt: string | null;
}

export interface ChildFacts extends Pick<Student, 'id' | 'name' | 'classSection' | 'medicalNote'> {
  externalId: string;
  guardianPhone?: string;
  onRoster: boolean;
  /** The bus and stop that take them today. */
  seats: Record<Direction, BusStop | null>;
  /** The bus of one of their rides, for a day on which they have none. */
  usualBusId?: string;
}

/** By id. */
export type Children = ReadonlyMap<string, ChildFacts>;

export interface RiderFacts extends Student {
  matchedTo?: string;
}

export interface RecordFacts extends ChildRecord {
  markedBy?: string;
}

/**
 * What became of a refused action. A late one that is counted, and then does not fit the record, is
 * `disputed` until a transporter decides. An `expired` one came before they were kept for review.
 */
export type Review = 'counted' | 'not_counted' | 'disputed' | 'expired';

export interface RefusalFacts {
  id: string;
  action: Tapped | 'guest';
  /** As the phone named the child, so it may be nobody. */
  studentId?: string;
  /** `studentId` is a child of the school. */
  isStudent?: boolean;
  markId?: string;
  guestName?: string;
  markedBy?: string;
  metBy?: string;
  reason: Refusal;
  review?: Review;
  declinedBy?: string;
  /** The phone that sent it. */
  sessionId?: string;
  /** Of an undo: another phone's tap of that stored boarding has been taken as a duplicate. */
  seconded?: boolean;
  tappedAt: string;
  receivedAt: string;
}

export interface TripFacts extends Trip {
  busNumber: string;
  driverName: string | null;
  driverPhone: string | null;
  busCheckedBy: string | null;
  predatesFlags: boolean;
  /** The school's, when the trip ran. */
  utcOffsetMinutes: number;
  riders: RiderFacts[];
  records: RecordFacts[];
  /** In the order in which they came. */
  refusals: RefusalFacts[];
}

/** One child's part of a correction, or a whole bus's. */
export interface CorrectionLine extends Run {
  id: string;
  riderId: string | null;
  childId: string | null;
  childName: string | null;
  finding: CorrectionKind;
  was: ChildStatus | null;
  flag: FlagKind | null;
  /** The key of the flag that it answers. */
  closes: string | null;
  note: string | null;
  by: string;
  at: string;
}

/** A flag that the facts call for. */
export interface WantedFlag extends Omit<Run, 'busNumber'>, Pick<Flag, 'since'> {
  kind: FlagKind;
  level: FlagLevel;
  /** What it is about. A day has at most one open flag with each key. */
  key: string;
  /** The child or guest, as a trip names them. Null if it is about the bus. */
  riderId: string | null;
  childId: string | null;
}

export interface StoredFlag
  extends WantedFlag, Pick<Flag, 'id' | 'busNumber' | 'openedAt' | 'acknowledged'> {
  closed: { at: string; by: string | null; why: ClosedWhy } | null;
  /** Whom to phone, where more is known than the trip says. */
  caller?: Pick<Flag, 'driverName' | 'driverPhone'>;
}

/** The part of a school's records that a view or a correction needs. */
export interface Excerpt {
  today: string;
  trips: TripFacts[];
  /** Oldest first. */
  lines: CorrectionLine[];
  children: Children;
}
