import { useNavigation } from '@react-navigation/native';
import type { Roster } from '@school-transport/types';
import { Button } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../../strings/english';
import { RegenerateButton } from '../driver-qr/RegenerateButton';
import { ButtonPair, inPair } from '../shared/ButtonPair';

interface CodeButtonsProps {
  roster: Roster;
  readOnly: boolean;
}

export function CodeButtons({ roster: { bus, school }, readOnly }: CodeButtonsProps): ReactElement {
  const navigation = useNavigation();
  const named = {
    busId: bus.id,
    busNumber: bus.number,
    schoolName: school.name,
    utcOffsetMinutes: school.utcOffsetMinutes,
  };
  const showCode = (): void => navigation.navigate('DriverQr', named);
  return (
    <ButtonPair>
      <RegenerateButton bus={named} disabled={readOnly || !bus.hasDriverCode} onDone={showCode} />
      <Button
        label={strings.transporter.driverQr.title}
        disabled={readOnly}
        onPress={showCode}
        style={inPair}
      />
    </ButtonPair>
  );
}
