import { useAccount } from '@school-transport/api-client';
import type { ReactElement } from 'react';
import { Action } from '../../components/actions';
import { Fact } from '../../components/Fact';
import { Panel, Row, Section } from '../../components/layout';
import { api } from '../../services/api';
import { useDesk } from '../../services/school';
import { openDialog } from '../../store/dialog.store';
import { common } from '../../strings/common';
import { entry } from '../../strings/entry';
import { settings as words } from '../../strings/settings';
import { PasswordForm } from '../entry/PasswordForm';
import { NewSchoolForm, SchoolForm } from './SchoolForms';
import { TwoFactorOff, TwoFactorOn } from './TwoFactor';

export function Settings(): ReactElement {
  const { school, role } = useDesk();
  const hasTwoFactor = useAccount().data?.twoFactorEnabled;

  async function switchTwoFactor(): Promise<void> {
    if (hasTwoFactor) openDialog(words.turnOff, <TwoFactorOff />);
    else openDialog(words.turnOn, <TwoFactorOn {...await api.account.setUpTwoFactor()} />);
  }

  return (
    <Section
      title={common.sections.settings}
      actions={
        role.allSchools && (
          <Action
            label={words.addSchool}
            onPress={() => openDialog(words.addSchool, <NewSchoolForm />)}
          />
        )
      }
    >
      <Panel
        title={school.name}
        actions={
          <Action
            variant="primary"
            label={words.changeSchool}
            onPress={() => openDialog(school.name, <SchoolForm school={school} />)}
          />
        }
      >
        <Row fill>
          <Fact label={words.code} value={school.code} />
          <Fact label={words.city} value={school.city} />
          <Fact label={words.timezone} value={school.timezone} />
          <Fact label={words.phone} value={school.officePhone} />
        </Row>
        <Fact label={words.escalation} value={school.escalationEmails.join(', ')} />
      </Panel>
      <Panel title={words.account}>
        <Fact label={entry.email} value={role.email} />
        <Fact label={words.twoFactor} value={hasTwoFactor ? words.on : words.off} />
        <Row>
          <Action
            label={words.changePassword}
            onPress={() => openDialog(words.changePassword, <PasswordForm />)}
          />
          <Action label={hasTwoFactor ? words.turnOff : words.turnOn} onPress={switchTwoFactor} />
        </Row>
      </Panel>
    </Section>
  );
}
