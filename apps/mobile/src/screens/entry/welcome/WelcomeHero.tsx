import { HeroCard, SchoolRunScene, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';

/** Takes whatever height the two steps leave over. */
export function WelcomeHero(): ReactElement {
  return (
    <HeroCard style={styles.hero}>
      <View style={styles.words}>
        <Text variant="display" ink="onHero" role="heading">
          {strings.common.appName}
        </Text>
        <Text ink="onHeroQuiet">{strings.entry.welcome.tagline}</Text>
      </View>
      <SchoolRunScene style={styles.scene} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, maxHeight: 440, padding: 0, overflow: 'hidden' },
  words: { paddingTop: space.lg, paddingHorizontal: space.lg },
  scene: { flexGrow: 1, minHeight: 56 },
});
