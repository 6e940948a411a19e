import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../icons/Icon';
import { radii, space } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { Text } from './Text';

interface StepMarkerProps {
  step: number;
  label: string;
  /** Swaps the number for a tick. */
  done?: boolean;
}

export function StepMarker({ step, label, done }: StepMarkerProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={`${step} ${label}`}
      style={styles.marker}
    >
      <View style={[styles.disc, done && styles.done]}>
        {done ? (
          <Icon name="check" ink="done" size={16} />
        ) : (
          <Text variant="compact" ink="onHero">
            {step}
          </Text>
        )}
      </View>
      <Text variant="heading" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  marker: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.hero.fill,
  },
  done: { backgroundColor: colors.tones.done.fill },
  label: { flexShrink: 1 },
}));
