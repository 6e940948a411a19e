import { Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { common } from '../strings/common';

export function Fact({ label, value }: { label: string; value: string | null }): ReactElement {
  return (
    <View>
      <Text variant="label" ink="quiet">
        {label}
      </Text>
      <Text>{value || common.none}</Text>
    </View>
  );
}
