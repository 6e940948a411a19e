import { isExplanation } from '@school-transport/rules';
import type { ChildStatus, RecordKind, Refusal, Student } from '@school-transport/types';
import { inLull } from '../../../services/lull';
import type { TapResult } from '../../../services/trip-queue';
import { vibrate } from '../../../services/vibration';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { chosenStep, countMark } from '../habits.store';
import { holdUndoes, isBehind, isMarking, KIND_BEHIND, type Step } from '../step';
import { flash, offerDropOff, openChoices, useFeedback, type Child } from './feedback.store';

const { hints, refusals, afterRefusal, choices } = strings.driver;

function refuse(child: Child, detail: string): void {
  vibrate('refused');
  flash({ tone: 'danger', icon: 'error', title: child.name, detail });
}

/** A refusal with what to do about it, for a sheet, which has the room. */
export function refusalInFull(reason: Refusal): string {
  return `${refusals[reason]}. ${afterRefusal[reason] ?? ''}`.trim();
}

/** Tells the hand how a tap went, and keeps the list of those that could not be written. */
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

export async function recordChild(child: Child, kind: RecordKind): Promise<TapResult> {
  const { id } = child;
  const queuing = isExplanation(kind) ? tripQueue.explain(id, kind) : tripQueue.mark(id, kind);
  return report(child, await queuing, 'marked');
}

export async function undoChild(child: Child, kind: RecordKind | undefined): Promise<TapResult> {
  const result = report(child, await tripQueue.undo(child.id, kind), 'undone');
  if (result.outcome === 'queued') {
    flash({ tone: 'info', icon: 'undo', title: child.name, detail: hints.undone });
  }
  return result;
}

function statusOf({ id }: Child): ChildStatus | undefined {
  return tripQueue.state.getState().view?.children.get(id)?.status;
}

/** The driver did not choose to stay in Boarding, and may be holding a row as one does in Drop-off. */
function wasLeftBehind(step: Step): boolean {
  const { board, view } = tripQueue.state.getState();
  return isBehind(step, view?.counts) && !!board?.trip && !chosenStep(board.trip);
}

function refuseOutsideTrip(child: Child, step: Step): void {
  refuse(child, step === 'ended' ? refusals.trip_ended : hints.startFirst);
}

export async function tapChild(student: Student, step: Step): Promise<void> {
  if (!isMarking(step)) return refuseOutsideTrip(student, step);
  const result = await recordChild(student, step);
  const title = student.name;
  const action = { label: choices.open, onPress: () => openChoices(student) };
  if (result.outcome === 'queued') inLull(() => countMark(step));
  if (result.outcome === 'refused') {
    flash({ tone: 'danger', icon: 'error', title, detail: refusals[result.reason], action });
  }
  if (result.outcome !== 'no_effect') return;
  // This tap most likely meant a drop.
  if (isBehind(step, tripQueue.state.getState().view?.counts)) offerDropOff();
  else flash({ tone: 'neutral', icon: 'info', title, detail: hints.alreadyMarked, action });
}

/** Undoes what this step recorded. A row with nothing that can be undone opens its choices. */
export async function holdChild(student: Student, step: Step): Promise<void> {
  if (!isMarking(step)) return refuseOutsideTrip(student, step);
  const status = statusOf(student);
  if (!status) return refuse(student, refusals.not_on_this_bus);
  if (!holdUndoes(step, status) || wasLeftBehind(step)) return openChoices(student);
  const result = await undoChild(student, KIND_BEHIND[status]);
  if (result.outcome === 'refused') openChoices(student, refusalInFull(result.reason));
}
