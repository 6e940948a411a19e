import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Dimensions, Platform, Vibration } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  finger,
  holdRow,
  newSpot,
  openBoard,
  pass,
  row,
  SHOWN_MS,
  strip,
  tapRows,
} from '../../../test/trip-board';
import { tap } from '../../../test/user';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

const android = Platform.OS === 'android';

it('vibrates once for a mark, twice for an undo and three times for a refusal', async () => {
  const motor = jest.spyOn(Vibration, 'vibrate').mockClear();
  const { attendant } = await openBoard({ trip: 'to_school' });
  await tapRows(1);
  await holdRow(1);
  await attendant.end();
  await tapRows(1);
  expect(strip().getByText('The trip has ended')).toBeVisible();

  const pulses = motor.mock.calls.map(([pattern]) => pattern.filter((_, at) => at % 2 === 1));
  expect(pulses.map(({ length }) => length)).toEqual(android ? [1, 2, 3] : []);
  expect(pulses.flat().filter((ms) => ms < 100)).toEqual([]);
  const haptics = [Haptics.impactAsync, Haptics.notificationAsync].flatMap(
    ({ mock }) => mock.calls,
  );
  expect(haptics.flat()).toEqual(android ? [] : ['heavy', 'warning', 'error']);
});

describe('a finger on a row', () => {
  const list = () => screen.getByTestId('child-list');
  const gestureOf = (kind, child) => getByGestureTestId(`${kind}-${row(child).props.testID}`);

  it('marks its own row, whatever other fingers are down', async () => {
    const { recorded } = await openBoard({ trip: 'to_school' });
    finger(row(3), newSpot(10));
    const [first, second] = [finger(row(1)), finger(row(2))];
    await pass(30);
    await first.lift();
    await second.lift();
    await pass(1000);
    expect(recorded()).toEqual(['Child 1 boarded', 'Child 2 boarded']);
  });

  it('undoes nothing and opens nothing while it rests at the side of the screen', async () => {
    const { recorded } = await openBoard({ trip: 'to_school' });
    await tapRows(1);
    for (const x of [10, Dimensions.get('window').width - 10])
      await finger(row(1), newSpot(x)).stay();
    await pass(1000);
    expect(recorded()).toEqual(['Child 1 boarded']);
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  /** The list follows the finger from so long after it came down, until the hold is due. */
  async function dragAfter(child: number, restMs: number) {
    const dragging = finger(row(child));
    await pass(restMs);
    fireEvent(list(), 'scrollBeginDrag');
    for (let ms = restMs; ms < 500; ms += 50) {
      fireEvent.scroll(list(), { nativeEvent: { contentOffset: { x: 0, y: ms / 50 } } });
      await pass(50);
    }
    await dragging.stay();
    await pass(1000);
  }

  it('holds if it rested before it drifted, and not if it came down to scroll', async () => {
    const { recorded } = await openBoard({ trip: 'to_school' });
    await tapRows(1);
    await dragAfter(1, 50);
    expect(recorded()).toEqual(['Child 1 boarded']);
    await dragAfter(1, 200);
    expect(recorded()).toEqual([]);
  });

  it('marks nobody if it flicks the list, or is the second of a tap that closed a sheet', async () => {
    const { recorded } = await openBoard({ trip: 'to_school' });
    const flick = finger(row(1));
    await pass(20);
    fireEvent(list(), 'scrollBeginDrag');
    await flick.lift();
    await pass(200);

    const spot = newSpot();
    await finger(screen.getByLabelText('Choices for Child 1'), spot).lift();
    await tap('Close');
    await finger(row(1), spot).lift();
    await pass(1000);
    expect(recorded()).toEqual([]);
  });

  it('may drift by half a row, beside Android’s scroll and past the list’s edge', async () => {
    await openBoard({ trip: 'to_school' });
    const scrolls = android ? [getByGestureTestId('scroll').handlerTag] : [];
    for (const { config } of [gestureOf('tap', 1), gestureOf('hold', 1)]) {
      expect(config).toMatchObject({ maxDist: 32, shouldCancelWhenOutside: false });
      const beside = config.simultaneousWith.map((other) => other.handlerTag ?? other);
      expect(beside).toEqual(expect.arrayContaining(scrolls));
    }
  });

  it('keeps the board from taking in news until its tap is shown, or it has stayed down', async () => {
    const { attendant } = await openBoard({ trip: 'to_school' });
    const tapping = finger(row(1));
    await attendant.mark([2]);
    await tapping.lift();
    await pass(0);
    expect(row(1)).toBeChecked();
    expect(row(2)).not.toBeChecked();
    await pass(SHOWN_MS);
    expect(row(2)).toBeChecked();

    finger(row(4));
    await attendant.mark([3]);
    await pass(300);
    expect(row(3)).toBeChecked();
  });
});
