import { Button, space, Text, themedStyles } from '@school-transport/ui';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { common } from '../strings/common';
import { Row } from './layout';

export interface Column<Item> {
  title: string;
  /** The least width. Spare room is shared in the same proportions. */
  width: number;
  text?: (item: Item) => string | number;
  /** Drawn in place of the text. */
  render?: (item: Item) => ReactNode;
}

interface TableProps<Item> {
  label: string;
  columns: Column<Item>[];
  items: readonly Item[];
  empty?: string;
  /** How many rows are drawn at first, and added by each "Show more". */
  step?: number;
}

function sized({ width }: { width: number }): ViewStyle {
  return { width, flexGrow: width };
}

/** Too narrow a window scrolls it sideways. */
export function Table<Item>({
  label,
  columns,
  items,
  empty,
  step = 100,
}: TableProps<Item>): ReactElement {
  const styles = useStyles();
  const [shown, setShown] = useState(step);
  if (items.length === 0) return <Text ink="quiet">{empty}</Text>;
  return (
    <>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
        <View role="table" aria-label={label} style={styles.grow}>
          <View role="row" style={styles.row}>
            {columns.map((column) => (
              <View key={column.title} role="columnheader" style={[styles.cell, sized(column)]}>
                <Text variant="label" ink="quiet">
                  {column.title}
                </Text>
              </View>
            ))}
          </View>
          {items.slice(0, shown).map((item, index) => (
            <View key={index} role="row" style={[styles.row, styles.divided]}>
              {columns.map((column) => (
                <View key={column.title} role="cell" style={[styles.cell, sized(column)]}>
                  {column.render?.(item) ?? <Text>{column.text?.(item)}</Text>}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      {items.length > shown && (
        <Row>
          <Button
            small
            variant="secondary"
            label={common.showMore}
            onPress={() => setShown(shown + 100)}
          />
          <Text ink="quiet">{common.shownOf(shown, items.length)}</Text>
        </Row>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  divided: { minHeight: 44, borderTopWidth: 1, borderColor: colors.hairline },
  cell: { paddingVertical: space.xs, paddingEnd: space.md },
}));
