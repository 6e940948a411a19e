import {
  API_ERRORS,
  registerRowSchema,
  ROSTER_FIELDS,
  type RegisterRange,
} from '@school-transport/types';
import { importFile, type ImportOptions } from '../import-file';
import { describeImport } from '../import-report';
import { OfficeRefusal } from '../office-connection';
import { writeTable } from '../table-output';
import { connect, show, type OfficeOptions } from './shared';

interface TableOptions extends OfficeOptions {
  school: string;
  out?: string;
}

export async function importRoster(
  path: string,
  options: OfficeOptions & ImportOptions,
): Promise<void> {
  try {
    const report = await importFile(connect(options), path, options);
    show(options, report, describeImport(report.file, report));
  } catch (error) {
    if (!(error instanceof OfficeRefusal)) throw error;
    const { code, message, problems } = error;
    show(
      options,
      { error: { code, message: problems ? API_ERRORS.invalid_roster[1] : message, problems } },
      [],
    );
    if (code !== 'too_many_removals') throw error;
    const advice = 'See who with --dry-run. If that is right, add --allow-removals.';
    throw new Error(`${message} ${advice}`, { cause: error });
  }
}

export async function printRoster(options: TableOptions): Promise<void> {
  const { rows } = await connect(options).roster(options.school);
  await writeTable(ROSTER_FIELDS, [rows], options);
}

export async function exportRegister(options: TableOptions & RegisterRange): Promise<void> {
  const batches = await connect(options).register(options.school, options);
  await writeTable(registerRowSchema.keyof().options, batches, options);
}
