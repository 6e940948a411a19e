import { MINUTE_MS } from '@school-transport/rules';
import type { IconName, Tone } from '@school-transport/ui';
import type { Entry } from '../../../services/trip-queue';
import { strings } from '../../../strings';
import { when } from '../../../services/school-time';
import type { OpenBoard } from '../use-board';
import { reasonOf, subjectOf } from './tap-words';

const words = strings.alerts;

/** What fits in the status strip. */
export interface Status {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
}

export type Remedy =
  'retry' | 'send' | 'help' | 'chooseDay' | 'dismissUnreadable' | 'dismissNotStored';

export interface Alert extends Status {
  /** What a tap on the strip does, in place of opening the details. */
  oneTap?: Remedy;
  /** It is not about the shown trip, so a warning about that trip replaces it in the strip. */
  canWait?: boolean;
  /** For the details sheet: a title other than the strip's, an explanation, and whom it is about. */
  heading?: string;
  help: string;
  lines?: string[];
  /** Put into words only when the details are open, since there may be hundreds. */
  taps?: Entry[];
  remedies: Remedy[];
  /** The button that removes `taps`. */
  removal?: 'dismiss' | 'discard' | 'discardOtherBuses';
}

interface Facts extends OpenBoard {
  notStored: { name: string }[];
  now: number;
}

/** A snapshot this old has missed several polls. The board says so before any request fails. */
const STALE_AFTER_MS = 2 * MINUTE_MS;

const DANGER = { tone: 'danger', icon: 'error' } as const;

function unsentHelp({ view }: Facts): Alert | null {
  if (!view.help || view.help.state === 'sent') return null;
  const { unsent: title, unsentHelp: help } = strings.driver.help;
  return { ...DANGER, title, detail: words.helpDetail, help, oneTap: 'help', remedies: ['help'] };
}

function unknownDay({ view: { dayQuestion } }: Facts): Alert | null {
  if (!dayQuestion) return null;
  return {
    tone: 'danger',
    icon: 'clock',
    title: strings.driver.day.trip,
    detail: words.whichDayDetail,
    help: strings.driver.day.tripHelp[dayQuestion.direction],
    oneTap: 'chooseDay',
    remedies: ['chooseDay'],
  };
}

function oldApp({ updateRequired }: Facts): Alert | null {
  if (!updateRequired) return null;
  return {
    tone: 'danger',
    icon: 'refresh',
    title: words.updateRequired,
    detail: words.updateRequiredDetail,
    help: words.updateRequiredHelp,
    remedies: [],
  };
}

function failedWrites({ notStored }: Facts): Alert | null {
  const last = notStored.at(-1);
  if (!last) return null;
  return {
    ...DANGER,
    title: last.name,
    detail: words.notStored,
    heading: words.notStoredTitle,
    help: words.notStoredHelp,
    lines: notStored.map(({ name }) => name),
    remedies: ['dismissNotStored'],
  };
}

function isFromEarlierTrip({ tripId, action }: Entry, { board: { trip } }: Facts): boolean {
  return trip !== null && tripId !== trip.id && action.at <= trip.startedAt;
}

function refusalDetails(taps: Entry[]): Pick<Alert, 'help' | 'taps' | 'remedies' | 'removal'> {
  const isLate = taps.every(
    ({ reason, code }) =>
      reason === 'trip_ended' || reason === 'trip_cancelled' || code === 'trip_already_run',
  );
  const help = isLate ? words.lateHelp : words.refusedHelp;
  return { help, taps, remedies: [], removal: 'dismiss' };
}

function refusedTaps(facts: Facts): Alert | null {
  const taps = facts.view.refusals.filter((entry) => !isFromEarlierTrip(entry, facts));
  const last = taps.at(-1);
  if (!last) return null;
  const shared = { ...DANGER, ...refusalDetails(taps) };
  if (taps.some(({ code }) => code === 'trip_already_run')) {
    return { ...shared, title: words.alreadyRun, detail: words.alreadyRunDetail };
  }
  return {
    ...shared,
    title:
      taps.length > 1 ? words.refused(taps.length) : words.refusedFor(subjectOf(last, facts.board)),
    detail: reasonOf(last),
    heading: words.refused(taps.length),
  };
}

