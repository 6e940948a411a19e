import type { School } from '@school-transport/types';
import { Card, IconButton, IconTile, space, Text, useLargeText } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';

interface ChosenSchoolProps {
  school: School;
  onChange: () => void;
}

/** Kept short whatever the name's length, so that the role cards stay in view. */
export function ChosenSchool({ school, onChange }: ChosenSchoolProps): ReactElement {
  const largeText = useLargeText();
  return (
    <Card flush style={styles.row}>
      {!largeText && <IconTile name="school" size={40} />}
      <View style={styles.words}>
        <Text variant={largeText ? 'compact' : 'strong'} numberOfLines={2}>
          {school.name}
        </Text>
        <Text variant={largeText ? 'compact' : 'caption'} ink="quiet" numberOfLines={1}>
          {school.city}
        </Text>
      </View>
      <IconButton
        icon="close"
        ink="quiet"
        label={strings.entry.welcome.changeSchool}
        onPress={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
