import type { Command } from 'commander';
import { DEFAULT_DATA_DIR } from '../../config/local-secrets';
import type { SettingOptions } from '../../config/settings';

export function defineServeCommand(program: Command): void {
  program
    .command('serve')
    .description('run the server and its web app; DATABASE_URL selects a PostgreSQL server')
    .option('--host <address>', 'address to listen on (default: 127.0.0.1)')
    .option('--port <number>', 'port to listen on (default: 3000)')
    .option('--data <dir>', 'folder of the embedded database and its keys', DEFAULT_DATA_DIR)
    .option('--backups <dir>', 'make a backup in this folder each night, and keep the last 14')
    .action(async (options: SettingOptions) => (await import('./serve')).serve(options));
}
