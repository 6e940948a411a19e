import { claimOf } from '@school-transport/rules';
import { when } from '../../../services/school-time';
import type { Entry, ShownBoard } from '../../../services/trip-queue';
import { strings } from '../../../strings';

const words = strings.alerts;

/** Whom or what a tap was about. */
export function subjectOf(entry: Entry, { students, lists }: ShownBoard): string {
  if (entry.studentId === undefined) return words.tripTaps[entry.action.type];
  if (entry.action.type === 'guest') return entry.action.name;
  const known = [...students, ...lists.to_school, ...lists.from_school];
  return known.find(({ id }) => id === entry.studentId)?.name ?? words.unknownChild;
}

export function reasonOf({ reason, message }: Entry): string | undefined {
  return reason ? strings.driver.refusals[reason] : message;
}

function saidBy({ studentId, action }: Entry): string[] {
  if (studentId === undefined) return [];
  const isPlain = action.type === 'undo' || action.type === 'guest';
  return [words.said[isPlain ? action.type : claimOf(action).kind]];
}

/** "Eli Novak (Boarding, 07:42): Not on this bus" */
export function lineOf(entry: Entry, board: ShownBoard, now: number): string {
  const time = when(entry.action.at, now, board.school.utcOffsetMinutes);
  return words.tap(subjectOf(entry, board), [...saidBy(entry), time], reasonOf(entry));
}
