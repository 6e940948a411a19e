export * from './cells';
export { FIELD_LABELS, SKIP_LABELS } from './fields';
export { ENCODINGS } from './file/encodings';
export { openTable } from './file/open-table';
export { readRoster } from './read-roster';
export * from './spreadsheet-cell';
export * from './text';
export type * from './types';
export { ANY_ADULT } from './words';
