import { MINUTE_MS } from '@school-transport/rules';
import type { IconName, Tone } from '@school-transport/ui';
import type { Entry } from '../../../services/trip-queue';
import { strings } from '../../../strings';
import { when } from '../../../services/school-time';
import type { OpenBoard } from '../use-board';
import type { Child } from './tap-feedback';

const words = strings.driver.alerts;

/** What fits in the status strip. */
export interface Status {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
}

export type Remedy =
  'retry' | 'send' | 'discard' | 'dismissRefusals' | 'dismissUnreadable' | 'dismissNotStored';

export interface Alert extends Status {
  /** What a tap on the strip does, in place of opening the details. */
  oneTap?: Remedy;
  /** The details: a title if the strip's will not do, an explanation, and whom it concerns. */
  heading?: string;
  help: string;
  lines?: string[];
  remedies: Remedy[];
}

interface Facts extends OpenBoard {
  notStored: Child[];
  now: number;
}

/** Several polls: a snapshot this old is from the cache, and no request has failed yet to say so. */
const STALE_AFTER_MS = 2 * MINUTE_MS;

const DANGER = { tone: 'danger', icon: 'error' } as const;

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

function childOf({ studentId }: Entry, { board }: Facts): string {
  return board.students.find(({ id }) => id === studentId)?.name ?? words.unknownChild;
}

function reasonOf({ reason, message }: Entry): string {
  return reason ? strings.driver.refusals[reason] : (message ?? strings.common.unexpected);
}

function lineOf(entry: Entry, facts: Facts, remark: string | null): string {
  const { action } = entry;
  const what = action.type === 'mark' ? strings.driver.steps[action.kind] : strings.driver.row.undo;
  const time = when(action.at, facts.now, facts.board.school.utcOffsetMinutes);
  return words.tap(childOf(entry, facts), what, time, remark);
}

function refusedTaps(facts: Facts): Alert | null {
  const { view } = facts;
  const last = view.refusals.at(-1);
  if (!last) return null;
  return {
    ...DANGER,
    title: words.refusedFor(childOf(last, facts), view.refusals.length - 1),
    detail: reasonOf(last),
    heading: words.refused(view.refusals.length),
    help: words.refusedHelp,
    lines: view.refusals.map((entry) => lineOf(entry, facts, reasonOf(entry))),
    remedies: ['dismissRefusals'],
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

function notSavedTaps(facts: Facts): Alert | null {
  const { board, view, offline, sendFailing } = facts;
  if (view.notSaved === 0) return null;
  const runningId = board.trip?.state === 'in_progress' && board.trip.id;
  const lines = view.notSavedTaps.map((entry) =>
    lineOf(entry, facts, entry.tripId === runningId ? null : words.tripIsOver),
  );
  const shared = { tone: 'danger', icon: 'warning', lines } as const;
  if (view.beforeScan > 0) {
    return {
      ...shared,
      title: words.leftOver(view.beforeScan),
      detail: words.leftOverDetail,
      help: words.leftOverHelp,
      remedies: ['send', 'discard'],
    };
  }
  return {
    ...shared,
    title: offline || sendFailing ? words.checkConnection : words.held,
    detail: words.tapToSend,
    oneTap: 'send',
    help: words.heldHelp,
    remedies: ['send'],
  };
}

function refusedBoard({ boardRefusal }: Facts): Alert | null {
  if (boardRefusal === null) return null;
  const message = { detail: boardRefusal, help: boardRefusal };
  return { ...DANGER, ...message, title: words.boardRefused, remedies: ['retry'] };
}

function lostConnection({ board, view, offline, sendFailing, now }: Facts): Alert | null {
  const shared = { tone: 'warning', icon: 'offline', oneTap: 'retry' } as const;
  if (sendFailing && view.waiting > 0) {
    const help = words.keepMarking(view.waiting);
    return { ...shared, title: words.checkConnection, help, remedies: ['retry'] };
  }
  if (!offline && now - Date.parse(board.serverTime) < STALE_AFTER_MS) return null;
  const since = when(board.serverTime, now, board.school.utcOffsetMinutes);
  return {
    ...shared,
    title: offline ? words.offline : words.connecting,
    detail: words.listAsOf(since),
    help: words.offlineHelp(since),
    remedies: ['retry'],
  };
}

const MOST_URGENT_FIRST = [
  failedWrites,
  refusedTaps,
  unreadableTaps,
  notSavedTaps,
  refusedBoard,
  lostConnection,
];

export function alertsOf(facts: Facts): Alert[] {
  return MOST_URGENT_FIRST.flatMap((check) => check(facts) ?? []);
}
