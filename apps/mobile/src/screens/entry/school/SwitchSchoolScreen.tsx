import { Screen } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useBack } from '../../../hooks/use-back';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings';
import { LinkedSchools } from './LinkedSchools';

export function SwitchSchoolScreen({ navigation }: ScreenProps<'SwitchSchool'>): ReactElement {
  const back = useBack();
  return (
    <Screen title={strings.entry.school.linked} back={back}>
      <LinkedSchools onOpened={() => navigation.popTo('BusList')} />
    </Screen>
  );
}
