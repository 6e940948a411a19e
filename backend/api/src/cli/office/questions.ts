import { counted, isAnswerTo, type Question } from '@school-transport/roster';
import { createInterface } from 'node:readline/promises';
import { printable } from '../../common/printable';

/** Past this many, a question's choices are listed by their values alone. */
const FEW_CHOICES = 8;
const LISTED = 30;

/** One argument of a shell command, whatever is in it. */
export function quoted(text: string): string {
  if (/^[\w:=.-]+$/.test(text)) return text;
  return /["$`\\!]/.test(text) ? `'${text.replaceAll("'", `'\\''`)}'` : `"${text}"`;
}

function describe({ text, examples, choices, range }: Question): string[] {
  const answers =
    choices.length > FEW_CHOICES
      ? [`  One of: ${choices.map(({ value }) => value).join(', ')}`]
      : choices.map(({ value, label }) => `  ${value}: ${label}`);
  return [
    text,
    ...(examples.length > 0 ? [`  For example: ${examples.join('; ')}`] : []),
    ...(range ? [`  A number from ${range.min} to ${range.max}`] : answers),
  ];
}

function optionsFor({ id, choices, suggestion, heading }: Question): string {
  if (id === 'capacity') return 'Add --capacity 40, or another number.';
  const values = choices.length > FEW_CHOICES ? ['ignore'] : choices.map(({ value }) => value);
  const options = values.map((value) =>
    id.startsWith('empty:') && value === 'above'
      ? `--fill-down ${id.slice('empty:'.length)}`
      : `--answer ${quoted(`${id}=${value}`)}`,
  );
  if (heading && suggestion?.startsWith('only:'))
    options.unshift(`--answer ${quoted(`${id}=${suggestion}`)}`);
  else if (heading) {
    const field = suggestion && suggestion !== 'ignore' ? suggestion : 'FIELD';
    options.unshift(`--map ${quoted(`${field}=${heading}`)}`);
    if (choices.some(({ value }) => value.startsWith('only:')) && field === 'FIELD') {
      options.push(`--answer ${quoted(`${id}=only:VALUE`)}`);
    }
  }
  return `Add ${options.join(' or ')}${suggestion ? ` (suggested: ${suggestion})` : ''}`;
}

/** The open questions, each with the option that answers it, for when there is no terminal. */
export function describeQuestions(questions: readonly Question[]): string[] {
  return [
    `Nothing was imported: the file raises ${counted(questions.length, 'question')}. Each is asked only once.`,
    ...questions
      .slice(0, LISTED)
      .flatMap((question) => ['', ...describe(question), `  ${optionsFor(question)}`]),
    '',
    ...(questions.length > LISTED
      ? [`And ${questions.length - LISTED} more (--json lists all).`]
      : []),
    'Run this at a terminal to be asked, or add --accept to take the suggestions and ignore unread columns.',
  ];
}

/** Shows the lines, and returns what the person types. */
export type Prompt = (lines: string[], invitation: string) => Promise<string>;

/** Undefined where there is no terminal. It writes to standard error, to keep the report apart. */
export function terminalPrompt(): Prompt | undefined {
  if (!process.stdin.isTTY || !process.stderr.isTTY) return undefined;
  return async (lines, invitation) => {
    const terminal = createInterface({ input: process.stdin, output: process.stderr });
    const closed = new AbortController();
    terminal.once('close', () => closed.abort());
    if (lines.length > 0) console.error(['', ...lines].map(printable).join('\n'));
    try {
      return (await terminal.question(printable(invitation), { signal: closed.signal })).trim();
    } catch (cause) {
      throw new Error('Stopped, so nothing was imported.', { cause });
    } finally {
      terminal.close();
    }
  };
}

export async function askAt(prompt: Prompt, question: Question): Promise<string> {
  const { suggestion = '' } = question;
  for (let lines = describe(question); ; lines = []) {
    const answer =
      (await prompt(lines, suggestion ? `Answer [${suggestion}]: ` : 'Answer: ')) || suggestion;
    if (isAnswerTo(question, answer)) return answer;
  }
}
