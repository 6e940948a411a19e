import type { Trip } from '@school-transport/types';
import {
  Announced,
  HeroCard,
  IconButton,
  radii,
  sizes,
  space,
  Text,
  themedStyles,
  useLargeText,
} from '@school-transport/ui';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { strings } from '../../strings';
import { useShowDialog } from './dialogs/dialog-context';
import { heroWords, unsentWords } from './hero-words';
import type { Stage } from './stage';
import { useBoard } from './use-board';

interface HeroFrameProps {
  /** Follows the bus number. */
  subject: string;
  children?: ReactNode;
}

export function HeroFrame({ subject, children }: HeroFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <HeroCard style={styles.card}>
      <HeroTitle subject={subject} />
      {children}
    </HeroCard>
  );
}

const HeroTitle = memo(function HeroTitle({ subject }: HeroFrameProps): ReactElement {
  const styles = useStyles();
  const show = useShowDialog();
  const variant = useLargeText() ? 'compact' : 'heading';
  const number = useBoard(({ board }) => board.bus.number);
  return (
    <View style={styles.title}>
      <Text role="heading" variant={variant} ink="onHero" numberOfLines={1} style={styles.bus}>
        {strings.common.busName(number)}
      </Text>
      <Text variant="compact" ink="onHero" numberOfLines={1} style={styles.subject}>
        {subject}
      </Text>
      <View style={styles.menu}>
        <IconButton
          icon="menu"
          ink="onHero"
          label={strings.driver.menu.open}
          onPress={() => show('menu')}
        />
      </View>
    </View>
  );
});

interface TripHeroProps {
  trip: Trip | null;
  stage: Stage;
  /** Only the count, to leave room above the keyboard. */
  slim?: boolean;
}

/** Its height depends on no count or word, so the rows beneath it stay where they are. */
export function TripHero({ trip, stage, slim }: TripHeroProps): ReactElement {
  const styles = useStyles();
  const route = useBoard(({ board }) => board.bus.routeName);
  const count = <Count trip={trip} stage={stage} slim={slim} />;
  if (slim) return <HeroCard style={styles.card}>{count}</HeroCard>;
  const subject = trip ? strings.common.direction[trip.direction] : route;
  return <HeroFrame subject={subject}>{count}</HeroFrame>;
}

function Count({ trip, stage, slim }: TripHeroProps): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  const { count, unit, spokenCount, caption, share } = useBoard((state) =>
    heroWords(trip, stage, state),
  );
  const unsent = useBoard(unsentWords);
  const spoken = `${spokenCount}, ${caption}`;
  return (
    <Announced
      accessible
      role="status"
      message={spoken}
      aria-label={[spoken, ...unsent].join(', ')}
      testID="trip-count"
    >
      <View style={styles.count}>
        <Text variant="count" ink="onHero" numberOfLines={1} style={styles.digits}>
          {count}
        </Text>
        <Text variant="compact" ink="onHeroQuiet" numberOfLines={2} style={styles.shrink}>
          {unsent.length > 0 ? unsent.map((part) => ` · ${part}`).join('\n') : ` ${unit}`}
        </Text>
      </View>
      {!slim && (
        <View style={styles.footing}>
          <Text variant="compact" ink="onHero" numberOfLines={1} style={styles.shrink}>
            {caption}
          </Text>
          {trip && !largeText && (
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${share * 100}%` }]} />
            </View>
          )}
        </View>
      )}
    </Announced>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { margin: space.sm, paddingVertical: space.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bus: { flexShrink: 0, maxWidth: '45%' },
  subject: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.card,
    backgroundColor: colors.hero.well,
  },
  // The button keeps its full size, and overhangs the line that it ends.
  menu: {
    width: sizes.target,
    marginLeft: 'auto',
    marginRight: -space.md,
    marginVertical: -space.sm,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  digits: { flexShrink: 0 },
  shrink: { flexShrink: 1 },
  footing: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingBottom: space.xs },
  track: {
    width: '40%',
    height: space.sm,
    marginLeft: 'auto',
    borderRadius: radii.pill,
    backgroundColor: colors.hero.well,
  },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.hero.text },
}));
