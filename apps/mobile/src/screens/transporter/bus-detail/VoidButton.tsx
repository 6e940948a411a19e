import type { Roster } from '@school-transport/types';
import { Button, Notice } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { strings } from '../../../strings/english';
import { AskingButton } from '../correcting/ChangeDialog';

const words = strings.transporter.correcting;
const { busName, direction: directions } = strings.common;

interface VoidButtonProps {
  bus: Roster['bus'];
  trip: Roster['trips'][number];
  disabled: boolean;
}

/** Voids a trip that was started by mistake, once nobody is recorded as aboard it. */
export function VoidButton({ bus, trip, disabled }: VoidButtonProps): ReactElement {
  const [asked, setAsked] = useState(false);
  const button = { label: words.voidTrip, variant: 'quiet', disabled } as const;
  if (trip.stillAboard === 0)
    return (
      <AskingButton
        {...button}
        title={words.voidQuestion(directions[trip.direction], busName(bus.number))}
        message={words.voidWarning}
        confirm={words.voidConfirm}
        send={(today, id) => today.voidTrip(bus.id, { id, tripId: trip.id })}
      />
    );
  if (!asked) return <Button {...button} small onPress={() => setAsked(true)} />;
  const dismiss = { label: strings.common.dismiss, onPress: () => setAsked(false) };
  return <Notice tone="warning" message={words.stillAboard(trip.stillAboard)} dismiss={dismiss} />;
}
