export { carryOver, noAmendment, staysOnCancelled, type Amendment, type Author } from './amendment';
export * from './bus-views';
export type { ChildDay } from './child-days';
export * from './child-views';
export * from './corrections';
export * from './day';
export * from './due';
export * from './facts';
export { firstDayKept } from './choices';
export * from './flag-changes';
export * from './flag-views';
export * from './habits';
export type { RunTimes, Word } from './leg';
export {
  correctionsShown,
  CORRECTIONS_SHOWN_MS,
  isStatus,
  MOST_CORRECTIONS_SHOWN,
  statedWithNoTrip,
} from './lines';
export * from './resolutions';
export { ridesIn, type DayRide } from './rides';
export { DIRECTIONS } from './runs';
export * from './today';
export * from './whereabouts';
