import { FilterChip, space, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface ChipsProps {
  label: string;
  options: [value: string, name: string][];
  value: string | null | undefined;
  onChange: (value: string | null) => void;
}

/** A choice of one option, or of none. */
export function Chips({ label, options, value, onChange }: ChipsProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="label">{label}</Text>
      <View style={styles.chips}>
        {options.map(([option, name]) => (
          <FilterChip
            key={option}
            label={name}
            selected={option === value}
            onChange={(selected) => onChange(selected ? option : null)}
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
