import { gaps } from '@school-transport/rules';
import type { Direction } from '@school-transport/types';
import { Caption, Notice } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../strings';
import { dotted } from '../../strings/dotted';
import { allMarked } from './hero/hero-words';
import { NameList } from './NameList';
import { openChoices } from './taps/feedback.store';
import { useBoard } from './use-board';

const { end: words, hero } = strings.driver;

interface TripSummaryProps {
  direction: Direction;
  /** Its names can be marked or explained. Otherwise the transporter must put them right. */
  editable: boolean;
}

/** Who is not accounted for, as the board stands at this moment. */
export function TripSummary({ direction, editable }: TripSummaryProps): ReactElement {
  const { stillOnBus, neverMarked } = useBoard(({ board, view }) =>
    gaps(direction, board.students, view.children),
  );
  const { boarded, dropped, leftEarly, notRiding } = useBoard(({ view }) => view.counts);
  const { caption, allAccountedFor } = useBoard(allMarked);
  if (stillOnBus.length + neverMarked.length === 0) {
    const totals = dotted(
      direction === 'to_school' ? words.boarded(boarded) : words.dropped(dropped),
      leftEarly > 0 && hero.leftEarly(leftEarly),
      notRiding > 0 && hero.notRiding(notRiding),
    );
    return <Notice tone={allAccountedFor ? 'done' : 'neutral'} title={caption} message={totals} />;
  }
  const onChoose = editable ? openChoices : undefined;
  return (
    <>
      <NameList title={words.stillOnBus} tone="danger" students={stillOnBus} onChoose={onChoose} />
      <NameList
        title={words.neverMarked}
        tone="warning"
        students={neverMarked}
        onChoose={onChoose}
      />
      <Caption>{editable ? words.tapAName : words.askTransporter}</Caption>
    </>
  );
}
