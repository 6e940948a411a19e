import { inviteSchema, staffInviteSchema } from '@school-transport/types';
import { Text, TextField } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { Action, inform } from '../../components/actions';
import { CheckField, Field } from '../../components/fields';
import { Form } from '../../components/Form';
import { Row } from '../../components/layout';
import { QrImage, qrPicture } from '../../components/QrImage';
import { showMoment } from '../../services/dates';
import { saveFile } from '../../services/files';
import { appAddress, office } from '../../services/office.api';
import { useDesk } from '../../services/school';
import { entry } from '../../strings/entry';
import { people as words } from '../../strings/people';

async function savePicture(qr: string): Promise<void> {
  saveFile('invitation.png', await (await fetch(await qrPicture(qr))).blob());
}

export function InviteTransporter(): ReactElement {
  const { school } = useDesk();
  async function send(values: { email: string }): Promise<void> {
    const address = await appAddress();
    const { email, qr, expiresAt } = await office.inviteTransporter(
      inviteSchema.parse({ ...values, schools: [school.code] }),
    );
    inform(
      words.invitationFor(email),
      <>
        <Text>{words.scanSteps(address, school.name)}</Text>
        <QrImage text={qr} label={words.invitationCode} />
        <Text ink="quiet">{words.worksOnce(showMoment(expiresAt, school.timezone))}</Text>
        <Row>
          <Action label={words.savePicture} onPress={() => savePicture(qr)} />
        </Row>
      </>,
    );
  }
  return (
    <Form defaults={{ email: '' }} send={send} submitLabel={words.invite}>
      <Field name="email" label={entry.email} inputMode="email" autoFocus />
    </Form>
  );
}

export function InviteStaff(): ReactElement {
  const { school, role } = useDesk();
  async function send(values: { email: string; allSchools: boolean }): Promise<void> {
    const schools = values.allSchools ? undefined : [school.code];
    const { email, link, expiresAt } = await office.inviteStaff(
      staffInviteSchema.parse({ ...values, schools }),
    );
    inform(
      words.invitationFor(email),
      <>
        <TextField
          label={words.link}
          value={new URL(link, location.origin).href}
          readOnly
          selectTextOnFocus
          autoFocus
        />
        <Text ink="quiet">{words.worksOnce(showMoment(expiresAt, school.timezone))}</Text>
      </>,
    );
  }
  return (
    <Form defaults={{ email: '', allSchools: false }} send={send} submitLabel={words.invite}>
      <Field name="email" label={entry.email} inputMode="email" autoFocus />
      {role.allSchools && <CheckField name="allSchools" label={words.forAllSchools(school.name)} />}
    </Form>
  );
}
