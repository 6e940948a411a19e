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
  /** One of a group, of which only one can be chosen. */
  radio?: boolean;
}

export function CheckRow({ label, checked, onChange, radio }: CheckRowProps): ReactElement {
  const styles = useStyles();
  const ink = checked ? 'done' : 'text';
  const [on, off] = radio ? (['done', 'unmarked'] as const) : (['checkboxOn', 'checkbox'] as const);
  return (
    <Touchable
      role={radio ? 'radio' : 'checkbox'}
      aria-checked={checked}
      aria-label={label}
      onPress={() => onChange(!checked)}
      style={[styles.row, checked && styles.checked]}
    >
      <Icon name={checked ? on : off} solid={checked} ink={ink} size={28} />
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
  label: { flex: 1, minWidth: 0 },
}));
