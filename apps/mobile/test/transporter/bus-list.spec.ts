import { MINUTE_MS } from '@school-transport/rules';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { see, tap } from '../user';
import { drive, hint, pass, requests, row, setScene } from './scene';

const bus7 = () => row('bus-row', 'Bus 7');

it('shows each bus with its seats and QR status, and flags one over capacity', async () => {
  const { fake, school, bus, open } = setScene();
  fake.seed.bus(school, { number: '10', students: 3, capacity: 2 });
  fake.seed.bus(school, { number: '2', students: 2, capacity: 2 });
  fake.seed.driverCode(bus);
  await open();

  const names = (await screen.findAllByText(/^Bus \d+$/)).map((name) => name.props.children);
  expect(names).toEqual(['Bus 2', 'Bus 7', 'Bus 10']);
  for (const text of ['North Loop', '4/40', 'QR active', 'No trip yet'])
    expect(bus7().getByText(text)).toBeVisible();
  expect(row('bus-row', 'Bus 10').getByText('No QR')).toBeVisible();
  expect(row('bus-row', 'Over capacity').getByText('3/2')).toBeVisible();
  expect(screen.getAllByText('Over capacity')).toHaveLength(1);
});

it('says when the school has no buses, and finds one on a pull', async () => {
  const { fake, school, bus, open } = setScene();
  fake.state.buses.delete(bus.id);
  await open();
  await see('No buses for this school yet.');

  fake.seed.bus(school, { number: '9' });
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await see('Bus 9')).toBeVisible();
});

it('follows a morning trip, and says "boarded" once it has ended', async () => {
  const { fake, bus, open } = setScene();
  await open();
  const driver = await drive(fake, bus, 'to_school');
  await driver.mark(bus.students.slice(0, 3));
  await hint(bus);
  await see('To school · 3/4 on board');

  await driver.end();
  await hint(bus);
  expect(await see('To school, ended · 3/4 boarded')).toBeVisible();
});

it('makes one request of a storm of hints, and renders only the bus that changed', async () => {
  const { fake, school, bus, open } = setScene();
  fake.seed.bus(school, { number: '2' });
  const driver = await drive(fake, bus, 'to_school');
  await open();
  await pass(5000);
  const quietRow = () => screen.getAllByTestId('bus-row')[0]!.props;
  const [before, fetched] = [quietRow(), requests(fake, 'buses').length];

  await hint(bus);
  await driver.mark(bus.students);
  for (let count = 0; count < 200; count++) await hint(bus);
  await pass(5000);

  expect(bus7().getByText('To school · 4/4 on board')).toBeVisible();
  expect(requests(fake, 'buses').length - fetched).toBe(2);
  expect(quietRow()).toBe(before);
});

it('fetches nothing behind another screen, and catches up on return', async () => {
  const { fake, bus, open } = setScene();
  await open();
  await tap('Account');
  const fetched = requests(fake, 'buses').length;
  await drive(fake, bus, 'to_school');
  await hint(bus);
  await pass(5000);
  expect(requests(fake, 'buses')).toHaveLength(fetched);

  await tap('Back');
  await pass(100);
  expect(bus7().getByText('To school · 0/4 on board')).toBeVisible();
});

it('notices an overdue bus, though no hint tells of it', async () => {
  const { fake, bus, open } = setScene();
  await (await drive(fake, bus, 'to_school')).mark(bus.students);
  await open();
  await see('To school · 4/4 on board');
  expect(bus7().queryByText(/Act now/)).toBeNull();

  jest.setSystemTime(Date.now() + 90 * MINUTE_MS);
  await pass(MINUTE_MS);
  expect(bus7().getByText('Act now: 4')).toBeVisible();
});

it('never shows a late reply for the previous school', async () => {
  const { fake, user, bus, open } = setScene();
  const second = fake.seed.school({ name: 'Riverside Academy' });
  fake.seed.bus(second, { number: '21' });
  user.schools.push(second);
  await open();
  await pass(5000);
  const release = fake.faults.once('held', 'buses');
  await hint(bus);

  await tap('Switch school');
  await tap(/Riverside Academy/);
  await see('Bus 21');
  release();
  await pass(5000);
  expect(screen.getByRole('heading', { name: 'Riverside Academy' })).toBeVisible();
  expect(screen.queryByText('Bus 7')).toBeNull();
});
