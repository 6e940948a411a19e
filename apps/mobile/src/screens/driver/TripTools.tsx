import {
  Button,
  FilterChip,
  IconButton,
  SearchField,
  space,
  useLargeText,
} from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../strings';
import { useShowDialog } from './dialogs/dialog-context';

const words = strings.driver.list;

interface TripToolsProps {
  /** Null while the search field is closed. */
  search: string | null;
  onSearch: (search: string | null) => void;
  remainingOnly: boolean;
  onRemainingOnly: (remainingOnly: boolean) => void;
}

export function TripTools({
  search,
  onSearch,
  remainingOnly,
  onRemainingOnly,
}: TripToolsProps): ReactElement {
  const show = useShowDialog();
  const largeText = useLargeText();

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
      <IconButton icon="search" label={words.search} onPress={() => onSearch('')} />
      <FilterChip
        icon={largeText ? undefined : 'filter'}
        label={words.remaining}
        selected={remainingOnly}
        onChange={onRemainingOnly}
      />
      <Button small label={strings.driver.end.end} onPress={() => show('end')} style={styles.end} />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  grow: { flex: 1 },
  end: { flex: 1, marginLeft: space.xs, paddingHorizontal: space.xs },
});
