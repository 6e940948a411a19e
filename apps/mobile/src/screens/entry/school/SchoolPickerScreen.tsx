import type { School } from '@school-transport/types';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../routes';
import { chooseSchool } from '../../../store/session.store';
import { strings } from '../../../strings';
import { StepScreen } from '../StepScreen';
import { SchoolSearch } from './SchoolSearch';

/** For a transporter who skipped the first step. It gives way to Sign-in, so Back is Welcome. */
export function SchoolPickerScreen({
  navigation,
  route,
}: ScreenProps<'SchoolPicker'>): ReactElement {
  const [typed, setTyped] = useState(route.params?.typed ?? '');

  function choose(school: School): void {
    chooseSchool(school);
    navigation.replace('SignIn');
  }

  return (
    <StepScreen role="transporter" step={1} label={strings.entry.steps.school}>
      <SchoolSearch typed={typed} onType={setTyped} onChoose={choose} />
    </StepScreen>
  );
}
