import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { space } from '../theme/metrics';

/** Room for a field's label above it, and its hint below. */
const CLEARANCE = space.xxl;

const KeepInView = createContext<((view: View) => () => void) | null>(null);

/** Gives a ref whose view the screen scrolls to when `wanted`, and again if a keyboard then opens. */
export function useKeptInView(wanted: boolean): RefObject<View | null> {
  const view = useRef<View>(null);
  const keep = use(KeepInView);
  useEffect(() => (wanted && view.current ? keep?.(view.current) : undefined), [wanted, keep]);
  return view;
}

/** A screen's padded, scrolling body. */
export function ScrollingContent({ children }: { children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const kept = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });

  const reveal = useCallback((view: Pick<View, 'measureLayout'> | null, margin: number) => {
    if (!content.current) return;
    view?.measureLayout(content.current, (_x, top, _width, height) => {
      const least = top + height + margin - shown.current.height;
      const y = Math.max(0, Math.min(top - margin, Math.max(least, shown.current.top)));
      if (y !== shown.current.top) scroller.current?.scrollTo({ y });
    });
  }, []);

  const keep = useCallback(
    (view: View) => {
      kept.current = view;
      reveal(view, space.sm);
      return () => {
        if (kept.current === view) kept.current = null;
      };
    },
    [reveal],
  );

  function resize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    shown.current.height = layout.height;
    if (kept.current) reveal(kept.current, space.sm);
    // When the keyboard takes room, Android and browsers scroll to the focused field; iOS does not.
    else if (Platform.OS === 'ios') reveal(TextInput.State.currentlyFocusedInput(), CLEARANCE);
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={resize}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, styles.content]}>
        <KeepInView value={keep}>{children}</KeepInView>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
