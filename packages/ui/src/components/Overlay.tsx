import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../theme/theme';
import { KeyboardSpace } from './KeyboardSpace';

interface OverlayProps {
  label: string;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The dimmed layer under a sheet or dialog. The modal itself is not animated, since iOS will not
 * present one while another is still leaving.
 */
export function Overlay({ label, onClose, style, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardSpace style={[styles.backdrop, style]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardSpace>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop },
}));
