import { DAY_MS } from '@school-transport/rules';
import { screen } from '@testing-library/react-native';
import { choose, hint, openBoard, pass, SHOWN_MS, start, tapRows } from '../../../test/trip-board';
import { see, tap } from '../../../test/user';

it('a clock that is a day behind does not block Start', async () => {
  const { fake, attendant, bus, relaunch } = await openBoard({ trip: 'to_school' });
  await attendant.end();
  const reconnect = fake.faults.until('offline');
  await relaunch(DAY_MS, -DAY_MS);
  await see('To school is done');

  await tap('Is today not Tue 2 Mar?');
  await choose('radio', 'Wed 3 Mar');
  await tap('Use this day');
  await start('To school');
  await tapRows(1);
  reconnect();
  await hint();
  expect(bus.trips.map(({ trip }) => trip.date)).toEqual(['2027-03-02', '2027-03-03']);
});

it('asks which day it was when the phone cannot tell, and sends nothing until then', async () => {
  const { fake, bus, relaunch } = await openBoard();
  const reconnect = fake.faults.until('offline');
  await relaunch(DAY_MS, -400 * DAY_MS);
  await start('To school');
  await tapRows(1);
  reconnect();
  await relaunch(DAY_MS, 400 * DAY_MS);

  await see(/Choose the day of the trip to school/);
  expect(screen.getByRole('button', { name: 'Use this day' })).toBeDisabled();
  await tap('Close');
  expect(bus.trips).toEqual([]);

  await tap(/^Which day was this trip/);
  await choose('radio', 'Wed 3 Mar');
  await tap('Use this day');
  await pass(SHOWN_MS);
  await tap(/Tap to send/);
  await hint();
  expect(screen.queryByText('Which day was this trip?')).toBeNull();
  expect(bus.trips).toMatchObject([{ trip: { date: '2027-03-03' }, marks: [{ kind: 'boarded' }] }]);
});
