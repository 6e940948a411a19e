import { space } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList, type CardListProps } from './CardList';
import { useTwoColumns } from './SplitList';

interface CardGridProps<Item> extends Omit<CardListProps<Item>, 'renderItem'> {
  renderCard: (item: Item) => ReactElement;
}

/** Cards in one column on a phone, and two abreast at a desk. Its screen must be `wide`. */
export function CardGrid<Item extends { id: string }>({
  renderCard,
  ...list
}: CardGridProps<Item>): ReactElement {
  return useTwoColumns() ? (
    // A list cannot change its number of columns, so each layout has a key of its own.
    <CardList
      {...list}
      key="two"
      numColumns={2}
      columnWrapperStyle={styles.pair}
      renderItem={({ item }) => <View style={styles.half}>{renderCard(item)}</View>}
    />
  ) : (
    <CardList {...list} key="one" renderItem={({ item }) => renderCard(item)} />
  );
}

const styles = StyleSheet.create({
  pair: { marginHorizontal: -space.xs },
  half: { width: '50%', paddingHorizontal: space.xs },
});
