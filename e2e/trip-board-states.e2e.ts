import { childStatusSchema, type ChildStatus, type Direction } from '@school-transport/types';
import { expect, seedSchool, test, type Phone } from './support';
import { signIn } from './support/entry';
import { fill, openBus } from './support/fleet';
import { exported } from './support/register';
import { TripBoard } from './support/trip-board';

interface Case {
  name: string;
  /** While the trip runs, and once it has ended if that differs. */
  statuses: ChildStatus[];
  boards?: boolean;
  /** What the driver then picks from the child's choices. */
  choice?: string;
  /** The row, while the trip runs and once it has ended; by default the choice. */
  row?: [string, string];
  busDetail?: RegExp;
  endSheet?: 'Still on the bus' | 'Not marked';
  /** The export's `status` and `explanation`. */
  register: string;
}

const said = (name: string, status: ChildStatus, choice: string, marked = 'not_marked'): Case => ({
  name,
  statuses: [status],
  boards: marked !== 'not_marked',
  choice,
  register: `${marked} ${status}`,
});

const NEVER_BOARDED = [
  said('Ada', 'absent', 'Absent'),
  said('Ben', 'collected', 'Collected by an adult'),
  said('Cleo', 'other_bus', 'On another bus'),
];

const UNMARKED: Case = {
  name: 'Dev',
  statuses: ['not_marked'],
  row: ['Not marked', 'Not marked'],
  busDetail: /Not marked/,
  endSheet: 'Not marked',
  register: 'not_marked',
};

const RODE_IN: Omit<Case, 'name'> = {
  statuses: ['on_bus', 'boarded'],
  row: ['Boarded', 'Boarded'],
  busDetail: /Boarded/,
  register: 'boarded',
};

const LEFT_ON_BUS: Omit<Case, 'name'> = {
  statuses: ['on_bus', 'not_dropped'],
  row: ['On the bus', 'Not dropped'],
  busDetail: /Boarded.*no drop recorded/,
  endSheet: 'Still on the bus',
  register: 'not_dropped',
};

const GUEST = 'Zed';

const TRIPS: Record<Direction, { cases: Case[]; count: string; check: string }> = {
  to_school: {
    cases: [
      ...NEVER_BOARDED,
      UNMARKED,
      { ...RODE_IN, name: 'Eli', boards: true },
      said('Fay', 'transferred', 'Moved to another bus', 'boarded'),
      { ...RODE_IN, name: GUEST },
    ],
    count: '3/7',
    check: '1 left the bus · 3 not riding · 1 to go',
  },
  from_school: {
    cases: [
      ...NEVER_BOARDED,
      { ...UNMARKED, row: ['Not boarded', 'Not marked'] },
      { ...LEFT_ON_BUS, name: 'Eli', boards: true },
      said('Fay', 'transferred', 'Moved to another bus', 'not_dropped'),
      said('Gus', 'returned', 'Brought back to school', 'not_dropped'),
      said('Hana', 'staying', 'Staying at school'),
      { name: 'Ivo', statuses: ['dropped'], boards: true, choice: 'Dropped', register: 'dropped' },
      { ...LEFT_ON_BUS, name: GUEST },
    ],
    count: '1/5',
    check: '2 still on the bus · 1 not marked',
  },
};

async function record(board: TripBoard, direction: Direction, cases: Case[]) {
  const { phone } = board;
  await board.start(direction);
  await board.tap(cases.filter(({ boards }) => boards));
  await phone.tap('Menu');
  await phone.tap('Add a guest');
  await fill(phone, { 'Guest’s name': GUEST });
  await phone.tap('Add and board');
  if (direction === 'from_school') await board.choose('Drop-off');
  for (const child of cases) if (child.choice) await board.explain(child, child.choice);
}

async function listedUnder({ page }: Phone, title: string) {
  const items = page.getByRole('list', { name: title }).getByRole('listitem');
  return (await items.allInnerTexts()).map((text) => text.split('\n')[0]);
}

test('the cases below cover every state of a child', () => {
  const covered = Object.values(TRIPS).flatMap(({ cases }) => cases.flatMap((it) => it.statuses));
  expect(new Set(covered)).toEqual(new Set(childStatusSchema.options));
});

for (const [direction, { cases, count, check }] of Object.entries(TRIPS)) {
  test(`the row, the counts, the End sheet, Bus Detail and the export agree: ${direction}`, async ({
    server,
    openPhone,
  }) => {
    const students = cases.map(({ name }) => name).filter((name) => name !== GUEST);
    const school = await seedSchool(server, { buses: [{ number: '7', students, stops: 1 }] });
    const board = await TripBoard.open(await openPhone(), await school.driverCode('7'));
    const { phone } = board;
    await record(board, direction as Direction, cases);

    await board.seeCount(count);
    await phone.see(check);
    for (const child of cases) await board.seeState(child, child.row?.[0] ?? child.choice!);
    await phone.tap('End trip');
    await phone.see('Tap a name');
    for (const title of ['Still on the bus', 'Not marked']) {
      const names = cases.filter(({ endSheet }) => endSheet === title).map(({ name }) => name);
      expect(await listedUnder(phone, title), title).toEqual(names);
    }
    await phone.tap('Not yet');
    await board.end();
    await board.seeCount(`${count} (boarded|dropped)`);
    for (const child of cases) await board.seeState(child, child.row?.[1] ?? child.choice!);

    const desk = await openPhone();
    // Tall, so that the whole roster is drawn.
    await desk.page.setViewportSize({ width: 360, height: 3000 });
    await signIn(desk, school);
    await openBus(desk, '7');
    await desk.see(count);
    for (const { name, busDetail, choice } of cases) {
      const row = desk.page.getByTestId('student-row').filter({ hasText: new RegExp(`^${name}`) });
      await expect.poll(() => row.textContent()).toMatch(busDetail ?? choice!);
    }

    const register = (await exported(server, school)).map(({ name, status, explanation }) =>
      `${name} ${status} ${explanation}`.trim(),
    );
    expect(register).toEqual(cases.map(({ name, register }) => `${name} ${register}`));
  });
}
