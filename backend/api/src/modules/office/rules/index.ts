export type { ListedBus } from './bus-draft';
export { busKey, tidy } from './cells';
export * from './check';
export type { ListedChild } from './child-draft';
export * from './list';
export { planRoster } from './plan';
export type { Difference, RosterPlan, Stored, StoredRoster } from './plan';
export * from './report';
