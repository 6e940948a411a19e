import { hasCode, type ApiFailure } from '@school-transport/api-client';
import { useNavigation } from '@react-navigation/native';
import { EmptyState, SkeletonList } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { failureMessage } from '../../../services/failure-message';
import { strings } from '../../../strings';

const words = strings.transporter.freshness;

interface NotLoadedProps {
  error: ApiFailure | null;
  onRetry: () => void;
}

/** Takes the place of a reply that has not come: a skeleton, or why not and what to do. */
export function NotLoaded({ error, onRetry }: NotLoadedProps): ReactElement {
  const navigation = useNavigation();
  if (!error) return <SkeletonList label={words.loading} />;
  const offline = error.kind === 'unreachable';
  const action = hasCode(error, 'other_school')
    ? {
        label: strings.transporter.busList.switchSchool,
        onPress: () => navigation.navigate('SwitchSchool'),
      }
    : { label: strings.common.tryAgain, onPress: () => onRetry() };
  return (
    <EmptyState
      icon={offline ? 'offline' : 'error'}
      tone={offline ? 'warning' : 'danger'}
      title={offline ? words.offlineTitle : words.failedTitle}
      message={failureMessage(error)}
      action={action}
    />
  );
}
