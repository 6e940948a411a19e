import { randomUUID } from 'node:crypto';
import { createApi } from '@school-transport/api-client';
import {
  createFakeApi,
  type FakeApi,
  type FakeBus,
  type RouteName,
} from '@school-transport/fake-api';
import type { Direction, MarkKind, Student } from '@school-transport/types';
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

/** Starts a trip from a driver's phone of its own. */
export async function drive(fake: FakeApi, bus: FakeBus, direction: Direction) {
  const credentials = { read: () => null, save() {}, onSessionEnded() {} };
  const { driver } = createApi({ baseUrl: '', adapter: fake.connect().adapter, credentials });
  const { token } = await driver.openSession({
    qr: fake.seed.driverCode(bus),
    deviceId: randomUUID(),
  });
  const line = driver.forBus(token, bus.id);
  const tripId = (await line.startTrip(direction)).trip!.id;
  return {
    mark(children: Student[], kind: MarkKind = 'boarded') {
      const at = new Date().toISOString();
      return line.sendActions(
        tripId,
        children.map(({ id }) => ({ id: randomUUID(), type: 'mark', studentId: id, kind, at })),
      );
    },
    end: (busChecked = true) => line.endTrip(tripId, busChecked),
  };
}
