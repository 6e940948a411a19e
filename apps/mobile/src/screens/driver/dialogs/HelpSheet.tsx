import { Button, Notice, Sheet, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { callNumber } from '../../../services/call';
import { timeOfDay } from '../../../services/school-time';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { useBoard } from '../use-board';
import { useTripCommand } from '../use-trip-command';

const words = strings.driver.help;

/** It stays open after the request, to say whether the school has it. */
export function HelpSheet({ onClose }: { onClose: () => void }): ReactElement {
  const ask = useTripCommand();
  const help = useBoard(({ view }) => view.help);
  const { officePhone, utcOffsetMinutes } = useBoard(({ board }) => board.school);
  return (
    <Sheet title={words.title} onClose={onClose}>
      {ask.failure && <Notice tone="danger" title={words.unsent} message={ask.failure} />}
      {!help && <Text ink="quiet">{words.about}</Text>}
      {help?.state === 'sent' && (
        <Notice
          tone="done"
          title={words.sent(timeOfDay(help.at, utcOffsetMinutes))}
          message={words.sentHelp}
        />
      )}
      {help && help.state !== 'sent' && (
        <Notice tone="danger" title={words.unsent} message={words.unsentHelp} />
      )}
      <Button
        variant={help ? 'secondary' : 'danger'}
        icon="warning"
        label={help ? words.askAgain : words.ask}
        disabled={help?.state === 'unsent'}
        onPress={() => ask.follow(tripQueue.needHelp())}
      />
      {officePhone && (
        <Button
          variant={help ? 'primary' : 'secondary'}
          icon="call"
          label={words.callOffice}
          onPress={() => callNumber(officePhone)}
        />
      )}
      <Text selectable centered variant="label" ink="quiet">
        {officePhone ?? words.noNumber}
      </Text>
    </Sheet>
  );
}
