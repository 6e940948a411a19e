import { useMatchGuest } from '@school-transport/api-client';
import { ConfirmDialog, Notice, useToast } from '@school-transport/ui';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import type { RouteParams } from '../../../routes';
import { strings } from '../../../strings';
import { useLiveRoster } from '../bus-detail/use-live-roster';
import { unsavedMessage, useRequestIds } from './requests';

const words = strings.transporter.correcting;

export type Guest = Omit<RouteParams['MatchGuest'], 'schoolId'>;

interface MatchDialogProps {
  guest: Guest;
  /** Null takes the guest's match back. */
  child: { id: string; name: string; classSection: string } | null;
  onDone: () => void;
  onCancel: () => void;
}

export function MatchDialog({ guest, child, onDone, onCancel }: MatchDialogProps): ReactElement {
  const { busId, tripId, guestId, name } = guest;
  const { mutate, isPending, isSuccess, error } = useMatchGuest(busId);
  const { withId, isAmong } = useRequestIds();
  const roster = useLiveRoster(busId).data;
  const toast = useToast();
  const saved = isSuccess || isAmong(roster?.corrections);
  const finish = useEffectEvent(() => {
    toast(words.saved);
    onDone();
  });
  useEffect(() => {
    if (saved) finish();
  }, [saved]);

  // A request that has left cannot be called back, so its outcome must be seen.
  function leave(): void {
    if (!isPending) onCancel();
  }

  return (
    <ConfirmDialog
      visible
      title={
        child
          ? words.matchQuestion(name, child.name, child.classSection)
          : words.unmatchQuestion(name)
      }
      message={child ? words.matchWarning : words.unmatchWarning}
      confirm={{
        label: child ? words.matchConfirm : words.unmatchConfirm,
        busy: isPending,
        onPress: () => mutate(withId({ tripId, guestId, childId: child?.id ?? null })),
      }}
      cancel={{ label: strings.common.cancel, onPress: leave }}
    >
      {error && <Notice tone="danger" message={unsavedMessage(error)} />}
    </ConfirmDialog>
  );
}
