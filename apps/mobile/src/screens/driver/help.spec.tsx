import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  hint,
  openBoard,
  pass,
  seeCount,
  SHOWN_MS,
  strip,
  tapRows,
} from '../../../test/trip-board';
import { see, tap } from '../../../test/user';

async function withOfficePhone() {
  const dial = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
  const scene = await openBoard();
  scene.school.officePhone = '+44 113 496 0000';
  await scene.relaunch();
  return { ...scene, dial };
}

it('calls the office from the menu', async () => {
  const { dial } = await withOfficePhone();
  await tap('Menu');
  await tap(/^Call the office/);
  expect(dial.mock.calls).toEqual([['tel:+441134960000']]);
});

it('Need help says plainly that it is not sent, offers the call, and goes with the signal', async () => {
  const { fake, dial, relaunch } = await withOfficePhone();
  const reconnect = fake.faults.until('offline');
  await tap('Menu');
  await tap('Need help');
  await tap('Tell the school');
  await see('The school does not know yet. Make a phone call.');
  await tap('Call the office');
  expect(dial).toHaveBeenCalledTimes(1);

  await relaunch();
  await tap(/^Help request not sent/);
  reconnect();
  await hint();
  await see('Help request of 07:30 sent');
  expect(screen.queryByText('Help request not sent')).toBeNull();
});

it('an app that is too old says so, and keeps marking', async () => {
  const { fake, recorded, relaunch } = await openBoard({ trip: 'to_school' });
  const update = fake.faults.until(426);
  await tapRows(1, 2);
  await pass(SHOWN_MS);
  expect(strip().getByText('Update the app')).toBeVisible();
  await seeCount('2/6 · 2 waiting');
  await tap('Show details (1)');
  await see(/This phone keeps them/);

  update();
  await relaunch();
  await seeCount('2/6 on board');
  expect(recorded()).toHaveLength(2);
});
