import { Command } from 'commander';
import { registerBackup } from './backup/register';
import { registerDemo } from './demo/register';
import { registerOffice } from './office/register';
import { registerServe } from './serve/register';

const program = new Command('school-transport').description(
  'A register of who boards and leaves each school bus.',
);

// Each command imports its code only when it runs, so that none pays for the server's start-up.
registerServe(program);
registerDemo(program);
registerBackup(program);
registerOffice(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
