import { randomUUID } from 'node:crypto';
import { createApi } from '@school-transport/api-client';
import { createFakeApi, type BusPlan } from '@school-transport/fake-api';
import type { Direction, MarkKind } from '@school-transport/types';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DRAWING_MS } from '../src/services/trip-queue';
import { hintListeners, killApp, launchApp } from './launch';
import { enterAsDriver, tap } from './user';

export const MORNING = '2027-03-02T07:30:00Z';

/** A tap is sent, and the details of its answer are drawn. */
export const SHOWN_MS = 2 * DRAWING_MS + 1;

interface Scene extends BusPlan {
  trip?: Direction;
  at?: string;
  utcOffsetMinutes?: number;
}

afterEach(() => void jest.useRealTimers());

/** The whole app on a bus's Trip Board, on a fake clock, with an attendant's phone beside it. */
export async function openBoard({ trip, at = MORNING, utcOffsetMinutes = 0, ...plan }: Scene = {}) {
  jest.useFakeTimers({ now: Date.parse(at) });
  const fake = createFakeApi();
  const school = fake.seed.school({ utcOffsetMinutes });
  const bus = fake.seed.bus(school, { students: 6, ...plan });
  const qr = fake.seed.driverCode(bus);

  const credentials = { read: () => null, save() {}, onSessionEnded() {} };
  const api = createApi({ baseUrl: 'http://fake', adapter: fake.connect().adapter, credentials });
  const { token } = await api.driver.openSession({ qr, deviceId: 'attendant' });
  const line = api.driver.forBus(token, bus.id);
  const tripId = () => bus.trips.at(-1)!.trip.id;
  const attendant = {
    start: (direction: Direction) => line.startTrip(direction).then(hint),
    end: (busChecked = true) => line.endTrip(tripId(), busChecked).then(hint),
    async mark(numbers: number[], kind: MarkKind = 'boarded') {
      const at = new Date().toISOString();
      const marks = numbers.map((number) => {
        const studentId = bus.students[number - 1]!.id;
        return { id: randomUUID(), type: 'mark' as const, studentId, kind, at };
      });
      await line.sendActions(tripId(), marks).then(hint);
    },
    async undo(index: number) {
      const markId = bus.trips.at(-1)!.marks[index]!.id;
      const undo = {
        id: randomUUID(),
        type: 'undo' as const,
        markId,
        at: new Date().toISOString(),
      };
      await line.sendActions(tripId(), [undo]).then(hint);
    },
  };

  if (trip) await attendant.start(trip);
  await launchApp(fake);
  await enterAsDriver(qr);
  await screen.findByTestId('trip-count');
  await pass(0);

  /** The standing records of the latest trip, as the server has them. */
  const recorded = () =>
    bus.trips
      .at(-1)!
      .marks.filter(({ undone }) => !undone)
      .map(
        ({ studentId, kind }) => `${bus.students.find(({ id }) => id === studentId)?.name} ${kind}`,
      );

  /** Kills the app, and launches it again so much later. */
  async function relaunch(afterMs = 0) {
    killApp();
    jest.setSystemTime(Date.now() + afterMs);
    await launchApp(fake);
    await pass(0);
  }

  return { fake, school, bus, qr, attendant, recorded, relaunch };
}

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Plays the server's "this bus changed". */
export async function hint() {
  hintListeners.forEach((listener) => listener.onHint({ schoolId: '', busIds: [] }));
  if (hintListeners.size > 0) await pass(SHOWN_MS);
}

export const row = (child: number | string) =>
  screen.getByLabelText(new RegExp(`^${typeof child === 'number' ? `Child ${child}` : child}, 4A`));

export const rowNames = () =>
  screen
    .queryAllByTestId(/^child-(?!list)/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);

export async function tapRows(...children: (number | string)[]) {
  for (const child of children) {
    fireEvent(row(child), 'pressIn');
    fireEvent.press(row(child));
    await pass(SHOWN_MS);
  }
}

/** A long press as gesture-handler reports it. */
export async function holdRow(child: number) {
  const gesture = getByGestureTestId(`hold-${row(child).props.testID}`);
  const states = [State.BEGAN, State.ACTIVE, State.END];
  const events = states.map((state) => ({ state }));
  await act(async () => fireGestureHandler(gesture, events));
  await pass(SHOWN_MS);
}

/** Holds a row that has nothing to undo, and picks one of its choices. */
export async function explain(child: number, choice: string) {
  await holdRow(child);
  await tap(choice);
  await pass(SHOWN_MS);
}

export async function choose(role: 'radio' | 'checkbox', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(0);
}

/** Waits for the counter and the words beside it, such as "12/20 · 3 waiting". */
export const seeCount = (count: string) =>
  waitFor(() =>
    expect(screen.getByTestId('trip-count')).toHaveTextContent(new RegExp(`^${count}`)),
  );

export const strip = () => within(screen.getByTestId('status-strip'));
