import type { School } from '@school-transport/types';
import { ListRow } from '@school-transport/ui';
import type { ComponentProps, ReactElement } from 'react';
import { strings } from '../../../strings';

type SchoolRowProps = { school: School } & Omit<ComponentProps<typeof ListRow>, 'title'>;

export function SchoolRow({ school, ...row }: SchoolRowProps): ReactElement {
  const place = strings.entry.school.place(school.city, school.code);
  return <ListRow icon="school" title={school.name} subtitle={place} {...row} />;
}
