import type { ImportAnswers, RosterProblem } from '@school-transport/types';
import { MAX_LISTED_FAULTS } from '@school-transport/types';
import { compact } from 'es-toolkit';
import { isNumber } from './text';
import type { Choice, ImportChoices, Question } from './types';

const EXAMPLES = 3;
const EXAMPLE_LENGTH = 100;

export function choicesOf(labels: Record<string, string>): Choice[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

/** The first few different texts. */
export function examplesOf<Item>(items: Iterable<Item>, textOf: (item: Item) => string): string[] {
  const found = new Set<string>();
  for (const item of items) {
    const text = textOf(item).slice(0, EXAMPLE_LENGTH);
    if (text && found.add(text).size === EXAMPLES) break;
  }
  return [...found];
}

export function rowText({ cells }: { cells: string[] }): string {
  return cells.filter(Boolean).join(' | ');
}

export function isAnswerTo({ choices, range }: Question, answer: string): boolean {
  if (range) return isNumber(answer) && Number(answer) >= range.min && Number(answer) <= range.max;
  return choices.some(({ value }) => value === answer);
}

/** The whole file cannot be imported, as opposed to a fault on one of its lines. */
export class FileRefusal extends Error {}

/** Collects the questions and faults of one pass over a file, and looks up the answers so far. */
export class Interview {
  readonly open = new Map<string, Question>();
  readonly answered = new Map<string, Question>();
  /** The answers that were needed, which the server remembers for the next file. */
  readonly used: ImportAnswers = {};
  readonly problems: RosterProblem[] = [];
  /** Answers given this time. `--map` and `--sheet` are turned into more of them. */
  readonly given: ImportAnswers;

  constructor(
    private readonly remembered: ImportAnswers,
    readonly choices: ImportChoices,
  ) {
    this.given = { ...choices.answers };
  }

  /** This time's answer, or else the remembered one. */
  said(id: string): string | undefined {
    return this.given[id] ?? this.remembered[id];
  }

  /** Returns the answer, or else leaves the question open. `accepted` is the answer under `--accept`. */
  ask(question: Question, accepted = question.suggestion ?? ''): string | undefined {
    const candidates = compact([this.said(question.id), this.choices.accept && accepted]);
    const answer = candidates.find((value) => isAnswerTo(question, value));
    if (answer === undefined) {
      this.reopen(question);
      return undefined;
    }
    this.used[question.id] = answer;
    this.assume(question, answer);
    return answer;
  }

  /** Lists a question as answered, even if it was never asked, so that the office can change it. */
  assume(question: Question, answer: string): void {
    if (!this.open.has(question.id)) this.answered.set(question.id, { ...question, answer });
  }

  reopen(question: Question): void {
    this.answered.delete(question.id);
    this.open.set(question.id, question);
  }

  fault(problem: RosterProblem): void {
    if (this.problems.length < MAX_LISTED_FAULTS) this.problems.push(problem);
  }
}
