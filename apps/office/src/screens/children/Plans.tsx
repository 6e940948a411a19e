import { hasCode } from '@school-transport/api-client';
import { describePlan } from '@school-transport/rules';
import { officePlanRequestSchema, type OfficePlan, type Weekday } from '@school-transport/types';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { Action, askFirst, showWarnings } from '../../components/actions';
import { optionsOf } from '../../components/controls';
import { DateField, Field, SelectField, WeekdaysField } from '../../components/fields';
import { Form } from '../../components/Form';
import { Panel, Row } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { Table, type Column } from '../../components/Table';
import { dayIn } from '../../services/dates';
import { useDesk, useRead } from '../../services/school';
import { openDialog } from '../../store/dialog.store';
import { children, plans as words } from '../../strings/children';
import { common } from '../../strings/common';
import { BusField } from './BusField';

const BLANK = {
  what: 'absent',
  way: 'both',
  bus: '',
  stop: '',
  to: '',
  days: [] as Weekday[],
  onOverlap: '',
};

function OtherRide(): ReactElement | null {
  if (useWatch({ name: 'what' }) !== 'assigned') return null;
  return (
    <Row fill>
      <BusField name="bus" />
      <Field name="stop" label={children.stop} />
    </Row>
  );
}

function PlanForm({ studentId }: { studentId: string }): ReactElement {
  const { calls, school } = useDesk();
  // The same id on every try, so that a plan whose reply was lost is not made twice.
  const [id] = useState(() => newId());
  const [overlaps, setOverlaps] = useState(false);

  async function send({
    what,
    way,
    bus,
    stop,
    from,
    to,
    days,
    onOverlap,
  }: typeof BLANK & { from: string }): Promise<void> {
    const plan = officePlanRequestSchema.parse({
      id,
      studentId,
      from,
      to: to || undefined,
      days: days.length > 0 ? days : undefined,
      direction: way === 'both' ? undefined : way,
      onOverlap: onOverlap || undefined,
      ...(what === 'assigned'
        ? { bus: bus || undefined, stop: stop || undefined }
        : { reason: what }),
    });
    const made = await calls.addPlan(plan).catch((error: unknown) => {
      if (hasCode(error, 'plan_overlaps')) setOverlaps(true);
      throw error;
    });
    showWarnings(made);
  }

  return (
    <Form
      defaults={{ ...BLANK, from: dayIn(school.timezone) }}
      send={send}
      submitLabel={common.save}
      done={common.saved}
    >
      <Row fill>
        <SelectField name="what" label={words.what} options={optionsOf(words.kinds)} />
        <SelectField
          name="way"
          label={children.way}
          options={optionsOf({ both: words.usualWay, ...common.directions })}
        />
      </Row>
      <OtherRide />
      <Row fill>
        <DateField name="from" label={words.from} />
        <DateField name="to" label={words.to} />
      </Row>
      <WeekdaysField name="days" label={words.weekly} />
      {overlaps && (
        <SelectField
          name="onOverlap"
          label={words.overlap}
          options={optionsOf(words.overlapChoices)}
        />
      )}
    </Form>
  );
}

/** One child's current and coming plans, or the whole school's. */
export function Plans({ studentId }: { studentId?: string }): ReactElement {
  const { calls } = useDesk();
  const query = useRead(['plans', studentId], () => calls.plans(studentId));
  const remove = (plan: OfficePlan): void =>
    askFirst({
      title: words.removeTitle(plan.studentName),
      message: describePlan(plan),
      label: common.remove,
      onConfirm: () => calls.removePlan(plan.id).then(showWarnings),
    });
  const columns: Column<OfficePlan>[] = [
    { title: words.child, width: 110, text: (plan) => plan.studentName },
    { title: words.plan, width: 160, text: describePlan },
    { title: words.madeBy, width: 105, text: (plan) => plan.madeBy },
    {
      title: common.actions,
      width: 100,
      render: (plan) => (
        <Row>
          <Action label={common.remove} onPress={() => remove(plan)} />
        </Row>
      ),
    },
  ];
  const add = studentId && (
    <Action
      label={words.add}
      onPress={() => openDialog(words.add, <PlanForm studentId={studentId} />)}
    />
  );
  return (
    <Panel title={words.title} about={words.about} actions={add}>
      <Loaded query={query}>
        {({ plans }) => (
          <Table
            label={words.title}
            columns={columns.slice(studentId ? 1 : 0)}
            items={plans}
            step={20}
            empty={studentId ? words.none : words.noneAtAll}
          />
        )}
      </Loaded>
    </Panel>
  );
}
