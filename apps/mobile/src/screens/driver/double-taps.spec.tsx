import { choose, openBoard, pass, tapRows } from '../../../test/trip-board';
import { tap } from '../../../test/user';

/** Each ends with a tap on a button that then gives its place to the rows. */
const UNCOVERINGS = {
  'a sheet’s Close': ['End trip', 'Close'],
  'a dialog’s Keep trip': ['Menu', /Cancel trip/, 'Keep trip'],
  'the search’s Done': ['Search by name', 'Done'],
};

it.each(Object.entries(UNCOVERINGS))('a double tap on %s marks nobody', async (_, buttons) => {
  const { recorded } = await openBoard({ trip: 'to_school' });
  for (const button of buttons) await tap(button);
  await tapRows(1);
  expect(recorded()).toEqual([]);

  await pass(1000);
  await tapRows(1);
  expect(recorded()).toEqual(['Child 1 boarded']);
});

it('a double tap on Hide marked children marks nobody', async () => {
  const { recorded } = await openBoard({ trip: 'to_school' });
  await choose('checkbox', 'Remaining');
  await tapRows(1);
  await tap('Hide marked children');
  await tapRows(2);
  expect(recorded()).toEqual(['Child 1 boarded']);
});

it('a double tap on Go to Drop-off drops nobody', async () => {
  const { attendant, recorded } = await openBoard({ trip: 'to_school' });
  await attendant.mark([2]);
  await attendant.end();
  await attendant.start('from_school');
  await tapRows(1);
  await choose('radio', 'Drop-off');
  await tap('Go to Drop-off');
  await tapRows(1);
  expect(recorded()).toEqual(['Child 1 boarded']);
});
