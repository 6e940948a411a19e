import { searchKey } from '@school-transport/rules';
import { typedNameSchema } from '@school-transport/types';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useServerForm } from '../../../forms/use-server-form';
import { vibrate } from '../../../services/vibration';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { flash, useFeedback } from '../taps/feedback.store';
import { refusalInFull } from '../taps/row-taps';
import { useBoard } from '../use-board';
import { NameSheet } from './NameSheet';

const words = strings.driver.guest;

const guestSchema = z.object({ name: typedNameSchema });

interface GuestSheetProps {
  /** What the driver searched for and did not find. */
  typed?: string;
  onClose: () => void;
}

export function GuestSheet({ typed, onClose }: GuestSheetProps): ReactElement {
  const form = useServerForm({
    schema: guestSchema,
    defaultValues: { name: typed ?? useFeedback.getState().guestDraft },
    send: add,
  });
  const key = searchKey(useWatch({ control: form.control, name: 'name' }));
  const namesake = useBoard(({ board }) =>
    board.students.find(({ name }) => searchKey(name) === key),
  );

  function close(guestDraft: string): void {
    useFeedback.setState({ guestDraft });
    onClose();
  }

  async function add({ name }: { name: string }): Promise<void> {
    const result = await tripQueue.addGuest(name);
    vibrate(result.outcome === 'queued' ? 'marked' : 'refused');
    if (result.outcome === 'queued') {
      flash({ tone: 'done', icon: 'guest', title: name, detail: words.added });
      return close('');
    }
    const message =
      result.outcome === 'refused' ? refusalInFull(result.reason) : strings.driver.notStored;
    form.setError('root', { message });
  }

  return (
    <NameSheet
      form={form}
      words={words}
      hint={namesake ? words.namesake(namesake.name) : words.hint}
      onClose={() => close(form.getValues('name'))}
    />
  );
}
