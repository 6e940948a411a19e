import { gapCounts } from '@school-transport/rules';
import type { Trip } from '@school-transport/types';
import {
  Button,
  CheckRow,
  Notice,
  Sheet,
  space,
  Text,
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
import { DriverNameSheet } from './DriverNameSheet';
import { EndCaveats } from './EndCaveats';

const words = strings.driver.end;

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
  useEffect(() => tripQueue.sync(), []);

  const variant = stillOnBus > 0 ? 'danger' : neverMarked > 0 ? 'secondary' : 'primary';
  const footer = (
    <>
      <View style={styles.rule} />
      {end.failure && <Notice tone="danger" message={end.failure} />}
      <Button
        small
        variant="quiet"
        icon="account"
        label={driverName ? words.checkedBy(driverName) : words.addName}
        onPress={() => setNaming(true)}
        style={styles.name}
      />
      <CheckRow label={words.busIsEmpty} checked={busChecked} onChange={setBusChecked} />
      <Text variant="caption" ink="quiet" centered>
        {stillOnBus > 0 ? words.flaggedForChild : words.flaggedWithoutCheck}
      </Text>
      {/* The way back lies where End trip was, so a second tap there ends nothing. */}
      <View style={[styles.answers, !largeText && styles.sideBySide]}>
        <Button
          label={ended ? words.recordCheck : words.confirm}
          variant={ended ? 'primary' : variant}
          disabled={ended && !busChecked}
          onPress={() => end.run(tripQueue.end(busChecked))}
          style={styles.answer}
        />
        <Button label={words.notYet} variant="quiet" onPress={onClose} style={styles.answer} />
      </View>
    </>
  );
  return (
    <>
      <Sheet
        visible
        title={ended ? words.titleWhenEnded : words.title}
        closeLabel={strings.common.close}
        onClose={onClose}
        footer={footer}
      >
        {ended ? (
          <Notice tone="warning" message={words.endedUnchecked} />
        ) : (
          <EndCaveats trip={trip} />
        )}
        <TripSummary direction={trip.direction} editable={editable} />
      </Sheet>
      {naming && <DriverNameSheet onClose={() => setNaming(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  rule: {
    height: 1,
    marginTop: -space.md,
    marginHorizontal: -space.lg,
    backgroundColor: colors.hairline,
  },
  name: { marginVertical: -space.xs },
  answers: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  answer: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
}));
