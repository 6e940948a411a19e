import { Announced, Icon, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWebApp } from '../../services/web-app/state';
import { strings } from '../../strings';

const LOOKS = {
  saving: { icon: 'clock', ink: 'quiet' },
  saved: { icon: 'done', ink: 'done' },
  failed: { icon: 'warning', ink: 'warning' },
} as const;

/** Says whether the browser build would open with no signal. A phone build always does. */
export function OfflineReadiness(): ReactElement | null {
  const copy = useWebApp((state) => state.offlineCopy);
  if (!copy) return null;
  const { icon, ink } = LOOKS[copy];
  const message = strings.install.offlineCopy[copy];
  return (
    <Announced message={message} style={styles.line}>
      <Icon name={icon} ink={ink} size={18} />
      <Text variant="compact" ink={ink} style={styles.words}>
        {message}
      </Text>
    </Announced>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
