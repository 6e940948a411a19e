import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../icons/Icon';
import { radii, sizes, space } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  selected: boolean;
  onChange: (selected: boolean) => void;
}

export function FilterChip({ label, selected, onChange }: FilterChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onHero' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      aria-label={label}
      onPress={() => onChange(!selected)}
      style={[styles.chip, selected && styles.selected]}
    >
      {selected && <Icon name="check" ink={ink} size={18} />}
      <Text variant="compact" ink={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A labelled group of chips. */
export function Chips({ label, chips }: { label: string; chips: FilterChipProps[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="label">{label}</Text>
      <View style={styles.chips}>
        {chips.map((chip, index) => (
          <FilterChip key={index} {...chip} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minHeight: sizes.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.hero.fill, borderColor: colors.hero.fill },
  label: { flexShrink: 1 },
}));
