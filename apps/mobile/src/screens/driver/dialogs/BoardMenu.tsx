import { useNavigation } from '@react-navigation/native';
import { ListRow, Sheet } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { callNumber } from '../../../services/call';
import { exitDriverMode } from '../../../store/session.store';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import { InstallOffer } from '../../app/InstallOffer';
import { LanguageRow } from '../../app/LanguageChoice';
import { useBoard } from '../use-board';
import { useShowDialog, type Dialog } from './dialog-context';
import { exitWarnings } from './ExitDialog';

const { menu: words, guest, details, cancel, help, wrongWay } = strings.driver;

interface BoardMenuProps {
  /** A trip is running, and children can be marked on it. */
  marking: boolean;
  onClose: () => void;
}

export function BoardMenu({ marking, onClose }: BoardMenuProps): ReactElement {
  const navigation = useNavigation();
  const show = useShowDialog();
  const { route, school, officePhone, driver, running, canCancel, asksFirst } = useBoard(
    (state) => ({
      route: state.board.bus.routeName,
      school: state.board.school.name,
      officePhone: state.board.school.officePhone,
      driver: dotted(state.driverName, state.driverPhone),
      running: state.board.trip?.state === 'in_progress',
      canCancel: state.view.canCancel,
      asksFirst: exitWarnings(state).length > 0,
    }),
  );

  const open = (name: Dialog['name']) => (): void => show({ name });

  function openFeedback(): void {
    onClose();
    navigation.navigate('Feedback');
  }

  function exit(): void {
    show(asksFirst ? { name: 'exit' } : null);
    if (!asksFirst) void exitDriverMode();
  }

  return (
    <Sheet flush title={words.open} onClose={onClose}>
      <ListRow icon="warning" tone="danger" title={help.title} onPress={open('help')} />
      {officePhone && (
        <ListRow
          divided
          icon="call"
          title={help.callOffice}
          subtitle={officePhone}
          onPress={() => callNumber(officePhone)}
        />
      )}
      <LanguageRow onPress={open('language')} />
      {marking && <ListRow divided icon="guest" title={guest.title} onPress={open('guest')} />}
      {running && (
        <ListRow divided icon="switch" title={wrongWay.title} onPress={open('wrongWay')} />
      )}
      {canCancel && (
        <ListRow
          divided
          icon="cancel"
          tone="warning"
          title={cancel.confirm}
          onPress={open('cancel')}
        />
      )}
      <ListRow
        divided
        icon="account"
        title={details.title}
        subtitle={driver || details.none}
        onPress={open('details')}
      />
      <ListRow divided icon="feedback" title={words.feedback} onPress={openFeedback} />
      <ListRow
        divided
        icon="exit"
        tone="danger"
        title={words.exit}
        subtitle={words.exitHelp}
        onPress={exit}
      />
      <ListRow divided icon="bus" title={route} subtitle={school} />
      {!running && <InstallOffer />}
    </Sheet>
  );
}
