import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import type { Direction, MarkKind, Student } from '@school-transport/types';
import type { Driver } from './driver';
import { morningZone } from './morning';
import { seedSchoolAgo, type OwnSchool } from './past';
import type { SchoolPlan, SeededSchool } from './school';

const BUSES = 14;
const RIDERS = 600;
const ABSENT = 37;
const COLLECTED = 58;

/** The buses, from 0, on which something goes wrong on the way home. */
const MISSED_DROPS = [1, 4, 4, 8];
const SKIPPED_CHECK = 6;
const NEVER_ENDED = 11;

export interface SloppyDay {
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

const FIRST_NAMES = 'Amara Bilal Chloe Diego Esme Farid Greta Hiro Imani Jonas Kavya Liam Mei Noor';

/** No two children share a name, so that one cannot be taken for another. */
const nameOf = (bus: number, seat: number): string =>
  `${FIRST_NAMES.split(' ')[bus]} Seat-${seat + 10}`;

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

/** A school of 600 riders, where it is now between 16:00 and 17:00. */
export function largeSchool(): SchoolPlan {
  const buses = Array.from({ length: BUSES }, (_, bus) => ({
    number: String(bus + 1),
    capacity: 50,
    students: Array.from({ length: share(RIDERS, bus) }, (_, seat) => nameOf(bus, seat)),
  }));
  const timezone = morningZone(new Date(Date.now() - 7 * HOUR_MS));
  return { buses, timezone };
}

export function seedLargeSchool(): Promise<OwnSchool> {
  return seedSchoolAgo(DAY_MS, largeSchool());
}

/** Sends that school's taps for a day that was recorded carelessly. */
export async function playSloppyDay(
  school: SeededSchool,
  beforeHome?: (collected: Student[]) => Promise<void>,
): Promise<SloppyDay> {
  const mornings = await Promise.all(
    Array.from({ length: BUSES }, async (_, bus) => {
      const driver = await school.drive(String(bus + 1));
      const rodeIn = (await driver.board()).students.slice(share(ABSENT, bus));
      await run(driver, {
        direction: 'to_school',
        minutesAgo: 9 * 60,
        boarded: rodeIn,
        dropped: [],
        end: 'checked',
      });
      return {
        driver,
        collected: rodeIn.slice(0, share(COLLECTED, bus)),
        home: rodeIn.slice(share(COLLECTED, bus)),
      };
    }),
  );
  await beforeHome?.(mornings.flatMap(({ collected }) => collected));
  const days = await Promise.all(
    mornings.map(async ({ driver, collected, home }, bus) => {
      const neverEnded = bus === NEVER_ENDED;
      const left = neverEnded ? 1 : MISSED_DROPS.filter((each) => each === bus).length;
      await run(driver, {
        direction: 'from_school',
        minutesAgo: neverEnded ? 107 : 100,
        boarded: home,
        dropped: home.slice(left),
        end: neverEnded ? 'never' : bus === SKIPPED_CHECK ? 'unchecked' : 'checked',
      });
      return { collected, aboard: home.slice(0, left) };
    }),
  );

  const asleep = days[NEVER_ENDED]?.aboard[0];
  if (!asleep) throw new Error('Nobody was left on the parked bus.');
  return {
    asleep,
    notDropped: days.flatMap(({ aboard }) => aboard).filter((child) => child !== asleep),
    collected: days.flatMap(({ collected }) => collected),
  };
}
