import { openTable, readRoster, type FileSummary, type Table } from '@school-transport/roster';
import {
  MAX_CAPACITY,
  MAX_ROSTER_FILE_BYTES,
  type ImportAnswers,
  type ImportReport,
  type ImportSetup,
  type RosterImport,
} from '@school-transport/types';
import { readAtMost } from './files';
import { explainRefusal } from './import-refusal';
import type { OfficeClient } from './office-client';
import { OfficeRefusal } from './office-connection';
import { askAt, describeQuestions, type Prompt } from './questions';

export interface ImportOptions extends Pick<
  RosterImport,
  'dryRun' | 'allowRemovals' | 'allowRenames' | 'capacity'
> {
  school: string;
  accept?: boolean;
  /** ID=VALUE pairs. */
  answer?: string[];
  /** FIELD=HEADER pairs. */
  map?: string[];
  sheet?: string[];
  encoding?: string;
  /** The columns in which an empty cell means the one above. */
  fillDown?: string;
}

export interface FileReport extends ImportReport {
  file: FileSummary & { answers: ImportAnswers };
}

/** The refusals that a person at a terminal can overrule: the option to send, and what to ask. */
const OVERRULED_BY: Record<string, [option: keyof RosterImport, invitation: string] | undefined> = {
  ids_reused: ['allowRenames', 'Are these the same children? [y/N]: '],
  too_many_removals: ['allowRemovals', 'Have they all stopped riding? [y/N]: '],
};

function answersIn({ answer = [], capacity, encoding, fillDown }: ImportOptions): ImportAnswers {
  const answers: ImportAnswers = encoding ? { encoding } : {};
  if (capacity !== undefined) {
    if (!Number.isInteger(capacity) || capacity < 1 || capacity > MAX_CAPACITY) {
      throw new Error(`The capacity must be a whole number from 1 to ${MAX_CAPACITY}.`);
    }
    answers.capacity = `${capacity}`;
  }
  if (fillDown !== undefined) {
    const names = fillDown.split(',').map((name) => name.trim().toLowerCase());
    if (fillDown !== 'none' && names.some((name) => name !== 'bus' && name !== 'stop')) {
      throw new Error('--fill-down takes bus, stop, bus,stop or none.');
    }
    for (const field of ['bus', 'stop'])
      answers[`empty:${field}`] = names.includes(field) ? 'above' : 'none';
  }
  for (const pair of answer) {
    const at = pair.indexOf('=');
    if (at < 1) throw new Error(`--answer ${pair} is not ID=VALUE.`);
    answers[pair.slice(0, at)] = pair.slice(at + 1);
  }
  return answers;
}

async function answerQuestions(
  table: Table,
  setup: ImportSetup,
  options: ImportOptions,
  prompt?: Prompt,
): Promise<{ roster: RosterImport; summary: FileSummary }> {
  const { accept, map, sheet: sheets } = options;
  const answers = answersIn(options);
  for (;;) {
    const result = readRoster(table, setup, { answers, accept, map, sheets });
    if (result.state === 'ready') return result;
    if (result.state === 'refused') {
      const { message, problems, summary } = result;
      if (problems.length === 0) throw new Error(message);
      throw explainRefusal(new OfficeRefusal('invalid_roster', message, { problems }), summary);
    }
    const { questions } = result;
    // `--map` overrides typed answers, so a conflict within it would be asked about for ever.
    const isStuck = questions.every(({ id }) => id in answers) && map !== undefined;
    if (!prompt || isStuck) {
      throw new OfficeRefusal('open_questions', describeQuestions(questions).join('\n'), {
        questions,
      });
    }
    for (const question of questions) answers[question.id] = await askAt(prompt, question);
  }
}

/** Makes a file the school's whole roster. Only the roster's own columns are sent. */
export async function importFile(
  office: OfficeClient,
  path: string,
  options: ImportOptions,
  prompt?: Prompt,
): Promise<FileReport> {
  const { school, dryRun, allowRemovals, allowRenames } = options;
  const [setup, bytes] = await Promise.all([
    office.importSetup(school),
    readAtMost(path, MAX_ROSTER_FILE_BYTES + 1),
  ]);
  const { roster, summary } = await answerQuestions(
    await openTable(bytes, setup, options),
    setup,
    options,
    prompt,
  );
  const request = { ...roster, dryRun, allowRemovals, allowRenames };
  for (;;) {
    try {
      const report = await office.importRoster(school, request);
      return { file: { ...summary, answers: roster.answers ?? {} }, ...report };
    } catch (error) {
      if (!(error instanceof OfficeRefusal)) throw error;
      const refusal = explainRefusal(error, summary);
      const [option, invitation = ''] = OVERRULED_BY[error.code] ?? [];
      const said = option && (await prompt?.(refusal.message.split('\n'), invitation));
      if (!option || !['y', 'yes'].includes(said?.toLowerCase() ?? '')) throw refusal;
      Object.assign(request, { [option]: true });
    }
  }
}
