import { MINUTE_MS } from '@school-transport/rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { device } from '../../../test/device';
import {
  choose,
  holdRow,
  openBoard,
  pass,
  row,
  seeCount,
  strip,
  tapRows,
} from '../../../test/trip-board';
import { see, tap } from '../../../test/user';

beforeEach(jest.clearAllMocks);

describe('to school', () => {
  it('marks with one tap, once, at the school’s time, and counts by stop', async () => {
    const { recorded } = await openBoard({ trip: 'to_school', utcOffsetMinutes: 60 });
    expect(device.camera.view).toBeNull();

    await tapRows(1, 1, 5);

    await seeCount('2/6 on board');
    expect(row(1)).toBeChecked();
    expect(row(1)).toHaveAccessibleName('Child 1, 4A, Boarded 08:30');
    expect(row(2)).not.toBeChecked();
    expect(screen.getByRole('heading', { name: 'Stop 1' })).toHaveTextContent(/1 of 4$/);
    expect(screen.getByRole('heading', { name: 'Stop 2' })).toHaveTextContent(/1 of 2$/);
    expect(recorded()).toEqual(['Child 1 boarded', 'Child 5 boarded']);
  });

  it('renders no other row for a tap, nor for the snapshot that follows it', async () => {
    await openBoard({ trip: 'to_school' });
    const [tapped, other] = [row(1).props, row(2).props];

    await tapRows(1);
    await seeCount('1/6 on board');

    expect(row(1).props).not.toBe(tapped);
    expect(row(2).props).toBe(other);
  });

  it('tells screen readers the new count', async () => {
    await openBoard({ trip: 'to_school' });
    await tapRows(1);
    const spoken = '1 of 6 on board, 5 still to board';
    expect(screen.getByRole('status', { name: spoken })).toBeOnTheScreen();
    const announced = jest
      .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
      .mock.calls.flat();
    expect(announced).toContain(spoken);
  });
});

describe('undo', () => {
  it('takes a long press, whose release does not mark again', async () => {
    const { recorded } = await openBoard({ trip: 'to_school' });
    expect(strip().getByText('Press and hold to undo')).toBeVisible();
    await tapRows(1);

    await holdRow(1);
    fireEvent(row(1), 'longPress');
    fireEvent.press(row(1));
    await pass(0);
    expect(strip().getByText('Mark undone')).toBeVisible();
    expect(recorded()).toEqual([]);

    await tapRows(1);
    expect(recorded()).toEqual(['Child 1 boarded']);
  });

  it('lets the finger drift by half a row', async () => {
    await openBoard({ trip: 'to_school' });
    expect(getByGestureTestId(`hold-${row(1).props.testID}`)).toMatchObject({
      config: { maxDist: 32 },
    });
  });

  it('is an accessibility action on a marked row', async () => {
    const { recorded } = await openBoard({ trip: 'to_school' });
    const perform = async (actionName: string) => {
      fireEvent(row(1), 'accessibilityAction', { nativeEvent: { actionName } });
      await pass(0);
    };
    const undo = { name: 'undo', label: 'Undo' };
    expect(row(1).props.accessibilityActions).not.toContainEqual(undo);

    await perform('activate');
    expect(row(1).props.accessibilityActions).toContainEqual(undo);
    await perform('undo');
    expect(recorded()).toEqual([]);
  });

  it('is refused after 10 minutes, with the child and the reason', async () => {
    await openBoard({ trip: 'to_school' });
    await tapRows(1);
    await pass(11 * MINUTE_MS);
    await holdRow(1);

    expect(screen.getByTestId('status-strip')).toHaveTextContent(/Child 1.*Too late to undo/);
    expect(row(1)).toBeChecked();
    await pass(10_000);
    expect(strip().getByText('Tap a child who boards')).toBeVisible();
  });
});

describe('a moving list', () => {
  async function coast() {
    const list = screen.getByTestId('child-list');
    const size = { width: 360, height: 400 };
    const nativeEvent = {
      contentOffset: { x: 0, y: 9 },
      contentSize: size,
      layoutMeasurement: size,
    };
    fireEvent(list, 'scrollEndDrag', { nativeEvent });
    for (let frame = 0; frame < 20; frame++) {
      await pass(16);
      fireEvent.scroll(list, { nativeEvent });
    }
  }

  it('is stopped by a touch that neither marks nor undoes', async () => {
    const { recorded } = await openBoard({ trip: 'to_school' });
    await tapRows(1);

    await coast();
    await tapRows(2);
    await coast();
    await holdRow(1);
    expect(recorded()).toEqual(['Child 1 boarded']);

    await pass(200);
    await tapRows(2);
    expect(recorded()).toEqual(['Child 1 boarded', 'Child 2 boarded']);
  });
});

describe('from school', () => {
  it('never drops by a double tap, and refuses to drop a child who has not boarded', async () => {
    const { recorded } = await openBoard({ trip: 'from_school' });
    await tapRows(1, 1, 2);
    await seeCount('0/2 dropped');
    await see('2 of 6 boarded');

    await choose('radio', 'Drop-off');
    expect(row(1)).not.toBeChecked();
    await tapRows(1, 3);

    await seeCount('1/2 dropped');
    await see('1 still on the bus');
    expect(screen.getByTestId('status-strip')).toHaveTextContent(/Child 3.*Mark boarding first/);
    expect(recorded()).toEqual(['Child 1 boarded', 'Child 2 boarded', 'Child 1 dropped']);

    await choose('radio', 'Boarding');
    await holdRow(1);
    await see('Undo the drop-off first');
  });

  it('names those who rode in and have not boarded before it moves to Drop-off', async () => {
    const { attendant } = await openBoard({ trip: 'to_school' });
    await attendant.mark([1, 2]);
    await attendant.end();
    await attendant.start('from_school');
    await tapRows(1);

    await choose('radio', 'Drop-off');
    expect(screen.getByLabelText('Rode in this morning and not boarded')).toHaveTextContent(
      'Child 24A · Stop 1',
    );
    await tap('Keep boarding');
    expect(screen.getByRole('radio', { name: 'Boarding' })).toBeChecked();

    await choose('radio', 'Drop-off');
    await tap('Go to Drop-off');
    expect(screen.getByRole('radio', { name: 'Drop-off' })).toBeChecked();
  });

  it('keeps its step when another phone drops, and reopens on Drop-off after that', async () => {
    const { attendant, relaunch } = await openBoard({ trip: 'from_school' });
    await tapRows(1, 2);
    await relaunch();
    await attendant.mark([1], 'dropped');
    await seeCount('1/2');
    expect(screen.getByRole('radio', { name: 'Boarding' })).toBeChecked();

    await relaunch();
    expect(screen.getByRole('radio', { name: 'Drop-off' })).toBeChecked();
  });
});
