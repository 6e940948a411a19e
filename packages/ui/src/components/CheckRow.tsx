import type { ReactElement } from 'react';
import { Icon } from '../icons/Icon';
import { radii, sizes, space } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckRowProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ label, checked, onChange }: CheckRowProps): ReactElement {
  const styles = useStyles();
  const ink = checked ? 'done' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={() => onChange(!checked)}
      style={[styles.row, checked && styles.checked]}
    >
      <Icon name={checked ? 'checkboxOn' : 'checkbox'} solid={checked} ink={ink} size={28} />
      <Text variant="strong" ink={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  checked: { backgroundColor: colors.tones.done.fill, borderColor: colors.tones.done.text },
  label: { flex: 1 },
}));
