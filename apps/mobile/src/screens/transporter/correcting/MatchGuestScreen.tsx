import type { FoundChild } from '@school-transport/types';
import { Card, ListRow } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { ChildSearch } from '../find-child/ChildSearch';
import { Captions } from '../shared/Captions';
import { listingLines } from '../shared/status-words';
import { ChangeDialog } from './ChangeDialog';

const words = strings.transporter.correcting;

export function MatchGuestScreen({ route, navigation }: ScreenProps<'MatchGuest'>): ReactElement {
  const { schoolId, busId, tripId, guestId, name } = route.params;
  const [chosen, setChosen] = useState<FoundChild>();
  return (
    <ChildSearch
      title={words.matchTitle}
      subtitle={name}
      prompt={words.matchPrompt(name)}
      typedAtFirst={name}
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
        <ChangeDialog
          title={words.matchQuestion(name, chosen.name, chosen.classSection)}
          message={words.matchWarning}
          confirm={words.matchConfirm}
          send={(today, id) => today.matchGuest(busId, { id, tripId, guestId, childId: chosen.id })}
          onSaved={() => navigation.goBack()}
          onCancel={() => setChosen(undefined)}
        />
      )}
    </ChildSearch>
  );
}
