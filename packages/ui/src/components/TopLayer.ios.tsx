import { useLayoutEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { TopLayerProps } from './TopLayer';

const keepTouch = (): boolean => true;

/**
 * A `Modal` is a presented view controller here, and iOS refuses to present one while another is
 * up or still leaving. This is a plain view in the window, so one can replace or cover another.
 */
export function TopLayer({ children }: TopLayerProps): ReactElement {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View onStartShouldSetResponder={keepTouch} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
