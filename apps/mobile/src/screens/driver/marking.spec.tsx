import { MINUTE_MS } from '@school-transport/rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { device } from '../../../test/device';
import {
  choose,
  finger,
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

  it('shows the roster’s note, and the school’s id where name and class are shared', async () => {
    const students = [
      { name: 'Ana Li', externalId: 'S1', note: 'Must be met by an adult' },
      { name: 'Ana Li', externalId: 'S2' },
      { name: 'Ana Li', externalId: 'S3', classSection: '5B' },
    ];
    await openBoard({ trip: 'to_school', students });
    expect(screen.getByLabelText(/4A · S1/)).toHaveTextContent(/4A · S1.*Must be met by an adult$/);
    expect(screen.getByLabelText('Ana Li, 4A · S2, Not marked')).toBeVisible();
    expect(screen.getByLabelText('Ana Li, 5B, Not marked')).toBeVisible();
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
  it('takes a long press', async () => {
    const { recorded } = await openBoard({ trip: 'to_school' });
    expect(strip().getByText('Hold to undo')).toBeVisible();
    await tapRows(1);

    await holdRow(1);
    expect(strip().getByText('Mark undone')).toBeVisible();
    expect(recorded()).toEqual([]);

    await pass(10_000);
    expect(strip().getByText('Tap a child who boards')).toBeVisible();
    await tapRows(1);
    expect(recorded()).toEqual(['Child 1 boarded']);
  });

  it('is all that a hold does, in both steps', async () => {
    const { recorded } = await openBoard({ trip: 'from_school' });
    await tapRows(1);
    await holdRow(2);
    expect(screen.getByTestId('status-strip')).toHaveTextContent('Child 2Nothing to undo');
    await choose('radio', 'Drop-off');
    await holdRow(1);
    expect(screen.getByTestId('status-strip')).toHaveTextContent('Child 1Nothing to undo');
    expect(recorded()).toEqual(['Child 1 boarded']);
  });

  it('is an accessibility action on a marked row', async () => {
    const { recorded } = await openBoard({ trip: 'to_school' });
    const perform = async (actionName: string) => {
      fireEvent(row(1), 'accessibilityAction', { nativeEvent: { actionName } });
      await pass(0);
    };
    const undo = { name: 'hold', label: 'Undo' };
    expect(row(1).props.accessibilityActions).not.toContainEqual(undo);

    fireEvent(row(1), 'accessibilityTap');
    await pass(0);
    expect(row(1).props.accessibilityActions).toContainEqual(undo);
    await perform('hold');
    expect(recorded()).toEqual([]);
  });

  it('is refused after 10 minutes, with the child and the reason', async () => {
    await openBoard({ trip: 'to_school' });
    await tapRows(1);
    await pass(11 * MINUTE_MS);
    await holdRow(1);

    expect(strip().getByText('Too late to undo (10 min)')).toBeVisible();
    await tap('More choices');
    await see('Your transporter can correct it.');
    expect(screen.getByRole('heading', { name: 'Child 1' })).toBeVisible();
    await tap('Close');
    expect(row(1)).toBeChecked();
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
    await finger(row(1)).stay();
    expect(recorded()).toEqual(['Child 1 boarded']);

    await pass(200);
    await tapRows(2);
    expect(recorded()).toEqual(['Child 1 boarded', 'Child 2 boarded']);
  });
});
