export * from './accounts';
export * from './corrections';
export * from './drivers';
export * from './feedback';
export * from './rides';
export * from './schools';
export * from './system';
export * from './trips';
