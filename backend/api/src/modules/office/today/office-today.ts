import { flagView, leavesUnaccounted } from '@school-transport/rules';
import type { AlertStatus, BusProgress, OfficeToday } from '@school-transport/types';
import { chunk, uniqBy } from 'es-toolkit';
import type { Queries } from '../../../infra/database/database';
import type { Evaluation } from '../../flags/evaluator';
import { excerptOfFlags } from '../../flags/excerpts.repository';
import { isOpenAt, readFlags } from '../../flags/flags.repository';
import { readToday } from '../../fleet/today.service';

/** Small enough that working through them does not hold up the marks. */
const FLAGS_PER_STEP = 200;

function numbersOf({ notStarted, running, ended }: BusProgress): OfficeToday['buses']['to_school'] {
  const numbers = (buses: BusProgress['ended']): string[] => buses.map(({ number }) => number);
  return { not_started: numbers(notStarted), running: numbers(running), ended: numbers(ended) };
}

/** Today for the `office today` command. Unlike the app's, it lists every open flag. */
export async function readOfficeToday(
  tx: Queries,
  evaluation: Evaluation,
  alerts: AlertStatus,
): Promise<OfficeToday> {
  const { school, allClear, obstacles, counts, buses } = await readToday(tx, evaluation);
  const flags: OfficeToday['flags'] = [];
  const missing: (OfficeToday['unaccounted'][number] & { id: string })[] = [];
  for (const some of chunk(await readFlags(tx, isOpenAt(school.id)), FLAGS_PER_STEP)) {
    const excerpt = await excerptOfFlags(tx, school, some);
    for (const flag of some) {
      const { kind, level, busNumber: bus, date, direction } = flag;
      const { driverName: driver, children } = flagView(flag, excerpt);
      flags.push({
        kind,
        level,
        bus,
        date,
        direction,
        driver,
        names: children.map(({ name }) => name),
      });
      const [child] = children;
      if (!child || !leavesUnaccounted(flag)) continue;
      const student_id = excerpt.children.get(flag.childId ?? '')?.externalId ?? '';
      missing.push({
        id: child.id,
        student_id,
        name: child.name,
        class: child.classSection,
        bus,
        date,
        direction,
        reason: kind,
        level,
      });
    }
  }
  const { rodeIn, onBus, didNotBoard, ...others } = counts;
  return {
    school: school.code,
    date: school.today,
    all_clear: allClear,
    alerts: { set_up: alerts.setUp, failing_since: alerts.failingSince },
    obstacles,
    unaccounted: uniqBy(missing, ({ id }) => id).map(({ id, ...child }) => child),
    children: { rode_in: rodeIn, on_bus: onBus, did_not_board: didNotBoard, ...others },
    buses: { to_school: numbersOf(buses.to_school), from_school: numbersOf(buses.from_school) },
    flags,
  };
}
