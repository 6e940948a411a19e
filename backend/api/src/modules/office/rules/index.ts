export * from './check';
export * from './complete';
export * from './hand-edits';
export * from './list';
export * from './plan';
export * from './report';
export * from './roster';
export * from './one-child';
