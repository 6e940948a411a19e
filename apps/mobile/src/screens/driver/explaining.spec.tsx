import { MINUTE_MS } from '@school-transport/rules';
import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  choose,
  explain,
  holdOn,
  holdRow,
  openBoard,
  openChoices,
  pass,
  row,
  rowNames,
  seeCount,
  SHOWN_MS,
  tapOn,
  tapRows,
} from '../../../test/trip-board';
import { see, tap, type } from '../../../test/user';

const CHOICE =
  /^(Boarded|Dropped|Absent|Collected by|Staying at|On another bus|Moved to|Brought back|Undo “)/;
const choices = () =>
  screen
    .getAllByRole('button', { name: CHOICE })
    .map((button) => within(button).getByText(CHOICE).props.children);

describe('a child who is not riding', () => {
  it('is explained with no signal, leaves the check line, and still boards with one tap', async () => {
    const { fake, recorded, relaunch } = await openBoard({ trip: 'to_school', students: 3 });
    const reconnect = fake.faults.until('offline');
    await openChoices(1);
    expect(choices()).toEqual(['Boarded', 'Absent', 'Collected by an adult', 'On another bus']);
    await tap('Absent');
    expect(row(1)).toHaveAccessibleName('Child 1, 4A, Absent, Waiting');
    await see('1 not riding · 2 to go');

    await tapRows(2, 3);
    await see('Everyone accounted for');
    reconnect();
    await relaunch();
    await seeCount('2/3 on board');
    expect(recorded()).toEqual(['Child 1 absent', 'Child 2 boarded', 'Child 3 boarded']);

    await tapRows(1);
    await seeCount('3/3 on board');
  });

  it('leaves Remaining, and is unmarked again by a hold', async () => {
    await openBoard({ trip: 'from_school', students: 2 });
    await explain(1, 'Staying at school');
    await choose('checkbox', 'Remaining');
    expect(rowNames()).toEqual(['Child 2']);
    await choose('checkbox', 'Remaining');
    await holdRow(1);
    expect(row(1)).toHaveAccessibleName('Child 1, 4A, Not marked');
  });

  it('is refused, with the reason, once another phone has boarded them', async () => {
    const { attendant, recorded } = await openBoard({ trip: 'to_school' });
    await openChoices(1);
    await attendant.mark([1]);
    await tap('Absent');
    await see('Already marked as boarded');
    expect(choices()).toEqual(['Moved to another bus', 'Undo “Boarded”']);
    expect(recorded()).toEqual(['Child 1 boarded']);
  });
});

describe('a child who is on the bus', () => {
  it('has the same choices in both steps, and never counts as dropped if brought back', async () => {
    const { recorded } = await openBoard({ trip: 'from_school', students: 1 });
    await tapRows(1);
    const offered = ['Dropped', 'Moved to another bus', 'Brought back to school', 'Undo “Boarded”'];
    await openChoices(1);
    expect(choices()).toEqual(offered);
    await tap('Close');
    await choose('radio', 'Drop-off');
    await openChoices(1);
    expect(choices()).toEqual(offered);
    await tap('Brought back to school');
    await tapRows(1);

    await see('No longer on this bus');
    await see('Everyone accounted for');
    await seeCount('0/1 dropped');
    expect(recorded()).toEqual(['Child 1 boarded', 'Child 1 returned']);
  });

  it('can be moved to another bus straight after boarding, and after the undo time', async () => {
    await openBoard({ trip: 'to_school', students: 3 });
    await tapRows(1, 2, 1);
    await tap('More choices');
    await tap('Moved to another bus');

    await pass(11 * MINUTE_MS);
    await holdRow(2);
    await tap('More choices');
    expect(choices()).toEqual(['Moved to another bus']);
    await tap('Moved to another bus');
    await see('2 left the bus · 1 to go');
  });
});

it('marks and explains names on the End sheet, which keeps its tick', async () => {
  const { recorded, bus } = await openBoard({ trip: 'to_school', students: 2 });
  await tap('End trip');
  await choose('checkbox', /bus is empty/);
  await tap(/^Child 1/);
  await tap('Boarded');
  await tap(/^Child 2/);
  await tap('Absent');
  await see('1 boarded · 1 not riding');
  await tap('Confirm and end');
  await pass(SHOWN_MS);
  expect(recorded()).toEqual(['Child 1 boarded', 'Child 2 absent']);
  expect(bus.trips[0]!.trip.busCheckedAt).not.toBeNull();
});

describe('a guest', () => {
  const guestRow = (name: string) => screen.getByLabelText(new RegExp(`^${name}, Guest`));

  it('comes from a search with no match, is counted, and must be dropped', async () => {
    await openBoard({ trip: 'from_school', students: 1 });
    await tap('Search by name');
    await type('Search by name', ' <b>Zed ');
    await tap('Add as a guest');
    await tap('Add and board');
    await tap('Done');
    expect(rowNames()).toEqual(['Child 1', '<b>Zed']);
    await seeCount('0/1 dropped1 of 2 boarded');

    await tap('End trip');
    expect(screen.getByLabelText(/^Still on the bus/)).toHaveTextContent('<b>ZedGuest');
    await tap('Not yet');
    await choose('radio', 'Drop-off');
    await tapOn(guestRow('<b>Zed'));
    await seeCount('1/1 dropped');
  });

  it('needs a name of 1 to 100 characters, which outlasts a closed sheet', async () => {
    await openBoard({ trip: 'to_school' });
    await tap('Menu');
    await tap('Add a guest');
    await type('Guest’s name', '  ');
    await tap('Add and board');
    await see('Type a name.');
    expect(screen.getByLabelText('Guest’s name')).toHaveProp('maxLength', 100);
    await type('Guest’s name', 'child 2');
    await see(/^Child 2 is on this list/);

    await tap('Close');
    await tap('Menu');
    await tap('Add a guest');
    expect(screen.getByLabelText('Guest’s name')).toHaveDisplayValue('child 2');
    await seeCount('0/6');
  });

  it('is added once by a double tap, is not removed by a hold alone, and then moves no row', async () => {
    await openBoard({ trip: 'to_school', students: 1 });
    await tap('Menu');
    await tap('Add a guest');
    await type('Guest’s name', 'Abe');
    const add = screen.getByRole('button', { name: 'Add and board' });
    fireEvent.press(add);
    fireEvent.press(add);
    await seeCount('1/2 on board');

    await holdOn(guestRow('Abe'));
    await seeCount('1/2 on board');
    await tap('Remove this guest');
    await seeCount('0/1 on board');
    expect(guestRow('Abe')).toHaveAccessibleName('Abe, Guest, No longer on this list');
    await tap('Put the list back in order');
    expect(rowNames()).toEqual(['Child 1']);
  });
});

it('asks for the driver’s name and number beside the bus check, and remembers them', async () => {
  const { relaunch } = await openBoard({ trip: 'to_school' });
  await tap('End trip');
  await tap('Add your name (optional)');
  await type('Name', ' Sam Oke ');
  await type('Phone number', 'soon');
  await tap('Save');
  await see('That is not a phone number.');
  await type('Phone number', '07700 900123');
  await tap('Save');
  await see('Driver: Sam Oke');

  await relaunch();
  await tap('Menu');
  await see('Sam Oke · 07700 900123');
});
