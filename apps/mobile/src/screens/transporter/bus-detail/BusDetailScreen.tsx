import type { Correction, RosterEntry } from '@school-transport/types';
import { EmptyState, IconButton, space } from '@school-transport/ui';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { CorrectionCard } from '../flags/CorrectionLines';
import { useLiveRoster } from '../live/live-queries';
import { useCalendar, type Calendar } from '../shared/calendar';
import { Heading } from '../shared/Heading';
import { ListScreen } from '../shared/ListScreen';
import { newerInList } from '../shared/newest-news';
import { NotLoaded } from '../shared/NotLoaded';
import { isOutOfReach, shownData } from '../shared/query-state';
import { SplitList } from '../shared/SplitList';
import { useRefresh } from '../shared/use-refresh';
import { CodeButtons } from './CodeButtons';
import { entryStatuses } from './entry-statuses';
import { RosterHeader } from './RosterHeader';
import { StudentRow } from './StudentRow';

const { busDetail: words, flags } = strings.transporter;

export function BusDetailScreen({ route }: ScreenProps<'BusDetail'>): ReactElement {
  const { busId, busNumber } = route.params;
  const client = useQueryClient();
  const query = useLiveRoster(busId);
  const refresh = useRefresh(query);
  const roster = shownData(query);
  const readOnly = isOutOfReach(query);
  const calendar = useCalendar(roster?.school, query);

  return (
    <ListScreen
      query={query}
      title={strings.common.busName(busNumber)}
      subtitle={roster && dotted(roster.school.name, roster.bus.routeName)}
      actions={<IconButton {...refresh} ink="quiet" />}
      footer={roster && <CodeButtons roster={roster} readOnly={readOnly} />}
    >
      <SplitList<RosterEntry>
        data={roster?.students}
        renderItem={
          roster &&
          (({ item }) => (
            <StudentRow
              student={item}
              statuses={entryStatuses(item, roster, calendar)}
              schoolId={roster.school.id}
              calendar={calendar}
            />
          ))
        }
        refresh={refresh}
        initialNumToRender={20}
        summary={
          roster && (
            <RosterHeader
              roster={roster}
              newer={newerInList(client, roster, query.dataUpdatedAt)}
              calendar={calendar}
              readOnly={readOnly}
            />
          )
        }
        heading={roster && <Heading>{words.students(roster.students.length)}</Heading>}
        ListFooterComponent={
          <Corrections corrections={roster?.corrections} calendar={calendar} readOnly={readOnly} />
        }
        ListEmptyComponent={
          roster ? (
            <EmptyState icon="child" title={words.empty} message={words.emptyHelp} />
          ) : (
            <NotLoaded error={query.error} onRetry={query.refetch} />
          )
        }
      />
    </ListScreen>
  );
}

interface CorrectionsProps {
  corrections: Correction[] | undefined;
  calendar: Calendar;
  readOnly: boolean;
}

function Corrections({ corrections, ...shared }: CorrectionsProps): ReactElement | null {
  if (!corrections?.length) return null;
  return (
    <View style={styles.corrections}>
      <Heading>{flags.lately}</Heading>
      {corrections.map((correction) => (
        <CorrectionCard key={correction.id} correction={correction} {...shared} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ corrections: { gap: space.sm, marginTop: space.sm } });
