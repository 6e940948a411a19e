import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { sizes, space } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { KeyboardSpace } from './KeyboardSpace';
import { ScrollingContent } from './ScrollingContent';
import { useGuardedChange } from './TapGuard';
import { TitleBar, type TitleBarProps } from './TitleBar';

/** What every screen within it shows above its title bar. */
export const ScreenBanner = createContext<ReactNode>(null);

interface ScreenProps extends Partial<TitleBarProps> {
  /** Turn off for a screen with its own list; the content is then given no padding either. */
  scroll?: boolean;
  /** Takes the room of two columns, where the window has it. */
  wide?: boolean;
  /** Stays under the title bar while the content scrolls. */
  pinned?: ReactNode;
  /** The main action, which stays above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function Screen({
  title,
  scroll = true,
  wide,
  pinned,
  footer,
  children,
  testID,
  ...bar
}: ScreenProps): ReactElement {
  const styles = useStyles();
  useGuardedChange();
  return (
    <KeyboardSpace style={styles.ground} testID={testID}>
      <SafeAreaView role="main" style={[styles.column, wide && styles.wide]}>
        {use(ScreenBanner)}
        {title !== undefined && <TitleBar title={title} {...bar} />}
        {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
        {scroll ? (
          <ScrollingContent>{children}</ScrollingContent>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <View style={[styles.actions, wide && styles.underLastColumn]}>{footer}</View>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardSpace>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  wide: { maxWidth: sizes.desk },
  fill: { flex: 1 },
  pinned: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  actions: { gap: space.sm },
  underLastColumn: { width: '100%', maxWidth: sizes.desk / 2 - space.xxl, alignSelf: 'flex-end' },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
