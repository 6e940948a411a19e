import { screen, within } from '@testing-library/react-native';
import {
  choose,
  openBoard,
  pass,
  row,
  seeCount,
  SHOWN_MS,
  strip,
  tapRows,
} from '../../../test/trip-board';
import { see, tap } from '../../../test/user';

describe('a child still aboard past their stop', () => {
  const cue = () => screen.queryByRole('button', { name: /^Past their stop$/ });

  async function passChild2() {
    const scene = await openBoard({ trip: 'from_school' });
    scene.fake.faults.until('offline');
    await tapRows(1, 2, 5, 6);
    await choose('radio', 'Drop-off');
    await tapRows(1);
    expect(screen.queryByText(/their stop/)).toBeNull();
    await tapRows(5);
    return scene;
  }

  it('is named with no signal, beside the word on the connection, and blocks nothing', async () => {
    await passChild2();
    expect(cue()).toHaveTextContent('Child 2Past their stop');
    expect(strip().getByText('Not saved – check connection')).toBeVisible();
    await tapRows(6, 2);
    await seeCount('4/4');
    expect(cue()).toBeNull();
  });

  it.each([
    [2, 1],
    [0, 0],
  ])(
    'with the ride home ordered up to stop %i, names %i whose stop was passed',
    async (last, named) => {
      await openBoard({ trip: 'from_school', lastOrderedStopHome: last });
      await tapRows(1, 5);
      await choose('radio', 'Drop-off');
      await tapRows(5);
      expect(screen.queryAllByRole('button', { name: /^Past their stop$/ })).toHaveLength(named);
    },
  );

  it('is let be once the driver says that they get off later', async () => {
    await passChild2();
    await tap('Show who is past their stop');
    expect(screen.getByLabelText('Still on the bus (1)')).toHaveTextContent(/^Child 2/);
    await tap('They get off later');
    expect(cue()).toBeNull();
    await see('2 still on the bus · 2 not marked');
  });
});

it('shows the medical note and the roster’s wherever the child is listed', async () => {
  const students = [{ medicalNote: 'Nut allergy', note: 'Front seat' }];
  await openBoard({ trip: 'to_school', students });
  const notes = /Medical: Nut allergy.*Front seat/;
  expect(row(1)).toHaveTextContent(notes);
  expect(row(1)).toHaveAccessibleName(notes);
  await tap('End trip');
  expect(screen.getByLabelText('Not marked (1)')).toHaveTextContent(notes);
  await tap(/^Child 1/);
  expect(screen.getAllByText('Medical: Nut allergy')).toHaveLength(3);
});

describe('a child who must be met', () => {
  async function atTheStop(metBy: string[]) {
    const scene = await openBoard({ trip: 'from_school', students: [{ metBy }, {}] });
    await tapRows(1, 2);
    await choose('radio', 'Drop-off');
    const lastRecord = async () => {
      await pass(SHOWN_MS);
      return scene.bus.trips[0]!.marks.at(-1);
    };
    return { ...scene, lastRecord };
  }

  it('is dropped by naming who met them, while any other drop stays one tap', async () => {
    const { recorded, lastRecord } = await atTheStop(['Mia Roe', 'Gran']);
    expect(within(row(1)).getByText('Must be met')).toBeVisible();
    await tapRows(2, 1);
    await see('Who met Child 1?');
    await tap('Close');
    expect(recorded().slice(2)).toEqual(['Child 2 dropped']);

    await tapRows(1);
    await tap('Gran');
    expect(await lastRecord()).toMatchObject({ kind: 'dropped', metBy: 'Gran' });
  });

  it('is asked about from the End sheet too', async () => {
    const { lastRecord } = await atTheStop(['Mia Roe']);
    await tap('End trip');
    await tap(/^Child 1/);
    await tap('Dropped');
    await tap('Someone else');
    expect(await lastRecord()).toMatchObject({ kind: 'dropped', metBy: 'Someone else' });
  });

  it('can be brought back', async () => {
    const { lastRecord } = await atTheStop([]);
    await tapRows(1);
    await see('An adult');
    await tap('Brought back to school');
    expect(await lastRecord()).toMatchObject({ kind: 'returned' });
  });
});
