import { hasCode, type ApiFailure } from '@school-transport/api-client';
import { useNavigation } from '@react-navigation/native';
import { EmptyState, Notice, SkeletonList, space } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSlow } from '../../../hooks/use-slow';
import { failureMessage } from '../../../services/failure-message';
import { strings } from '../../../strings';
import { outageIcon, outageTitle } from './outage';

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
      <View style={styles.waiting}>
        {slow && <Notice tone="warning" icon="clock" message={strings.common.slow} />}
        <SkeletonList label={words.loading} />
      </View>
    );
  const outOfReach = error.kind === 'unreachable';
  const action = hasCode(error, 'other_school')
    ? {
        label: strings.transporter.busList.switchSchool,
        onPress: () => navigation.navigate('SwitchSchool'),
      }
    : { label: strings.common.tryAgain, onPress: () => onRetry() };
  return (
    <EmptyState
      icon={outOfReach ? outageIcon(error) : 'error'}
      tone={outOfReach ? 'warning' : 'danger'}
      title={outOfReach ? outageTitle(error) : words.failedTitle}
      message={failureMessage(error)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({ waiting: { gap: space.sm } });
