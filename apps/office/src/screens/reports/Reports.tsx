import { reportRangeSchema, type ReportRange } from '@school-transport/types';
import { Segments, Text } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { Action } from '../../components/actions';
import { DateInput } from '../../components/controls';
import { Panel, Row, Section } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { Table } from '../../components/Table';
import { tablesPage } from '../../printouts/page';
import { dayIn, showDay } from '../../services/dates';
import { printPage, saveFile } from '../../services/files';
import { useDesk, useRead, type Desk } from '../../services/school';
import { common } from '../../strings/common';
import { reports as words } from '../../strings/reports';
import { BUS_CHECKS, FLAGS, RIDERS, type ReportKind } from './report-kinds';

const FIRST_SHOWN_DAYS = 7;

type KindName = keyof typeof words.kinds;

const OPTIONS = (Object.keys(words.kinds) as KindName[]).map((value) => ({
  value,
  label: words.kinds[value].tab,
}));

async function saveCsv(
  { calls, school }: Desk,
  route: string,
  name: string,
  range: ReportRange,
): Promise<void> {
  saveFile(
    `${school.code}-${name}-${range.from}-to-${range.to}.csv`,
    await calls.csv(route, range),
  );
}

function Report<Item>({
  kind,
  range,
}: {
  kind: ReportKind<Item>;
  range: ReportRange;
}): ReactElement {
  const desk = useDesk();
  const { name, row, columns, summary } = kind;
  const { title, none } = words.kinds[name];
  // Each fetch adds a line to the office's log, so coming back to the window does not refetch.
  const query = useRead([name, range], ({ calls }) => calls.report(name, row, range), {
    refetchOnWindowFocus: false,
  });
  const dates = words.dates(showDay(range.from), showDay(range.to));
  const items = query.data ?? [];

  function print(): void {
    const rows = items.map((item) =>
      columns.map(({ text, share }) =>
        share ? { text: String(text(item)), share: share(item) } : text(item),
      ),
    );
    const about = `${desk.school.name}. ${dates}. ${summary(items)}`;
    printPage(
      tablesPage(title, [{ title, about, headings: columns.map((column) => column.title), rows }]),
    );
  }

  const actions = items.length > 0 && (
    <>
      <Action
        label={words.saveCsv}
        onPress={() => saveCsv(desk, `reports/${name}`, name, { ...range, format: 'csv' })}
      />
      <Action variant="primary" label={common.print} onPress={print} />
    </>
  );
  return (
    <Panel title={title} about={dates} actions={actions}>
      <Loaded query={query}>
        {(rows) => (
          <>
            {rows.length > 0 && <Text>{summary(rows)}</Text>}
            <Table label={title} columns={columns} items={rows} empty={none} />
          </>
        )}
      </Loaded>
    </Panel>
  );
}

export function Reports(): ReactElement {
  const desk = useDesk();
  const { timezone } = desk.school;
  const [dates, setDates] = useState(() => ({
    from: dayIn(timezone, FIRST_SHOWN_DAYS - 1),
    to: dayIn(timezone),
  }));
  const [name, setName] = useState<KindName>('riders');
  const { data: range, error } = reportRangeSchema.safeParse(dates);
  const dateInput = (field: 'from' | 'to'): ReactElement => (
    <DateInput
      label={words[field]}
      value={dates[field]}
      error={
        dates[field]
          ? error?.issues.find(({ path }) => path[0] === field)?.message
          : words.dateNeeded
      }
      onChange={({ target }) => setDates({ ...dates, [field]: target.value })}
    />
  );
  return (
    <Section
      title={common.sections.reports}
      actions={
        range && (
          <Action
            label={words.register}
            onPress={() => saveCsv(desk, 'register/csv', 'register', range)}
          />
        )
      }
    >
      <Row fill>
        {dateInput('from')}
        {dateInput('to')}
      </Row>
      <Segments label={words.which} options={OPTIONS} value={name} onChange={setName} />
      {range && name === 'riders' && <Report kind={RIDERS} range={range} />}
      {range && name === 'bus-checks' && <Report kind={BUS_CHECKS} range={range} />}
      {range && name === 'flags' && <Report kind={FLAGS} range={range} />}
    </Section>
  );
}
