import type { ActionResult, Detail, Reason, Refusal } from '@school-transport/types';

const NEAREST_REASON: Record<Detail, Reason> = {
  not_to_school: 'no_drops_to_school',
  already_boarded: 'marked_on_another_phone',
  already_dropped: 'drop_stands',
  already_left: 'not_boarded',
  explanation_stands: 'drop_stands',
  set_by_transporter: 'marked_on_another_phone',
};

/** The refusals of an action that came after its trip was closed. */
export const LATE_REFUSALS: readonly Refusal[] = ['trip_ended', 'trip_cancelled'];

/** The refusals of an action that says a child left the bus in another way than the record does. */
export const DISPUTES: readonly Refusal[] = ['already_dropped', 'already_left'];

function isDetail(refusal: Refusal): refusal is Detail {
  return refusal in NEAREST_REASON;
}

/** A refusal as the API sends it. */
export function refusalFields(refusal: Refusal): { reason: Reason; detail?: Detail } {
  return isDetail(refusal)
    ? { reason: NEAREST_REASON[refusal], detail: refusal }
    : { reason: refusal };
}

/** The exact refusal in what the API sent, if there is one. */
export function refusalOf(sent: Pick<ActionResult, 'reason' | 'detail'>): Refusal | undefined {
  return sent.detail ?? sent.reason;
}
