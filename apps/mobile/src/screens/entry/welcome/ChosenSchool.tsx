import type { School } from '@school-transport/types';
import { Card, IconButton } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../../strings';
import { SchoolRow } from '../school/SchoolRow';

interface ChosenSchoolProps {
  school: School;
  onChange: () => void;
}

export function ChosenSchool({ school, onChange }: ChosenSchoolProps): ReactElement {
  const label = strings.entry.welcome.changeSchool;
  return (
    <Card flush>
      <SchoolRow
        school={school}
        trailing={<IconButton icon="close" ink="quiet" label={label} onPress={onChange} />}
      />
    </Card>
  );
}
