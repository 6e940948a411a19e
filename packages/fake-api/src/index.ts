export type { Connection } from './connection';
export { createFakeApi, type FakeApi } from './fake-api';
export type { Fault } from './faults';
export type { RouteName } from './router';
export type { BusPlan } from './seeder';
export type { FakeBus, FakeSchool, FakeTransporter, FakeTrip } from './state';
