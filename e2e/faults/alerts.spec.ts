import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { ownMailServer } from '../../backend/api/test/alerts/receivers';
import { seedSchool } from '../support/school';
import { BuiltServer } from '../support/server';
import { hasPostgres, ownPostgres } from './support/servers';

/** Milliseconds from the End to the kill: before the flag is stored, and before it is planned. */
const DELAYS = [0, 300];

it.runIf(hasPostgres)('kill -9 between an End and its mail loses no alert', async () => {
  const [inbox, DATABASE_URL] = [await ownMailServer(), (await ownPostgres()).url()];
  const server = await BuiltServer.launch({ DATABASE_URL, ...inbox.env });
  const database = new pg.Client(DATABASE_URL);
  await database.connect();
  onTestFinished(() => server.dispose().then(() => database.end()));
  const numbers = ['1', '2', '3'];
  const school = await seedSchool(server, {
    buses: numbers.map((number) => ({ number, students: 1 })),
  });

  async function leaveChildOn(bus: string) {
    const driver = await school.drive(bus);
    await driver.mark((await driver.start('from_school')).students);
    await driver.end();
  }
  async function restartAndExpectMail(bus: string) {
    await server.restart('SIGKILL');
    // In place of waiting half a minute for the dead sender's claim to run out.
    await database.query('update outbox set due_at = created_at');
    await expect
      .poll(() => inbox.mails.map(({ subject }) => subject).join())
      .toContain(`Bus ${bus}`);
  }

  for (const [index, delay] of DELAYS.entries()) {
    await leaveChildOn(numbers[index]!);
    await pause(delay);
    await restartAndExpectMail(numbers[index]!);
  }

  const sending = new Promise<string>((resolve) => {
    inbox.onMail = ({ id, subject }) =>
      subject.includes('Bus 3') ? new Promise(() => resolve(id)) : Promise.resolve();
  });
  await leaveChildOn('3');
  const id = await sending;
  inbox.onMail = async () => undefined;
  await restartAndExpectMail('3');
  expect(inbox.mails.at(-1)!.id).toBe(id);
});
