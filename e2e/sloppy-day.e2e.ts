import { expect, test, type Phone } from './support';
import { signIn, submitPassword } from './support/entry';
import { flagNames, seeLevel } from './support/fleet';
import { playSloppyDay, seedLargeSchool } from './support/sloppy-day';

/** Counts each sound that the page starts. */
const COUNT_SOUNDS = `window.sounds = 0;
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function () { sounds += 1; start.call(this); }`;

/** Whether nothing lies over a text, and none of it is off the screen. */
const isInView = (phone: Phone, text: string) =>
  phone.page
    .getByTestId('flag')
    .getByText(text)
    .first()
    .evaluate((element) => {
      const { left, top, bottom } = element.getBoundingClientRect();
      return [top + 1, bottom - 1].every((y) => document.elementFromPoint(left + 1, y) === element);
    });

test('on a sloppy day, Act now holds the five who may be on a bus, and the first is in view', async ({
  openPhone,
  onTestFinished,
}) => {
  const { server, school } = await seedLargeSchool();
  onTestFinished(() => server.dispose());
  const [day, phone] = await Promise.all([playSloppyDay(school), openPhone({ server })]);
  const { asleep, notDropped, collected } = day;
  expect([notDropped.length, collected.length]).toEqual([4, 58]);
  await phone.page.evaluate(COUNT_SOUNDS);
  await signIn(phone, school);

  await seeLevel(phone, '5 Act now');
  const [first, ...others] = await flagNames(phone);
  expect(first).toBe(asleep.name);
  expect(others.sort()).toEqual(notDropped.map(({ name }) => name).sort());
  await phone.see(`Act now: ${asleep.name} · Bus 12, and 4 more`);
  expect(await isInView(phone, asleep.name)).toBe(true);
  expect(await isInView(phone, 'have the bus searched to the back seat')).toBe(true);
  await phone.screenshot('transporter/sloppy-day');
  await expect.poll(() => phone.page.evaluate('sounds')).toBeGreaterThan(0);

  // The collected children, and the bus that was not checked.
  await seeLevel(phone, '59 Check');
  await seeLevel(phone, '0 Paperwork');
  await phone.page.getByRole('button', { name: '37 did not board' }).waitFor();

  await phone.page.setViewportSize({ width: 1280, height: 800 });
  const [flag, bus] = ['flag', 'bus-row'].map((id) => phone.page.getByTestId(id).first());
  await expect.poll(async () => (await bus!.boundingBox())?.y).toBeLessThan(200);
  const { x, width } = (await flag!.boundingBox())!;
  expect((await bus!.boundingBox())!.x).toBeGreaterThan(x + width);
  await phone.screenshot('transporter/sloppy-day-desk');

  await phone.tap('Show all 59 in Check');
  await phone.see('Check (59)');
  await phone.screenshot('transporter/checks-desk');
  await phone.tap(/^Act now: /);
  await phone.see('What happened?');
  await phone.screenshot('transporter/flag-desk');

  // A colleague follows the link in the mail, on a phone that has never signed in.
  const { id } = (await school.transporter.api.today.read(school.id)).flags[0]!;
  const colleague = await openPhone({ server });
  const link = `${server.url}/?school=${school.id}&flag=${id}`;
  await colleague.page.goto(link);
  await submitPassword(colleague, school.transporter);
  await colleague.see('What happened?');
  expect(await flagNames(colleague)).toEqual([asleep.name]);
  await colleague.tap('I’m on it');
  await phone.see(`${school.transporter.email} is on it`);

  // Signed in, the link leads straight there, and Back leads to Today.
  await colleague.page.goto(link);
  await colleague.see('What happened?');
  await colleague.tap(/^Back$/);
  await seeLevel(colleague, '5 Act now');
});
