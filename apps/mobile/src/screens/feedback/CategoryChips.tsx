import { FilterChip, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../strings';

interface CategoryChipsProps {
  value: string | null | undefined;
  onChange: (category: string | null) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
  return (
    <View role="group" aria-label={strings.feedback.category} style={styles.group}>
      <Text variant="label">{strings.feedback.category}</Text>
      <View style={styles.chips}>
        {Object.entries(strings.feedback.categories).map(([category, label]) => (
          <FilterChip
            key={category}
            label={label}
            selected={category === value}
            onChange={(selected) => onChange(selected ? category : null)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
