import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../theme/theme';
import { KeyboardSpace } from './KeyboardSpace';
import { TapGuard, useGuardedChange } from './TapGuard';
import { TopLayer } from './TopLayer';

interface OverlayProps {
  label: string;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed layer under a sheet or dialog. */
export function Overlay({ label, onClose, style, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  useGuardedChange();
  return (
    <TopLayer label={label} onClose={onClose}>
      <TapGuard onAccessibilityEscape={onClose}>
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
      </TapGuard>
    </TopLayer>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop },
}));
