import { space, useTheme, type Offer } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, type FlatListProps } from 'react-native';

export interface CardListProps<Item> extends FlatListProps<Item> {
  /** Turns on pull to refresh. */
  refresh?: Required<Offer>;
}

/** A virtualised list of cards. Keep `renderItem` stable and its rows memoised. */
export function CardList<Item extends { id: string }>({
  refresh,
  ...list
}: CardListProps<Item>): ReactElement {
  const { quiet } = useTheme().colors;
  return (
    <FlatList
      tabIndex={0}
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={styles.header}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        refresh && (
          <RefreshControl refreshing={refresh.busy} onRefresh={refresh.onPress} tintColor={quiet} />
        )
      }
      {...list}
    />
  );
}

const Gap = memo(function Gap(): ReactElement {
  return <View style={styles.gap} />;
});

const styles = StyleSheet.create({
  header: { marginBottom: space.sm },
  gap: { height: space.sm },
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
