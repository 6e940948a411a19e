export * from './codes';
export * from './deletion';
export * from './feedback';
export * from './records';
export * from './roster';
export * from './schools';
export * from './today';
export * from './transporters';
