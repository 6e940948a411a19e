import type { FoundChild } from '@school-transport/types';
import { Card, ListRow } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings';
import { ChildSearch } from '../find-child/ChildSearch';
import { Captions } from '../shared/Captions';
import { listingLines } from '../shared/status-words';
import { MatchDialog } from './MatchDialog';

const words = strings.transporter.correcting;

export function MatchGuestScreen({ route, navigation }: ScreenProps<'MatchGuest'>): ReactElement {
  const { schoolId, ...guest } = route.params;
  const [chosen, setChosen] = useState<FoundChild>();
  return (
    <ChildSearch
      title={words.matchTitle}
      subtitle={guest.name}
      prompt={words.matchPrompt(guest.name)}
      typedAtFirst={guest.name}
      offered={({ school, onRoster }) => school.id === schoolId && onRoster}
      renderChild={(child) => (
        <Card flush>
          <ListRow
            title={child.name}
            subtitle={child.classSection}
            onPress={() => setChosen(child)}
          >
            <Captions lines={listingLines(child.listing)} />
          </ListRow>
        </Card>
      )}
    >
      {chosen && (
        <MatchDialog
          guest={guest}
          child={chosen}
          onDone={() => navigation.goBack()}
          onCancel={() => setChosen(undefined)}
        />
      )}
    </ChildSearch>
  );
}
