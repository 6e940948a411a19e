import type { ReactElement } from 'react';
import { SelectField } from '../../components/fields';
import { Loaded } from '../../components/Loaded';
import { useRead } from '../../services/school';
import { children as words } from '../../strings/children';
import { common } from '../../strings/common';

export function BusField({ name }: { name: string }): ReactElement {
  const query = useRead(['buses'], ({ calls }) => calls.buses());
  return (
    <Loaded query={query}>
      {(buses) => (
        <SelectField
          name={name}
          label={common.bus}
          options={[
            { value: '', label: buses.length > 0 ? words.chooseBus : words.noBuses },
            ...buses.map(({ number, routeName }) => ({
              value: number,
              label: `${number} ${routeName}`,
            })),
          ]}
        />
      )}
    </Loaded>
  );
}
