import { space, useTheme } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CORNERS =
  'M4 24V14A10 10 0 0 1 14 4H24 M76 4H86A10 10 0 0 1 96 14V24 ' +
  'M96 76V86A10 10 0 0 1 86 96H76 M24 96H14A10 10 0 0 1 4 86V76';

/** Four corners to aim with, edged in dark so that they show on white paper too. */
export function AimFrame({ label }: { label: string }): ReactElement {
  const { camera } = useTheme().colors;
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d={CORNERS} fill="none" strokeLinecap="round" stroke={camera.fill} strokeWidth={3} />
        <Path d={CORNERS} fill="none" strokeLinecap="round" stroke={camera.text} strokeWidth={2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, margin: space.xl } });
