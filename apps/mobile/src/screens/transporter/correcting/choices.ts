import { hasBoarded, PLACE_OF } from '@school-transport/rules';
import {
  childStatusSchema,
  type ChildStatus,
  type Finding,
  type Flag,
  type FlaggedChild,
  type PastRide,
} from '@school-transport/types';
import { strings } from '../../../strings/english';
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
    const label = flags.whatHappened[status];
    if (!takesBack) return [{ finding: status, label, result: willSay }];

    const tap = rides.record(takesBack.kind, takesBack.at && timeOf(takesBack.at, calendar));
    const wasAboard = isKnown(ride.status) && hasBoarded(ride.status);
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

/** An answer that sets a status replaces the child's last tap, unless it follows on from a boarding. */
function statusChoice(finding: ChildStatus, child: FlaggedChild, calendar: Calendar): Choice {
  const label = flags.whatHappened[finding];
  const was = isKnown(child.status) ? PLACE_OF[child.status] : undefined;
  const hasLeft = was === 'dropped' || was === 'left_early';
  // "Marked by mistake" takes back that one tap, so a boarding before it stands.
  const result = finding === 'not_marked' && hasLeft ? 'boarded' : finding;
  const willSay = words.willSay(rides.status(result));
  if (was === 'to_board' || (was === 'aboard' && hasBoarded(finding)))
    return { finding, label, result: willSay };

  const time = child.at && timeOf(child.at, calendar);
  const tap = rides.status(was === 'aboard' ? 'boarded' : child.status, time);
  return {
    finding,
    label: finding === 'not_marked' ? words.mistake(tap) : label,
    result: `${words.takesBack(tap)} ${willSay}`,
  };
}

export function answerChoices({ findings, children }: Flag, calendar: Calendar): Choice[] {
  const [child] = children;
  return findings.filter(isKnown).map((finding) => {
    const status = childStatusSchema.safeParse(finding).data;
    return status && child
      ? statusChoice(status, child, calendar)
      : { finding, label: flags.whatHappened[finding] };
  });
}
