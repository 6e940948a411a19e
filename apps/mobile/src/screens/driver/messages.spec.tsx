import { screen } from '@testing-library/react-native';
import {
  hint,
  openBoard,
  pass,
  row,
  seeCount,
  SHOWN_MS,
  strip,
  tapRows,
} from '../../../test/trip-board';
import { tap } from '../../../test/user';

describe('a message goes with its cause', () => {
  it('"Already marked" opens no sheet after an End and a Resume', async () => {
    const { attendant } = await openBoard({ trip: 'to_school' });
    await tapRows(1, 1);
    expect(strip().getByText('Already marked')).toBeVisible();
    await attendant.end();
    expect(screen.queryByText('Already marked')).toBeNull();

    await tap('Resume trip');
    await tap('Resume');
    await seeCount('1/6');
    expect(screen.queryByText('Moved to another bus')).toBeNull();
  });

  it('"Already marked" goes when another phone undoes the mark', async () => {
    const { attendant } = await openBoard({ trip: 'to_school' });
    await attendant.mark([1]);
    await tapRows(1);
    await attendant.undo(0);
    expect(screen.queryByText('Already marked')).toBeNull();
  });

  it('"Refused" goes when the child is marked again', async () => {
    const { fake } = await openBoard({ trip: 'to_school' });
    fake.faults.once(403, 'sendActions');
    await tapRows(1);
    await pass(SHOWN_MS);
    expect(strip().getByText('Refused: Child 1')).toBeVisible();
    await tapRows(1);
    await pass(SHOWN_MS);
    expect(screen.queryByText(/Refused/)).toBeNull();
  });

  it('a late tap that the other phone also made is not said to be out of the count', async () => {
    const { fake, attendant } = await openBoard({ trip: 'to_school' });
    const reconnect = fake.faults.until('offline');
    await tapRows(1, 2);
    await attendant.mark([1]);
    await attendant.end();
    reconnect();
    await hint();

    expect(row(1)).toHaveAccessibleName('Child 1, 4A, Boarded 07:30');
    await tap(/^Refused: Child 2/);
    expect(screen.queryByText(/^Child 1 · /)).toBeNull();
  });
});
