import { EmptyState } from '@school-transport/ui';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { useLiveToday } from '../live/live-queries';
import { useCalendar } from '../shared/calendar';
import { CardGrid } from '../shared/CardGrid';
import { ListScreen } from '../shared/ListScreen';
import { NotLoaded } from '../shared/NotLoaded';
import { isOutOfReach, shownData } from '../shared/query-state';
import { CorrectionCard } from './CorrectionLines';

const words = strings.transporter.flags;

/** What the school's transporters have answered or corrected lately. */
export function CorrectionsScreen({ route }: ScreenProps<'Corrections'>): ReactElement {
  const query = useLiveToday(route.params.schoolId);
  const today = shownData(query);
  const calendar = useCalendar(today?.school, query);
  const readOnly = isOutOfReach(query);
  return (
    <ListScreen query={query} title={words.lately} subtitle={today?.school.name}>
      <CardGrid
        data={today?.corrections}
        renderCard={(correction) => (
          <CorrectionCard correction={correction} calendar={calendar} readOnly={readOnly} />
        )}
        ListEmptyComponent={
          today ? (
            <EmptyState icon="note" tone="neutral" title={words.noneLately} />
          ) : (
            <NotLoaded error={query.error} onRetry={query.refetch} />
          )
        }
      />
    </ListScreen>
  );
}
