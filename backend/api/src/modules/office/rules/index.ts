// An import's pure steps, in order.
// 1. `RosterChecker` cleans each row, and gathers drafts of the children and buses.
export * from './check';
// 2. `completeRoster` fills in what the rows lack from the stored roster, and orders the stops.
export * from './complete';
// 3. `compareRosters` finds what differs from the stored roster.
export * from './compare';
// 4. `reportImport` says so.
export * from './report';

export * from './hand-edits';
export { fieldsIn } from './keep';
export * from './list';
export * from './one-child';
export * from './roster';
