import { connect, type Connection } from './connection';
import { Seeder } from './seeder';
import { FakeState } from './state';

export interface FakeApi extends Connection {
  seed: Seeder;
  state: FakeState;
  /** A further connection, for a phone whose faults are its own. */
  connect(): Connection;
}

/** An in-memory stand-in for every route but the office's. It runs the server's own rules. */
export function createFakeApi({ now = () => Date.now() }: { now?: () => number } = {}): FakeApi {
  const state = new FakeState(now);
  return { ...connect(state), seed: new Seeder(state), state, connect: () => connect(state) };
}
