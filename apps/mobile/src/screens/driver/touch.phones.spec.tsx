import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { holdRow, openBoard, pass, row, SHOWN_MS, strip, tapRows } from '../../../test/trip-board';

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
  const holdOf = (child) => getByGestureTestId(`hold-${row(child).props.testID}`);

  /** The list follows the finger from so long after it came down, until the hold is due. */
  async function dragAfter(child: number, restMs: number) {
    const { handlers } = holdOf(child);
    act(() => handlers.onBegin());
    await pass(restMs);
    fireEvent(list(), 'scrollBeginDrag');
    for (let ms = restMs; ms < 500; ms += 50) {
      fireEvent.scroll(list(), { nativeEvent: { contentOffset: { x: 0, y: ms / 50 } } });
      await pass(50);
    }
    await act(async () => handlers.onStart());
    await pass(1000);
  }

  it('holds if it rested before it drifted, and not if it came down to scroll', async () => {
    const { recorded } = await openBoard({ trip: 'to_school' });
    await tapRows(1);
    await dragAfter(1, 50);
    await dragAfter(2, 50);
    expect(recorded()).toEqual(['Child 1 boarded']);
    expect(screen.queryByText('Absent')).toBeNull();

    await dragAfter(1, 200);
    expect(recorded()).toEqual([]);
    await dragAfter(2, 200);
    expect(screen.getByText('Absent')).toBeVisible();
  });

  it('marks nobody if it slides along the row, though it may wobble or have company', async () => {
    const { recorded } = await openBoard({ trip: 'to_school' });
    async function touch(child: number, ...moves: [identifier: number, pageX: number][]) {
      fireEvent(row(child), 'pressIn');
      for (const [identifier, pageX] of moves) {
        fireEvent(row(child), 'pressMove', { nativeEvent: { identifier, pageX, pageY: 200 } });
      }
      fireEvent.press(row(child));
      await pass(SHOWN_MS);
    }
    await touch(1, [0, 100], [0, 140], [0, 110]);
    expect(recorded()).toEqual([]);

    await touch(1, [0, 200], [0, 220]);
    await touch(2, [0, 100], [1, 300]);
    expect(recorded()).toEqual(['Child 1 boarded', 'Child 2 boarded']);
  });

  it('keeps its hold beside Android’s scroll, which goes on past the list’s edge', async () => {
    await openBoard({ trip: 'to_school' });
    const scrolls = android ? [getByGestureTestId('scroll')] : [];
    expect(holdOf(1).config.simultaneousWith ?? []).toEqual(scrolls.map((it) => it.handlerTag));
    for (const { config } of [holdOf(1), ...scrolls]) {
      expect(config.shouldCancelWhenOutside).toBe(false);
    }
  });

  it('keeps the board from taking in news until its tap is shown, or it has stayed down', async () => {
    const { attendant } = await openBoard({ trip: 'to_school' });
    fireEvent(list(), 'touchStart');
    await attendant.mark([2]);
    fireEvent(list(), 'touchEnd');
    fireEvent.press(row(1));
    await pass(0);
    expect(row(1)).toBeChecked();
    expect(row(2)).not.toBeChecked();
    await pass(SHOWN_MS);
    expect(row(2)).toBeChecked();

    fireEvent(list(), 'touchStart');
    await attendant.mark([3]);
    await pass(300);
    expect(row(3)).toBeChecked();
  });
});
