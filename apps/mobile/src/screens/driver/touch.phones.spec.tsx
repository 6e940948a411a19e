import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { holdRow, openBoard, pass, row, strip, tapRows } from '../../../test/trip-board';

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

describe('a finger that comes down on a row', () => {
  const scrollable = () => screen.getByTestId('child-list').props.scrollEnabled;

  /** Whether the list could scroll as the finger lifted. */
  async function rest(child: number, ms: number) {
    const { handlers } = getByGestureTestId(`hold-${row(child).props.testID}`);
    act(() => handlers.onBegin());
    await pass(ms);
    const could = scrollable();
    act(() => handlers.onFinalize());
    await pass(500);
    expect(scrollable()).toBe(true);
    return could;
  }

  it('keeps Android’s list from taking its drift for a scroll, only if it rests on a mark', async () => {
    await openBoard({ trip: 'to_school' });
    await tapRows(1);
    expect(await rest(1, 200)).toBe(!android);
    expect(await rest(1, 50)).toBe(true);
    expect(await rest(2, 200)).toBe(true);
  });
});
