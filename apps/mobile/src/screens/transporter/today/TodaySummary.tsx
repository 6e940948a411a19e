import { useNavigation } from '@react-navigation/native';
import type { ApiQuery } from '@school-transport/api-client';
import type { Today } from '@school-transport/types';
import { Button, Column, Notice, SkeletonList, type Offer } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { failureMessage } from '../../../services/failure-message';
import { strings } from '../../../strings/english';
import { useIsLive } from '../live/use-is-live';
import { useCalendar } from '../shared/calendar';
import { isOutOfReach, shownData } from '../shared/query-state';
import { useTwoColumns } from '../shared/SplitList';
import { AlertTrouble } from './AlertTrouble';
import { NoBusesToday } from './NoBusesToday';
import { TodayFigures } from './TodayFigures';
import { TodayFlags } from './TodayFlags';
import { TodayLevels } from './TodayLevels';

const { today: words, flags } = strings.transporter;

interface TodaySummaryProps {
  query: ApiQuery<Today>;
  refresh: Required<Offer>;
}

/** The top of the Bus List: the flag counts, then the Act now flags, then the day's figures. */
export function TodaySummary({ query, refresh }: TodaySummaryProps): ReactElement {
  const navigation = useNavigation();
  const today = shownData(query);
  const live = useIsLive(query);
  const roomy = useTwoColumns();
  const calendar = useCalendar(today?.school, query);
  if (!today) {
    if (!query.error) return <SkeletonList label={words.loading} rows={1} />;
    const retry = { label: strings.common.tryAgain, onPress: () => void query.refetch() };
    return (
      <Notice
        tone="warning"
        title={words.notLoaded}
        message={failureMessage(query.error)}
        action={retry}
      />
    );
  }

  const shared = { today, calendar, readOnly: isOutOfReach(query) };
  return (
    <Column>
      <TodayLevels {...shared} live={live} refresh={refresh} />
      <TodayFlags {...shared} urgent />
      <NoBusesToday {...shared} />
      <AlertTrouble schoolId={today.school.id} calendar={calendar} />
      <TodayFigures today={today} />
      {roomy && <TodayFlags {...shared} urgent={false} />}
      {today.corrections.length > 0 && (
        <Button
          small
          variant="quiet"
          icon="note"
          label={flags.lately}
          onPress={() => navigation.navigate('Corrections', { schoolId: today.school.id })}
        />
      )}
    </Column>
  );
}
