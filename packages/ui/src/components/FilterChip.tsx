import type { ReactElement } from 'react';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { radii, sizes, space } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { themedStyles, useTheme } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  selected: boolean;
  onChange: (selected: boolean) => void;
  icon?: IconName;
  /** Tints the chip while it is not selected, to draw the eye. */
  tone?: Tone;
}

export function FilterChip({
  label,
  selected,
  onChange,
  icon,
  tone,
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme().colors;
  const tint = tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].text };
  const ink = selected ? 'onHero' : (tone ?? 'text');
  const shownIcon = selected ? 'check' : icon;
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      aria-label={label}
      onPress={() => onChange(!selected)}
      style={[styles.chip, selected ? styles.selected : tint]}
    >
      {shownIcon && <Icon name={shownIcon} ink={ink} size={18} />}
      <Text variant="compact" ink={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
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
