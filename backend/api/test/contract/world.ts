import type { BusClient } from '@school-transport/api-client';
import { MINUTE_MS } from '@school-transport/rules';
import {
  API_ERRORS,
  type Action,
  type Direction,
  type ErrorCode,
  type Explanation,
  type MarkKind,
  type School,
  type TokenPair,
} from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { makePhone } from '../../../../packages/api-client/test/phone';
import { PASSWORD, type Backend, type SeededBus } from './backends';

export const WRONG_CODE = '000000';

export const unique = () => randomUUID().slice(0, 8);

/** A malformed request's message names its fault. Other codes have their usual one, unless given. */
export function expectRefusal(call: Promise<unknown>, code: ErrorCode, given?: string) {
  const [status, usual] = API_ERRORS[code];
  const message = given ?? (code === 'invalid_request' ? expect.stringMatching(/\w/) : usual);
  return expect(call).rejects.toMatchObject({ status, code, message });
}

/** The people and phones of a test. Each test makes its own schools, so all share one backend. */
export class World {
  constructor(readonly backend: Backend) {}

  /** The server's present time, or so many minutes from it. */
  at(minutes = 0): string {
    return new Date(this.backend.clock.now() + minutes * MINUTE_MS).toISOString();
  }

  wait(minutes: number): void {
    this.backend.clock.advance(minutes * MINUTE_MS);
  }

  phone() {
    return makePhone(this.backend.endpoint());
  }

  async school({ name = `School ${unique()}`, code = unique() } = {}): Promise<School> {
    const plan = { name, code, city: 'Pune' };
    return { id: await this.backend.addSchool(plan), ...plan };
  }

  bus(school: School, { number = '7', capacity = 40, names = ['Asha', 'Ben', 'Chen'] } = {}) {
    return this.backend.addBus(school.id, { number, routeName: 'Lake Road', capacity, names });
  }

  async account(schools: School[], { isNew = false } = {}): Promise<string> {
    const email = `${unique()}@school.test`;
    await this.backend.addTransporter(
      email,
      schools.map(({ id }) => id),
      isNew,
    );
    return email;
  }

  async signIn(email: string, password = PASSWORD) {
    const phone = this.phone();
    phone.keychain.tokens = (await phone.api.auth.signIn({ email, password })) as TokenPair;
    return { ...phone, email };
  }

  async transporter(...schools: School[]) {
    return this.signIn(await this.account(schools));
  }

  /** What the authenticator shows at its next step. */
  nextCode(email: string, secret: string): string {
    this.wait(0.5);
    return this.backend.oneTimeCode(email, secret);
  }

  async twoFactorTransporter(...schools: School[]) {
    const phone = await this.transporter(...schools);
    const { secret } = await phone.api.account.setUpTwoFactor();
    const nextCode = () => this.nextCode(phone.email, secret);
    await phone.api.account.confirmTwoFactor({ code: nextCode() });
    return { ...phone, nextCode };
  }

  async driver(bus: SeededBus) {
    const { api } = this.phone();
    const qr = await this.backend.driverCode(bus.id);
    const { token, endKey, board } = await api.driver.openSession({ qr, deviceId: unique() });
    return { api, qr, token, endKey, board, line: api.driver.forBus(token, bus.id) };
  }

  /** A new school with a bus of three children, and its driver. */
  async depot() {
    const school = await this.school();
    const bus = await this.bus(school);
    const [asha, ben, chen] = bus.childIds as [string, string, string];
    return { school, bus, asha, ben, chen, ...(await this.driver(bus)) };
  }

  async start(line: BusClient, direction: Direction) {
    const trip = (await line.startTrip(direction)).trip!;
    /** Each action's reason if it was refused, else its outcome. */
    const send = async (...actions: Action[]) => {
      const { results } = await line.sendActions(trip.id, actions);
      expect(results.map(({ id }) => id)).toEqual(actions.map(({ id }) => id));
      return results.map((result) => result.reason ?? result.outcome);
    };
    return { trip, send };
  }

  async onTrip(direction: Direction) {
    const depot = await this.depot();
    return { ...depot, ...(await this.start(depot.line, direction)) };
  }

  mark(studentId: string, kind: MarkKind = 'boarded', at = this.at()): Action {
    return { id: randomUUID(), type: 'mark', studentId, kind, at };
  }

  explain(studentId: string, explanation: Explanation, at = this.at()): Action {
    return { id: randomUUID(), type: 'explain', studentId, explanation, at };
  }

  guest(name: string, at = this.at()): Action {
    return { id: randomUUID(), type: 'guest', name, at };
  }

  undo(mark: { id: string }, at = this.at()): Action {
    return { id: randomUUID(), type: 'undo', markId: mark.id, at };
  }
}
