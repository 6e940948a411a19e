import { expect, officeOf, seedSchool, test } from '../support';
import { signIn } from '../support/entry';
import { choose } from '../support/fleet';
import { walk, WALKER } from './walk';

test('a double tap is one tap at the gate, on a plan and in a breakdown', async ({
  server,
  openPhone,
}) => {
  const buses = [
    { number: '7', students: ['Ann Lee', 'Ben Ray'] },
    { number: '4', students: ['Cal Fox'] },
  ];
  const [school, phone] = await Promise.all([seedSchool(server, { buses }), openPhone(WALKER)]);
  await signIn(phone, school);
  const atGate = (name: string) => () =>
    phone.page.getByRole('group', { name: 'Ann Lee' }).getByRole('button', { name });

  await walk(phone, [
    ['Gate list', '3 children still due'],
    [atGate('Collected'), '2 children still due'],
    [atGate('Undo'), '3 children still due'],
    [atGate('Staying'), '2 children still due', () => phone.screenshot('plans/gate-list')],
    ['Back', 'Find a child'],
    [/^Bus 7 /, 'Students ('],
    [/^Ann Lee/, 'Staying at school on'],
    ['Add a plan', 'When?'],
    ['Save plan', 'Which plan stands?', () => choose(phone, 'radio', 'Collected')],
    ['The new plan', 'Collected on'],
    ['End', 'End this plan?'],
    ['End plan', 'Plan ended'],
    ['Back', 'Students ('],
    [/^Breakdown/, 'To which bus?'],
    [/^All 2 children/, 'Everyone'],
    ['Done', 'To which bus?'],
    ['Move 2 children', 'Moved to Bus 4', () => choose(phone, 'radio', /^Bus 4/)],
    ['Done', 'Students ('],
  ]);
  expect((await officeOf(server).plans(school.code)).plans).toHaveLength(3);
});
