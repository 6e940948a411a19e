import { HeroCard, BusScene, space, Text } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';

/** Any lower, and the picture is too small to make out. */
const LEAST_SCENE_HEIGHT = 48;

/** Takes whatever height the two steps leave over. `brief`: only the name is sure of room. */
export function WelcomeHero({ brief }: { brief: boolean }): ReactElement {
  const [room, setRoom] = useState(0);
  const hasScene = room >= LEAST_SCENE_HEIGHT;
  return (
    <HeroCard style={styles.hero}>
      <View style={[styles.words, !hasScene && { top: room / 2 }]}>
        <Text variant={brief ? 'title' : 'display'} ink="onHero" role="heading">
          {strings.common.appName}
        </Text>
        {!brief && <Text ink="onHeroQuiet">{strings.entry.welcome.tagline}</Text>}
      </View>
      <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
        {hasScene && <BusScene style={StyleSheet.absoluteFill} />}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, maxHeight: 440, padding: 0, overflow: 'hidden' },
  words: { paddingVertical: space.md, paddingHorizontal: space.lg },
  room: { flexGrow: 1 },
});
