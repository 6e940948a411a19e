import type { Student } from '@school-transport/types';
import { create } from 'zustand';
import type { TapResult } from '../../../services/trip-queue';
import { vibrate } from '../../../services/vibration';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { isMarking, type Stage } from '../stage';
import type { Status } from './alerts';

const { hints, refusals } = strings.driver;

export type Child = Pick<Student, 'id' | 'name'>;

interface TapFeedback {
  /** A passing word on what has just happened. */
  flash: Status | null;
  /** Children whose last tap could not be written. They stay until one is, or until dismissed. */
  notStored: Child[];
}

export const NO_FEEDBACK: TapFeedback = { flash: null, notStored: [] };

export const useFeedback = create<TapFeedback>(() => NO_FEEDBACK);

export function flash(status: Status | null): void {
  useFeedback.setState({ flash: status });
}

function refuse(child: Child, detail: string): void {
  vibrate('refused');
  flash({ tone: 'danger', icon: 'error', title: child.name, detail });
}

function report(child: Child, result: TapResult): void {
  if (result.outcome === 'refused') refuse(child, refusals[result.reason]);
  if (result.outcome !== 'queued' && result.outcome !== 'not_stored') return;
  const { notStored } = useFeedback.getState();
  const others = notStored.filter(({ id }) => id !== child.id);
  if (result.outcome === 'not_stored') {
    vibrate('refused');
    useFeedback.setState({ flash: null, notStored: [...others, child] });
  } else {
    const mended = others.length < notStored.length;
    useFeedback.setState({ flash: null, notStored: mended ? others : notStored });
  }
}

function refuseOutsideTrip(child: Child, stage: Stage): void {
  refuse(child, stage === 'ended' ? refusals.trip_ended : hints.startFirst);
}

export async function tapChild(child: Child, stage: Stage): Promise<void> {
  if (!isMarking(stage)) return refuseOutsideTrip(child, stage);
  const result = await tripQueue.mark(child.id, stage);
  report(child, result);
  if (result.outcome === 'queued') vibrate('marked');
  if (result.outcome === 'no_effect') {
    flash({ tone: 'neutral', icon: 'info', title: child.name, detail: hints.alreadyMarked });
  }
}

export async function holdChild(child: Child, stage: Stage): Promise<void> {
  if (!isMarking(stage)) return refuseOutsideTrip(child, stage);
  const result = await tripQueue.undo(child.id, stage);
  report(child, result);
  // A slow tap ends up here, and the driver must not go on believing that it marked the child.
  if (result.outcome === 'no_effect') refuse(child, hints.nothingToUndo);
  if (result.outcome === 'queued') {
    vibrate('undone');
    flash({ tone: 'info', icon: 'undo', title: child.name, detail: hints.undone });
  }
}
