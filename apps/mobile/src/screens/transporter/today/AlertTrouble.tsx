import { queryKeys, useAlertStatus } from '@school-transport/api-client';
import { Notice } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { strings } from '../../../strings/english';
import { useLive } from '../live/use-live';
import { timeOf, type Calendar } from '../shared/calendar';
import { shownData } from '../shared/query-state';

const words = strings.transporter.today.alerts;

interface AlertTroubleProps {
  schoolId: string;
  calendar: Calendar;
}

/** Warns if alerts are not set up or are failing, since no mail might be taken for no flags. */
export function AlertTrouble({ schoolId, calendar }: AlertTroubleProps): ReactElement | null {
  useLive(queryKeys.alertStatus(schoolId));
  const status = shownData(useAlertStatus(schoolId));
  if (!status) return null;
  if (!status.setUp) return <Notice tone="warning" icon="mail" message={words.notSetUp} />;
  if (!status.failingSince) return null;
  const title = words.failingSince(timeOf(status.failingSince, calendar));
  return <Notice tone="warning" icon="mail" title={title} message={words.failingHelp} />;
}
