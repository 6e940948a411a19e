import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { dirname, join } from 'node:path';
import { describe } from 'vitest';
import { delimited, HEADER, ROWS, saved } from '../backend/api/test/office/roster-files';
import { startCli } from '../scripts/lib/built-cli';
import { expect, seedSchool, test } from './support';
import type { ServerAddress } from './support/server';

const ROSTER = delimited([HEADER, ...ROWS]);

function run(command: string, env: NodeJS.ProcessEnv) {
  return startCli(['office', ...command.split(' ')], {
    env: { OFFICE_URL: undefined, OFFICE_KEY: undefined, ...env },
  });
}

const settingsFor = ({ url, officeKey }: ServerAddress) => ({
  OFFICE_URL: url,
  OFFICE_KEY: officeKey,
});
const office = (server: ServerAddress, command: string) => run(command, settingsFor(server));

describe('the built office command', () => {
  test('finds a local server by its folder, and says when it has stopped', async ({
    ownServer,
  }) => {
    await writeFile(join(ownServer.dataFolder, 'office-key'), ownServer.officeKey);
    const local = (command: string) => run(`${command} --data ${ownServer.dataFolder}`, {});
    const add = 'school add --code QUAY --name Quay --city Cork --timezone Europe/Dublin';
    expect(await local(add)).toMatchObject({ exitCode: 0, stderr: '' });
    expect(JSON.parse((await local('school list --json')).stdout)).toMatchObject([
      { code: 'QUAY' },
    ]);

    await ownServer.stop();
    expect(await local('school list')).toMatchObject({ exitCode: 1, stdout: '' });
    expect((await local('school list')).stderr).toContain('No server is running');
  });

  test('imports a file, and prints a roster that imports with no change', async ({ server }) => {
    const { code } = await seedSchool(server, { buses: [] });
    const file = saved(`${ROSTER}-5,=1+1,+2,@9,,20,<b>Gate</b>,\n,,,Spare,,30,,\n`);
    const asked = await office(server, `import ${file} --school ${code}`);
    const options = asked.stderr
      .match(/--answer \S+=bus/g)
      ?.join(' ')
      .replaceAll('"', '');
    expect([asked.exitCode, options]).toEqual([1, '--answer bus:@9=bus --answer bus:SPARE=bus']);
    const first = await office(server, `import ${file} --school ${code} ${options}`);
    expect(first.stdout).toContain('Imported 8 children on 4 buses: 8 added');
    expect(first.stdout).toContain('Warning: Bus 15B is over capacity');

    const { stdout: roster } = await office(server, `roster --school ${code}`);
    expect(roster).toContain("'-5,'=1+1,'+2,'@9,,20,<b>Gate</b>,1");
    const again = await office(server, `import ${saved(roster)} --school ${code} --json`);
    expect(JSON.parse(again.stdout)).toMatchObject({
      children: { total: 8, unchanged: 8 },
      buses: { total: 4, added: [], changed: [], removed: [] },
    });
  });

  test('fails with the cause on standard error', async ({ server }) => {
    const { code } = await seedSchool(server);
    const faulty = saved(ROSTER.replace('Max Tan', 'Max\u001b[2J').replace('0036', '0031'));
    const causes = {
      [`import ${faulty} --school ${code}`]: /line 5, column name.*\n.*line 7, column student_id/,
      [`import ${saved(ROSTER)} --school ${code}`]: /20 of its children[^]*--allow-removals/,
      [`import ${faulty}.gone --school ${code}`]: /Cannot read .*no such file/,
      [`export --school ${code} --from today --to today`]: /YYYY-MM-DD/,
      'roster --school NOPE': /No school has the code NOPE/,
      'transporter unlock': /missing required argument/,
    };
    for (const [command, cause] of Object.entries(causes)) {
      const { exitCode, stdout, stderr } = await office(server, command);
      expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: '' });
      expect(stderr).toMatch(cause);
      expect(stderr).not.toContain('\u001b');
    }
    const long = saved(ROSTER + ROSTER.split('\n')[1]!.concat('\n').repeat(40_000));
    for (const command of ['feedback', `import ${long} --school ${code}`]) {
      expect((await office({ ...server, officeKey: 'wrong' }, command)).stderr).toContain('key');
    }
  });

  test('invites by a code in JSON or in a picture, and withdraws access', async ({ server }) => {
    const school = await seedSchool(server);
    await school.driverCode('7');
    const who = `${school.code}@school.test`;
    const [invite, png] = [`transporter invite ${who} --school ${school.code}`, saved('')];
    const { qr } = JSON.parse((await office(server, `${invite} --json`)).stdout);
    expect(JSON.parse(qr)).toMatchObject({ t: 'enrol', s: school.id });
    await office(server, `${invite} --png ${png}`);
    expect((await readFile(png)).toString('latin1', 1, 4)).toBe('PNG');

    const disabled = await office(server, `transporter disable ${who}`);
    expect(disabled.stdout).toMatch(new RegExp(`${school.code} Bus 7\n.*scan again`));
    const listed = await office(server, `transporter list --school ${school.code}`);
    expect(listed.stdout).toMatch(new RegExp(`${who} +disabled`, 'i'));
  });

  test('erases and purges only with --yes', async ({ server }) => {
    const { code } = await seedSchool(server, { buses: [{ number: '7', students: ['Ann'] }] });
    const commands = {
      [`erase --school ${code} --student S1`]: 'S1 Ann, and their place on 0 trips',
      [`purge --school ${code} --before 2026-01-05`]: '0 trips before 2026-01-05',
    };
    for (const [command, item] of Object.entries(commands)) {
      expect(await office(server, command)).toMatchObject({
        exitCode: 1,
        stdout: expect.stringContaining(`would delete, for good:\n  ${item}`),
        stderr: expect.stringContaining('add --yes'),
      });
      expect((await office(server, `${command} --yes`)).stdout).toContain(`Deleted:\n  ${item}`);
    }
  });

  test('exports the register', async ({ server }) => {
    const school = await seedSchool(server, {
      buses: [{ number: '7', students: ['=Ann', 'Ben'] }],
    });
    const driver = await school.drive('7');
    const { students, trip } = await driver.start('to_school');
    await driver.mark(students.slice(0, 1));
    const days = `--from ${trip!.date} --to ${trip!.date}`;
    const { stdout } = await office(server, `export --school ${school.code} ${days}`);
    expect(stdout.split('\r\n').slice(1)).toEqual([
      expect.stringMatching(/,to_school,7,Route 7,S1,'=Ann,1A,Oak Lane,boarded,\d{4}-/),
      expect.stringContaining(',not_marked,,,'),
    ]);
  });

  test('leaves no part of an export behind when it is interrupted', async ({ onTestFinished }) => {
    const stalled = createServer((_, reply) => reply.write('{"name":"Ana"}\n'));
    await once(stalled.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void stalled.close());
    const url = `http://127.0.0.1:${(stalled.address() as AddressInfo).port}`;
    const out = saved('last week');
    const drafts = async () => (await readdir(dirname(out))).filter((name) => /partial/.test(name));
    const days = '--from 2027-01-04 --to 2027-01-08';
    const command = office({ url, officeKey: 'key' }, `export --school A ${days} --out ${out}`);
    await expect.poll(drafts, { timeout: 60_000 }).toHaveLength(1);
    command.kill('SIGINT');
    expect(await command).toMatchObject({ exitCode: 1 });
    expect([await drafts(), await readFile(out, 'utf8')]).toEqual([[], 'last week']);
  });

  test('shows feedback without letting it control the terminal', async ({ server }) => {
    const { id, code, transporter } = await seedSchool(server);
    const text = 'The gate is shut\n\u001b]0;title\u0007 again';
    await transporter.api.feedback.send({ text, category: 'route', schoolId: id });
    expect((await office(server, `feedback --school ${code}`)).stdout).toContain(
      `${transporter.email}, ${code}, route\n  The gate is shut\n   ]0;title  again`,
    );
  });

  test('does not load the server', async ({ server }) => {
    const env = { ...settingsFor(server), NODE_DEBUG: 'esm' };
    const { exitCode, stderr } = await run('school list', env);
    expect(exitCode).toBe(0);
    expect(stderr).toContain('node_modules/commander');
    expect(stderr).not.toMatch(/node_modules\/(@nestjs|fastify|pg|drizzle-orm|@electric-sql)\//);
  });
});
