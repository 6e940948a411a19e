import { readFile } from 'node:fs/promises';
import { expect, officeOf, seedSchool, test } from './support';
import { seriousFaults } from './support/accessibility';
import { inviteStaff, STAFF_PASSWORD } from './support/desk';
import { TripBoard } from './support/trip-board';
import { TOTP } from 'otpauth';

const SECTIONS = [
  'Start',
  'Children',
  'Import',
  'Buses',
  'People',
  'Reports',
  'Feedback',
  'Log',
  'Settings',
];
const MARKUP = '<img src=x onerror=alert(1)>';

const PUPILS = [
  '101;João Conceição;4.º A;Linha Azul;Praça do Comércio;1',
  '102;Inês Gonçalves;3.º B;Linha Azul;Estação;2',
  '103;Tomás Araújo;2.º A;A pé;;',
];

/** As Excel saves it in Portugal. */
function portuguese(...pupils: string[]): Buffer {
  return Buffer.from(
    ['N.º de aluno;Nome completo;Turma;Autocarro;Paragem;Ordem', ...pupils].join('\r\n'),
    'latin1',
  );
}

test('a clerk takes an empty server to a driver marking, with one command', async ({
  ownServer,
  openDesk,
  openPhone,
}) => {
  const desk = await openDesk(await inviteStaff(ownServer, 'ana@escola.example'));
  const { page } = desk;
  await desk.accept();
  await desk.fill({ "School's name": 'Escola São Tomé', City: 'Lisboa', 'Short code': 'TOME' });
  await desk.click('Add the school');

  await desk.go('Import');
  await desk.chooseFile('alunos.csv', portuguese(...PUPILS));
  await desk.see('Questions about this file');
  await desk.fill({
    'What is in column 1, "N.º de aluno"?': 'student_id',
    'What is in column 2, "Nome completo"?': 'name',
    'What is in column 6, "Ordem"?': 'stop_order',
  });
  await desk.click('Continue');
  await page.getByLabel('"Linha Azul" is in a bus column').selectOption('bus');
  await page.getByLabel('"A pé" is in a bus column').selectOption('none');
  await desk.click('Continue');
  await page.getByLabel('How many seats').fill('30');
  await desk.click('Continue');
  await desk.see('Added: 2');
  await desk.see('João Conceição');
  await desk.click('Import this file');
  await desk.see('Imported');

  await desk.go('Children');
  await desk.click('Add a child');
  await desk.fill({
    Name: 'Rita Simões',
    'Student id': '104',
    Bus: 'Linha Azul',
    Stop: 'Estação',
    'Medical note': 'EpiPen',
  });
  await desk.finish('Save');
  await desk.row('Rita Simões').waitFor();

  await desk.go('People');
  await desk.click('Invite a transporter');
  await desk.fill({ Email: 'rui@escola.example' });
  await desk.click('Invite');
  await page.getByRole('img', { name: "The invitation's QR code" }).waitFor();
  await desk.finish('Close');
  await desk.row('rui@escola.example').getByText('Invited').waitFor();

  await desk.go('Buses');
  const cards = await desk.printed('Print the cards');
  const phone = await openPhone({ server: ownServer });
  const board = await TripBoard.open(phone, await cards.locator('.scan svg').screenshot());
  await board.start('to_school');
  await board.row({ name: 'Rita Simões' }).tap();
  await board.seeCount('1/3');
  await board.pending.waitFor({ state: 'detached' });

  await desk.go('Start');
  await desk.see('Done: marks have arrived.');
  await desk.go('Reports');
  const report = await desk.printed('Print');
  expect(await report.locator('tbody').innerText()).toMatch(/Linha Azul\s+1 of 30\s+No trip/);

  await desk.go('Import');
  await desk.chooseFile(
    'alunos.csv',
    portuguese(...PUPILS, '105;Zé Maria;1.º C;Linha Azul;Estação;2'),
  );
  await desk.see('Added: 1');
  await desk.see('Changes by hand undone: 1');
  await desk.chooseFile(
    'alunos.csv',
    portuguese(
      ...PUPILS,
      '104;Rita Simões;;Linha Azul;Estação;2',
      '105;Zé Maria;1.º C;Linha Azul;Estação;2',
    ),
  );
  await desk.see('Unchanged: 3');
  await desk.click('Import this file');
  await desk.see('Imported');
  await desk.go('Children');
  await desk.click('Rita Simões');
  await desk.see('EpiPen');
  await desk.go('Log');
  await desk.row('student id 104').getByText('ana@escola.example').waitFor();
});

