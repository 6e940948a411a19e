import type { BusOverview, Flag, FlagKind } from '@school-transport/types';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import type { Calendar } from '../shared/calendar';
import { runLine, type Status } from '../shared/status-words';

const { kinds } = strings.transporter.flags;

/** Red where nobody may know where a child is. */
const TONES: Record<FlagKind, 'danger' | 'warning'> = {
  child_not_dropped: 'danger',
  brought_back: 'danger',
  moved_not_found: 'danger',
  phones_disagree: 'danger',
  no_bus_check: 'warning',
  late_action: 'warning',
  no_ride_home: 'danger',
  other_bus_not_found: 'danger',
  bus_not_started: 'warning',
  guest_unmatched: 'warning',
  open_too_long: 'warning',
  phone_silent: 'warning',
};

export function flagBadge({ kind, children }: Flag): Status {
  const hasUndropped = kind === 'open_too_long' && children.length > 0;
  return { label: kinds[kind].title, tone: hasUndropped ? 'danger' : TONES[kind], icon: 'warning' };
}

/** A flag names its run, unless that is the trip shown beside it. */
export function flagBeside(flag: Flag, shown: BusOverview['trip'], calendar: Calendar): Status {
  const badge = flagBadge(flag);
  if (flag.tripId === shown?.id) return badge;
  return { ...badge, label: dotted(badge.label, runLine(flag, calendar)) };
}
