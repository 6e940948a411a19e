import { PLACE_OF } from '@school-transport/rules';
import type { Finding, Flag, PastRide } from '@school-transport/types';
import { strings } from '../../../strings';
import { timeOf, type Calendar } from '../shared/calendar';

const { correcting: words, flags, rides } = strings.transporter;

export interface Choice {
  finding: Finding;
  label: string;
  /** What saving it will do to the record. */
  result?: string;
}

const isKnown = <Value extends string>(value: Value): value is Exclude<Value, 'unknown'> =>
  value !== 'unknown';

/** What a ride can be corrected to. A choice that only takes a tap back is named after that tap. */
export function correctionChoices(ride: PastRide, calendar: Calendar): Choice[] {
  return ride.choices.flatMap(({ status, takesBack }): Choice[] => {
    if (!isKnown(status)) return [];
    if (status === ride.status) return [{ finding: status, label: words.reopenChoice }];
    const willSay = words.willSay(rides.status(status));
    const label = flags.findings[status];
    if (!takesBack) return [{ finding: status, label, result: willSay }];

    const tap = rides.record(takesBack.kind, takesBack.at && timeOf(takesBack.at, calendar));
    const wasAboard = takesBack.kind !== 'boarded' && ride.boardedAt !== null;
    const addsNothing = status === 'not_marked' || (wasAboard && PLACE_OF[status] === 'aboard');
    return [
      {
        finding: status,
        label: addsNothing ? words.mistake(tap) : label,
        result: `${words.takesBack(tap)} ${willSay}`,
      },
    ];
  });
}

/** "Marked by mistake" takes back only the child's last tap, so a boarding before that one stands. */
function mistakeChoice({ children: [child] }: Flag, calendar: Calendar): Choice[] {
  if (!child || !isKnown(child.status) || child.status === 'not_marked') return [];
  const place = PLACE_OF[child.status];
  const time = child.at && timeOf(child.at, calendar);
  const tap = rides.status(place === 'aboard' ? 'boarded' : child.status, time);
  const left = place === 'dropped' || place === 'left_early' ? 'boarded' : 'not_marked';
  const result = `${words.takesBack(tap)} ${words.willSay(rides.status(left))}`;
  return [{ finding: 'not_marked', label: words.mistake(tap), result }];
}

export function answerChoices(flag: Flag, calendar: Calendar): Choice[] {
  return flag.findings.flatMap((finding): Choice[] => {
    if (finding === 'not_marked') return mistakeChoice(flag, calendar);
    return isKnown(finding) ? [{ finding, label: flags.findings[finding] }] : [];
  });
}
