import type { School } from '@school-transport/types';
import { ListRow } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useSession } from '../../../store/session.store';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { Section } from './Section';

const words = strings.account;

export function SchoolsSection({ schools }: { schools: School[] }): ReactElement {
  const activeId = useSession((session) => session.school?.id);
  return (
    <Section title={words.schools}>
      {schools.length === 0 && <ListRow title={strings.entry.school.noneLinked} />}
      {schools.map(({ id, name, city }, index) => (
        <ListRow
          key={id}
          icon="school"
          title={name}
          subtitle={dotted(city, id === activeId ? words.activeSchool : undefined)}
          divided={index > 0}
        />
      ))}
    </Section>
  );
}
