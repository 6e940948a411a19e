import {
  HeroCard,
  IconButton,
  radii,
  sizes,
  space,
  Text,
  themedStyles,
  useLargeText,
} from '@school-transport/ui';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { strings } from '../../../strings';
import { useShowDialog } from '../dialogs/dialog-context';
import { useBoard } from '../use-board';
import { useShortScreen } from '../use-short-screen';

interface HeroTitleProps {
  /** Follows the bus number. */
  subject: string;
  /** The subject is not what the driver would assume, such as another day's trip. */
  unexpected?: boolean;
}

export function HeroFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <HeroCard style={[styles.card, useShortScreen() && styles.short]}>{children}</HeroCard>;
}

export function HeroTitle({ subject, unexpected }: HeroTitleProps): ReactElement {
  const styles = useStyles();
  const show = useShowDialog();
  const variant = useLargeText() ? 'compact' : 'heading';
  const number = useBoard(({ board }) => board.bus.number);
  return (
    <View style={styles.title}>
      <Text role="heading" variant={variant} ink="onHero" numberOfLines={1} style={styles.bus}>
        {strings.common.busName(number)}
      </Text>
      <Text
        variant="compact"
        ink={unexpected ? 'warning' : 'onHero'}
        numberOfLines={1}
        style={[styles.subject, unexpected && styles.unexpected]}
      >
        {subject}
      </Text>
      <View style={styles.menu}>
        <IconButton
          icon="menu"
          ink="onHero"
          label={strings.driver.menu.open}
          onPress={() => show({ name: 'menu' })}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    marginHorizontal: space.sm,
    marginVertical: space.xs,
    paddingTop: space.sm - 2,
    paddingBottom: space.sm,
  },
  short: {
    marginVertical: 2,
    paddingTop: space.xs,
    paddingBottom: space.xs,
    borderRadius: radii.card,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bus: { flexShrink: 0, maxWidth: '45%' },
  subject: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.card,
    backgroundColor: colors.hero.well,
  },
  unexpected: { backgroundColor: colors.tones.warning.fill },
  // The button keeps its full size, and overhangs the line that it ends.
  menu: {
    width: sizes.target,
    marginStart: 'auto',
    marginEnd: -space.md,
    marginVertical: -10,
    zIndex: 1,
  },
}));
