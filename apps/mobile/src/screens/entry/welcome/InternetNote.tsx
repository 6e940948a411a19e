import { Announced, Icon, space, Text, useLargeText } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useConnected } from '../../../hooks/use-connected';
import { strings } from '../../../strings';

const LOOKS = {
  online: { icon: 'internet', ink: 'quiet' },
  offline: { icon: 'offline', ink: 'warning' },
} as const;

export function InternetNote(): ReactElement {
  const connected = useConnected();
  const { icon, ink } = LOOKS[connected ? 'online' : 'offline'];
  const note = strings.entry.welcome[connected ? 'internet' : 'offline'];
  const variant = useLargeText() ? 'compact' : 'caption';
  return (
    <Announced message={connected ? undefined : note} style={styles.note}>
      <Icon name={icon} ink={ink} size={18} />
      <Text variant={variant} ink={ink} style={styles.words}>
        {note}
      </Text>
    </Announced>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
