import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, shadow, space } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** No padding, for a card of rows that bring their own. */
  flush?: boolean;
  onPress?: () => void;
}

export function Card({ flush, onPress, style, children, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...rest}>
      {children}
    </Touchable>
  ) : (
    <View style={look} {...rest}>
      {children}
    </View>
  );
}

/** The indigo card for what is happening now. Its text takes the `onHero` inks. */
export function HeroCard({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useStyles().hero, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadow.resting,
  },
  padded: { padding: space.lg, gap: space.md },
  hero: {
    backgroundColor: colors.hero.fill,
    borderRadius: radii.hero,
    padding: space.lg,
    boxShadow: shadow.raised,
  },
}));
