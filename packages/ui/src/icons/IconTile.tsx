import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';
import type { IconName } from './glyphs';
import { Icon } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a softly tinted, rounded shape. */
export function IconTile({ name, tone = 'brand', size = 44 }: IconTileProps): ReactElement {
  const backgroundColor = useTheme().colors.tones[tone].fill;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon name={name} ink={tone} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
