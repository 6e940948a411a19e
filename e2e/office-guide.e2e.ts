import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { printed, SERVE_READY, startCli } from '../scripts/lib/built-cli';
import { ROOT } from '../scripts/lib/paths';
import { makeScratch, removeFolder } from '../scripts/lib/scratch';
import { expect, test } from './support';
import { pickSchool } from './support/entry';
import { SCHOOL_ZONE } from './support/morning';
import { TripBoard } from './support/trip-board';

const guide = await readFile(join(ROOT, 'docs/commands.md'), 'utf8');
const block = (language: string) => guide.split(`\`\`\`${language}\n`)[1]!.split('```')[0]!;
const argumentsOf = (command: string) =>
  [...command.matchAll(/"([^"]*)"|\S+/g)].map(([word, quoted]) => quoted ?? word).slice(1);

test('the office guide leads from an empty folder to a marked child', async ({
  openPhone,
  onTestFinished,
}) => {
  const [serve, ...commands] = block('sh')
    .replace(/(?<=--timezone )\S+/, SCHOOL_ZONE)
    .trim()
    .split('\n')
    .map(argumentsOf);
  expect(commands.length).toBeLessThan(5);
  const cwd = await makeScratch('guide');
  const env = { OFFICE_URL: '', OFFICE_KEY: '', SERVER_SECRET: '', DATABASE_URL: '' };
  const program = startCli([...serve!, '--port', '0'], { cwd, env });
  onTestFinished(async () => {
    program.kill();
    await program;
    await removeFolder(cwd);
  });
  const [url] = await printed(program, SERVE_READY);
  await writeFile(join(cwd, 'roster.csv'), block('csv'));
  for (const command of commands) {
    expect(await startCli(command, { cwd, env })).toMatchObject({ exitCode: 0, stderr: '' });
  }

  const transporter = await openPhone({ server: { url } });
  await pickSchool(transporter, { code: 'River School' });
  await transporter.tap('Transporter');
  await transporter.tap('Scan school QR');
  const chooser = transporter.page.waitForEvent('filechooser');
  await transporter.tap('Scan from a photo');
  await (await chooser).setFiles(join(cwd, 'pat.png'));
  for (const label of ['New password', 'Confirm new password']) {
    await transporter.page.getByLabel(label, { exact: true }).fill('green bus 43');
  }
  await transporter.tap('Save password');
  await transporter.page.getByTestId('bus-row').tap();
  await transporter.tap('Driver QR');
  await transporter.tap(/^Generate/);
  await transporter.see('Share');

  const driver = await openPhone({ server: { url } });
  const board = await TripBoard.open(driver, await transporter.page.screenshot());
  await board.start('to_school');
  await board.tap([{ name: 'Zoë Müller' }]);
  await board.seeCount('1/2 on board');
});
