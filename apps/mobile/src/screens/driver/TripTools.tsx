import { gapCounts } from '@school-transport/rules';
import type { Trip } from '@school-transport/types';
import {
  Button,
  Icon,
  radii,
  SearchField,
  sizes,
  space,
  Text,
  themedStyles,
  Touchable,
  type IconName,
} from '@school-transport/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '../../strings';
import { useShowDialog } from './dialogs/dialog-context';
import { useBoard } from './use-board';

const words = strings.driver.list;

interface TripToolsProps {
  trip: Trip;
  /** Null while the search field is closed. */
  search: string | null;
  onSearch: (search: string | null) => void;
  alphabetical: boolean;
  onAlphabetical: (alphabetical: boolean) => void;
  remainingOnly: boolean;
  onRemainingOnly: (remainingOnly: boolean) => void;
}

export function TripTools({ trip, search, onSearch, ...views }: TripToolsProps): ReactElement {
  const styles = useStyles();
  if (search !== null) {
    return (
      <View style={styles.tools}>
        <View style={styles.grow}>
          <SearchField
            autoFocus
            label={words.search}
            clearLabel={words.clearSearch}
            value={search}
            onChangeText={onSearch}
          />
        </View>
        <Button small variant="quiet" label={words.closeSearch} onPress={() => onSearch(null)} />
      </View>
    );
  }
  return (
    <View style={styles.tools}>
      <Tool
        icon="search"
        word={words.searchTool}
        label={words.search}
        onPress={() => onSearch('')}
      />
      <Tool
        icon="sort"
        word={words.alphabetical}
        on={views.alphabetical}
        onPress={() => views.onAlphabetical(!views.alphabetical)}
      />
      <Tool
        icon="filter"
        word={words.remaining}
        on={views.remainingOnly}
        onPress={() => views.onRemainingOnly(!views.remainingOnly)}
      />
      <EndButton trip={trip} />
    </View>
  );
}

interface ToolProps {
  icon: IconName;
  word: string;
  label?: string;
  /** Given for a tool that stays on or off. */
  on?: boolean;
  onPress: () => void;
}

function Tool({ icon, word, label = word, on, onPress }: ToolProps): ReactElement {
  const styles = useStyles();
  const ink = on ? 'onHero' : 'neutral';
  return (
    <Touchable
      {...(on !== undefined && { role: 'checkbox', 'aria-checked': on })}
      aria-label={label}
      onPress={onPress}
      style={[styles.tool, on && styles.on]}
    >
      <Icon name={icon} ink={ink} size={20} />
      <Text variant="tool" ink={ink} numberOfLines={1}>
        {word}
      </Text>
    </Touchable>
  );
}

/** It becomes the primary button once everyone is accounted for. */
function EndButton({ trip }: { trip: Trip }): ReactElement {
  const show = useShowDialog();
  const ready = useBoard(({ view }) => {
    const { stillOnBus, neverMarked } = gapCounts(trip.direction, view.counts);
    return stillOnBus + neverMarked === 0;
  });
  return (
    <Button
      small
      variant={ready ? 'primary' : 'secondary'}
      label={strings.driver.end.end}
      onPress={() => show({ name: 'end' })}
      style={useStyles().end}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  tools: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  grow: { flex: 1 },
  tool: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.control,
  },
  on: { backgroundColor: colors.hero.fill },
  // With no padding both variants are as tall as the tools, so a change of variant moves nothing.
  end: {
    flexGrow: 3,
    flexShrink: 1,
    marginStart: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: 0,
  },
}));
