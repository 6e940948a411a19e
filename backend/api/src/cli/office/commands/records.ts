import { registerRowSchema, type RegisterRange } from '@school-transport/types';
import { writeTable } from '../table-output';
import { connect, type TableOptions } from './shared';

export async function exportRegister(options: TableOptions & RegisterRange): Promise<void> {
  const batches = await connect(options).register(options.school, options);
  await writeTable(registerRowSchema.keyof().options, batches, options);
}
