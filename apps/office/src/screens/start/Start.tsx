import type { SchoolProgress } from '@school-transport/types';
import { ListRow } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Panel, Section } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { goTo, type SectionName } from '../../services/address';
import { useDesk, useRead } from '../../services/school';
import { common } from '../../strings/common';
import { start } from '../../strings/start';
import { Alerts, Backup } from './ServerHealth';

const STEPS: {
  name: keyof typeof start.steps;
  at?: SectionName;
  isDone: (progress: SchoolProgress) => boolean;
}[] = [
  { name: 'children', at: 'import', isDone: ({ children }) => children > 0 },
  { name: 'transporter', at: 'people', isDone: ({ transporters }) => transporters > 0 },
  {
    name: 'cards',
    at: 'buses',
    isDone: ({ buses, busesWithCode }) => buses > 0 && busesWithCode === buses,
  },
  { name: 'marking', isDone: ({ hasMarks }) => hasMarks },
];

export function Start(): ReactElement {
  const { school } = useDesk();
  const query = useRead(['progress'], ({ calls }) => calls.progress(), { refetchInterval: 15_000 });
  return (
    <Section title={common.sections.start} about={school.name}>
      <Panel title={start.checklist}>
        <Loaded query={query}>
          {(progress) => (
            <View>
              {STEPS.map(({ name, at, isDone }, index) => {
                const { title, todo, done } = start.steps[name];
                const finished = isDone(progress);
                return (
                  <ListRow
                    key={name}
                    divided={index > 0}
                    icon={finished ? 'done' : 'unmarked'}
                    tone={finished ? 'done' : 'neutral'}
                    title={title}
                    subtitle={finished ? done(progress) : todo}
                    onPress={at && (() => goTo(at))}
                  />
                );
              })}
            </View>
          )}
        </Loaded>
      </Panel>
      <Alerts />
      <Backup />
    </Section>
  );
}
