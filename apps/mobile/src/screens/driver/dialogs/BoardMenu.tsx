import { useNavigation } from '@react-navigation/native';
import { ListRow, Sheet } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { exitDriverMode } from '../../../store/session.store';
import { strings } from '../../../strings';
import { useBoard } from '../use-board';
import { useShowDialog } from './dialog-context';
import { exitWarnings } from './ExitDialog';

const { menu: words, guest, driverName: nameWords, cancel } = strings.driver;

interface BoardMenuProps {
  /** A trip is running, and children can be marked on it. */
  marking: boolean;
  onClose: () => void;
}

export function BoardMenu({ marking, onClose }: BoardMenuProps): ReactElement {
  const navigation = useNavigation();
  const show = useShowDialog();
  const { route, school, driverName, canCancel, asksFirst } = useBoard((state) => ({
    route: state.board.bus.routeName,
    school: state.board.school.name,
    driverName: state.driverName,
    canCancel: state.view.canCancel,
    asksFirst: exitWarnings(state).length > 0,
  }));

  function openFeedback(): void {
    onClose();
    navigation.navigate('Feedback');
  }

  function exit(): void {
    show(asksFirst ? { name: 'exit' } : null);
    if (!asksFirst) void exitDriverMode();
  }

  return (
    <Sheet visible flush title={words.open} closeLabel={strings.common.close} onClose={onClose}>
      <ListRow icon="bus" title={route} subtitle={school} />
      {marking && (
        <ListRow divided icon="guest" title={guest.title} onPress={() => show({ name: 'guest' })} />
      )}
      <ListRow
        divided
        icon="account"
        title={nameWords.title}
        subtitle={driverName ?? nameWords.none}
        onPress={() => show({ name: 'driverName' })}
      />
      {canCancel && (
        <ListRow
          divided
          icon="cancel"
          tone="warning"
          title={cancel.confirm}
          onPress={() => show({ name: 'cancel' })}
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
