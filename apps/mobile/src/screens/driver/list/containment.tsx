import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type CellRendererProps, type ViewStyle } from 'react-native';

const inBrowser = (css: Record<string, string>): ViewStyle => (Platform.OS === 'web' ? css : {});

/**
 * A phone lays out and draws only the row that changed. A browser goes over all of them, unless the
 * list is a plain block and each cell promises to keep to its own box.
 */
export const containment = StyleSheet.create({
  cells: inBrowser({ display: 'block' }),
  cell: inBrowser({ contain: 'content' }),
});

export function ContainedCell({
  style,
  onLayout,
  children,
}: CellRendererProps<unknown>): ReactElement {
  return (
    <View style={[style, containment.cell]} onLayout={onLayout}>
      {children}
    </View>
  );
}
