import { space } from '@school-transport/ui';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_MS = 500;

/** True for as long as the second half of the double tap that brought this up could still land. */
export function useJustAppeared(): boolean {
  const [justAppeared, setJustAppeared] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustAppeared(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return justAppeared;
}

interface DoubleTapGuardProps {
  active?: boolean;
  children: ReactNode;
}

/** For buttons that appear where the finger has just tapped: they take no touch at first. */
export function DoubleTapGuard({ active = true, children }: DoubleTapGuardProps): ReactElement {
  const inert = useJustAppeared() && active;
  return <View style={[styles.stack, inert && styles.inert]}>{children}</View>;
}

const styles = StyleSheet.create({ stack: { gap: space.sm }, inert: { pointerEvents: 'none' } });
