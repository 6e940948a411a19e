import {
  Icon,
  radii,
  space,
  Text,
  themedStyles,
  useShortLines,
  useTheme,
} from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBoardAfterFrame } from '../use-board';
import { deliveryLook, type RowLook } from './row-look';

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
  childId: string;
  look: RowLook;
  /** The whole line, around whichever of the look's words fits. */
  statusWith: (word: string) => string;
  unsaved: boolean;
}

/** Always one line, so that marking a child never changes the height of a row. */
export function StatusLine({ childId, look, statusWith, unsaved }: StatusLineProps): ReactElement {
  const styles = useStyles();
  const short = useShortLines();
  const word = short ? (look.brief ?? look.word) : look.word;
  // The label of an unsaved tap takes the room of what follows the word.
  const crowded = unsaved && (short || look.brief !== undefined);
  return (
    <View style={styles.line}>
      <Text variant="compact" ink={look.tone ?? 'quiet'} numberOfLines={1} style={styles.grow}>
        {crowded ? word : statusWith(word)}
      </Text>
      <Delivery childId={childId} short={short} />
    </View>
  );
}

interface DeliveryProps {
  childId: string;
  short: boolean;
}

/** "Waiting" or the like. It is the slowest part of a row to draw, so it renders after the rest. */
const Delivery = memo(function Delivery({ childId, short }: DeliveryProps): ReactElement | null {
  const styles = useStyles();
  const { tones } = useTheme().colors;
  const delivery = useBoardAfterFrame(({ view }) => view.children.get(childId)?.delivery);
  const look = deliveryLook(delivery);
  if (!look) return null;
  return (
    <View style={[styles.delivery, { backgroundColor: tones[look.tone].fill }]}>
      <Icon name={look.icon} ink={look.tone} size={16} />
      <Text variant={short ? 'tool' : 'compact'} ink={look.tone} numberOfLines={1}>
        {look.word}
      </Text>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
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
  tag: { maxWidth: '40%' },
  delivery: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
  },
}));
