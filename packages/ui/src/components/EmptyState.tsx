import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../icons/glyphs';
import { IconTile } from '../icons/IconTile';
import { space } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { Announced } from './Announced';
import { Button, type Offer } from './Button';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Offer;
  children?: ReactNode;
}

/** Says why there is nothing to show, whether all is well or not, and what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile name={icon} tone={tone} size={72} />
      <Announced role="status" message={title} style={styles.words}>
        <Text variant="heading" centered>
          {title}
        </Text>
        {message ? (
          <Text ink="quiet" centered>
            {message}
          </Text>
        ) : null}
      </Announced>
      {action && <Button {...action} variant="secondary" style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.xl,
    paddingHorizontal: space.sm,
  },
  words: { alignSelf: 'stretch', gap: space.xs },
  action: { maxWidth: '100%' },
});
