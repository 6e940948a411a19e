import { queryKeys, useFlags, useToday } from '@school-transport/api-client';
import type { Today } from '@school-transport/types';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { AskingButton } from '../correcting/ChangeDialog';
import { ofSchool, useLive } from '../live/use-live';
import { useCalendar } from '../shared/calendar';
import { ListScreen } from '../shared/ListScreen';
import { PagedList } from '../shared/PagedList';
import { isOutOfReach, shownData } from '../shared/query-state';
import { FlagCard } from './FlagCard';

const { flags: words, today: todayWords } = strings.transporter;

/** The open flags of one level, or of one bus. */
export function FlagsScreen({ route }: ScreenProps<'Flags'>): ReactElement {
  const { schoolId, ...filter } = route.params;
  const query = useFlags(schoolId, filter);
  useLive(queryKeys.flags(schoolId, filter), ofSchool(schoolId));
  const today = useToday(schoolId).data;
  const calendar = useCalendar(today?.school, query);
  const readOnly = isOutOfReach(query);
  const total = shownData(query)?.total;
  const name = filter.level ? words.levels[filter.level] : words.all;
  const closable = filter.level === 'paperwork' && Boolean(total);
  return (
    <ListScreen
      query={query}
      title={total === undefined ? name : todayWords.withTotal(name, total)}
      subtitle={today?.school.name}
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
    </ListScreen>
  );
}

/** The count and the cut-off time come from one reply, so it closes no more flags than it says. */
function ClosePaperwork({ today, disabled }: { today: Today; disabled: boolean }): ReactElement {
  const { school, levels, serverTime: openedBy } = today;
  const { close, question, warning, confirm } = words.paperwork;
  useLive(queryKeys.today(school.id), ofSchool(school.id));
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
