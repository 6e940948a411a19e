import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import type { Direction, MarkKind, Student } from '@school-transport/types';
import type { Driver } from './driver';
import { morningZone } from './morning';
import { seedSchool, type SeededSchool } from './school';
import type { ServerAddress } from './server';

const BUSES = 14;
const RIDERS = 600;
const ABSENT = 37;
const COLLECTED = 58;

/** The buses, from 0, on which something goes wrong on the way home. */
const MISSED_DROPS = [1, 4, 4, 8];
const SKIPPED_CHECK = 6;
const NEVER_ENDED = 11;

export interface SloppyDay {
  school: SeededSchool;
  /** Boarded 107 minutes ago, on a bus that was parked and never ended. */
  asleep: Student;
  /** Boarded a trip home that ended with no drop. */
  notDropped: Student[];
  /** Rode in and went home with an adult, which nobody recorded. */
  collected: Student[];
}

const ago = (minutes: number): string => new Date(Date.now() - minutes * MINUTE_MS).toISOString();

/** A bus's part of a number of children, spread as evenly as can be. */
const share = (total: number, bus: number): number => Math.ceil((total - bus) / BUSES);

interface Ride {
  direction: Direction;
  minutesAgo: number;
  boarded: Student[];
  dropped: Student[];
  end: 'checked' | 'unchecked' | 'never';
}

async function run({ line }: Driver, ride: Ride): Promise<void> {
  const { direction, minutesAgo, boarded, dropped, end } = ride;
  const { trip } = await line.startTrip(direction, { at: ago(minutesAgo + 1) });
  if (!trip) throw new Error('The trip did not start.');
  const marks = (children: Student[], kind: MarkKind, at: string) =>
    children.map(({ id }) => ({
      id: randomUUID(),
      type: 'mark' as const,
      studentId: id,
      kind,
      at,
    }));
  await line.sendActions(trip.id, [
    ...marks(boarded, 'boarded', ago(minutesAgo)),
    ...marks(dropped, 'dropped', ago(minutesAgo - 30)),
  ]);
  if (end !== 'never') await line.endTrip(trip.id, end === 'checked', { at: ago(minutesAgo - 40) });
}

/** A school where it is between 16:00 and 17:00, at the end of a day that was recorded carelessly. */
export async function playSloppyDay(server: ServerAddress): Promise<SloppyDay> {
  const buses = Array.from({ length: BUSES }, (_, bus) => ({
    number: String(bus + 1),
    capacity: 50,
    students: share(RIDERS, bus),
  }));
  const timezone = morningZone(new Date(Date.now() - 7 * HOUR_MS));
  const school = await seedSchool(server, { buses, timezone });

  const days = await Promise.all(
    buses.map(async ({ number }, bus) => {
      const driver = await school.drive(number);
      const rodeIn = (await driver.board()).students.slice(share(ABSENT, bus));
      const home = rodeIn.slice(share(COLLECTED, bus));
      const neverEnded = bus === NEVER_ENDED;
      const left = neverEnded ? 1 : MISSED_DROPS.filter((each) => each === bus).length;
      await run(driver, {
        direction: 'to_school',
        minutesAgo: 9 * 60,
        boarded: rodeIn,
        dropped: [],
        end: 'checked',
      });
      await run(driver, {
        direction: 'from_school',
        minutesAgo: neverEnded ? 107 : 100,
        boarded: home,
        dropped: home.slice(left),
        end: neverEnded ? 'never' : bus === SKIPPED_CHECK ? 'unchecked' : 'checked',
      });
      return { collected: rodeIn.slice(0, share(COLLECTED, bus)), aboard: home.slice(0, left) };
    }),
  );

  const asleep = days[NEVER_ENDED]?.aboard[0];
  if (!asleep) throw new Error('Nobody was left on the parked bus.');
  return {
    school,
    asleep,
    notDropped: days.flatMap(({ aboard }) => aboard).filter((child) => child !== asleep),
    collected: days.flatMap(({ collected }) => collected),
  };
}
