export * from './days';
export * from './ride-on';
