import { defaultDirection, gapCounts } from '@school-transport/rules';
import type { Trip } from '@school-transport/types';
import {
  Button,
  Caption,
  CheckRow,
  Notice,
  Sheet,
  space,
  themedStyles,
  useLargeText,
} from '@school-transport/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { TripSummary } from '../TripSummary';
import { useBoard } from '../use-board';
import { useTripCommand } from '../use-trip-command';
import { useShortScreen } from '../use-short-screen';
import { DetailsSheet } from './DetailsSheet';
import { useShowDialog } from './dialog-context';
import { EndCaveats } from './EndCaveats';

const { end: words, wrongWay, cancel } = strings.driver;

interface EndTripSheetProps {
  trip: Trip;
  /** Its names can still be marked or explained. */
  editable: boolean;
  onClose: () => void;
}

/** Ends a running trip. For one that has ended without the empty-bus check, it takes that check. */
export function EndTripSheet({ trip, editable, onClose }: EndTripSheetProps): ReactElement {
  const styles = useStyles();
  const [busChecked, setBusChecked] = useState(false);
  const [naming, setNaming] = useState(false);
  const end = useTripCommand(onClose);
  const driverName = useBoard((state) => state.driverName);
  const { stillOnBus, neverMarked } = useBoard(({ view }) =>
    gapCounts(trip.direction, view.counts),
  );
  const largeText = useLargeText();
  const ended = trip.state !== 'in_progress';
  const short = useShortScreen();
  const looksMistaken = useBoard(
    ({ board, view }) =>
      view.canCancel ||
      trip.direction !==
        defaultDirection(Date.parse(trip.startedAt), board.school.utcOffsetMinutes),
  );
  useEffect(() => tripQueue.sync(), []);

  const variant = stillOnBus > 0 ? 'danger' : neverMarked > 0 ? 'secondary' : 'primary';
  const mistakeButtons = !ended && <MistakeButtons />;
  const whoIsTold = (
    <Caption centered>{stillOnBus > 0 ? words.flaggedForChild : words.flaggedWithoutCheck}</Caption>
  );
  const footer = (
    <>
      <View style={styles.rule} />
      {end.failure && <Notice tone="danger" message={end.failure} />}
      <CheckRow label={words.busIsEmpty} checked={busChecked} onChange={setBusChecked} />
      {!short && whoIsTold}
      {/* The way back lies where End trip was, so a second tap there ends nothing. */}
      <View style={[styles.answers, !largeText && styles.sideBySide]}>
        <Button
          small={short}
          label={ended ? words.recordCheck : words.confirm}
          variant={ended ? 'primary' : variant}
          disabled={ended && !busChecked}
          onPress={() => end.follow(tripQueue.end(busChecked))}
          style={styles.answer}
        />
        <Button
          small={short}
          label={words.notYet}
          variant="quiet"
          onPress={onClose}
          style={styles.answer}
        />
      </View>
    </>
  );
  return (
    <>
      <Sheet title={ended ? words.titleWhenEnded : words.title} onClose={onClose} footer={footer}>
        <View style={styles.content}>
          {ended ? <Notice tone="warning" message={words.endedUnchecked} /> : <EndCaveats />}
          {looksMistaken && mistakeButtons}
          <TripSummary direction={trip.direction} editable={editable} />
          {!looksMistaken && mistakeButtons}
          <Button
            small
            variant="quiet"
            icon="account"
            label={driverName ? words.checkedBy(driverName) : words.addName}
            onPress={() => setNaming(true)}
          />
          {short && whoIsTold}
        </View>
      </Sheet>
      {naming && <DetailsSheet onClose={() => setNaming(false)} />}
    </>
  );
}

/** "Wrong direction?" and "Cancel trip". Ending a mistaken trip would record it as one that ran. */
function MistakeButtons(): ReactElement {
  const styles = useStyles();
  const show = useShowDialog();
  const canCancel = useBoard(({ view }) => view.canCancel);
  const look = { small: true, variant: 'secondary', style: styles.mistakeButton } as const;
  return (
    <View style={styles.mistakeButtons}>
      <Button {...look} label={wrongWay.title} onPress={() => show({ name: 'wrongWay' })} />
      {canCancel && (
        <Button {...look} label={cancel.confirm} onPress={() => show({ name: 'cancel' })} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rule: {
    height: 1,
    marginTop: -space.md,
    marginHorizontal: -space.lg,
    backgroundColor: colors.hairline,
  },
  content: { gap: space.xs },
  mistakeButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  mistakeButton: { flexGrow: 1, paddingHorizontal: space.sm },
  answers: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  answer: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
}));
