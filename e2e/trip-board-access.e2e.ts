import { HOUR_MS } from '@school-transport/rules';
import { expect, seedSchool, test, type Phone } from './support';
import { LOOKS } from './support/looks';
import { TripBoard } from './support/trip-board';

const NAMES = [
  'Aarav Shah',
  'Alexandria Wolfeschlegelsteinhausen-Okonkwo',
  'Bea Ito',
  'Chloé Peña',
  'Diego Costa',
  'Анна Смирнова',
  'ليلى حداد',
  'Zoe Novak',
];

const NOTES = { 'Bea Ito': 'Sits at the front' };
const COLUMNS = { 'Bea Ito': { medical_note: 'Nut allergy, pen in bag', met_by: 'Kenji Ito' } };

/** The words that reach past either side of the screen, or are cut short in their line. */
function spilling({ page }: Phone) {
  return page.locator('[dir="auto"]').evaluateAll((texts) =>
    texts
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        const cut = getComputedStyle(text).textOverflow === 'ellipsis';
        return left < 0 || right > innerWidth || (cut && text.scrollWidth > text.clientWidth);
      })
      .map((text) => text.textContent),
  );
}

for (const { name: look, options, axe } of LOOKS) {
  test(`every driver state passes axe: ${look}`, async ({ server, openPhone }) => {
    const school = await seedSchool(server, {
      buses: [{ number: '7', students: NAMES, stops: 3, notes: NOTES, columns: COLUMNS }],
    });
    const children = await school.children('7');
    const attendant = await school.drive('7');
    const phone = await openPhone(options);
    const board = await TripBoard.open(phone, await school.driverCode('7'));

    async function check(state: string, sign: string) {
      await phone.see(sign);
      await phone.screenshot(`driver/${look}-${state}`);
      // A row's Waiting label gives its room back a moment after the tap is saved.
      await expect.poll(() => spilling(phone), { message: state }).toEqual([]);
      expect.soft(await phone.accessibilityFaults(axe), state).toEqual([]);
    }

    await phone.setOffline(true);
    await phone.relaunch();
    await check('before', 'Is today not');
    await phone.tap('Is today not');
    await check('which-day', 'Use this day');
    await phone.tap('Close');
    await phone.setOffline(false);
    await board.start('to_school');
    await phone.tap('Menu');
    await check('menu', 'Exit driver mode');
    await phone.tap('Cancel trip');
    await check('cancel', 'Cancel this trip?');
    await phone.tap('Keep trip');
    await phone.tap('Menu');
    await phone.tap('Wrong direction?');
    await check('wrong-way', 'stay on the bus');
    await phone.tap('Keep this direction');
    await phone.tap('Menu');
    await phone.tap('Your name');
    await check('driver-name', 'until you exit');
    await phone.page.getByRole('textbox').first().fill('Samira Okonkwo-Fischer');
    await phone.tap(/^Save$/);
    await attendant.mark(children.slice(2, 6));
    await board.seeCount('4/8');
    await check('morning', 'on board');

    await phone.tap('Search by name');
    await phone.page.getByRole('textbox').fill('pena');
    await check('search', 'Chloé Peña');
    await phone.page.getByRole('textbox').fill('Noor Eze');
    await check('no-match', 'No child by that name');
    await phone.tap('Add as a guest');
    await check('guest', 'for this trip only');
    await phone.tap('Add and board');
    await phone.tap('Done');
    await board.explain(children[1]!, 'Absent');
    await check('explained', '1 not riding');
    await expect.poll(async () => (await attendant.board()).explanations).toHaveLength(1);

    await phone.setOffline(true);
    await board.tap([children[0]!]);
    await check('offline', 'Not saved – check connection');
    await phone.tap('End trip');
    await check('end-offline', 'Other phones’ marks');
    await phone.tap('Close');
    await board.exit();
    await check('exit', 'Scan this bus again');
    await phone.tap('Stay');
    await phone.tap('Menu');
    await phone.tap('Need help');
    await phone.tap('Tell the school');
    await check('help', 'does not know yet');
    await phone.tap('Close');

    await attendant.end(false);
    await phone.setOffline(false);
    await check('refused', 'Refused: Aarav Shah');
    await phone.tap('Show details');
    await check('details', '1 tap refused');
    await phone.tap('Dismiss');
    await phone.seeNo('Refused');
    await check('ended', 'was not checked');
    await phone.tap('Check bus');
    await check('late-check', 'no bus check yet');
    await phone.tap('Not yet');
    await phone.tap('Resume trip');
    await check('resume', 'Resume this trip?');
    await phone.tap('Leave it ended');

    await board.start('from_school');
    await board.tap(children.slice(0, 4));
    await check('boarding', '4 of 8 boarded');
    await board.choose('Drop-off');
    await check('left-at-school', 'Came by bus today (');
    await phone.tap('Go to Drop-off');
    await board.tap([children[0]!]);
    await board.openChoices(children[2]!);
    await check('choices', 'Brought back to school');
    await phone.tap(/^Dropped$/);
    await check('who-met', 'Someone else');
    await phone.tap('Close');
    await board.row(children[5]!).scrollIntoViewIfNeeded();
    await check('did-not-board', 'Did not board');
    await phone.page.getByRole('checkbox', { name: 'Remaining' }).tap();
    await check('drop-off', options.small ? '3 on bus' : '3 still on the bus');
    const room = (await board.list.boundingBox())!.height;
    expect(room, 'room for three rows').toBeGreaterThan(3 * 64);
    await phone.tap('End trip');
    await check('summary', 'Tap a name');
    await phone.tap('Close');

    await phone.setOffline(true);
    await board.tap([children[3]!]);
    await board.seeCount('2/4 · 1 waiting');
    await check('past-stop', 'their stop');
    await phone.kill();
    await phone.context.clock.setSystemTime(Date.now() + 4 * HOUR_MS);
    await phone.relaunch();
    await check('forgotten', 'Are you still driving?');
    await phone.tap('Show details');
    await check('not-saved', 'Send now');
  });
}
