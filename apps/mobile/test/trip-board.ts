import { randomUUID } from 'node:crypto';
import { createApi } from '@school-transport/api-client';
import { createFakeApi, type BusPlan } from '@school-transport/fake-api';
import type { Direction, Explanation, MarkKind } from '@school-transport/types';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { HOLD_MS } from '../src/screens/driver/touch/press';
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
  let clockError = 0;
  const fake = createFakeApi({ now: () => Date.now() - clockError });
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
    async explain(number: number, explanation: Explanation) {
      const studentId = bus.students[number - 1]!.id;
      const tap = { id: randomUUID(), at: new Date().toISOString() };
      await line
        .sendActions(tripId(), [{ ...tap, type: 'explain', studentId, explanation }])
        .then(hint);
    },
    /** Tells the server that it holds so many unsent taps. */
    hold: (count: number) =>
      line
        .holding(count ? [{ tripId: tripId(), count }] : [])
        .board()
        .then(hint),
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

  /** Kills the app, and launches it again so much later, with the phone's clock moved by `clockMs`. */
  async function relaunch(afterMs = 0, clockMs = 0) {
    killApp();
    clockError += clockMs;
    jest.setSystemTime(Date.now() + afterMs + clockMs);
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
  screen.queryAllByTestId(/^child-(?!list)/).map(({ props }) => props['aria-label'].split(',')[0]);

type Row = ReturnType<typeof row>;

let spots = 0;

/** A second touch on one spot may be taken for a double tap. */
export const newSpot = (absoluteX = 200) => ({ absoluteX, absoluteY: 100 * ++spots });

/** A finger on a part of a row, as gesture-handler reports it. */
export function finger({ props }: Row, at = newSpot()) {
  const { handlers } = getByGestureTestId(`tap-${props.testID}`);
  act(() => handlers.onBegin(at));
  const lift = (tapped: boolean) =>
    act(async () => {
      if (tapped) handlers.onEnd(at, true);
      handlers.onFinalize(at, tapped);
    });
  return {
    lift: () => lift(true),
    /** It has stayed down, so its tap has run out of time and its long press begins. */
    async stay() {
      await lift(false);
      await act(async () => getByGestureTestId(`hold-${props.testID}`).handlers.onStart(at));
    },
  };
}

export async function tapOn(part: Row) {
  await finger(part).lift();
  await pass(SHOWN_MS);
}

export async function tapRows(...children: (number | string)[]) {
  for (const child of children) await tapOn(row(child));
}

export async function holdOn(part: Row) {
  const holding = finger(part);
  await pass(HOLD_MS);
  await holding.stay();
  await pass(SHOWN_MS);
}

export const holdRow = (child: number | string) => holdOn(row(child));

export const openChoices = (child: number | string) =>
  tapOn(
    screen.getByLabelText(`Choices for ${typeof child === 'number' ? `Child ${child}` : child}`),
  );

export async function explain(child: number | string, choice: string) {
  await openChoices(child);
  await tap(choice);
  await pass(SHOWN_MS);
}

/** Starts a trip, and answers the question that a Start against the time of day gets. */
export async function start(direction: 'To school' | 'From school') {
  await choose('radio', direction);
  await tap('Start trip');
  if (screen.queryByText(/^Yes, /)) await tap(/^Yes, /);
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
