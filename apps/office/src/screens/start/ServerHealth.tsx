import { DAY_MS } from '@school-transport/rules';
import type { OfficeAlertStatus, ServerStatus } from '@school-transport/types';
import { Notice } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { Action, inform } from '../../components/actions';
import { Panel } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { showMoment } from '../../services/dates';
import { office } from '../../services/office.api';
import { useDesk, useRead } from '../../services/school';
import { start } from '../../strings/start';

/** A nightly backup that is older than this has been missed. */
const BACKUP_DUE_MS = 1.5 * DAY_MS;

function AlertState({ setUp, channels, failures }: OfficeAlertStatus): ReactElement {
  const { timezone } = useDesk().school;
  if (failures.length > 0) {
    const lines = failures.map(({ recipient, since, cause }) =>
      start.failing(recipient, showMoment(since, timezone), cause ?? ''),
    );
    return <Notice tone="danger" title={start.notArriving} message={lines.join('\n')} />;
  }
  if (!setUp)
    return <Notice tone="warning" message={channels.mail ? start.nobodyToMail : start.noMail} />;
  return <Notice tone="done" message={channels.mail ? start.mailSetUp : start.webhookOnly} />;
}

export function Alerts(): ReactElement {
  const { calls } = useDesk();
  const query = useRead(['alerts'], () => calls.alerts());
  async function test(): Promise<void> {
    const { deliveries } = await calls.testAlerts();
    void query.refetch();
    inform(
      start.sendTest,
      deliveries.map(({ recipient, cause }) => (
        <Notice
          key={recipient}
          tone={cause ? 'danger' : 'done'}
          title={recipient}
          message={cause ?? start.testSent}
        />
      )),
    );
  }
  return (
    <Panel
      title={start.alerts}
      actions={query.data?.setUp && <Action icon="mail" label={start.sendTest} onPress={test} />}
    >
      <Loaded query={query}>{(status) => <AlertState {...status} />}</Loaded>
    </Panel>
  );
}

function BackupState({ nightlyBackups, lastBackupAt }: ServerStatus): ReactElement {
  const { timezone } = useDesk().school;
  if (!lastBackupAt)
    return <Notice tone="warning" message={nightlyBackups ? start.noBackupYet : start.noBackups} />;
  const when = showMoment(lastBackupAt, timezone);
  if (Date.now() - Date.parse(lastBackupAt) > BACKUP_DUE_MS)
    return <Notice tone="danger" message={start.backupOld(when)} />;
  return <Notice tone="done" message={start.lastBackup(when)} />;
}

export function Backup(): ReactElement {
  const query = useRead(['status'], office.status);
  return (
    <Panel title={start.backup}>
      <Loaded query={query}>{(status) => <BackupState {...status} />}</Loaded>
    </Panel>
  );
}
