import type {
  Bus,
  ChildRecord,
  ChildStatus,
  ClockedSchool,
  CorrectionKind,
  Direction,
  FlagKind,
  Refusal,
  Run,
  Student,
  Tapped,
  Trip,
} from '@school-transport/types';

/**
 * What is stored of a school, as far as a question needs it. Any child may be left out of a day,
 * but never in part: a child who is on one of a day's trips here is on all that they rode that day.
 */
export interface SchoolFacts {
  school: ClockedSchool;
  now: number;
  buses: BusFacts[];
  /** Today's and yesterday's, whole. A question about some children needs them if `turnsOnRounds`. */
  rounds: RoundFacts[];
  /** At least those made while a bus was overdue from school, today or yesterday. */
  delistings: Delisting[];
  /** At least those of `rounds` whose bus lists one of `children`, or has delisted one. */
  trips: TripFacts[];
  /** Whomever the trips, their refusals and the corrections name, if the school has them. */
  children: ChildFacts[];
  /** Oldest first. */
  corrections: CorrectionLine[];
}

export interface BusFacts extends Bus {
  active: boolean;
  hasDriverCode: boolean;
  lastHeardAt: string | null;
  /** How many children the roster gives it. */
  listed: Record<Direction, number>;
}

/** One day's trips in one direction, but for the cancelled. Times are in milliseconds. */
export interface RoundFacts {
  date: string;
  direction: Direction;
  trips: [busId: string, startedAt: number, endedAt: number | null][];
}

/** When the office last took a child off a bus's list from school, in milliseconds. */
export interface Delisting {
  childId: string;
  busId: string;
  at: number;
}

export interface Seat {
  busId: string;
  stopName: string;
  stopOrder: number;
}

export interface ChildFacts extends Pick<Student, 'id' | 'name' | 'classSection'> {
  externalId: string;
  onRoster: boolean;
  /** Where the roster puts them, or last did. */
  seats: Record<Direction, Seat | null>;
  /** How many children they are counted as today, where those with a day like theirs are left out. */
  standsFor?: number;
}

export interface RiderFacts extends Student {
  matchedTo?: string;
}

export interface RecordFacts extends ChildRecord {
  markedBy?: string;
}

/**
 * What became of a refused action. A late one that is counted, and then contradicts the record, is
 * `disputed` until a transporter decides. An `expired` one came before they were kept for review.
 */
export type Review = 'counted' | 'not_counted' | 'disputed' | 'expired';

export interface RefusalFacts {
  id: string;
  action: Tapped | 'guest';
  /** As the phone named the child, so it may be nobody. */
  studentId?: string;
  markId?: string;
  guestName?: string;
  markedBy?: string;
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

/** What must be read of a trip to list its flags. */
export type Watch = 'all' | 'bus_check';

export interface TripFacts extends Trip {
  busNumber: string;
  driverName: string | null;
  busCheckedBy: string | null;
  predatesFlags: boolean;
  /** Of a running trip that has `riders`: its first drop, whether or not of one of those. */
  firstDropAt: string | null;
  riders: RiderFacts[];
  records: RecordFacts[];
  /** At least those that await review, in the order in which they came. */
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
  closes: string | null;
  note: string | null;
  by: string;
  at: string;
}
