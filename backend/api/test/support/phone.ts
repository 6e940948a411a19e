import {
  actionReplySchema,
  boardSchema,
  type Action,
  type Direction,
  type Explanation,
  type MarkKind,
} from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import type { TestApi } from './test-api';

/** A driver's phone, over HTTP. Calls that must succeed give the parsed reply. */
export class Phone {
  tripId = '';

  constructor(
    readonly api: TestApi,
    readonly busId: string,
    readonly token: string,
  ) {}

  static async on(api: TestApi, busId: string): Promise<Phone> {
    return new Phone(api, busId, (await api.seed.driver(busId)).token);
  }

  /** Another phone on the same bus and trip, through this or another instance. */
  async second(api = this.api): Promise<Phone> {
    return Object.assign(await Phone.on(api, this.busId), { tripId: this.tripId });
  }

  async board() {
    const reply = await this.api.get(`/buses/${this.busId}/board`, this.token).expect(200);
    return boardSchema.parse(reply.body);
  }

  tryStart(direction: Direction) {
    return this.api.post(`/buses/${this.busId}/trips`, { direction }, this.token);
  }

  async start(direction: Direction = 'to_school') {
    const board = boardSchema.parse((await this.tryStart(direction).expect(200)).body);
    this.tripId = board.trip!.id;
    return board;
  }

  onTrip(step: 'actions' | 'end' | 'cancel' | 'resume', body?: object) {
    return this.api.post(`/buses/${this.busId}/trips/${this.tripId}/${step}`, body, this.token);
  }

  async end(busChecked = true) {
    return boardSchema.parse((await this.onTrip('end', { busChecked }).expect(200)).body);
  }

  async send(...actions: Action[]) {
    return actionReplySchema.parse((await this.onTrip('actions', { actions }).expect(200)).body);
  }

  /** Each action's reason if it was refused, else its outcome. */
  async outcomes(...actions: Action[]) {
    return (await this.send(...actions)).results.map(({ outcome, reason }) => reason ?? outcome);
  }

  mark({ id: studentId }: { id: string }, kind: MarkKind = 'boarded'): Action {
    return { id: randomUUID(), type: 'mark', studentId, kind, at: this.api.clock.instant() };
  }

  explain({ id: studentId }: { id: string }, explanation: Explanation): Action {
    const at = this.api.clock.instant();
    return { id: randomUUID(), type: 'explain', studentId, explanation, at };
  }

  undo({ id: markId }: { id: string }): Action {
    return { id: randomUUID(), type: 'undo', markId, at: this.api.clock.instant() };
  }
}

/** A new school with one bus, and a phone that has scanned its code. */
export async function busWithPhone(api: TestApi, children: number | string[] = 3) {
  const school = await api.seed.school();
  const bus = await api.seed.bus(school.id, children);
  const [ann, ben, cal] = bus.students;
  return { school, bus, phone: await Phone.on(api, bus.id), ann: ann!, ben: ben!, cal: cal! };
}
