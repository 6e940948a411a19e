import { ConfirmDialog } from '@school-transport/ui';
import { type ReactElement } from 'react';
import { exitDriverMode } from '../../../store/session.store';
import { strings } from '../../../strings';
import { useBoard } from '../use-board';
import { countUnsent } from './closing';

const words = strings.driver.exit;

export function ExitDialog({ onClose }: { onClose: () => void }): ReactElement {
  const unsent = useBoard(countUnsent);

  function exit(): void {
    onClose();
    void exitDriverMode();
  }

  return (
    <ConfirmDialog
      visible
      danger={unsent > 0}
      title={words.title}
      message={unsent > 0 ? words.message(unsent) : words.allSent}
      confirm={{ label: words.confirm, onPress: exit }}
      cancel={{ label: words.stay, onPress: onClose }}
    />
  );
}
