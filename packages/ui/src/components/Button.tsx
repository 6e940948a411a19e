import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { radii, sizes, space } from '../theme/metrics';
import type { Ink } from '../theme/palette';
import { themedStyles, useTheme } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'onHero',
  secondary: 'brand',
  quiet: 'brand',
  danger: 'onHero',
} satisfies Record<string, Ink>;

/** Something the user can do, as offered by a notice or an empty state. */
export interface Offer {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

interface ButtonProps extends Offer {
  variant?: keyof typeof INKS;
  small?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  busy = false,
  disabled = false,
  small,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { inks } = useTheme();
  const ink = disabled ? 'neutral' : INKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[disabled ? 'disabled' : variant], small && styles.small, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={inks[ink]} />}
      {!busy && icon && <Icon name={icon} ink={ink} size={20} />}
      <Text variant="button" ink={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.card,
  },
  small: { minHeight: sizes.target, paddingHorizontal: space.md, borderRadius: radii.control },
  primary: { backgroundColor: colors.hero.fill },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  quiet: {},
  danger: { backgroundColor: colors.destructive.fill },
  disabled: { backgroundColor: colors.tones.neutral.fill },
  label: { flexShrink: 1 },
}));
