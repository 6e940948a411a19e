import type { Trip } from '@school-transport/types';
import {
  Announced,
  Icon,
  radii,
  space,
  Text,
  themedStyles,
  useLargeText,
  useShortLines,
} from '@school-transport/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dayName } from '../../../services/school-time';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import type { Step } from '../step';
import { useBoard } from '../use-board';
import { useShortScreen } from '../use-short-screen';
import { heroWords, unsentWords, type HeroWords } from './hero-words';
import { HeroFrame, HeroTitle } from './HeroFrame';

interface CountProps {
  trip: Trip | null;
  step: Step;
  /** Only the count, to leave room above the keyboard. */
  slim?: boolean;
}

interface TripHeroProps extends CountProps {
  /** The trip began on another day than today, so its date stays in view. */
  otherDay?: boolean;
}

/** The card with the counter. Its height is fixed, so the rows beneath it never move. */
export function TripHero({ otherDay, ...count }: TripHeroProps): ReactElement {
  const { trip, slim } = count;
  const route = useBoard(({ board }) => board.bus.routeName);
  const subject = trip
    ? dotted(otherDay && dayName(trip.date), strings.common.direction[trip.direction])
    : route;
  return (
    <HeroFrame>
      {(!slim || otherDay) && <HeroTitle subject={subject} unexpected={otherDay} />}
      <Count {...count} />
    </HeroFrame>
  );
}

function Count({ trip, step, slim }: CountProps): ReactElement {
  const words = useBoard((state) => heroWords(trip, step, state));
  const unsent = useBoard(unsentWords);
  const short = useShortScreen();
  const caption = ((useShortLines() || short) && words.brief) || words.caption;
  const parts = trip
    ? { ...words, caption, unsent }
    : { ...words, caption: dotted(caption, ...unsent), unsent: [] };
  return (
    <Announced
      accessible
      role="status"
      message={words.spoken}
      aria-label={[words.spoken, ...unsent].join(', ')}
      testID="trip-count"
    >
      {short || slim ? <ShortCount {...parts} /> : <FullCount {...parts} bar={trip !== null} />}
    </Announced>
  );
}

type CountParts = HeroWords & { unsent: string[] };

/** One line high, for a short screen or one that the keyboard shares. */
function ShortCount({ count, unit, boarded, caption, unsent }: CountParts): ReactElement {
  const styles = useStyles();
  const beside = unsent.length > 0 ? ` · ${dotted(...unsent)}` : ` ${boarded?.sentence ?? unit}`;
  return (
    <View style={[styles.figures, styles.spaced]}>
      <Text variant="figure" ink="onHero" numberOfLines={1} style={styles.digits}>
        {count}
      </Text>
      <View style={styles.shrink}>
        {[beside, ` ${caption}`].map((line, index) => (
          <Text key={index} variant="tool" ink="onHero" numberOfLines={1}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

function FullCount({ bar, ...parts }: CountParts & { bar: boolean }): ReactElement {
  const styles = useStyles();
  const { allAccountedFor, caption, share } = parts;
  return (
    <>
      <Figures {...parts} />
      <View style={styles.check}>
        {allAccountedFor && <Icon solid name="done" ink="onHero" size={18} />}
        <Text variant="compact" ink="onHero" numberOfLines={1} style={styles.shrink}>
          {caption}
        </Text>
      </View>
      {bar && (
        <View style={styles.track}>
          <View testID="progress" style={[styles.bar, { width: `${share * 100}%` }]} />
        </View>
      )}
    </>
  );
}

function Figures({ count, unit, boarded, unsent }: CountParts): ReactElement {
  const styles = useStyles();
  // As tall as the large counter, so that the step switch stays under the finger.
  const figures = [styles.figures, { minHeight: useLargeText() ? 69 : 60 }];
  const notes = unsent.length > 0 ? unsent.map((part) => ` · ${part}`) : [` ${unit}`];
  if (boarded === undefined) {
    return (
      <View style={figures}>
        <Text variant="count" ink="onHero" numberOfLines={1} style={styles.digits}>
          {count}
        </Text>
        <Text variant="compact" ink="onHeroQuiet" numberOfLines={2} style={styles.shrink}>
          {notes.join('\n')}
        </Text>
      </View>
    );
  }
  // During boarding, the boarded count goes first, because it is the one that is changing.
  return (
    <View style={[figures, styles.pair]}>
      <View style={styles.counter}>
        <Text variant="figure" ink="onHeroQuiet" numberOfLines={1}>
          {count}
        </Text>
        <Text variant="tool" ink="onHeroQuiet" numberOfLines={1}>
          {notes[0]}
        </Text>
      </View>
      <View style={styles.digits}>
        <Text variant="figure" ink="onHero" numberOfLines={1}>
          {`${boarded.figure} `}
        </Text>
        <Text variant="tool" ink="onHero" numberOfLines={1}>
          {strings.driver.hero.boarded}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  figures: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  spaced: { gap: space.sm },
  pair: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
  counter: { flexShrink: 1, alignItems: 'flex-end' },
  digits: { flexShrink: 0 },
  shrink: { flexShrink: 1 },
  check: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  track: {
    height: 6,
    marginTop: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.hero.well,
  },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.hero.text },
}));
