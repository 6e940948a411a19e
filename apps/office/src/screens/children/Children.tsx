import { CHILDREN_PER_SEARCH, type OfficeChild } from '@school-transport/types';
import { Button, Card, SearchField, sizes, Text, Touchable } from '@school-transport/ui';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Action } from '../../components/actions';
import { Row, Section } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { Table, type Column } from '../../components/Table';
import { goTo, usePlace } from '../../services/address';
import { describeRides } from '../../services/rides';
import { useRead } from '../../services/school';
import { openDialog } from '../../store/dialog.store';
import { children as words } from '../../strings/children';
import { common } from '../../strings/common';
import { Child } from './Child';
import { ChildForm } from './ChildForm';
import { EraseById } from './Erase';
import { Plans } from './Plans';

const open = (studentId?: string): void => goTo('children', studentId);

function NameLink({ name, studentId }: OfficeChild): ReactElement {
  return (
    <Touchable
      onPress={() => open(studentId)}
      style={{ minHeight: sizes.target, justifyContent: 'center' }}
    >
      <Text variant="strong" ink="brand">
        {name}
      </Text>
    </Touchable>
  );
}

const COLUMNS: Column<OfficeChild>[] = [
  { title: words.name, width: 150, render: (child) => <NameLink {...child} /> },
  { title: words.studentId, width: 85, text: (child) => child.studentId },
  { title: words.classSection, width: 60, text: (child) => child.classSection },
  { title: words.rides, width: 175, text: (child) => describeRides(child.rides) },
];

export function Children(): ReactElement {
  const [search, setSearch] = useState({ q: '', offset: 0 });
  const opened = usePlace().item;
  const query = useRead(['children', search], ({ calls }) => calls.children(search), {
    placeholderData: keepPreviousData,
  });
  if (opened !== undefined) return <Child key={opened} studentId={opened} onMoved={open} />;

  const { q, offset } = search;
  const turn = (pages: number): void =>
    setSearch({ q, offset: offset + pages * CHILDREN_PER_SEARCH });
  return (
    <Section
      title={common.sections.children}
      actions={
        <>
          <Action
            label={words.eraseFormer}
            onPress={() => openDialog(words.eraseFormer, <EraseById />)}
          />
          <Action
            variant="primary"
            label={words.add}
            onPress={() => openDialog(words.add, <ChildForm />)}
          />
        </>
      }
    >
      <SearchField
        label={words.search}
        placeholder={words.search}
        clearLabel={words.clearSearch}
        maxLength={100}
        value={q}
        onChangeText={(text) => setSearch({ q: text, offset: 0 })}
      />
      <Card>
        <Loaded query={query}>
          {({ children, total }) => (
            <>
              <Table
                label={common.sections.children}
                columns={COLUMNS}
                items={children}
                empty={q ? words.noneFound : words.none}
              />
              {(total > CHILDREN_PER_SEARCH || offset > 0) && (
                <Row>
                  <Button
                    small
                    variant="secondary"
                    label={words.previous}
                    disabled={offset === 0}
                    onPress={() => turn(-1)}
                  />
                  <Button
                    small
                    variant="secondary"
                    label={words.next}
                    disabled={offset + children.length >= total}
                    onPress={() => turn(1)}
                  />
                  <Text ink="quiet">{words.page(offset + 1, offset + children.length, total)}</Text>
                </Row>
              )}
            </>
          )}
        </Loaded>
      </Card>
      <Plans />
    </Section>
  );
}
