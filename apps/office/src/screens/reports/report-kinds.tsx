import {
  busCheckRowSchema,
  flagRowSchema,
  LEVEL_NAMES,
  ridersRowSchema,
} from '@school-transport/types';
import type { BusCheckRow, Direction, FlagRow, RidersRow } from '@school-transport/types';
import { Badge, type Tone } from '@school-transport/ui';
import { compact, countBy, sumBy } from 'es-toolkit';
import type { z } from 'zod';
import { Row as Inline } from '../../components/layout';
import type { Column } from '../../components/Table';
import { showDay, showTime } from '../../services/dates';
import { common } from '../../strings/common';
import { answerName, reports as words } from '../../strings/reports';
import { SeatsBar } from './SeatsBar';

/** `text` is also what is printed, over a bar if the column has a `share`. */
export type ReportColumn<Row> = Column<Row> & {
  text: (row: Row) => string | number;
  share?: (row: Row) => number;
};

export interface ReportKind<Row> {
  name: keyof typeof words.kinds;
  row: z.ZodType<Row>;
  columns: ReportColumn<Row>[];
  summary: (rows: Row[]) => string;
}

const DATE: ReportColumn<RidersRow> = {
  title: words.date,
  width: 148,
  text: ({ date }) => showDay(date),
};

const TRIP: ReportColumn<BusCheckRow | FlagRow> = {
  title: words.trip,
  width: 160,
  text: ({ date, bus, direction }) =>
    `${showDay(date)}\n${common.busNumber(bus)}, ${common.directions[direction].toLowerCase()}`,
};

function ridersColumn(direction: Direction): ReportColumn<RidersRow> {
  return {
    title: common.directions[direction],
    width: 115,
    text: (row) => words.riders(row[direction], row.seats),
    share: (row) => (row[direction] ?? 0) / row.seats,
    render: (row) => <SeatsBar riders={row[direction]} seats={row.seats} />,
  };
}

export const RIDERS: ReportKind<RidersRow> = {
  name: 'riders',
  row: ridersRowSchema,
  columns: [
    DATE,
    { title: common.bus, width: 100, text: ({ bus, route }) => compact([bus, route]).join(' · ') },
    ridersColumn('to_school'),
    ridersColumn('from_school'),
  ],
  summary(rows) {
    const trips = rows.flatMap(({ seats, to_school, from_school }) =>
      [to_school, from_school].flatMap((riders) => (riders === null ? [] : [{ riders, seats }])),
    );
    const over = trips.filter(({ riders, seats }) => riders > seats);
    return words.ridersSummary(
      trips.length,
      sumBy(trips, ({ riders }) => riders),
      over.length,
    );
  },
};

const RESULT_TONES: Record<BusCheckRow['result'], Tone> = {
  checked: 'done',
  did_not_count: 'warning',
  not_checked: 'danger',
  not_ended: 'neutral',
};

export const BUS_CHECKS: ReportKind<BusCheckRow> = {
  name: 'bus-checks',
  row: busCheckRowSchema,
  columns: [
    TRIP,
    {
      title: words.result,
      width: 135,
      text: ({ result }) => words.results[result],
      render: ({ result }) => (
        <Inline>
          <Badge tone={RESULT_TONES[result]} label={words.results[result]} />
        </Inline>
      ),
    },
    {
      title: words.checked,
      width: 85,
      text: (row) => compact([showTime(row.checked_at, row.date), row.checked_by]).join(', '),
    },
    { title: words.answer, width: 95, text: ({ answer }) => answerName(answer) },
  ],
  summary: (rows) =>
    words.checksSummary(rows.length, countBy(rows, ({ result }) => result).checked ?? 0),
};

export const FLAGS: ReportKind<FlagRow> = {
  name: 'flags',
  row: flagRowSchema,
  columns: [
    TRIP,
    {
      title: words.flag,
      width: 158,
      text: ({ level, flag, child }) =>
        compact([`${LEVEL_NAMES[level]}: ${flag}`, child]).join('\n'),
    },
    {
      title: words.history,
      width: 158,
      text: ({ date, ...row }) =>
        compact([
          words.opened(showTime(row.opened_at, date)),
          row.acknowledged_at &&
            words.takenUp(showTime(row.acknowledged_at, date), row.acknowledged_by),
          row.closed_at
            ? words.closed(showTime(row.closed_at, date), answerName(row.answer), row.closed_by)
            : words.stillOpen,
          row.note && words.note(row.note),
        ]).join('\n'),
    },
  ],
  summary: (rows) => words.flagsSummary(rows.length, rows.filter((row) => !row.closed_at).length),
};
