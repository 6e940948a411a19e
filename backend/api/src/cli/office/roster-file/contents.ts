import { minutesOf } from '../../../modules/office/rules/time-of-day';
import {
  directionOf,
  NOTHING,
  OTHER_TRANSPORT,
  SOME_BUS,
} from '../../../modules/office/rules/words';
import { headingKey, meaningOf, type FileField, type Meaning } from './headings';
import { isNo, isYes } from './standing';
import type { TableRow } from './table';

type Instead = Partial<Record<FileField, FileField>>;

const IF_TIMES: Instead = { stop: 'pickup_time', pm_stop: 'pm_time' };
const IF_ANSWERS: Instead = { bus: 'mode', am_bus: 'rides_to_school', pm_bus: 'rides_home' };
const IF_BUSES: Instead = { rides_to_school: 'am_bus', rides_home: 'pm_bus' };
/** Below that of every heading that names the field. */
const LAST_RANK = 9;
/** SIMS's enrolment status says at how many schools a child is on roll, and leavers keep theirs. */
const KIND_OF_ENROLMENT = /registration|dual|guest/i;
/** Headings that mean nothing to a roster unless their cells are directions. */
const MAY_BE_DIRECTION =
  /^((route|journey|service|transport(ation)?)type|trip|journey|ways?|mode)$/;

function isTime(text: string): boolean {
  return /\d[:.]\d\d/.test(text) && minutesOf(text, false) !== undefined;
}

function isWayToTravel(text: string): boolean {
  return (
    /^(bus\D{0,5}|\p{L}{0,2})\d+\p{L}?$/iu.test(text) ||
    SOME_BUS.test(text) ||
    OTHER_TRANSPORT.test(text)
  );
}

/**
 * What a column holds, where its heading alone would mislead: "Drop" over times is not a stop, "Bus"
 * over Y and N names none, and "Direction" over North and South says nothing of mornings.
 */
export function meaningOfColumn(
  heading: string,
  place: number,
  body: readonly TableRow[],
): Meaning | undefined {
  const meaning = meaningOf(heading);
  type Test = (text: string) => boolean;
  const has = (test: Test): boolean =>
    body.some(({ cells }) => {
      const text = cells[place]?.trim() ?? '';
      return /[\p{L}\p{N}✓✔]/u.test(text) && text !== heading && test(text);
    });
  const holds = (test: Test): boolean => !has((text) => !test(text)) && has(test);
  const isDirection = (text: string): boolean => Boolean(directionOf(text));
  const isAnswer = (text: string): boolean => isYes(text) || isNo(text);
  const instead = (field?: FileField): Meaning | undefined => field && { field, rank: LAST_RANK };

  if (meaning?.field === 'mode' || MAY_BE_DIRECTION.test(headingKey(heading))) {
    // "Pickup" alone is how a parent collects a child, and a letter could be any code.
    const isNoRide = (text: string): boolean => OTHER_TRANSPORT.test(text) || NOTHING.test(text);
    const isTelling = (text: string): boolean => text.length > 1 && !isNoRide(text);
    if (holds((text) => isDirection(text) || isNoRide(text)) && has(isTelling)) {
      return instead('direction');
    }
  }
  if (!meaning) return undefined;
  const { field, rank } = meaning;
  if (field === 'direction') return has(isDirection) ? meaning : undefined;
  if (field === 'status')
    return holds((text) => KIND_OF_ENROLMENT.test(text)) ? undefined : meaning;
  // Children are dismissed in numbered waves.
  if (headingKey(heading) === 'dismissal' && holds((text) => /^\d+$/.test(text))) return undefined;
  if (IF_BUSES[field] && !holds(isAnswer)) {
    return has(isWayToTravel) && !has(isTime) ? instead(IF_BUSES[field]) : undefined;
  }
  if (IF_TIMES[field] && holds(isTime)) return instead(IF_TIMES[field]);
  const isWorded = (text: string): boolean => isAnswer(text) && /^[^\dxtf]|../i.test(text);
  const isAnswers = IF_ANSWERS[field] && holds(isWorded) && has(isYes) && has(isNo);
  if (isAnswers) return instead(IF_ANSWERS[field]);
  // An export has its optional columns, filled in or not.
  return has(() => true) ? meaning : { field, rank: LAST_RANK + 1 + rank };
}
