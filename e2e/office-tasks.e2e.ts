import { MAX_ROSTER_FILE_BYTES } from '@school-transport/types';
import { onTestFinished } from 'vitest';
import { ownMailServer, PUBLIC_URL } from '../backend/api/test/alerts/receivers';
import { expect, officeOf, seedSchool, test } from './support';
import { inviteStaff } from './support/desk';
import { BuiltServer } from './support/server';
import { signIn } from './support/transporter';

test('a clerk tests the alerts, and looks after people', async ({ openDesk }) => {
  const inbox = await ownMailServer();
  const server = await BuiltServer.launch(inbox.env);
  onTestFinished(() => server.dispose());
  const school = await seedSchool(server);
  const { email, password } = school.transporter;
  await school.driverCode('7');
  const follow = (link: string) => openDesk(link.replace(PUBLIC_URL, server.url));
  const desk = await follow(await inviteStaff(server, 'ana@school.test', school.code));
  await desk.accept();

  await desk.click('Send a test');
  await desk.see('Sent. Check that it has arrived.');
  expect(inbox.mails.map(({ to }) => to)).toEqual([email]);
  await desk.finish('Close');

  for (let tries = 0; tries < 5; tries++) {
    await expect(signIn(server.url, { email, password: 'not the password' })).rejects.toThrow();
  }
  await desk.go('People');
  await desk.click('Unlock', desk.row(email));
  await desk.row(email).getByText('Active').waitFor();
  await signIn(server.url, { email, password });
  await desk.click('Remove', desk.row(email));
  await desk.click('Remove');
  await desk.see('must scan a new card: 7.');
  await desk.finish('Close');
  await desk.see('No transporters yet.');

  await desk.click('Invite staff');
  await desk.fill({ Email: 'ben@school.test' });
  await desk.click('Invite');
  const colleague = await follow(await desk.page.getByLabel('Copy this link').inputValue());
  await desk.finish('Close');
  await colleague.accept();
  await colleague.go('Buses');
  await desk.click('Remove', desk.row('ben@school.test'));
  await desk.finish('Remove');
  await colleague.click('Children', colleague.page.getByRole('navigation'));
  await colleague.page.getByLabel('Password', { exact: true }).waitFor();
});

test('a clerk plans for a child, and erases one who has an open flag', async ({
  server,
  openDesk,
}) => {
  const buses = [
    { number: '7', students: ['Asha Rao'] },
    { number: '9', students: ['Ben Cole'] },
  ];
  const school = await seedSchool(server, { buses });
  const driver = await school.drive('7');
  await driver.mark((await driver.start('from_school')).students);
  await driver.addGuest('Cousin of Asha');
  await driver.end();
  const desk = await openDesk(await inviteStaff(server, `a@${school.code}.example`, school.code));
  await desk.accept();

  await desk.go('Children');
  await desk.click('Ben Cole');
  await desk.click('Make a plan');
  await desk.fill({ 'What happens': 'collected' });
  await desk.finish('Save');
  await desk.go('Buses');
  const lists = await desk.printed('Print the paper lists');
  expect(await lists.locator('body').innerText()).toContain('Plans are NOT on this list');
  await desk.go('Children');
  await desk.click('Remove', desk.row('Collected'));
  await desk.finish('Remove');
  await desk.see('No plans.');

  await desk.click('Asha Rao');
  await desk.click('Erase');
  await desk.see('This child has an open flag');
  await desk.click('Erase for good');
  await desk.page.getByRole('checkbox', { name: 'Cousin of Asha' }).click();
  await desk.finish('Take the name out of the ticked ones');
  const left = await officeOf(server).mentions(school.code, { name: 'Asha Rao' });
  expect(left.mentions).toEqual([]);
});

test('a file that is too large is refused, and a chosen encoding is remembered', async ({
  server,
  openDesk,
}) => {
  const school = await seedSchool(server, { buses: [] });
  const desk = await openDesk(await inviteStaff(server, `a@${school.code}.example`, school.code));
  await desk.accept();
  await desk.go('Import');

  await desk.chooseFile('large.csv', Buffer.alloc(MAX_ROSTER_FILE_BYTES + 1, 'a,b\n'));
  await desk.see('The file is over 20 MB');
  expect(await desk.page.getByLabel('Encoding').count()).toBe(0);

  const polish = Buffer.from('id,name,bus,seats\n1,Stanis\xb3aw Nowak,7,40\n', 'latin1');
  await desk.chooseFile('roster.csv', polish);
  await desk.see('has a wrong letter');
  await desk.page.getByLabel('Encoding').selectOption('windows-1250');
  await desk.click('Import this file');
  await desk.see('Imported');
  await desk.see('Stanisław Nowak');

  await desk.chooseFile('roster.csv', polish);
  await desk.see('Unchanged: 1');
});
