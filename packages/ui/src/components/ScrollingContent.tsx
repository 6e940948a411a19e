import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { space } from '../theme/metrics';

/** Room for a field's label above it, and its error below. */
const CLEARANCE = space.xxl;

/** A screen's padded, scrolling body. */
export function ScrollingContent({ children }: { children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // When the keyboard takes room, Android and browsers scroll to the focused field; iOS does not.
  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = Math.min(top - CLEARANCE, top + height + CLEARANCE - layout.height);
        if (y > 0) scroller.current?.scrollTo({ y });
      },
    );
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, styles.content]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
