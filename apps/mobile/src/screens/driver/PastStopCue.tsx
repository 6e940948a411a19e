import { Button, Caption, Sheet } from '@school-transport/ui';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { vibrate } from '../../services/vibration';
import { strings } from '../../strings';
import { dotted } from '../../strings/dotted';
import { NameList } from './NameList';
import { pastTheirStop } from './past-stop';
import { SpokenStrip } from './StatusStrip';
import { openChoices } from './taps/feedback.store';
import { useBoardAfterFrame } from './use-board';

const words = strings.driver.pastStop;

/** More names would cover the rows. A tap lists them all. */
const MOST_NAMED = 2;

/** Names the children still aboard after their stop, on a line that no other message can take. */
export function PastStopCue(): ReactElement | null {
  const [ridingOn, setRidingOn] = useState<string[]>([]);
  const [open, setOpen] = useState(false);
  const students = useBoardAfterFrame(({ board, view }) =>
    pastTheirStop(board.students, view.children, board.bus.lastOrderedStopHome),
  ).filter(({ id }) => !ridingOn.includes(id));
  useBuzzOnRise(students.length);

  if (students.length === 0) {
    if (open) setOpen(false);
    return null;
  }
  const title = dotted(...students.slice(0, MOST_NAMED).map(({ name }) => name));
  const detail = students.length > MOST_NAMED ? words.cueForMany(students.length) : words.cue;
  const action = { label: words.open, onPress: () => setOpen(true) };
  const rideOn = (): void => setRidingOn([...ridingOn, ...students.map(({ id }) => id)]);
  return (
    <>
      <SpokenStrip flush wraps message={{ tone: 'warning', icon: 'stop', title, detail, action }} />
      {open && (
        <Sheet
          title={words.title}
          onClose={() => setOpen(false)}
          footer={<Button variant="secondary" label={words.ridingOn} onPress={rideOn} />}
        >
          <Caption>{words.help}</Caption>
          <NameList title={words.names} tone="warning" students={students} onChoose={openChoices} />
        </Sheet>
      )}
    </>
  );
}

function useBuzzOnRise(count: number): void {
  const last = useRef(count);
  useEffect(() => {
    if (count > last.current) vibrate('refused');
    last.current = count;
  }, [count]);
}
