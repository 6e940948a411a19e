import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, space } from '../theme/metrics';
import { themedStyles } from '../theme/theme';
import { useLargeText } from '../theme/type-scale';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Rise } from './motion';
import { TitleBar } from './TitleBar';

/** The name of every sheet's close button, in the screen's language. */
export const CloseLabel = createContext('Close');

interface SheetProps {
  title: string;
  onClose: () => void;
  /** No side padding, for a menu of `ListRow`s. */
  flush?: boolean;
  /** Fixed under the content, unless large text needs the room; it then scrolls with it. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, onClose, flush, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const largeText = useLargeText();
  const actions = footer ? <View style={styles.footer}>{footer}</View> : null;
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.place, { paddingTop: insets.top + space.xl }]}
    >
      <Rise style={[styles.sheet, { paddingBottom: insets.bottom + space.xs }]}>
        <TitleBar
          title={title}
          actions={<IconButton icon="close" label={use(CloseLabel)} onPress={onClose} />}
        />
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
          <View style={!flush && styles.content}>{children}</View>
          {largeText && actions}
        </ScrollView>
        {!largeText && actions}
      </Rise>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    paddingTop: space.xs,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
