import type { Command } from 'commander';
import { DEFAULT_DATA_DIR } from '../../config/local-secrets';
import type { SettingOptions } from '../../config/settings';
import { counted, printLines } from '../office/terminal';
import { reissueReport } from './restore-report';

const DATA_OPTION = ['--data <dir>', 'folder of the embedded database', DEFAULT_DATA_DIR] as const;

/** DATABASE_URL comes before --data, and may be left over in a shell, so each command says which. */
function databaseOf({ data }: SettingOptions): string {
  return process.env.DATABASE_URL ? 'the database at DATABASE_URL' : `the database in ${data}`;
}

export function defineBackupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('write the whole database to a file; the server may keep running')
    .option(...DATA_OPTION)
    .action(async (file: string, options: SettingOptions) => {
      const { backup } = await import('./backup');
      const rows = await backup(file, options, process.env);
      console.log(`Saved ${counted(rows, 'row')} of ${databaseOf(options)} to ${file}.`);
      console.log(
        'SERVER_SECRET is not in the file. Keep a copy of it, or after a restore every driver needs a new code.',
      );
    });

  program
    .command('restore <file>')
    .description('fill an empty database from a backup; DATABASE_URL selects a PostgreSQL server')
    .option(...DATA_OPTION)
    .action(async (file: string, options: SettingOptions) => {
      const { restore } = await import('./restore');
      const { rows, createdAt, forgotten } = await restore(file, options, process.env);
      console.log(
        `Restored ${counted(rows, 'row')} to ${databaseOf(options)}, as they were at ${createdAt}.`,
      );
      if (forgotten) printLines(reissueReport(forgotten));
      else console.log('Start the server with the same SERVER_SECRET.');
    });
}
