export * from './days';
export * from './ride-on';
export * from './riders';
export * from './week';
