import { isStatus, type CorrectionLine } from '@school-transport/rules';
import { MOST_EVENTS_SHOWN, type RiderPlan } from '@school-transport/types';
import type { LocalTime } from './local-time';
import type { RecordedMark, RecordedRefusal } from './register.repository';

/** The latest items, in words. A spreadsheet's cell holds only so much. */
export function listCell<Item>(items: readonly Item[], describe: (item: Item) => string): string {
  const shown = items.slice(-MOST_EVENTS_SHOWN).map(describe);
  const earlier = items.length - shown.length;
  return (earlier > 0 ? [`${earlier} earlier`, ...shown] : shown).join(' | ');
}

export function describeMark({ kind, markedAt, untimed }: RecordedMark, local: LocalTime): string {
  return untimed ? kind : `${kind} ${local.of(markedAt)}`;
}

export function describeRefusal(tap: RecordedRefusal, local: LocalTime): string {
  const counted = tap.review === 'counted' ? ', counted later' : '';
  return `${tap.action} ${local.of(tap.tappedAt)} (${tap.reason}${counted})`;
}

/** Who said what, when and why, with whatever it set aside. */
export function describeCorrection(
  { id, at, by, finding, was, flag, note }: CorrectionLine,
  marks: readonly RecordedMark[],
  local: LocalTime,
): string {
  const setAside = marks.filter(({ setAsideBy }) => setAsideBy === id);
  const parts = [
    isStatus(finding) ? `${was} to ${finding}` : finding,
    flag && `${finding === 'reopened' ? 'brings back' : 'resolves'} ${flag}`,
    ...setAside.map((mark) => `sets aside ${describeMark(mark, local)}`),
    note && `note: ${note}`,
  ];
  return `${local.of(at)} ${by}: ${parts.filter(Boolean).join(', ')}`;
}

export function describeRiderPlan({
  reason,
  toBus,
  fromBus,
  moved,
  otherStop,
}: RiderPlan = {}): string {
  const visit = fromBus ? `from bus ${fromBus}` : 'extra ride';
  const parts = [
    reason,
    toBus && `on bus ${toBus}`,
    fromBus !== undefined && visit,
    moved && 'after a breakdown',
    otherStop && 'other stop',
  ];
  return parts.filter(Boolean).join(', ');
}
