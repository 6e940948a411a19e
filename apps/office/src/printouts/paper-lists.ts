import { weekdaySchema, type OfficeSchool, type PaperList } from '@school-transport/types';
import { compact } from 'es-toolkit';
import { dayIn, showDay } from '../services/dates';
import { describeDays } from '../services/rides';
import { buses as words } from '../strings/buses';
import { children } from '../strings/children';
import { common } from '../strings/common';
import { tablesPage, type PrintedTable } from './page';

const SCHOOL_WEEK = weekdaySchema.options.slice(0, 5);

function tableOf(school: OfficeSchool, { bus, route, direction, riders }: PaperList): PrintedTable {
  const isHome = direction === 'from_school';
  const days = weekdaySchema.options.filter(
    (day) => SCHOOL_WEEK.includes(day) || riders.some(({ weekdays }) => weekdays?.includes(day)),
  );
  const boxes = isHome ? '☐\u00a0☐' : '☐';
  const rows = riders.map((rider) => [
    rider.stopName,
    rider.name,
    rider.classSection,
    compact([
      rider.medicalNote && words.medical(rider.medicalNote),
      isHome && rider.metBy && words.metBy(rider.metBy),
      rider.driverNote,
      describeDays({ ...rider, weekdays: null }),
    ]).join('\n'),
    ...days.map((day) => ((rider.weekdays?.includes(day) ?? true) ? boxes : '–')),
  ]);
  return {
    title: compact([common.busNumber(bus), route, common.directions[direction]]).join(' · '),
    about: words.listAbout(school.name, showDay(dayIn(school.timezone)), isHome),
    headings: [
      children.stop,
      children.name,
      children.classSection,
      words.notes,
      ...days.map((day) => common.weekdays[day]),
    ],
    rows: [...rows, ['', words.busEmpty, '', '', ...days.map(() => '☐')]],
  };
}

/** A sheet for each bus and direction, with a week of boxes to tick. */
export function paperListsPage(school: OfficeSchool, lists: PaperList[]): string {
  return tablesPage(
    words.listsTitle(school.name),
    lists.map((list) => tableOf(school, list)),
  );
}
