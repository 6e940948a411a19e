import { useAccount } from '@school-transport/api-client';
import { EmptyState, Notice, SkeletonList } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { openSchool, useSession } from '../../../store/session.store';
import { strings } from '../../../strings';
import { useLiveFlagCounts } from '../../transporter/live/live-queries';
import { Freshness } from '../../transporter/shared/Freshness';
import { shownData } from '../../transporter/shared/query-state';
import { FailureNotice } from '../FailureNotice';
import { SlowNote } from '../SlowNote';
import { SchoolList } from './SchoolList';

const words = strings.entry.school;

/** The signed-in transporter's own schools. Choosing one makes it the active school. */
export function LinkedSchools({ onOpened }: { onOpened?: () => void }): ReactElement {
  const query = useAccount();
  const { data: account, error, isFetching, refetch } = query;
  const chosen = useSession((session) => session.school);
  const flagCounts = shownData(useLiveFlagCounts());
  const retry = (): void => void refetch();

  if (!account) {
    if (error) return <FailureNotice error={error} onRetry={retry} />;
    return (
      <>
        <SkeletonList label={words.loading} rows={2} />
        <SlowNote waiting />
      </>
    );
  }

  const { id, schools } = account;
  if (schools.length === 0) {
    const action = { label: strings.common.tryAgain, onPress: retry, busy: isFetching };
    return <EmptyState icon="school" title={words.noneLinked} action={action} />;
  }
  return (
    <>
      <Freshness query={query} />
      {chosen && !schools.some((school) => school.id === chosen.id) && (
        <Notice message={words.notLinked(chosen.name)} />
      )}
      <SchoolList
        schools={schools}
        flagCounts={flagCounts}
        activeId={chosen?.id}
        onChoose={(school) => {
          openSchool(id, school);
          onOpened?.();
        }}
      />
    </>
  );
}
