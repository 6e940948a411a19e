import type { OfficeChild } from '@school-transport/types';
import { Button, Card } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { Action, askFirst, showWarnings } from '../../components/actions';
import { Fact } from '../../components/Fact';
import { Row, Section, Stack } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { describeRides } from '../../services/rides';
import { useDesk, useRead } from '../../services/school';
import { openDialog } from '../../store/dialog.store';
import { children as words } from '../../strings/children';
import { common } from '../../strings/common';
import { ChildForm } from './ChildForm';
import { offerErasure } from './Erase';
import { Plans } from './Plans';

const FACTS = [
  'studentId',
  'classSection',
  'guardianPhone',
  'metBy',
  'driverNote',
  'medicalNote',
] as const;

interface ChildProps {
  studentId: string;
  /** Called with the child's student id after a save, or with none to go back to the list. */
  onMoved: (studentId?: string) => void;
}

export function Child({ studentId, onMoved }: ChildProps): ReactElement {
  const { calls } = useDesk();
  const query = useRead(['child', studentId], () => calls.child(studentId));

  function remove(child: OfficeChild): void {
    async function onConfirm(): Promise<void> {
      showWarnings(await calls.removeChild(child));
      onMoved();
    }
    askFirst({
      title: words.removeTitle(child.name),
      message: words.removeMessage,
      label: common.remove,
      onConfirm,
    });
  }

  return (
    <Stack>
      <Row>
        <Button small variant="quiet" icon="back" label={words.all} onPress={() => onMoved()} />
      </Row>
      <Loaded query={query}>
        {(child) => (
          <Section
            title={child.name}
            actions={
              <>
                <Action
                  label={words.erase}
                  onPress={() => offerErasure(calls, studentId, () => onMoved())}
                />
                <Action label={common.remove} onPress={() => remove(child)} />
                <Action
                  variant="primary"
                  label={common.change}
                  onPress={() =>
                    openDialog(child.name, <ChildForm child={child} onSaved={onMoved} />)
                  }
                />
              </>
            }
          >
            <Card>
              <Fact label={words.rides} value={describeRides(child.rides)} />
              <Row fill>
                {FACTS.map((fact) => (
                  <Fact key={fact} label={words[fact]} value={child[fact]} />
                ))}
              </Row>
            </Card>
            <Plans studentId={studentId} />
          </Section>
        )}
      </Loaded>
    </Stack>
  );
}
