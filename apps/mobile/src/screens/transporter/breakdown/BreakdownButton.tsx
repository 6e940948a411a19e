import { useNavigation } from '@react-navigation/native';
import type { Bus } from '@school-transport/types';
import { Button } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../../strings/english';

export function BreakdownButton({ bus, readOnly }: { bus: Bus; readOnly: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      small
      variant="secondary"
      icon="switch"
      label={strings.plans.breakdown.button}
      disabled={readOnly}
      onPress={() => navigation.navigate('Breakdown', { busId: bus.id, busNumber: bus.number })}
    />
  );
}