test("a school's staff see only their school, in which a file's text stays text", async ({
  server,
  openDesk,
}) => {
  const buses = [
    {
      number: '7',
      route: '=1+1',
      students: [MARKUP],
      notes: { [MARKUP]: '</td><script>alert(1)</script>' },
    },
  ];
  const school = await seedSchool(server, { buses });
  const driver = await school.drive('7');
  await driver.start('to_school');
  await driver.end(true);
  const desk = await openDesk(await inviteStaff(server, `a@${school.code}.example`, school.code), {
    width: 768,
  });
  const { page } = desk;
  await desk.accept();

  for (const section of SECTIONS) {
    await desk.go(section);
    await page.getByLabel('Loading').first().waitFor({ state: 'detached' });
    expect.soft(await seriousFaults(page), section).toEqual([]);
  }
  expect(await page.getByLabel('School', { exact: true }).count()).toBe(0);

  await desk.go('Buses');
  const list = await desk.printed('List');
  expect(await list.locator('body').innerText()).toContain(MARKUP);
  expect(await list.locator('img, script').count()).toBe(0);

  await desk.go('Reports');
  for (const button of ['Save as CSV', 'Download the register']) {
    const [download] = await Promise.all([page.waitForEvent('download'), desk.click(button)]);
    expect(await readFile(await download.path(), 'utf8')).toContain(",7,'=1+1,");
  }

  await desk.go('Children');
  await desk.click(MARKUP);
  await desk.click('Make a plan');
  await desk.fill({ 'What happens': 'collected' });
  await page.route('**/plans', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await desk.click('Save');
  await desk.see('may or may not have been done');
  await desk.finish('Save');
  await desk.row('Collected').waitFor();
  expect(await desk.row('Collected').count()).toBe(1);
  await desk.click('Erase');
  await desk.click('Erase for good');
  await desk.see('The child has been erased.');
  await desk.finish('Close');
  await desk.see('No children yet.');
});

test('two clerks at once overwrite nothing', async ({ server, openDesk }) => {
  const school = await seedSchool(server, { buses: [{ number: '7', students: ['Asha Rao'] }] });
  const open = async (name: string) => {
    const desk = await openDesk(
      await inviteStaff(server, `${name}@${school.code}.example`, school.code),
    );
    await desk.accept();
    return desk;
  };
  const [first, second] = [await open('first'), await open('second')];

  const forms = [
    { section: 'Children', clicks: ['Asha Rao', 'Change'], field: 'Medical note' },
    { section: 'Buses', clicks: ['Change'], field: 'Route' },
    { section: 'Settings', clicks: ['Change details'], field: 'City' },
  ];
  for (const { section, clicks, field } of forms) {
    for (const desk of [first, second]) {
      await desk.go(section);
      for (const name of clicks) await desk.click(name);
      await desk.fill({ [field]: desk === first ? 'Kept' : 'Too late' });
    }
    await first.finish('Save');
    await second.click('Save');
    await second.page.getByRole('dialog').getByRole('alert').waitFor();
    expect(await second.page.getByLabel(field, { exact: true }).inputValue()).toBe('Too late');
    await second.finish('Cancel');
    await second.see('Kept');
  }

  await second.go('Import');
  await second.chooseFile(
    'roster.csv',
    Buffer.from('student_id,name,class,bus\nS1,Asha Rao,5B,7\n'),
  );
  await second.see('Changed: 1');
  const { rows } = await officeOf(server).roster(school.code);
  await officeOf(server).importRoster(school.code, {
    rows: [...rows, { ...rows[0], student_id: 'S2', name: 'Ben Cole' }],
  });
  await second.click('Import this file');
  await second.see('The roster has changed since your last preview');
  await second.see('Removed: 1');
});

test('staff turn two-factor on, sign in with it and switch schools', async ({
  server,
  openDesk,
}) => {
  const schools = [
    await seedSchool(server),
    await seedSchool(server, { buses: [{ number: '1', students: ['Only Here'] }] }),
  ];
  const email = `a@${schools[0].code}.example`;
  await inviteStaff(server, email, schools[0].code);
  const desk = await openDesk(await inviteStaff(server, email, schools[1].code));
  const { page } = desk;
  await desk.accept();
  await desk.go('Settings');
  await desk.click('Turn two-factor on');
  const totp = new TOTP({ secret: await page.getByText(/^[A-Z2-7]{32}$/).innerText() });
  await desk.fill({ '6-digit code': totp.generate() });
  await desk.finish('Turn two-factor on');

  await desk.click('Sign out');
  await desk.fill({ Email: email, Password: STAFF_PASSWORD });
  await page.keyboard.press('Enter');
  await desk.fill({ '6-digit code': totp.generate({ timestamp: Date.now() + 30_000 }) });
  await desk.click('Sign in');
  await desk.go('Children');
  await desk.fill({ School: schools[1].code });
  await desk.see('Only Here');
  await page.goto(`${server.url}/office#children`);
  await desk.see('Only Here');

  await desk.click('Sign out');
  await desk.fill({
    Email: schools[0].transporter.email,
    Password: schools[0].transporter.password,
  });
  await desk.click('Sign in');
  await desk.see('This account has no office role.');
});
