export type { ListedBus } from './bus-draft';
export { busKey, tidy } from './cells';
export * from './check';
export * from './list';
export * from './plan';
export * from './report';