/** Kept apart, or a reason such as "The trip has ended" would seem to be about this trip. */
function refusedEarlier(facts: Facts): Alert | null {
  const taps = facts.view.refusals.filter((entry) => isFromEarlierTrip(entry, facts));
  if (taps.length === 0) return null;
  return {
    tone: 'warning',
    icon: 'warning',
    title: words.refused(taps.length),
    detail: words.earlierTrip,
    canWait: true,
    heading: words.refusedEarlier(taps.length),
    ...refusalDetails(taps),
  };
}

function otherBusesTaps({ otherBuses }: Facts): Alert | null {
  if (otherBuses.length === 0) return null;
  return {
    tone: 'warning',
    icon: 'warning',
    title: words.otherBus(otherBuses.length),
    detail: words.otherBusDetail,
    canWait: true,
    help: words.otherBusHelp,
    taps: otherBuses,
    remedies: [],
    removal: 'discardOtherBuses',
  };
}

function unreadableTaps({ unreadable }: Facts): Alert | null {
  if (unreadable === 0) return null;
  return {
    ...DANGER,
    title: words.unreadable(unreadable),
    help: words.unreadableHelp,
    remedies: ['dismissUnreadable'],
  };
}

function notSavedTaps({ view, offline, sendFailing }: Facts): Alert | null {
  if (view.notSaved === 0) return null;
  const shared = { tone: 'danger', icon: 'warning', taps: view.notSavedTaps } as const;
  if (view.beforeScan > 0) {
    return {
      ...shared,
      title: words.beforeScan(view.beforeScan),
      detail: words.beforeScanDetail,
      help: words.beforeScanHelp,
      remedies: ['send'],
      removal: 'discard',
    };
  }
  return {
    ...shared,
    title: offline || sendFailing ? words.checkConnection : words.held,
    detail: words.tapToSend,
    oneTap: 'send',
    heading: words.held,
    help: words.heldHelp,
    remedies: ['send'],
  };
}

function refusedBoard({ boardRefusal }: Facts): Alert | null {
  if (boardRefusal === null) return null;
  const help = strings.refusal(boardRefusal);
  return { ...DANGER, detail: help, help, title: words.boardRefused, remedies: ['retry'] };
}

const NO_SIGNAL = { tone: 'warning', icon: 'offline', oneTap: 'retry' } as const;

function listTime({ board, now }: Facts): string {
  return when(board.serverTime, now, board.school.utcOffsetMinutes);
}

function waitingTaps(facts: Facts): Alert | null {
  const { board, view, sendFailing } = facts;
  if (view.waiting === 0) return null;
  const title = sendFailing ? words.checkConnection : words.sending(view.waiting);
  // Once the trip is over the driver would put the phone away, and a locked phone sends nothing.
  if (board.trip?.state !== 'in_progress') {
    const help = words.keepOpenHelp;
    const icon = sendFailing ? 'offline' : 'pending';
    return { ...NO_SIGNAL, icon, title, detail: words.keepOpen, help, remedies: ['retry'] };
  }
  if (!sendFailing) return null;
  const detail = words.listAsOf(listTime(facts));
  const help = words.keepMarking;
  return { ...NO_SIGNAL, title, detail, help, remedies: ['retry'] };
}

function staleList(facts: Facts): Alert | null {
  const { board, view, offline, sendFailing, now } = facts;
  if (sendFailing && view.waiting > 0) return null;
  if (!offline && now - Date.parse(board.serverTime) < STALE_AFTER_MS) return null;
  return {
    ...NO_SIGNAL,
    title: offline ? words.offline : words.connecting,
    detail: words.listAsOf(listTime(facts)),
    help: words.offlineHelp,
    remedies: ['retry'],
  };
}

/** Taps that the school does not have come before those that it has refused. */
const MOST_URGENT_FIRST = [
  unsentHelp,
  failedWrites,
  unknownDay,
  oldApp,
  unreadableTaps,
  notSavedTaps,
  waitingTaps,
  refusedTaps,
  refusedBoard,
  staleList,
  refusedEarlier,
  otherBusesTaps,
];

/** These would blame the connection for what an old app causes. */
const ABOUT_THE_CONNECTION = [waitingTaps, refusedBoard, staleList];

export function alertsOf(facts: Facts): Alert[] {
  return MOST_URGENT_FIRST.filter(
    (check) => !(facts.updateRequired && ABOUT_THE_CONNECTION.includes(check)),
  ).flatMap((check) => check(facts) ?? []);
}
