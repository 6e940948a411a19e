export * from './feedback';
export * from './records';
export * from './schools';
export * from './transporters';
