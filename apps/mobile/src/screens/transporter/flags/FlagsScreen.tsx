import { queryKeys, useFlags, useToday } from '@school-transport/api-client';
import type { Today } from '@school-transport/types';
import { Screen } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useBack } from '../../../hooks/use-back';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { AskingButton } from '../correcting/ChangeDialog';
import { useLive } from '../live/use-live';
import { Freshness } from '../shared/Freshness';
import { PagedList } from '../shared/PagedList';
import { isOutOfReach, shownData } from '../shared/query-state';
import { useCalendar } from '../shared/use-calendar';
import { FlagCard } from './FlagCard';

const { flags: words, today: todayWords } = strings.transporter;

/** The open flags of one level, or of one bus. */
export function FlagsScreen({ route }: ScreenProps<'Flags'>): ReactElement {
  const { schoolId, ...filter } = route.params;
  const query = useFlags(schoolId, filter);
  useLive(queryKeys.flags(schoolId, filter), { affectedBy: (hint) => hint.schoolId === schoolId });
  const today = useToday(schoolId).data;
  const calendar = useCalendar(today?.school.utcOffsetMinutes ?? 0, query.dataUpdatedAt);
  const readOnly = isOutOfReach(query);
  const total = shownData(query)?.total;
  const name = filter.level ? words.levels[filter.level] : words.all;
  const closable = filter.level === 'paperwork' && Boolean(total);
  return (
    <Screen
      wide
      scroll={false}
      title={total === undefined ? name : todayWords.withTotal(name, total)}
      subtitle={today?.school.name}
      back={useBack()}
      pinned={<Freshness query={query} />}
      footer={closable && today && <ClosePaperwork today={today} disabled={readOnly} />}
    >
      <PagedList
        testID="flags"
        query={query}
        empty={{ icon: 'clock', title: words.none }}
        renderCard={(flag) => (
          <FlagCard flag={flag} schoolId={schoolId} calendar={calendar} readOnly={readOnly} />
        )}
      />
    </Screen>
  );
}

/** Its number and its time come from one reply, so it closes no more than it says. */
function ClosePaperwork({ today, disabled }: { today: Today; disabled: boolean }): ReactElement {
  const { school, levels, serverTime: openedBy } = today;
  const { close, question, warning, confirm } = words.paperwork;
  useLive(queryKeys.today(school.id), { affectedBy: (hint) => hint.schoolId === school.id });
  return (
    <AskingButton
      label={close}
      title={question(levels.paperwork)}
      message={warning}
      confirm={confirm}
      disabled={disabled}
      send={(api, id) => api.closePaperwork(school.id, { id, openedBy })}
    />
  );
}
