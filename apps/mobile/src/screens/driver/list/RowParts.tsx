import {
  Icon,
  radii,
  space,
  Text,
  themedStyles,
  useLargeText,
  useTheme,
} from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { RowLook } from './row-look';

const ICON_SIZE = 32;

/** The ring and its tick are both drawn from the start, so that a mark only uncovers the tick. */
export function RowIcon({ icon, tone }: Pick<RowLook, 'icon' | 'tone'>): ReactElement {
  const styles = useStyles();
  if (icon !== 'unmarked' && icon !== 'done') {
    return <Icon name={icon} ink={tone ?? 'quiet'} size={ICON_SIZE} />;
  }
  return (
    <View style={styles.ring}>
      <View style={icon === 'done' ? styles.tick : styles.noTick}>
        <Icon solid name="done" ink="done" size={ICON_SIZE} />
      </View>
    </View>
  );
}

export const NameLine = memo(function NameLine({
  name,
  tag,
}: {
  name: string;
  tag: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text variant="large" style={styles.grow}>
        {name}
      </Text>
      <Text variant="compact" ink="neutral" style={styles.tag}>
        {tag}
      </Text>
    </View>
  );
});

interface StatusLineProps {
  look: RowLook;
  status: string;
  delivery?: RowLook;
}

/** Always one line, so that marking a child never changes the height of a row. */
export function StatusLine({ look, status, delivery }: StatusLineProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme().colors;
  const crowded = useLargeText() && delivery;
  return (
    <View style={styles.line}>
      <Text variant="compact" ink={look.tone ?? 'quiet'} numberOfLines={1} style={styles.grow}>
        {crowded ? look.word : status}
      </Text>
      {delivery?.tone && (
        <View style={[styles.delivery, { backgroundColor: tones[delivery.tone].fill }]}>
          <Icon name={delivery.icon} ink={delivery.tone} size={16} />
          <Text variant="compact" ink={delivery.tone} numberOfLines={1}>
            {delivery.word}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Never cut short: it may say who must meet the child. */
export function RosterNote({ note }: { note: string }): ReactElement {
  return (
    <Text variant="compact" ink="warning" style={useStyles().note}>
      {note}
    </Text>
  );
}

const useStyles = themedStyles(({ tones, ...colors }) => ({
  // The tick's disc is 26 across, in the middle of its icon.
  ring: {
    width: 26,
    height: 26,
    margin: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.quiet,
  },
  tick: { width: ICON_SIZE, height: ICON_SIZE },
  noTick: { display: 'none' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1, minWidth: 0 },
  tag: { maxWidth: '40%', textAlign: 'right' },
  delivery: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
  },
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: space.sm,
    overflow: 'hidden',
    backgroundColor: tones.warning.fill,
  },
}));
