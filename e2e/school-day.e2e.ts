import { expect, seedSchool, test, type Phone, type SeededSchool } from './support';
import { signIn } from './support/entry';
import { choose, fill, flagNames, seeLevel, tapOnFlag } from './support/fleet';
import { exported } from './support/register';

const BUSES = [
  { number: '1', students: ['Ada Abbott', 'Ben Banda', 'Cleo Costa', 'Dev Dubois'] },
  { number: '2', students: ['Eli Eze', 'Fay Fischer', 'Gus Gupta'] },
  { number: '3', students: ['Hana Haddad', 'Ivo Ito'] },
  { number: '4', students: ['Kit Khan', 'Lea Lopez'] },
];

const firstName = (name: string) => name.split(' ')[0]!;

async function driverOf(school: SeededSchool, number: string, name: string) {
  const driver = await school.drive(number);
  driver.name = name;
  const all = await school.children(number);
  const called = (...names: string[]) => all.filter((each) => names.includes(firstName(each.name)));
  return Object.assign(driver, { all, called });
}

/** What the transporter sees and does, each from the Bus List and back to it. */
function deskOf(phone: Phone) {
  const back = () => phone.tap(/^Back$/);
  async function inLevel(level: string, act: () => Promise<unknown>) {
    await phone.tap(new RegExp(`^\\d+ ${level}$`));
    await phone.see(`${level} (`);
    await act();
    // A flag's own screen has a Back too, and may show the answer before it closes.
    await phone.see(`${level} (`);
    await back();
  }
  const listed = async () => (await flagNames(phone)).map(firstName).sort();
  return {
    async seesActNow(...names: string[]) {
      await seeLevel(phone, `${names.length} Act now`);
      await expect.poll(listed).toEqual(names);
    },
    sees: (figure: string) => seeLevel(phone, figure),
    taps: (level: string, flag: string, button: string) =>
      inLevel(level, async () => {
        await tapOnFlag(phone, flag, button);
        await phone.seeNo(button);
      }),
    answers: (level: string, flag: string, finding: string, note = '') =>
      inLevel(level, async () => {
        await tapOnFlag(phone, flag, 'Answer');
        await choose(phone, 'radio', finding);
        await fill(phone, { 'Note (optional)': note });
        await phone.tap('Save');
        await phone.seeNo('What happened?');
      }),
  };
}

