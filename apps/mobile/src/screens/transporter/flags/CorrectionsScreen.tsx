import { EmptyState, Screen } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useBack } from '../../../hooks/use-back';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { CardGrid } from '../shared/CardGrid';
import { Freshness } from '../shared/Freshness';
import { NotLoaded } from '../shared/NotLoaded';
import { isOutOfReach, shownData } from '../shared/query-state';
import { useCalendar } from '../shared/use-calendar';
import { useLiveToday } from '../today/use-live-today';
import { CorrectionCard } from './CorrectionLines';

const words = strings.transporter.flags;

/** What the school's transporters have answered or corrected lately. */
export function CorrectionsScreen({ route }: ScreenProps<'Corrections'>): ReactElement {
  const query = useLiveToday(route.params.schoolId);
  const today = shownData(query);
  const calendar = useCalendar(today?.school.utcOffsetMinutes ?? 0, query.dataUpdatedAt);
  const readOnly = isOutOfReach(query);
  return (
    <Screen
      wide
      scroll={false}
      title={words.lately}
      subtitle={today?.school.name}
      back={useBack()}
      pinned={<Freshness query={query} />}
    >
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
    </Screen>
  );
}
