import { randomUUID } from 'node:crypto';
import { createApi } from '@school-transport/api-client';
import {
  createFakeApi,
  type FakeApi,
  type FakeBus,
  type RouteName,
} from '@school-transport/fake-api';
import { HOUR_MS } from '@school-transport/rules';
import type { Direction, Explanation, MarkKind, Student } from '@school-transport/types';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { hintListeners, launchApp } from '../launch';
import { see, signIn } from '../user';

/** Tuesday 07:30 at a school five hours behind UTC. */
const MORNING = Date.parse('2027-01-05T12:30:00Z');

beforeEach(() => jest.useFakeTimers({ now: MORNING }));
afterEach(() => jest.useRealTimers());

/** One school, its Bus 7 with four children, and a transporter who has not yet signed in. */
export function setScene() {
  const fake = createFakeApi({ now: () => Date.now() });
  const school = fake.seed.school({ utcOffsetMinutes: -300 });
  const bus = fake.seed.bus(school, { students: 4 });
  const user = fake.seed.transporter([school]);
  const open = async (who = user) => {
    await launchApp(fake);
    await signIn(who);
    await see('Find a child');
  };
  return { fake, school, bus, user, open };
}

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export const press = (element: Parameters<typeof fireEvent.press>[0]) =>
  act(async () => fireEvent.press(element));

/** Plays the server's "this bus changed". */
export function hint(bus: FakeBus) {
  return act(async () => {
    hintListeners.forEach((socket) => socket.onHint({ schoolId: bus.school.id, busIds: [bus.id] }));
  });
}

export function requests(fake: FakeApi, route: RouteName) {
  return fake.requests.filter((request) => request.route === route);
}

/** The card with this test id that holds this text. */
export function row(testID: string, text: string) {
  const card = screen.getAllByTestId(testID).find((each) => within(each).queryByText(text));
  return within(card!);
}

/** One of Today's three numbers, such as "2 Act now". */
export const level = (name: string | RegExp) => screen.findByLabelText(name);

/** Ticks a checkbox or a radio button. */
export const choose = async (role: 'checkbox' | 'radio', name: string | RegExp) =>
  press(await screen.findByRole(role, { name }));

/** Another transporter of the school, at their own desk. */
export function colleague(fake: FakeApi, school: FakeBus['school']) {
  const user = fake.seed.transporter([school], { email: 'colleague@example.org' });
  const tokens = fake.seed.session(user);
  const credentials = { read: () => tokens, save() {}, onSessionEnded() {} };
  return createApi({ baseUrl: '', adapter: fake.connect().adapter, credentials });
}

/** Starts a trip from a driver's phone of its own. */
export async function drive(
  fake: FakeApi,
  bus: FakeBus,
  direction: Direction,
  driverName?: string,
  driverPhone?: string,
) {
  const credentials = { read: () => null, save() {}, onSessionEnded() {} };
  const { driver } = createApi({ baseUrl: '', adapter: fake.connect().adapter, credentials });
  const { token } = await driver.openSession({
    qr: fake.seed.driverCode(bus),
    deviceId: randomUUID(),
  });
  const line = driver.forBus(token, bus.id);
  const tripId = (await line.startTrip(direction, { driverName, driverPhone })).trip!.id;
  const tap = () => ({ id: randomUUID(), at: new Date().toISOString(), driverName });
  return {
    mark: (children: Student[], kind: MarkKind = 'boarded') =>
      line.sendActions(
        tripId,
        children.map(({ id }) => ({ ...tap(), type: 'mark', studentId: id, kind })),
      ),
    explain: ({ id }: Student, explanation: Explanation) =>
      line.sendActions(tripId, [{ ...tap(), type: 'explain', studentId: id, explanation }]),
    addGuest: (name: string) => line.sendActions(tripId, [{ ...tap(), type: 'guest', name }]),
    end: (busChecked = true) => line.endTrip(tripId, busChecked, { driverName }),
    async undoLast() {
      const markId = (await line.board()).marks.at(-1)!.id;
      await line.sendActions(tripId, [{ ...tap(), type: 'undo', markId }]);
    },
    board: () => line.board(),
  };
}

/** Sam has ended Bus 7's trip from school with Child 1 dropped, and Child 2 and Child 3 not. */
export async function twoNotDropped() {
  const scene = setScene();
  const { fake, bus } = scene;
  const driver = await drive(fake, bus, 'from_school', 'Sam');
  await driver.mark(bus.students.slice(0, 3));
  await driver.mark(bus.students.slice(0, 1), 'dropped');
  await driver.end();
  return { ...scene, driver };
}

/** It is 15:30, and Bus 7 has taken everyone to school and home again. */
export async function wholeDay() {
  const scene = setScene();
  const { fake, bus } = scene;
  const morning = await drive(fake, bus, 'to_school');
  await morning.mark(bus.students);
  await morning.end();
  jest.setSystemTime(Date.now() + 8 * HOUR_MS);
  const afternoon = await drive(fake, bus, 'from_school');
  for (const kind of ['boarded', 'dropped'] as const) await afternoon.mark(bus.students, kind);
  await afternoon.end();
  return scene;
}
