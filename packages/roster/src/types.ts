import type {
  ImportAnswers,
  RosterField,
  RosterImport,
  RosterProblem,
} from '@school-transport/types';

export interface TableRow {
  /** As an editor or a spreadsheet numbers it. */
  line: number;
  cells: string[];
  /** Hidden, or filtered out. */
  hidden?: boolean;
  /** Where any text is struck through, the cells without that text. */
  unstruck?: string[];
}

/** The rows that are not blank. A text file is one sheet, with an empty name. */
export interface Sheet {
  name: string;
  rows: TableRow[];
  hidden?: boolean;
  hiddenColumns?: number[];
}

export interface Table {
  sheets: Sheet[];
  /** What a text file was read as. A workbook has none. */
  encoding?: string;
}

export interface Choice {
  value: string;
  label: string;
}

/** Every question is answered with one string, kept under its id. */
export interface Question {
  id: string;
  text: string;
  /** Of a question about a column: its heading or its position, as `--map` takes it. */
  heading?: string;
  /** A few cells or rows of the file. */
  examples: string[];
  /** Empty where the answer is a whole number in `range`. */
  choices: Choice[];
  range?: { min: number; max: number };
  /** The likely answer, if the file gives evidence for one. */
  suggestion?: string;
  /** The value in force. An open question has none. */
  answer?: string;
}

/** What the person importing has said this time. It overrides the remembered answers. */
export interface ImportChoices {
  answers?: ImportAnswers;
  /** Take each suggestion, and ignore unread columns and those for private fields. */
  accept?: boolean;
  /** FIELD=HEADER pairs, where HEADER is a heading, a position or nothing. */
  map?: string[];
  /** The only sheets to read. */
  sheets?: string[];
}

/** How a file was understood, for the office to check. */
export interface FileSummary {
  /** `sheet` is the first of `sheets`. */
  source: { encoding: string } | { sheet: string; sheets: string[]; unread: string[] };
  /** The heading that each field was read from; empty if the file has none for it. */
  columns: Record<RosterField, string>;
  /** Nothing under these headings is sent. */
  ignored: string[];
  /** A few names that a wrong encoding would spoil. */
  accentedNames: string[];
}

export type FileResult = {
  summary: FileSummary;
  /** The questions that have an answer, and every column. Any of them can be answered anew. */
  answered: Question[];
} & (
  | { state: 'questions'; questions: Question[] }
  | { state: 'refused'; message: string; problems: RosterProblem[] }
  | { state: 'ready'; roster: RosterImport }
);
