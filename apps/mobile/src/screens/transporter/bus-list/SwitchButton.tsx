import { useNavigation } from '@react-navigation/native';
import { useFlagCounts } from '@school-transport/api-client';
import { IconButton, radii, space, Text, useTheme } from '@school-transport/ui';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings/english';
import { shownData } from '../shared/query-state';

const { busList: words, flags: flagWords } = strings.transporter;

const LARGEST_SHOWN = 99;

/** Opens the School Picker. It counts the other schools' Act now flags, or else their Checks. */
export function SwitchButton({ schoolId }: { schoolId: string }): ReactElement {
  const navigation = useNavigation();
  const { tones, destructive } = useTheme().colors;
  // The banner keeps these up to date.
  const others = shownData(useFlagCounts())?.filter((each) => each.schoolId !== schoolId) ?? [];
  const urgent = others.some(({ levels }) => levels.act_now > 0);
  const level = urgent ? 'act_now' : 'check';
  const count = sumBy(others, ({ levels }) => levels[level]);
  const backgroundColor = urgent ? destructive.fill : tones.warning.fill;
  return (
    <View>
      <IconButton
        icon="switch"
        label={count > 0 ? words.switchToFlags(flagWords.count(count)) : words.switchSchool}
        onPress={() => navigation.navigate('SwitchSchool')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.count, { backgroundColor }]}>
          <Text variant="compact" ink={urgent ? 'onHero' : 'warning'} centered>
            {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 0,
    end: -space.xs,
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
