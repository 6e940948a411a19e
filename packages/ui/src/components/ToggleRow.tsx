import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch } from 'react-native';
import { useTheme } from '../theme/theme';
import { ListRow, type ListRowProps } from './ListRow';
import { swallowSecondTap } from './TapGuard';

interface ToggleRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function ToggleRow({ value, onChange, disabled, ...row }: ToggleRowProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web colours the thumb of a switch that is on through a prop of its own.
  const webThumb = Platform.OS === 'web' && { activeThumbColor: colors.hero.text };
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          accessibilityLabel={row.title}
          value={value}
          onValueChange={(next) => {
            swallowSecondTap();
            onChange(next);
          }}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.switchOn }}
          thumbColor={colors.hero.text}
          style={styles.toggle}
          {...webThumb}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ toggle: Platform.select({ web: { height: 28 }, default: {} }) });
