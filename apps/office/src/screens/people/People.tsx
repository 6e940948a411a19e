import type { OfficeTransporter, StaffMember } from '@school-transport/types';
import { Badge, Text } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { Action, askFirst, inform } from '../../components/actions';
import { Panel, Row, Section } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { Table, type Column } from '../../components/Table';
import { queryClient } from '../../services/api';
import { office, type PeopleKind } from '../../services/office.api';
import { useDesk, useRead } from '../../services/school';
import { openDialog } from '../../store/dialog.store';
import { common } from '../../strings/common';
import { entry } from '../../strings/entry';
import { people as words } from '../../strings/people';
import { InviteStaff, InviteTransporter } from './Invitations';

type Person = OfficeTransporter & Partial<StaffMember>;

function Status({
  disabled,
  locked,
  hasPassword,
  twoFactorEnabled,
  allSchools,
}: Person): ReactElement {
  return (
    <Row>
      {disabled && <Badge label={words.disabled} tone="neutral" />}
      {!disabled && locked && <Badge label={words.locked} tone="danger" />}
      {!disabled && !locked && (
        <Badge
          label={hasPassword ? words.active : words.invited}
          tone={hasPassword ? 'done' : 'warning'}
        />
      )}
      {twoFactorEnabled && <Badge label={words.twoFactor} tone="info" />}
      {allSchools && <Badge label={words.allSchools} tone="brand" />}
    </Row>
  );
}

function Actions({ kind, person }: { kind: PeopleKind; person: Person }): ReactElement {
  const { school, role } = useDesk();
  const { email, locked, twoFactorEnabled, allSchools } = person;
  const schools = [school.code];
  if (allSchools && !role.allSchools) return <Text ink="quiet">{words.notYours}</Text>;

  async function unlink(): Promise<void> {
    const { buses } = await office.unlinkTransporter({ email, schools });
    if (buses.length > 0)
      inform(words.newCardsTitle, <Text>{words.newCards(buses.map(({ number }) => number))}</Text>);
  }

  const remove = (): void =>
    askFirst({
      title: words.removeTitle(email),
      label: common.remove,
      ...(kind === 'transporters'
        ? { message: words.removeTransporter(school.name), onConfirm: unlink }
        : {
            message: words.removeStaff(allSchools ? words.everySchool : school.name),
            onConfirm: () => office.removeStaff(allSchools ? { email } : { email, schools }),
          }),
    });
  const unlock = (): Promise<void> =>
    office.mendSignIn(kind, 'unlock', email).then(() => queryClient.invalidateQueries());
  const resetTwoFactor = (): void =>
    askFirst({
      title: words.resetTwoFactor,
      message: words.resetMessage(email),
      label: words.resetTwoFactor,
      onConfirm: () => office.mendSignIn(kind, 'reset-two-factor', email),
    });
  return (
    <Row>
      {locked && <Action label={words.unlock} onPress={unlock} />}
      {twoFactorEnabled && <Action label={words.resetTwoFactor} onPress={resetTwoFactor} />}
      {kind === 'staff' && email === role.email ? (
        <Text ink="quiet">{words.you}</Text>
      ) : (
        <Action label={common.remove} onPress={remove} />
      )}
    </Row>
  );
}

function List({ kind, form }: { kind: PeopleKind; form: ReactElement }): ReactElement {
  const { title, about, invite, none } = words[kind];
  const query = useRead<Person[]>([kind], ({ school }) => office[kind](school.code));
  const columns: Column<Person>[] = [
    { title: entry.email, width: 200, text: ({ email }) => email },
    { title: words.status, width: 125, render: (person) => <Status {...person} /> },
    {
      title: common.actions,
      width: 150,
      render: (person) => <Actions kind={kind} person={person} />,
    },
  ];
  return (
    <Panel
      title={title}
      about={about}
      actions={<Action variant="primary" label={invite} onPress={() => openDialog(invite, form)} />}
    >
      <Loaded query={query}>
        {(people) => <Table label={title} columns={columns} items={people} empty={none} />}
      </Loaded>
    </Panel>
  );
}

export function People(): ReactElement {
  return (
    <Section title={common.sections.people} about={words.about}>
      <List kind="transporters" form={<InviteTransporter />} />
      <List kind="staff" form={<InviteStaff />} />
    </Section>
  );
}
