import type { FlaggedChild } from '@school-transport/types';
import { CheckRow, space } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import { Heading } from '../shared/Heading';
import type { FindingForm } from './use-finding-form';

const { correcting: words, rides } = strings.transporter;

interface ChildChoicesProps {
  form: FindingForm;
  offered: FlaggedChild[];
}

export function ChildChoices({ form, offered }: ChildChoicesProps): ReactElement {
  const { field } = useController({ control: form.control, name: 'childIds' });
  const ids = offered.map(({ id }) => id);
  const chosen = ids.filter((id) => field.value?.includes(id));
  return (
    <View role="group" aria-label={words.who} style={styles.choices}>
      <Heading>{words.who}</Heading>
      {ids.length > 2 && (
        <CheckRow
          label={words.everyone(ids.length)}
          checked={chosen.length === ids.length}
          onChange={(all) => field.onChange(all ? ids : [])}
        />
      )}
      {offered.map(({ id, name, classSection, guest }) => (
        <CheckRow
          key={id}
          label={dotted(name, guest ? rides.guest : classSection)}
          checked={chosen.includes(id)}
          onChange={(on) =>
            field.onChange(on ? [...chosen, id] : chosen.filter((other) => other !== id))
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
