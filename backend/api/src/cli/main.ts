import { Command } from 'commander';
import { defineBackupCommands } from './backup/define-commands';
import { defineDemoCommand } from './demo/define-commands';
import { defineOfficeCommands } from './office/define-commands';
import { defineServeCommand } from './serve/define-commands';

const program = new Command('school-transport').description(
  'A register of who boards and leaves each school bus.',
);

// Each command imports its code only when it runs, so that none pays for the server's start-up.
defineServeCommand(program);
defineDemoCommand(program);
defineBackupCommands(program);
defineOfficeCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
