import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { radii, space } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const backgroundColor = useTheme().colors.tones[tone].fill;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} ink={tone} size={16} />}
      <Text variant="label" ink={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    // A pill on one line, and still clear of its text when that wraps.
    borderRadius: radii.card,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
