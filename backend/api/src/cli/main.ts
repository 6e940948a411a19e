import { Command } from 'commander';
import { defineBackupCommands } from './backup/define-commands';
import { defineDemoCommand } from './demo/define-commands';
import { defineOfficeCommands } from './office/define-commands';
import { defineServeCommand } from './serve/define-commands';

const OUTPUT_FLUSH_MS = 2000;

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
  // An embedded database that failed to open leaves a timer, and a supervisor needs the exit.
  setTimeout(() => process.exit(), OUTPUT_FLUSH_MS).unref();
}
