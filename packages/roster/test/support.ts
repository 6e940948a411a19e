import type { ImportSetup } from '@school-transport/types';
import { openTable, readRoster, type FileResult, type ImportChoices } from '../src';

export const SETUP: ImportSetup = {
  ...{ schoolName: 'Elm School', timezone: 'Europe/London' },
  ...{ buses: [], formerBuses: [], fieldsInUse: [], answers: { capacity: '40' } },
};

export type Options = ImportChoices & { setup?: Partial<ImportSetup>; encoding?: string };

export async function read(file: string | Uint8Array, options: Options = {}) {
  const setup = { ...SETUP, ...options.setup };
  const bytes = typeof file === 'string' ? Buffer.from(file) : file;
  return readRoster(await openTable(bytes, setup, options), setup, options);
}

/** Each row's cells, each open question's id and suggestion, or the refusal. */
export function outcomeOf(result: FileResult): string[] {
  if (result.state === 'questions') {
    return result.questions.map(({ id, suggestion = '' }) => `${id}?${suggestion}`);
  }
  if (result.state === 'refused') {
    const faults = result.problems.map(({ line, message }) => `${line}: ${message}`);
    return faults.length > 0 ? faults : [result.message];
  }
  return result.roster.rows.map(({ line: _line, sheet: _sheet, ...cells }) =>
    Object.entries(cells)
      .flatMap(([field, text]) =>
        !text || field === 'student_id' ? [] : field === 'name' ? text : `${field}=${text}`,
      )
      .join(' '),
  );
}

export async function outcome(file: string | Uint8Array, options?: Options) {
  return outcomeOf(await read(file, options));
}
