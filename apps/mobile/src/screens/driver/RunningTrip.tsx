import type { MarkKind, Trip } from '@school-transport/types';
import { space, swallowSecondTap } from '@school-transport/ui';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayName } from '../../services/school-time';
import { tripQueue } from '../../store/trip-queue.store';
import { strings } from '../../strings';
import { Dock } from './Dock';
import { chosenStep, isLearnt, rememberStep, useAlphabetical, useHabits } from './habits.store';
import { TripHero } from './hero/TripHero';
import { ChildList } from './list/ChildList';
import { PastStopCue } from './PastStopCue';
import { StatusStrip, useStripHeight } from './StatusStrip';
import { isBehind, runKey } from './step';
import { StepSwitch } from './StepSwitch';
import { offerDropOff, onRecord, type Message } from './taps/feedback.store';
import { flashAbout } from './taps/row-taps';
import { TripTools } from './TripTools';
import { useBoard } from './use-board';

const { hints } = strings.driver;

/** The step that the board opens in. After that only the driver changes it, never another phone. */
function openingStep(trip: Trip): MarkKind {
  const counts = tripQueue.state.getState().view?.counts;
  if (!counts?.boarded) return 'boarded';
  return chosenStep(trip) ?? (counts.dropped > 0 ? 'dropped' : 'boarded');
}

interface RunningTripProps {
  trip: Trip;
  otherDay: boolean;
}

export const RunningTrip = memo(function RunningTrip({
  trip,
  otherDay,
}: RunningTripProps): ReactElement {
  const [step, setStep] = useState(() => openingStep(trip));
  const [search, setSearch] = useState<string | null>(null);
  const [remainingOnly, setRemainingOnly] = useState(false);
  const [alphabetical, setAlphabetical] = useAlphabetical(trip.direction, step);
  const goingHome = trip.direction === 'from_school';
  // Room under the list for messages. It never shrinks, since that would move the last rows.
  const [tallestMessages, setTallestMessages] = useState(useStripHeight());
  const searching = search !== null;
  useClearedByRecord(Boolean(search), setSearch);

  function chooseStep(next: MarkKind): void {
    setStep(next);
    rememberStep({ run: runKey(trip), step: next });
  }

  return (
    <>
      <TripHero trip={trip} step={step} slim={searching} otherDay={otherDay} />
      {goingHome && <StepSwitch step={step} hidden={searching} onChange={chooseStep} />}
      <View style={styles.list}>
        <ChildList
          step={step}
          direction={trip.direction}
          search={search ?? ''}
          remainingOnly={remainingOnly && !searching}
          alphabetical={alphabetical}
          clearance={tallestMessages + space.sm}
        />
        {/* They lie over the list's foot: a message that took room would move the rows. */}
        <View
          style={styles.messages}
          onLayout={({ nativeEvent: { layout } }) =>
            setTallestMessages(Math.max(tallestMessages, layout.height))
          }
        >
          {goingHome && <PastStopCue />}
          <StepStrip {...{ trip, step, otherDay, searching }} />
        </View>
      </View>
      <Dock>
        <TripTools
          trip={trip}
          search={search}
          onSearch={setSearch}
          alphabetical={alphabetical}
          onAlphabetical={setAlphabetical}
          remainingOnly={remainingOnly}
          onRemainingOnly={setRemainingOnly}
        />
      </Dock>
    </>
  );
});

/** Clears the search once a child is marked. The row goes, so the strip says what was recorded. */
function useClearedByRecord(typed: boolean, setSearch: (search: string) => void): void {
  useEffect(() => {
    if (!typed) return undefined;
    return onRecord((child, kind) => {
      // Another child's row is about to be under the finger.
      swallowSecondTap();
      setSearch('');
      flashAbout(child, { tone: 'done', icon: 'done', detail: strings.driver.status[kind] });
    });
  }, [typed, setSearch]);
}

interface StepStripProps extends RunningTripProps {
  step: MarkKind;
  searching: boolean;
}

function StepStrip({ trip, step, otherDay, searching }: StepStripProps): ReactElement {
  const learnt = useHabits((habits) => isLearnt(habits, step));
  const behind = useBoard(({ view }) => isBehind(step, view.counts));

  function idle(): Message | undefined {
    if (behind) {
      const action = { label: hints.switchStep, onPress: offerDropOff };
      const words = { title: hints.dropOffBegun, detail: hints.tapToSwitch };
      return { tone: 'warning', icon: 'dropOff', ...words, action };
    }
    if (otherDay) {
      const title = hints.otherDay(dayName(trip.date));
      return { tone: 'warning', icon: 'clock', title, detail: hints.otherDayHelp };
    }
    if (learnt || searching) return undefined;
    return { tone: 'neutral', icon: 'info', title: hints[step], detail: hints.hold };
  }

  return <StatusStrip flush idle={idle()} />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  messages: { position: 'absolute', start: 0, end: 0, bottom: 0 },
});
