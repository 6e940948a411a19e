import type { ImportAnswers, RosterProblem } from '@school-transport/types';
import { MAX_LISTED_FAULTS } from '@school-transport/types';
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

/** A file that cannot be imported as it is, for a cause that is on no one line. */
export class Refusal extends Error {}

/** The questions and faults that one pass over a file comes to. */
export class Interview {
  readonly open = new Map<string, Question>();
  readonly answered = new Map<string, Question>();
  /** What the school is to remember. */
  readonly used: ImportAnswers = {};
  readonly problems: RosterProblem[] = [];
  /** Answers given this time, to which the command's options add. */
  readonly given: ImportAnswers;

  constructor(
    private readonly remembered: ImportAnswers,
    readonly choices: ImportChoices,
  ) {
    this.given = { ...choices.answers };
  }

  said(id: string): string | undefined {
    return this.given[id] ?? this.remembered[id];
  }

  /** The answer, if there is one. `accepted` is what accepting every suggestion makes it. */
  ask(question: Question, accepted = question.suggestion ?? ''): string | undefined {
    const answer = [this.said(question.id), this.choices.accept && accepted].find(
      (value): value is string => Boolean(value) && isAnswerTo(question, value || ''),
    );
    if (answer === undefined) this.reopen(question);
    else this.assume(question, (this.used[question.id] = answer));
    return answer;
  }

  /** Lists what needed no asking, so that it can still be changed. */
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
