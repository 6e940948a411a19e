import { Icon, space, Text, useLargeText } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnected } from '../../../hooks/use-connected';
import { strings } from '../../../strings';

const LOOKS = {
  online: { icon: 'internet', ink: 'quiet', note: strings.entry.welcome.internet },
  offline: { icon: 'offline', ink: 'warning', note: strings.entry.welcome.offline },
} as const;

export function InternetNote(): ReactElement {
  const { icon, ink, note } = LOOKS[useConnected() ? 'online' : 'offline'];
  const variant = useLargeText() ? 'compact' : 'caption';
  return (
    <View aria-live="polite" style={styles.note}>
      <Icon name={icon} ink={ink} size={18} />
      <Text variant={variant} ink={ink} style={styles.words}>
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
