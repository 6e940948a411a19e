import type { Student } from '@school-transport/types';
import type { Offer } from '@school-transport/ui';
import { create } from 'zustand';
import type { Status } from '../alerts/alerts';

export type Child = Pick<Student, 'id' | 'name'>;

/** What the status strip says, and where a tap on it leads. */
export interface Message extends Status {
  action?: Offer;
}

interface TapFeedback {
  /** A passing word on what has just happened. */
  flash: Message | null;
  /** Children whose last tap could not be written. They stay until one is, or until dismissed. */
  notStored: Child[];
  /** The child whose choices are open, with the reason if a hold could not undo. */
  choosing: { student: Student; refusal?: string } | null;
  /** The driver is being asked whether to follow the drops into Drop-off. */
  offeringDropOff: boolean;
  /** A guest's name as typed so far, in case its sheet was closed by mistake. */
  guestDraft: string;
}

export const NO_FEEDBACK: TapFeedback = {
  flash: null,
  notStored: [],
  choosing: null,
  offeringDropOff: false,
  guestDraft: '',
};

export const useFeedback = create<TapFeedback>(() => NO_FEEDBACK);

export function flash(message: Message | null): void {
  useFeedback.setState({ flash: message });
}

export function openChoices(student: Student, refusal?: string): void {
  useFeedback.setState({ choosing: { student, refusal }, flash: null });
}

export function closeChoices(): void {
  useFeedback.setState({ choosing: null });
}

export function offerDropOff(): void {
  useFeedback.setState({ offeringDropOff: true });
}
