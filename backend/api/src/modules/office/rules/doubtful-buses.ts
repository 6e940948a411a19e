import type { RosterRow } from '@school-transport/types';
import type { ListedBus } from './bus-draft';
import { BUS_FIELDS, surveyBuses, type BusField } from './bus-survey';
import { fleetOf, judge, type Verdict } from './bus-verdicts';
import { busKey, NO_RIDE, tidy, type CleanRow } from './cells';
import type { Findings } from './findings';
import { isMark, MAYBE_BUS, NOTHING, SOME_BUS, UNDECIDED } from './words';

/** Tells the cells that name a bus from those that only stand in a bus's column. */
export class DoubtfulBuses {
  /** Of the names that are not plainly buses. */
  private readonly verdicts = new Map<string, Verdict>();
  private readonly saysSameBusHome: boolean;

  constructor(rows: readonly RosterRow[], current: readonly ListedBus[], findings: Findings) {
    const survey = surveyBuses(rows);
    const fleet = fleetOf([...survey.mentions.values()]);
    const known = new Set(current.map(({ number }) => busKey(number)));
    this.saysSameBusHome = survey.saysSameBusHome;
    for (const [key, mention] of survey.mentions) {
      const { name } = mention;
      const isStale = MAYBE_BUS.test(name) ? survey.describesWalkers : SOME_BUS.test(name);
      if (known.has(key) && !isStale && !UNDECIDED.test(name)) continue;
      const verdict = judge(mention, fleet, survey);
      if (verdict === 'likely') {
        findings.warn(`"${name}" was read as a bus. If it means no ride, write "none" for it.`);
      } else if (verdict !== 'bus') this.verdicts.set(key, verdict);
    }
  }

  /** Settles a row's doubtful cells, and answers with a fault for each that it cannot. */
  settle(row: CleanRow, given: RosterRow): [BusField, string][] {
    const faults: [BusField, string][] = [];
    const verdictOn = (field: BusField): Verdict | undefined =>
      this.verdicts.size > 0 && row[field] ? this.verdicts.get(busKey(row[field])) : undefined;
    const buses = BUS_FIELDS.filter(
      (field) => row[field] !== '' && row[field] !== NO_RIDE && !verdictOn(field),
    );
    const dash = row.pm_bus === NO_RIDE ? tidy(String(given.pm_bus)) : '';
    if (
      !this.saysSameBusHome &&
      buses[0] === 'bus' &&
      NOTHING.test(dash) &&
      !/^n[oi]/i.test(dash)
    ) {
      const message = `"${dash}" could mean the same bus home, or no ride. Leave it empty for the same bus, or write "none".`;
      faults.push(['pm_bus', message]);
    }
    for (const field of BUS_FIELDS) {
      const [text, verdict] = [row[field], verdictOn(field)];
      const mayBeTitle = verdict === 'unsure' || verdict === 'several';
      if (!verdict || (mayBeTitle && !row.student_id && !row.name && !row.capacity)) continue;
      // With a stop and no other bus, a cross could be a tick.
      const isTick =
        isMark(text) && !/^n/i.test(text) && buses.length === 0 && !['', text].includes(row.stop);
      if (verdict === 'no_ride' && !isTick) row[field] = NO_RIDE;
      else if (verdict === 'some_bus' && buses[0] === 'bus') row[field] = '';
      else if (verdict === 'undecided' && buses.length === 0) row[field] = '';
      else faults.push([field, faultOf(text, verdict)]);
    }
    return faults;
  }
}

function faultOf(text: string, verdict: Verdict): string {
  if (verdict === 'several') {
    return `"${text}" is not one bus: it names others of this roster. Write one bus in a cell, and a different bus home in a column headed pm_bus.`;
  }
  if (verdict === 'undecided') {
    return `"${text}" does not say which bus. Write the bus's number, or "none" if there is no ride that way.`;
  }
  const letter = /^y$/i.test(text) ? `, or "Bus ${text}" if that is its name` : '';
  if (verdict === 'some_bus') {
    return `"${text}" does not say which bus. Write the bus's number${letter}.`;
  }
  return `"${text}" may be a bus, or a remark. If it is a bus, write "Bus ${text}" on one of its rows. If not, write the child's bus, or "none" for no ride.`;
}
