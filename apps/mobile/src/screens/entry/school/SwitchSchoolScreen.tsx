import { Screen } from '@school-transport/ui';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/stack';
import { strings } from '../../../strings';
import { LinkedSchools } from './LinkedSchools';

export function SwitchSchoolScreen({ navigation }: ScreenProps<'SwitchSchool'>): ReactElement {
  const back = { label: strings.common.back, onPress: navigation.goBack };
  return (
    <Screen title={strings.entry.school.linked} back={back}>
      <LinkedSchools onOpened={navigation.popToTop} />
    </Screen>
  );
}
