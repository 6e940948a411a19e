import { ApiFailure } from '@school-transport/api-client';
import { FIELD_LABELS, nameOfPlace, type FileSummary } from '@school-transport/roster';
import {
  importRefusalSchema,
  MAX_ROSTER_FILE_BYTES,
  type ImportReport,
  type RosterProblem,
} from '@school-transport/types';
import { Card, Notice, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { CheckField } from '../../components/fields';
import { Form } from '../../components/Form';
import { Panel } from '../../components/layout';
import { Table, type Column } from '../../components/Table';
import { messageOf } from '../../services/api';
import { common } from '../../strings/common';
import { importing as words } from '../../strings/import';
import { Changes } from './Changes';
import { HowRead, Questions } from './Questions';
import { useImport, type Allowances } from './use-import';

function Problems({
  problems,
  summary,
}: {
  problems: RosterProblem[];
  summary?: FileSummary;
}): ReactElement | null {
  if (problems.length === 0) return null;
  const columns: Column<RosterProblem>[] = [
    { title: words.where, width: 90, text: nameOfPlace },
    {
      title: words.column,
      width: 100,
      text: ({ column }) => (column ? summary?.columns[column] || FIELD_LABELS[column] : ''),
    },
    { title: words.fault, width: 280, text: ({ message }) => message },
  ];
  return (
    <Panel title={words.faults} about={words.mendFaults}>
      <Table label={words.faults} columns={columns} items={problems} step={20} />
    </Panel>
  );
}

function Confirm({
  report,
  confirm,
}: {
  report: ImportReport;
  confirm: (allowances: Allowances) => Promise<void>;
}): ReactElement {
  const { needsAllowRemovals, needsAllowRenames, children } = report;
  function send(allowances: Allowances): Promise<void> {
    const isMissing =
      (needsAllowRemovals && !allowances.allowRemovals) ||
      (needsAllowRenames && !allowances.allowRenames);
    if (isMissing) throw new Error(words.tickFirst);
    return confirm(allowances);
  }
  return (
    <Form
      defaults={{ allowRemovals: false, allowRenames: false }}
      send={send}
      submitLabel={words.confirm}
    >
      {needsAllowRemovals && (
        <CheckField name="allowRemovals" label={words.allowRemovals(children.removed.length)} />
      )}
      {needsAllowRenames && <CheckField name="allowRenames" label={words.allowRenames} />}
    </Form>
  );
}

interface ChosenFileProps {
  file: File;
  onImported: (report: ImportReport) => void;
}

export function ChosenFile({ file, onImported }: ChosenFileProps): ReactElement {
  const { step, understood, report, error, outdated, answer, confirm } = useImport(
    file,
    onImported,
  );
  if (step) {
    return (
      <Card>
        <Text role="status">{words.steps[step]}</Text>
        <progress aria-label={words.steps[step]} style={{ width: '100%' }} />
      </Card>
    );
  }
  const failure = error instanceof ApiFailure ? error : undefined;
  const refused = understood?.state === 'refused' ? understood : undefined;
  const problems =
    refused?.problems ?? importRefusalSchema.safeParse(failure?.details).data?.problems ?? [];
  const retry =
    failure?.kind === 'unreachable'
      ? { label: common.tryAgain, onPress: () => answer({}) }
      : undefined;
  return (
    <>
      {outdated && <Notice tone="warning" message={words.outdated} />}
      {error || refused ? (
        <Notice tone="danger" message={refused?.message ?? messageOf(error)} action={retry} />
      ) : null}
      <Problems problems={problems} summary={understood?.summary} />
      {understood?.state === 'questions' && (
        <Panel title={words.questions} about={words.askedOnce}>
          <Questions questions={understood.questions} onAnswer={answer} />
        </Panel>
      )}
      {report && (
        <Changes report={report}>
          <Confirm report={report} confirm={confirm} />
        </Changes>
      )}
      {(understood || (!failure && file.size <= MAX_ROSTER_FILE_BYTES)) && (
        <HowRead understood={understood} onAnswer={answer} />
      )}
    </>
  );
}
