import { expect, seedSchool, test } from './support';
import { wordsIn } from './support/language';
import type { Phone } from './support/phone';
import { TripBoard } from './support/trip-board';

const NAMES = ['Ann Lee', 'Ben Roy', 'Cy Fox', 'سارة علي'];

/** All that is shown or read aloud, on the screens that are in view. */
function wordsOn({ page }: Phone): Promise<string> {
  return page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label], [placeholder]')]
      .filter((element) => element.checkVisibility())
      .map((element) => `${element.ariaLabel ?? ''} ${element.getAttribute('placeholder') ?? ''}`);
    return [document.title, document.body.innerText, ...labels].join('\n');
  });
}

/** Where each character of the counter is drawn, from the left. */
function counterAsSeen({ page }: Phone): Promise<string> {
  return page
    .getByTestId('trip-count')
    .getByText(/^\d+\/\d+$/)
    .evaluate(({ firstChild }) =>
      [...firstChild!.textContent!]
        .map((character, index) => {
          const range = new Range();
          range.setStart(firstChild!, index);
          range.setEnd(firstChild!, index + 1);
          return { character, x: range.getBoundingClientRect().x };
        })
        .sort((a, b) => a.x - b.x)
        .map(({ character }) => character)
        .join(''),
    );
}

test.for([
  { code: 'hi', name: 'हिन्दी', dir: 'ltr', phoneIn: 'hi-IN' },
  { code: 'ar', name: 'العربية', dir: 'rtl', phoneIn: 'es-MX' },
])(
  'a whole trip home is run in $code with no signal, and shows no English but the roster’s',
  async ({ code, name, dir, phoneIn }, { ownServer: server, installPhone }) => {
    const school = await seedSchool(server, { buses: [{ number: '7', students: NAMES }] });
    const children = await school.children('7');
    const [absent, ...riders] = children;
    const qr = await school.driverCode('7');
    const { bus } = await (await school.drive('7')).board();
    const own = [
      ...children.flatMap((it) => [it.name, it.stopName, it.externalId ?? '', it.classSection]),
      ...[school.name, bus.routeName, 'English', 'Español'],
    ].sort((a, b) => b.length - a.length);

    const phone = await installPhone(server, { locale: phoneIn });
    const board = new TripBoard(phone);
    let say = await wordsIn(phoneIn.slice(0, 2));
    async function noEnglish() {
      const rest = own.reduce((text, it) => text.replaceAll(it, ''), await wordsOn(phone));
      expect(rest.match(/.*[a-z].*/gi)).toBeNull();
    }
    const press = (english: string) => phone.tap(say(english));
    async function check(english: string) {
      await phone.see(say(english));
      await noEnglish();
    }

    await phone.see(say('Your role'));
    if (phoneIn.startsWith(code)) await noEnglish();
    await phone.showCamera(qr);
    await phone.tap(new RegExp(`^${say('Driver')}`));
    await phone.see(say('Start trip'));
    await phone.untilSaved();
    await server.stop();

    await press('Menu');
    await phone.tap(name);
    await board.choose(name);
    say = await wordsIn(code);
    await check('Start trip');
    await phone.relaunch();
    await check('Start trip');
    expect(await phone.page.locator('html').getAttribute('dir')).toBe(dir);
    expect(await phone.page.locator('html').getAttribute('lang')).toBe(code);
    const manifest = await phone.page.evaluate(() =>
      fetch('/manifest.webmanifest').then((reply) => reply.json()),
    );
    expect(manifest.name_localized[code]).toBe(say('School Transport'));

    await board.choose(say('From school'));
    await press('Start trip');
    await check('Take children home now?');
    await press('Yes, from school');
    await check('End trip');
    await board.tap(riders);
    const choices = board.list.getByTestId(`choices-${absent!.id}`);
    const { x } = (await choices.boundingBox())!;
    expect(x < 100 ? 'rtl' : 'ltr').toBe(dir);
    await choices.tap();
    await check('Collected by an adult');
    await press('Collected by an adult');

    await board.choose(say('Drop-off'));
    await board.tap(riders.slice(0, 1));
    await board.seeCount('1/3');
    expect(await counterAsSeen(phone)).toBe('1/3');
    await check('On the bus');
    await press('End trip');
    await check('Confirm and end');
    await press('Not yet');
    await board.tap(riders.slice(1));
    await board.seeCount('3/3');

    await press('Menu');
    await check('Exit driver mode');
    await press('Feedback');
    await press('Send');
    await phone.see(say('Write at least {min} characters.').replace('{min}', '10'));
    await noEnglish();
    await press('Back');

    await press('End trip');
    const empty = say('I walked to the back and the bus is empty');
    await phone.page.getByRole('checkbox', { name: empty }).tap();
    await press('Confirm and end');
    await check('Keep the app open');

    await server.start();
    await phone.relaunch();
    await check('Resume trip');
    const attendant = await school.drive('7');
    await expect
      .poll(async () => (await attendant.board()).trips.map(({ state }) => state))
      .toEqual(['completed']);
  },
);
