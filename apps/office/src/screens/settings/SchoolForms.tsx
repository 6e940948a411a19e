import {
  newSchoolSchema,
  schoolEditSchema,
  type NewSchool,
  type OfficeSchool,
} from '@school-transport/types';
import { isEqual, omit, pick, pickBy, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Field, SelectField } from '../../components/fields';
import { Form } from '../../components/Form';
import { Row } from '../../components/layout';
import { office } from '../../services/office.api';
import { useDesk } from '../../services/school';
import { useSession } from '../../store/session.store';
import { common } from '../../strings/common';
import { settings as words } from '../../strings/settings';

function PlaceFields({ timezone }: { timezone: string }): ReactElement {
  const zones = uniq([timezone, ...Intl.supportedValuesOf('timeZone')]).sort();
  return (
    <>
      <Field name="name" label={words.name} />
      <Row fill>
        <Field name="city" label={words.city} />
        <SelectField
          name="timezone"
          label={words.timezone}
          options={zones.map((value) => ({ value, label: value.replaceAll('_', ' ') }))}
        />
      </Row>
    </>
  );
}

export function NewSchoolForm(): ReactElement {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  async function send(values: NewSchool): Promise<void> {
    const { code } = await office.addSchool(newSchoolSchema.parse(values));
    useSession.setState({ school: code });
  }
  return (
    <Form
      defaults={{ code: '', name: '', city: '', timezone: timeZone }}
      send={send}
      submitLabel={words.addThis}
    >
      <PlaceFields timezone={timeZone} />
      <Field name="code" label={words.code} hint={words.codeHint} autoCapitalize="characters" />
    </Form>
  );
}

/** Sends only what differs from `school`, and what that was, so that nobody's change is overwritten. */
export function SchoolForm({ school }: { school: OfficeSchool }): ReactElement {
  const { calls } = useDesk();
  const defaults = {
    ...pick(school, ['name', 'city', 'timezone']),
    officePhone: school.officePhone ?? '',
    escalationEmails: school.escalationEmails.join(', '),
  };
  function send(values: typeof defaults): Promise<OfficeSchool> {
    const wanted = schoolEditSchema.parse({
      ...values,
      officePhone: values.officePhone.trim() || null,
      escalationEmails: values.escalationEmails.split(/[\s,;]+/).filter(Boolean),
    });
    const changed = pickBy(
      wanted,
      (value, field) => !isEqual(value, school[field as keyof OfficeSchool]),
    );
    return calls.edit({ ...changed, was: omit(school, ['id', 'code']) });
  }
  return (
    <Form defaults={defaults} send={send} submitLabel={common.save} done={common.saved}>
      <PlaceFields timezone={school.timezone} />
      <Field name="officePhone" label={words.phone} hint={words.phoneHint} inputMode="tel" />
      <Field
        name="escalationEmails"
        label={words.escalation}
        hint={words.escalationHint}
        inputMode="email"
      />
    </Form>
  );
}
