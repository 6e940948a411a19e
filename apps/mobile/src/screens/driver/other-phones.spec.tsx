import { MINUTE_MS } from '@school-transport/rules';
import { screen } from '@testing-library/react-native';
import { openBoard, pass, tapRows } from '../../../test/trip-board';
import { enterAsDriver, see, tap } from '../../../test/user';

const ALL_CLEAR = 'Everyone accounted for';

it('End never calls everyone accounted for while another phone holds taps', async () => {
  const { attendant } = await openBoard({ trip: 'to_school', students: 1 });
  await tapRows(1);
  await attendant.hold(2);
  await tap('End trip');
  await see('Another phone has 2 unsent taps');
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();

  await attendant.hold(0);
  await pass(30_000);
  expect(screen.queryByText(/^Another phone/)).toBeNull();
  expect(screen.getAllByText(ALL_CLEAR)).toHaveLength(2);
});

it('nor once another phone has been silent for 2 minutes, even after a Regenerate', async () => {
  const { fake, bus, relaunch } = await openBoard({ trip: 'to_school', students: 1 });
  await tapRows(1);
  const qr = fake.seed.regenerateCode(bus);
  await relaunch(3 * MINUTE_MS);
  await see('Access revoked');
  await enterAsDriver(qr);
  await tap('End trip');
  await see('Another phone is silent');
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
});

it('Cancel gives the same warnings', async () => {
  const { attendant } = await openBoard({ trip: 'to_school' });
  await tap('Menu');
  await tap('Cancel trip');
  expect(screen.queryByText(/^Another phone/)).toBeNull();
  await pass(3 * MINUTE_MS);
  await see('Another phone is silent');
  await attendant.hold(1);
  await pass(30_000);
  await see('Another phone has 1 unsent tap');
});
