import { ConfirmDialog } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { exitDriverMode } from '../../../store/session.store';
import { strings } from '../../../strings';
import { countDuties } from '../step';
import { useBoard, type OpenBoard } from '../use-board';

const words = strings.driver.exit;

/** What the driver would leave behind. With none, Exit asks nothing. */
export function exitWarnings({ board, view }: OpenBoard): string[] {
  const unsent = view.waiting + view.notSaved;
  const aboard = countDuties('dropped', view.children.values()).due;
  const running = board.trip?.state === 'in_progress';
  return [
    ...(running ? [words.running] : []),
    ...(running && aboard > 0 ? [words.aboard(aboard)] : []),
    ...(unsent > 0 ? [words.unsent(unsent)] : []),
  ];
}

export function ExitDialog({ onClose }: { onClose: () => void }): ReactElement {
  const warnings = useBoard(exitWarnings);

  function exit(): void {
    onClose();
    void exitDriverMode();
  }

  return (
    <ConfirmDialog
      danger={warnings.length > 0}
      title={words.title}
      message={warnings.join('\n\n') || words.allSent}
      confirm={{ label: words.confirm, onPress: exit }}
      cancel={{ label: words.stay, onPress: onClose }}
    />
  );
}
