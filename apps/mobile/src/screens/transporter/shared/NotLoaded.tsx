import { hasCode, type ApiFailure } from '@school-transport/api-client';
import { useNavigation } from '@react-navigation/native';
import { Column, EmptyState, Notice, SkeletonList } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useSlow } from '../../../hooks/use-slow';
import { failureMessage } from '../../../services/failure-message';
import { strings } from '../../../strings/english';
import { outageOf } from './query-state';

const words = strings.transporter.freshness;

interface NotLoadedProps {
  error: ApiFailure | null;
  onRetry: () => void;
}

/** Takes the place of a reply that has not come: a skeleton, or why not and what to do. */
export function NotLoaded({ error, onRetry }: NotLoadedProps): ReactElement {
  const navigation = useNavigation();
  const slow = useSlow(!error);
  if (!error)
    return (
      <Column>
        {slow && <Notice tone="warning" icon="clock" message={strings.common.slow} />}
        <SkeletonList label={words.loading} />
      </Column>
    );
  const outage = error.kind === 'unreachable' ? outageOf(error) : undefined;
  const action = hasCode(error, 'other_school')
    ? {
        label: strings.transporter.busList.switchSchool,
        onPress: () => navigation.navigate('SwitchSchool'),
      }
    : { label: strings.common.tryAgain, onPress: () => onRetry() };
  return (
    <EmptyState
      icon={outage?.icon ?? 'error'}
      tone="warning"
      title={outage?.title ?? words.failedTitle}
      message={failureMessage(error)}
      action={action}
    />
  );
}
