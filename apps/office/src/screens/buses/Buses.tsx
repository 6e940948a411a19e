import { codesPage } from '@school-transport/cards';
import { busEditSchema, newBusSchema, type OfficeBus } from '@school-transport/types';
import { Card, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { Action } from '../../components/actions';
import { Field } from '../../components/fields';
import { Form } from '../../components/Form';
import { Row, Section } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { Table, type Column } from '../../components/Table';
import { paperListsPage } from '../../printouts/paper-lists';
import { printPage } from '../../services/files';
import { appAddress } from '../../services/office.api';
import { useDesk, useRead } from '../../services/school';
import { openDialog } from '../../store/dialog.store';
import { buses as words } from '../../strings/buses';
import { common } from '../../strings/common';

function BusForm({ bus }: { bus?: OfficeBus }): ReactElement {
  const { calls } = useDesk();
  const defaults = {
    number: '',
    routeName: '',
    phone: '',
    ...bus,
    capacity: String(bus?.capacity ?? ''),
  };
  function send(typed: typeof defaults): Promise<OfficeBus> {
    const values = { ...typed, capacity: Number(typed.capacity) };
    return bus
      ? calls.editBus(bus.number, busEditSchema.parse(values))
      : calls.addBus(newBusSchema.parse(values));
  }
  return (
    <Form defaults={defaults} send={send} submitLabel={common.save} done={common.saved}>
      {!bus && <Field name="number" label={words.number} autoFocus />}
      <Field name="routeName" label={words.route} />
      <Row fill>
        <Field name="capacity" label={words.seats} inputMode="numeric" />
        <Field name="phone" label={words.phone} inputMode="tel" />
      </Row>
    </Form>
  );
}

function Load({ studentCount, capacity }: OfficeBus): ReactElement {
  const isOver = studentCount > capacity;
  return <Text ink={isOver ? 'danger' : 'text'}>{words.load(studentCount, capacity, isOver)}</Text>;
}

export function Buses(): ReactElement {
  const { calls, school } = useDesk();
  const query = useRead(['buses'], () => calls.buses());

  async function printCards(number?: string): Promise<void> {
    const codes = await calls.driverCodes();
    const buses = codes.buses.filter((bus) => number === undefined || bus.number === number);
    printPage(await codesPage({ ...codes, buses }, await appAddress()));
  }

  async function printLists(number?: string): Promise<void> {
    const lists = await calls.paperLists(number);
    if (lists.length === 0) throw new Error(words.nobodyRides);
    printPage(paperListsPage(school, lists));
  }

  const columns: Column<OfficeBus>[] = [
    {
      title: common.bus,
      width: 50,
      render: ({ number }) => <Text variant="strong">{number}</Text>,
    },
    {
      title: words.routeAndPhone,
      width: 120,
      text: ({ routeName, phone }) => `${routeName}\n${phone}`.trim(),
    },
    { title: words.children, width: 80, render: (bus) => <Load {...bus} /> },
    {
      title: common.actions,
      width: 225,
      render: (bus) => (
        <Row>
          <Action
            label={common.change}
            onPress={() => openDialog(common.busNumber(bus.number), <BusForm bus={bus} />)}
          />
          <Action label={words.card} onPress={() => printCards(bus.number)} />
          <Action label={words.list} onPress={() => printLists(bus.number)} />
        </Row>
      ),
    },
  ];
  const hasBuses = Boolean(query.data?.length);
  return (
    <Section
      title={common.sections.buses}
      actions={
        <>
          <Action label={words.add} onPress={() => openDialog(words.add, <BusForm />)} />
          {hasBuses && <Action label={words.printLists} onPress={() => printLists()} />}
          {hasBuses && (
            <Action
              variant="primary"
              icon="qr"
              label={words.printCards}
              onPress={() => printCards()}
            />
          )}
        </>
      }
    >
      <Card>
        <Loaded query={query}>
          {(buses) => (
            <Table
              label={common.sections.buses}
              columns={columns}
              items={buses}
              empty={words.none}
            />
          )}
        </Loaded>
      </Card>
      {hasBuses && <Text ink="quiet">{words.keepCardsSafe}</Text>}
    </Section>
  );
}
