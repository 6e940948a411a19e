import {
  API_ERRORS,
  OPTIONAL_ROSTER_FIELDS,
  ROSTER_FIELDS,
  type RosterField,
} from '@school-transport/types';
import { stat } from 'node:fs/promises';
import { keepHeapLean } from '../../../infra/lean-heap';
import { importFile, type ImportOptions } from '../import-file';
import { describeImport } from '../import-report';
import { OfficeRefusal } from '../office-connection';
import { terminalPrompt } from '../questions';
import { writeTable } from '../table-output';
import { connect, show, type OfficeOptions, type TableOptions } from './shared';

export async function importRoster(
  path: string,
  options: OfficeOptions & ImportOptions,
): Promise<void> {
  keepHeapLean((await stat(path).catch(() => undefined))?.size ?? 0);
  try {
    const report = await importFile(
      connect(options),
      path,
      options,
      options.json ? undefined : terminalPrompt(),
    );
    show(options, report, describeImport(report));
  } catch (error) {
    if (error instanceof OfficeRefusal) {
      const { code, details } = error;
      const message = details.problems ? API_ERRORS.invalid_roster[1] : error.message;
      show(options, { error: { code, message, ...details } }, []);
    }
    throw error;
  }
}

export async function printRoster(options: TableOptions): Promise<void> {
  const { rows } = await connect(options).roster(options.school);
  const isUsed = (field: RosterField): boolean => rows.some((row) => row[field]);
  // The afternoon's columns and the driver's note come together, and each later one if it is used.
  const [together, later] = [OPTIONAL_ROSTER_FIELDS.slice(0, 4), OPTIONAL_ROSTER_FIELDS.slice(4)];
  const columns = [
    ...ROSTER_FIELDS,
    ...(OPTIONAL_ROSTER_FIELDS.some(isUsed) ? together : []),
    ...later.filter(isUsed),
  ];
  await writeTable(columns, [rows], options);
}
