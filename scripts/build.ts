import { Argument, Command } from 'commander';
import { ensureBuilt, PART_NAMES } from './build/parts';

await new Command('npm run build --')
  .addArgument(new Argument('[parts...]').choices(PART_NAMES).default(PART_NAMES))
  .action(ensureBuilt)
  .parseAsync();
