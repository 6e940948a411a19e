import type { Refusal } from '@school-transport/types';

/** The refusals of an action that came after its trip was closed. */
export const LATE_REFUSALS: readonly Refusal[] = ['trip_ended', 'trip_cancelled'];

/** The refusals of an action that says a child left the bus in another way than the record does. */
export const DISPUTES: readonly Refusal[] = ['already_dropped', 'already_left'];
