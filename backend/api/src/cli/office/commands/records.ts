import { registerRowSchema, type RegisterRange } from '@school-transport/types';
import { writeTable } from '../table-output';
import { connect, type TableOptions } from './shared';

export async function exportRegister(options: TableOptions & RegisterRange): Promise<void> {
  if (options.student === undefined && !(options.from && options.to)) {
    throw new Error('Give --from and --to, or --student.');
  }
  const batches = await connect(options).register(options.school, options);
  await writeTable(registerRowSchema.keyof().options, batches, options);
}