test('a school day goes wrong in seven ways, and ends with every child truly accounted for', async ({
  server,
  openPhone,
}) => {
  const [school, phone] = await Promise.all([seedSchool(server, { buses: BUSES }), openPhone()]);
  const one = await driverOf(school, '1', 'Sam');
  const two = await driverOf(school, '2', 'Ngozi');
  const three = await driverOf(school, '3', 'Ravi');
  const four = await driverOf(school, '4', 'Tove');
  // Tall, so that the whole list of flags is drawn.
  await phone.page.setViewportSize({ width: 360, height: 2000 });
  await signIn(phone, school);
  const desk = deskOf(phone);

  // Dev is absent.
  for (const driver of [one, two, three, four]) await driver.start('to_school');
  await one.mark(one.called('Ada', 'Ben', 'Cleo'));
  await one.explain(one.called('Dev'), 'absent');
  for (const driver of [two, three, four]) await driver.mark(driver.all);
  await desk.sees('10 on a bus');
  await desk.sees('1 explained');
  await desk.seesActNow();

  // Bus 2 breaks down. Bus 3 takes two of its children as guests, and Gus's mother fetches him.
  await two.explain(two.all, 'transferred');
  for (const guest of ['Eli Eze', 'Fay Fischer']) await three.addGuest(guest);
  for (const driver of [one, two, three, four]) await driver.end();
  await desk.seesActNow('Eli', 'Fay', 'Gus');
  for (const name of ['Eli Eze', 'Fay Fischer']) await desk.taps('Check', name, `This is ${name}`);
  await desk.seesActNow('Gus');
  await desk.answers('Act now', 'Gus', 'Handed over to an adult', 'His mother drove him in');
  await desk.seesActNow();

  // Going home, Sam taps Dev by mistake, and finds nobody at Cleo's stop.
  for (const driver of [one, two, three]) {
    await driver.start('from_school');
    await driver.mark(driver.all);
  }
  await one.mark(one.called('Ada', 'Ben'), 'dropped');
  await one.explain(one.called('Cleo'), 'returned');
  await desk.seesActNow('Cleo');
  await one.end();
  await desk.seesActNow('Cleo', 'Dev');

  // Bus 2's trip is ended while a phone still holds two drops. Bus 4 has never started.
  await two.mark(two.called('Eli'), 'dropped');
  await two.end();
  await two.mark(two.called('Fay', 'Gus'), 'dropped');
  await three.mark(three.all, 'dropped');
  await three.end();
  await desk.seesActNow('Cleo', 'Dev', 'Fay', 'Gus');
  await desk.sees('1 not started');

  await desk.taps('Check', 'Marks arrived after the end', 'Count late marks');
  await desk.seesActNow('Cleo', 'Dev');
  await desk.answers('Act now', 'Dev', 'was a mistake', 'Off sick all day');
  await desk.answers('Act now', 'Cleo', 'Handed over to an adult', 'Her aunt');
  await desk.seesActNow();
  await desk.answers('Check', 'The bus has not started', 'Not running today');
  for (const name of ['Kit', 'Lea']) await desk.answers('Check', name, 'Collected by an adult');
  await phone.see('Not all clear');
  // Bus 2 was checked before its last two drops.
  await desk.answers('Check', 'No empty-bus check', 'The bus was searched');
  await phone.see(/^All clear$/);
  await desk.sees('7 dropped');
  await desk.sees('4 explained');

  const rows = await exported(server, school);
  const register = (direction: string) =>
    rows
      .filter((row) => row.direction === direction)
      .map(({ bus, name, status, explanation }) =>
        [bus, firstName(name!), status, explanation].join(' ').trim(),
      );
  expect(register('to_school').join(', ')).toBe(
    '1 Ada boarded, 1 Ben boarded, 1 Cleo boarded, 1 Dev not_marked absent, ' +
      '2 Eli boarded transferred, 2 Fay boarded transferred, 2 Gus boarded transferred, ' +
      '3 Hana boarded, 3 Ivo boarded, 3 Eli boarded, 3 Fay boarded, 4 Kit boarded, 4 Lea boarded',
  );
  expect(register('from_school').join(', ')).toBe(
    '1 Ada dropped, 1 Ben dropped, 1 Cleo not_dropped returned, 1 Dev not_marked, ' +
      '2 Eli dropped, 2 Fay dropped, 2 Gus dropped, 3 Hana dropped, 3 Ivo dropped, ' +
      '4 Kit not_marked collected, 4 Lea not_marked collected',
  );

  const rowOf = (direction: string, bus: string, name: string) =>
    rows.find(
      (row) => row.direction === direction && row.bus === bus && row.name!.startsWith(name),
    )!;
  expect(rowOf('to_school', '3', 'Eli')).toMatchObject({
    student_id: 'S5',
    guest: 'yes, typed as Eli Eze',
    marked_by: 'Ravi',
  });
  expect(rowOf('to_school', '2', 'Gus').correction).toMatch(/handed_over.*His mother drove him in/);
  expect(rowOf('from_school', '1', 'Cleo').correction).toMatch(/handed_over.*Her aunt/);
  const { correction } = rowOf('from_school', '1', 'Dev');
  expect(correction).toContain(school.transporter.email);
  expect(correction).toMatch(
    /not_dropped to not_marked.*sets aside boarded \d{4}.*Off sick all day/,
  );
  expect(rowOf('from_school', '2', 'Fay').refused).toMatch(/^dropped .*trip_ended, counted later/);
});
