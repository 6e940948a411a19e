import { FIELD_LABELS, nameOfPlace, SKIP_LABELS } from '@school-transport/roster';
import type { ImportReport, RosterChange } from '@school-transport/types';
import { Badge, Card, Notice, Text, type Tone } from '@school-transport/ui';
import type { ReactElement, ReactNode } from 'react';
import { Panel, Row } from '../../components/layout';
import { Table, type Column } from '../../components/Table';
import { common } from '../../strings/common';
import { importing as words } from '../../strings/import';

type Line = [who: string, what: string];

interface Group {
  name: keyof typeof words.groups;
  tone: Tone;
  lines: Line[];
}

const COLUMNS: Column<Line>[] = [
  { title: words.who, width: 180, text: ([who]) => who },
  { title: words.what, width: 280, text: ([, what]) => what },
];

function describe(changes: RosterChange[]): string {
  return changes
    .map(({ field, from, to }) => words.change(FIELD_LABELS[field], from, to))
    .join('\n');
}

/** What could put a child at risk comes first. */
function groupsOf({
  children,
  buses,
  skipped,
  lost,
  noRideHome,
  undone,
  renames,
}: ImportReport): Group[] {
  const onBus = ({ name, bus }: { name: string; bus: string }): Line => [
    name,
    common.busNumber(bus),
  ];
  const changed = ({ name, changes }: { name: string; changes: RosterChange[] }): Line => [
    name,
    describe(changes),
  ];
  const busLines: Line[] = [
    ...buses.added.map((bus): Line => [common.busNumber(bus), words.busAdded]),
    ...buses.changed.map(({ bus, changes }): Line => [common.busNumber(bus), describe(changes)]),
    ...buses.removed.map((bus): Line => [common.busNumber(bus), words.busRemoved]),
  ];
  const groups: Group[] = [
    { name: 'noRideHome', tone: 'danger', lines: noRideHome.map(onBus) },
    { name: 'lost', tone: 'danger', lines: lost.map(changed) },
    { name: 'undone', tone: 'warning', lines: undone.map(({ name, what }) => [name, what]) },
    {
      name: 'renames',
      tone: 'warning',
      lines: renames.map(({ studentId, from, to }) => [
        studentId,
        words.change(FIELD_LABELS.name, from, to),
      ]),
    },
    { name: 'removed', tone: 'warning', lines: children.removed.map(onBus) },
    { name: 'added', tone: 'done', lines: children.added.map(onBus) },
    { name: 'moved', tone: 'info', lines: children.moved.map(changed) },
    { name: 'changed', tone: 'info', lines: children.changed.map(changed) },
    {
      name: 'skipped',
      tone: 'neutral',
      lines: skipped.map((row) => [row.name, `${SKIP_LABELS[row.reason]} (${nameOfPlace(row)})`]),
    },
    { name: 'buses', tone: 'info', lines: busLines },
  ];
  return groups.filter(({ lines }) => lines.length > 0);
}

/** An import's preview or its result. `children` is the form that confirms a preview. */
export function Changes({
  report,
  children,
}: {
  report: ImportReport;
  children?: ReactNode;
}): ReactElement {
  const groups = groupsOf(report);
  // If there is anything risky, the form comes after the lists, so that they are seen first.
  const hasRisks = groups.some(({ tone }) => tone === 'danger' || tone === 'warning');
  return (
    <>
      {report.dryRun && (
        <Panel title={words.preview} about={words.totals(report)}>
          <Row>
            {groups.map(({ name, tone, lines }) => (
              <Badge key={name} tone={tone} label={words.count(words.groups[name], lines.length)} />
            ))}
            <Badge tone="neutral" label={words.count(words.unchanged, report.children.unchanged)} />
          </Row>
          {report.warnings.length > 0 && (
            <Notice tone="warning" message={report.warnings.join('\n')} />
          )}
          {hasRisks ? <Text>{words.readFirst}</Text> : children}
        </Panel>
      )}
      {groups.map(({ name, lines }) => (
        <Panel key={name} title={words.groups[name]}>
          <Table label={words.groups[name]} columns={COLUMNS} items={lines} step={10} />
        </Panel>
      ))}
      {hasRisks && children && <Card>{children}</Card>}
    </>
  );
}
