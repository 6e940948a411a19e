import { typedNameSchema } from '@school-transport/types';
import { Button, Sheet } from '@school-transport/ui';
import { useRef, useState, type ReactElement } from 'react';
import { hasFailed } from '../../../services/trip-queue';
import { vibrate } from '../../../services/vibration';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { searchChildren } from '../list/search';
import { TapFailure } from '../taps/TapFailure';
import { flash, tellOfRecord, useFeedback, type Failure } from '../taps/feedback.store';
import { useBoard } from '../use-board';
import { NameField } from './NameField';

const words = strings.driver.guest;

/** Fewer letters than this match half the bus. */
const SHORTEST_SEARCH = 3;

interface GuestSheetProps {
  /** What the driver searched for and did not find. */
  typed?: string;
  onClose: () => void;
}

export function GuestSheet({ typed, onClose }: GuestSheetProps): ReactElement {
  const [text, setText] = useState(() => typed ?? useFeedback.getState().guestDraft);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  const adding = useRef(false);
  const name = typedNameSchema.safeParse(text).data;
  const namesake = useBoard(
    ({ board }) => text.length >= SHORTEST_SEARCH && searchChildren(board.students, text)[0]?.name,
  );

  function close(guestDraft: string): void {
    useFeedback.setState({ guestDraft });
    onClose();
  }

  async function add(): Promise<void> {
    setTried(true);
    if (!name || adding.current) return;
    adding.current = true;
    const result = await tripQueue.addGuest(name);
    if (hasFailed(result)) {
      adding.current = false;
      vibrate('refused');
      return setFailure(result);
    }
    vibrate('marked');
    tellOfRecord({ id: '', name }, 'boarded');
    flash({ tone: 'done', icon: 'guest', title: name, detail: words.added });
    close('');
  }

  return (
    <Sheet
      title={words.title}
      onClose={() => close(text)}
      footer={
        <>
          {failure && <TapFailure failure={failure} />}
          <Button label={words.submit} onPress={() => void add()} />
        </>
      }
    >
      <NameField
        label={words.label}
        hint={namesake ? words.namesake(namesake) : words.hint}
        error={tried && !name ? words.noName : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => void add()}
      />
    </Sheet>
  );
}
