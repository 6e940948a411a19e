import { sizes, space } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardList, type CardListProps } from './CardList';

/** True at a desk or on a tablet. */
export function useTwoColumns(): boolean {
  return useWindowDimensions().width >= sizes.twoColumns;
}

interface SplitListProps<Item> extends Omit<CardListProps<Item>, 'ListHeaderComponent'> {
  summary: ReactElement | undefined;
  /** Starts the list itself. */
  heading?: ReactElement;
}

/** A list under its summary on a phone, and beside it at a desk. Its screen must be `wide`. */
export function SplitList<Item extends { id: string }>({
  summary,
  heading,
  ...list
}: SplitListProps<Item>): ReactElement {
  const beside = useTwoColumns() && summary !== undefined;
  const header = (
    <View style={styles.stack}>
      {!beside && summary}
      {heading}
    </View>
  );
  return (
    <View style={styles.columns}>
      {beside && (
        <ScrollView tabIndex={0} style={styles.column} contentContainerStyle={styles.summary}>
          {summary}
        </ScrollView>
      )}
      <CardList
        {...list}
        style={styles.column}
        ListHeaderComponent={heading || (summary && !beside) ? header : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  summary: { paddingStart: space.lg, paddingEnd: space.xs, paddingBottom: space.lg },
  stack: { gap: space.sm },
});
