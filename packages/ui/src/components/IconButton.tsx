import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { sizes } from '../theme/metrics';
import type { Ink } from '../theme/palette';
import { useTheme } from '../theme/theme';
import type { Offer } from './Button';
import { Touchable } from './Touchable';

interface IconButtonProps extends Offer {
  icon: IconName;
  ink?: Ink;
}

export function IconButton({
  icon,
  label,
  onPress,
  busy = false,
  ink = 'text',
}: IconButtonProps): ReactElement {
  const { inks } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={styles.button}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inks[ink]} />
      ) : (
        <Icon name={icon} ink={ink} size={24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
