import { isExplanation } from '@school-transport/rules';
import type { ChildStatus, RecordKind, Student } from '@school-transport/types';
import { inLull } from '../../../services/lull';
import type { TapResult } from '../../../services/trip-queue';
import { vibrate } from '../../../services/vibration';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import type { Status } from '../alerts/alerts';
import { chosenStep, countMark } from '../habits.store';
import { holdUndoes, isBehind, isMarking, KIND_BEHIND, type Step } from '../step';
import {
  askWhoMet,
  flash,
  offerDropOff,
  openChoices,
  tellOfRecord,
  useFeedback,
  type Child,
  type Failure,
  type Message,
} from './feedback.store';

const { hints, refusals, choices } = strings.driver;

const REFUSED = { tone: 'danger', icon: 'error' } as const;
const NO_CHANGE = { tone: 'neutral', icon: 'info' } as const;

export function statusOf(id: string): ChildStatus | undefined {
  return tripQueue.state.getState().view?.children.get(id)?.status;
}

/** Shows a brief message about a child, which is cleared if their status changes. */
export function flashAbout({ id, name }: Child, status: Omit<Message, 'title'>): void {
  flash({ ...status, title: name, about: { id, status: statusOf(id) } });
}

/** The same, with a button that opens the child's choices. */
function flashChoices(student: Student, status: Omit<Status, 'title'>, failure?: Failure): void {
  const action = { label: choices.open, onPress: () => openChoices(student, failure) };
  flashAbout(student, { ...status, action });
}

/** Vibrates for the tap's result, and keeps the list of taps that could not be stored. */
function report(child: Child, result: TapResult, success: 'marked' | 'undone'): TapResult {
  if (result.outcome === 'no_effect') return result;
  vibrate(result.outcome === 'queued' ? success : 'refused');
  if (result.outcome === 'refused') return result;
  const { notStored, flash: shown } = useFeedback.getState();
  const others = notStored.filter(({ id }) => id !== child.id);
  if (result.outcome === 'not_stored') {
    useFeedback.setState({ flash: null, notStored: [...others, child] });
  } else if (shown || others.length < notStored.length) {
    useFeedback.setState({ flash: null, notStored: others });
  }
  return result;
}

export async function recordChild(
  child: Child,
  kind: RecordKind,
  metBy?: string,
): Promise<TapResult> {
  const { id } = child;
  const queuing = isExplanation(kind)
    ? tripQueue.explain(id, kind)
    : tripQueue.mark(id, kind, { metBy });
  const result = report(child, await queuing, 'marked');
  if (result.outcome === 'queued') tellOfRecord(child, kind);
  return result;
}

export async function undoChild(child: Child, kind: RecordKind | undefined): Promise<TapResult> {
  const result = report(child, await tripQueue.undo(child.id, kind), 'undone');
  if (result.outcome === 'queued') {
    flashAbout(child, { tone: 'info', icon: 'undo', detail: hints.undone });
  }
  return result;
}

/** Whether recording this takes the name of whoever met the child. */
export function needsMeeting({ id, metBy }: Student, kind: RecordKind): boolean {
  return kind === 'dropped' && metBy !== undefined && statusOf(id) === 'on_bus';
}

/** Drops have begun and the driver never chose Boarding, so they may take it for Drop-off. */
function wasLeftBehind(step: Step): boolean {
  const { board, view } = tripQueue.state.getState();
  return isBehind(step, view?.counts) && !!board?.trip && !chosenStep(board.trip);
}

function refuseOutsideTrip(child: Child, step: Step): void {
  vibrate('refused');
  const detail = step === 'ended' ? refusals.trip_ended : hints.startFirst;
  flashAbout(child, { ...REFUSED, detail });
}

export async function tapChild(student: Student, step: Step): Promise<void> {
  if (!isMarking(step)) return refuseOutsideTrip(student, step);
  if (needsMeeting(student, step)) return askWhoMet(student);
  const result = await recordChild(student, step);
  if (result.outcome === 'queued') inLull(() => countMark(step));
  if (result.outcome === 'refused') {
    flashChoices(student, { ...REFUSED, detail: refusals[result.reason] });
  }
  if (result.outcome !== 'no_effect') return;
  // This tap most likely meant a drop.
  if (isBehind(step, tripQueue.state.getState().view?.counts)) offerDropOff();
  else flashChoices(student, { ...NO_CHANGE, detail: hints.alreadyMarked });
}

/** A hold has one meaning: it undoes what this step recorded. */
export async function holdChild(student: Student, step: Step): Promise<void> {
  if (!isMarking(step)) return refuseOutsideTrip(student, step);
  const status = statusOf(student.id);
  const nothingToUndo = (): void =>
    flashChoices(student, { ...NO_CHANGE, detail: hints.nothingToUndo });
  if (!status || !holdUndoes(step, status)) return nothingToUndo();
  const kind = KIND_BEHIND[status];
  // These undos are confirmed in the choices sheet. A removed guest cannot be tapped back.
  if ((student.guest && kind === 'boarded') || wasLeftBehind(step)) return openChoices(student);
  const result = await undoChild(student, kind);
  if (result.outcome === 'no_effect') nothingToUndo();
  if (result.outcome === 'refused') {
    flashChoices(student, { ...REFUSED, detail: refusals[result.reason] }, result);
  }
}
