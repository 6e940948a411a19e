import { useNavigation } from '@react-navigation/native';
import { ListRow, Sheet } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { exitDriverMode } from '../../../store/session.store';
import { strings } from '../../../strings';
import { useBoard } from '../use-board';
import { canCancelTrip, countUnsent } from './closing';
import { useShowDialog } from './dialog-context';

const words = strings.driver.menu;

export function BoardMenu({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const show = useShowDialog();
  const { bus, school } = useBoard(({ board }) => ({ bus: board.bus, school: board.school.name }));
  const cancellable = useBoard(canCancelTrip);
  const unsent = useBoard(countUnsent);

  function openFeedback(): void {
    onClose();
    navigation.navigate('Feedback');
  }

  function exit(): void {
    show(unsent > 0 ? 'exit' : null);
    if (unsent === 0) void exitDriverMode();
  }

  return (
    <Sheet visible flush title={words.open} closeLabel={strings.common.close} onClose={onClose}>
      <ListRow icon="bus" title={bus.routeName} subtitle={school} />
      {cancellable && (
        <ListRow
          divided
          icon="cancel"
          tone="warning"
          title={strings.driver.cancel.cancel}
          onPress={() => show('cancel')}
        />
      )}
      <ListRow divided icon="feedback" title={words.feedback} onPress={openFeedback} />
      <ListRow
        divided
        icon="exit"
        tone="danger"
        title={words.exit}
        subtitle={words.exitHelp}
        onPress={exit}
      />
    </Sheet>
  );
}
