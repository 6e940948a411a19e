import { FilterChip, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export interface Chip {
  label: string;
  selected: boolean;
  onChange: (selected: boolean) => void;
}

/** A labelled group of chips. */
export function Chips({ label, chips }: { label: string; chips: Chip[] }): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="label">{label}</Text>
      <View style={styles.chips}>
        {chips.map((chip) => (
          <FilterChip key={chip.label} {...chip} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
