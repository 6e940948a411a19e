import { hasCode } from '@school-transport/api-client';
import { childEditSchema, newChildSchema, type OfficeChild } from '@school-transport/types';
import { Button, Card } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { showWarnings } from '../../components/actions';
import { optionsOf } from '../../components/controls';
import { CheckField, DateField, Field, SelectField, WeekdaysField } from '../../components/fields';
import { FieldFault, Form } from '../../components/Form';
import { Row } from '../../components/layout';
import { fromValues, NEW_RIDE, toValues, type RideValues } from '../../services/rides';
import { useDesk } from '../../services/school';
import { children as words } from '../../strings/children';
import { common } from '../../strings/common';
import { BusField } from './BusField';

const BLANK = {
  studentId: '',
  name: '',
  classSection: '',
  driverNote: '',
  medicalNote: '',
  guardianPhone: '',
  metBy: '',
};

type Values = typeof BLANK & { legs: RideValues[]; allowRenames: boolean };

function Rides(): ReactElement {
  const { fields, append, remove } = useFieldArray({ name: 'legs' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} role="group" aria-label={words.ride(index + 1)}>
          <Row fill>
            <BusField name={`legs.${index}.bus`} />
            <Field name={`legs.${index}.stopName`} label={words.stop} />
            <SelectField
              name={`legs.${index}.way`}
              label={words.way}
              options={optionsOf(common.ways)}
            />
          </Row>
          <WeekdaysField name={`legs.${index}.weekdays`} label={words.onlyOn} />
          <Row fill>
            <DateField name={`legs.${index}.firstDay`} label={words.firstDay} />
            <DateField name={`legs.${index}.lastDay`} label={words.lastDay} />
          </Row>
          {fields.length > 1 && (
            <Button small variant="quiet" label={words.removeRide} onPress={() => remove(index)} />
          )}
        </Card>
      ))}
      <Row>
        <Button small variant="secondary" label={words.addRide} onPress={() => append(NEW_RIDE)} />
      </Row>
    </>
  );
}

interface ChildFormProps {
  /** Without one, it adds a child. */
  child?: OfficeChild;
  onSaved?: (studentId?: string) => void;
}

export function ChildForm({ child, onSaved }: ChildFormProps): ReactElement {
  const { calls } = useDesk();
  const [idWasUsed, setIdWasUsed] = useState(false);

  async function send({ legs, ...rest }: Values): Promise<void> {
    const busless = legs.findIndex(({ bus }) => bus === '');
    if (busless >= 0) throw new FieldFault(`legs.${busless}.bus`, words.busNeeded);
    const values = { ...rest, rides: fromValues(legs, child?.rides ?? []) };
    const saving = child
      ? calls.editChild(
          child.studentId,
          childEditSchema.parse({ ...values, revision: child.revision }),
        )
      : calls.addChild(newChildSchema.parse(values));
    const saved = await saving.catch((error: unknown) => {
      if (!child && hasCode(error, 'ids_reused')) setIdWasUsed(true);
      throw error;
    });
    onSaved?.(saved.child?.studentId);
    showWarnings(saved);
  }

  const legs = child ? toValues(child.rides) : [NEW_RIDE];
  return (
    <Form<Values>
      defaults={{ ...BLANK, ...child, legs, allowRenames: false }}
      send={send}
      submitLabel={common.save}
      done={common.saved}
    >
      <Field name="name" label={words.name} autoFocus />
      <Row fill>
        <Field name="studentId" label={words.studentId} />
        <Field name="classSection" label={words.classSection} />
        <Field name="guardianPhone" label={words.guardianPhone} inputMode="tel" />
      </Row>
      <Rides />
      <Field name="metBy" label={words.metBy} hint={words.metByHint} />
      <Row fill>
        <Field name="driverNote" label={words.driverNote} />
        <Field name="medicalNote" label={words.medicalNote} />
      </Row>
      {idWasUsed && <CheckField name="allowRenames" label={words.sameChild} />}
    </Form>
  );
}
