import type { ChildStatus, RecordKind, Student } from '@school-transport/types';
import type { Offer } from '@school-transport/ui';
import { create } from 'zustand';
import type { TapResult } from '../../../services/trip-queue';
import type { Status } from '../alerts/alerts';

export type Child = Pick<Student, 'id' | 'name'>;

/** A tap that recorded nothing, and should have. */
export type Failure = Extract<TapResult, { outcome: 'refused' | 'not_stored' }>;

/** What the status strip says, and where a tap on it leads. */
export interface Message extends Status {
  action?: Offer;
  /** The message is cleared when this child's status changes. */
  about?: { id: string; status: ChildStatus | undefined };
}

/** Cleared whenever the trip changes phase: when it ends or becomes overdue, say. */
interface Passing {
  /** A brief message about what has just happened. */
  flash: Message | null;
  /** The child whose choices are open, with the reason if a hold could not undo. */
  choosing: { student: Student; failure?: Failure } | null;
  /** The child of whom the driver is being asked who met them. */
  meeting: Student | null;
  /** The dialog that offers to switch to Drop-off is open. */
  offeringDropOff: boolean;
}

interface TapFeedback extends Passing {
  /** Children whose last tap could not be written. They stay until one is, or until dismissed. */
  notStored: Child[];
  /** A guest's name as typed so far, in case its sheet was closed by mistake. */
  guestDraft: string;
}

export const NOTHING_PASSING: Passing = {
  flash: null,
  choosing: null,
  meeting: null,
  offeringDropOff: false,
};

export const NO_FEEDBACK: TapFeedback = { ...NOTHING_PASSING, notStored: [], guestDraft: '' };

export const useFeedback = create<TapFeedback>(() => NO_FEEDBACK);

export function flash(message: Message | null): void {
  useFeedback.setState({ flash: message });
}

export function openChoices(student: Student, failure?: Failure): void {
  useFeedback.setState({ choosing: { student, failure }, flash: null });
}

export function askWhoMet(student: Student): void {
  useFeedback.setState({ meeting: student, choosing: null, flash: null });
}

export function closeChoices(): void {
  useFeedback.setState({ choosing: null, meeting: null });
}

export function offerDropOff(): void {
  useFeedback.setState({ offeringDropOff: true });
}

type RecordListener = (child: Child, kind: RecordKind) => void;

const recordListeners = new Set<RecordListener>();

/** Hears of each record that this phone's driver makes, until the returned function is called. */
export function onRecord(listener: RecordListener): () => void {
  recordListeners.add(listener);
  return () => recordListeners.delete(listener);
}

export const tellOfRecord: RecordListener = (child, kind) =>
  recordListeners.forEach((listener) => listener(child, kind));
