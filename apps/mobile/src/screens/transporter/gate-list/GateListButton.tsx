import { useNavigation } from '@react-navigation/native';
import { Button } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../../strings/english';
import { inPair } from '../shared/ButtonPair';

export function GateListButton({ schoolId }: { schoolId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label={strings.plans.gate.title}
      onPress={() => navigation.navigate('GateList', { schoolId })}
      style={inPair}
    />
  );
}
