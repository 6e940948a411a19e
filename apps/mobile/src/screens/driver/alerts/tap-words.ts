import { claimOf } from '@school-transport/rules';
import { when } from '../../../services/school-time';
import type { Entry, ShownBoard } from '../../../services/trip-queue';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';

const words = strings.alerts;

/** Whom or what a tap was about. */
export function subjectOf(entry: Entry, { students, lists }: ShownBoard): string {
  if (entry.studentId === undefined) return words.tripTaps[entry.action.type];
  if (entry.action.type === 'guest') return entry.action.name;
  const known = [...students, ...lists.to_school, ...lists.from_school];
  return known.find(({ id }) => id === entry.studentId)?.name ?? words.unknownChild;
}

export function reasonOf({ reason, code }: Entry): string | undefined {
  if (reason) return strings.driver.refusals[reason];
  return code && strings.refusal(code);
}

function saidBy({ studentId, action }: Entry): string | undefined {
  if (studentId === undefined) return undefined;
  const isPlain = action.type === 'undo' || action.type === 'guest';
  return words.said[isPlain ? action.type : claimOf(action).kind];
}

/** "Eli Novak · Boarding · 07:42 · Not on this bus" */
export function lineOf(entry: Entry, board: ShownBoard, now: number): string {
  const time = when(entry.action.at, now, board.school.utcOffsetMinutes);
  return dotted(subjectOf(entry, board), saidBy(entry), time, reasonOf(entry));
}
