import type { Trip } from '@school-transport/types';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { tripQueue } from '../../../store/trip-queue.store';
import { LanguageSheet } from '../../app/LanguageChoice';
import { AlertsSheet } from '../alerts/AlertsSheet';
import { runKey } from '../step';
import { useBoard } from '../use-board';
import { BoardMenu } from './BoardMenu';
import { ChildChoices } from './ChildChoices';
import { TodaySheet, TripDaySheet } from './DaySheets';
import { DialogContext, type Dialog } from './dialog-context';
import { DetailsSheet } from './DetailsSheet';
import { EndTripSheet } from './EndTripSheet';
import { ExitDialog } from './ExitDialog';
import { GuestSheet } from './GuestSheet';
import { HelpSheet } from './HelpSheet';
import { MeetingSheet } from './MeetingSheet';
import { CancelTripDialog, ResumeTripDialog, WrongWayDialog } from './TripDialogs';

/** Taps from before the scan are offered as the board opens. */
function openingDialog(): Dialog | null {
  return tripQueue.state.getState().view?.beforeScan ? { name: 'alerts' } : null;
}

const running = (trip: Trip): boolean => trip.state === 'in_progress';

/** For each dialog that is about a trip: whether it still makes sense. If not, it closes. */
const FITS: Partial<Record<Dialog['name'], (trip: Trip, checkDue: boolean) => boolean>> = {
  // If another phone ends the trip with no empty-bus check, this sheet stays open to take one.
  end: (trip, checkDue) => running(trip) || checkDue,
  cancel: running,
  wrongWay: running,
  guest: running,
  resume: (trip) => !running(trip),
};

interface BoardDialogsProps {
  trip: Trip | null;
  /** The trip may have been forgotten, so nothing is to be recorded on it but its end. */
  inDoubt: boolean;
  children: ReactNode;
}

export function BoardDialogs({ trip, inDoubt, children }: BoardDialogsProps): ReactElement {
  const [dialog, show] = useState(openingDialog);
  const close = useCallback(() => show(null), []);
  const marking = trip !== null && running(trip) && !inDoubt;

  // A question about one trip must not stay up for the next, whichever phone closed it.
  const run = trip && runKey(trip);
  const [askedOn, setAskedOn] = useState(run);
  if (askedOn !== run) setAskedOn(run);
  const checkDue = useBoard(({ view }) => view.busCheckDue);
  const fits = dialog && FITS[dialog.name];
  if (fits && !(trip && askedOn === run && fits(trip, checkDue))) show(null);

  // Nothing is sent until the day is known, so that question comes up by itself, once.
  const needsDay = useBoard(({ view }) => view.dayQuestion !== null);
  const [askedDay, setAskedDay] = useState(false);
  if (askedDay !== needsDay && !(needsDay && dialog)) {
    setAskedDay(needsDay);
    if (needsDay) show({ name: 'tripDay' });
  }
  if (!needsDay && dialog?.name === 'tripDay') show(null);

  const name = dialog?.name;
  return (
    <DialogContext value={show}>
      {children}
      {name === 'menu' && <BoardMenu marking={marking} onClose={close} />}
      {name === 'alerts' && <AlertsSheet onClose={close} />}
      {name === 'exit' && <ExitDialog onClose={close} />}
      {name === 'help' && <HelpSheet onClose={close} />}
      {name === 'details' && <DetailsSheet onClose={close} />}
      {name === 'language' && <LanguageSheet onClose={close} />}
      {name === 'today' && <TodaySheet onClose={close} />}
      {name === 'tripDay' && <TripDaySheet onClose={close} />}
      {name === 'wrongWay' && trip && <WrongWayDialog trip={trip} onClose={close} />}
      {name === 'cancel' && <CancelTripDialog onClose={close} />}
      {name === 'resume' && <ResumeTripDialog onClose={close} />}
      {name === 'end' && trip && <EndTripSheet trip={trip} editable={marking} onClose={close} />}
      {dialog?.name === 'guest' && marking && <GuestSheet typed={dialog.typed} onClose={close} />}
      {marking && <ChildChoices direction={trip.direction} />}
      {marking && <MeetingSheet />}
    </DialogContext>
  );
}
