import { useAccount } from '@school-transport/api-client';
import type { ReactElement } from 'react';
import { useSession } from '../../store/session.store';
import { FeedbackForm } from './FeedbackForm';

/** For both roles. A driver's school and bus are known to the server from the session. */
export function FeedbackScreen(): ReactElement {
  const driverToken = useSession((session) => session.driverToken);
  const busId = useSession((session) => session.driverBusId);
  if (!driverToken) return <TransporterFeedback />;
  return <FeedbackForm author={busId ?? undefined} driverToken={driverToken} />;
}

/** Until one of the account's own schools is open, the form asks which the message is about. */
function TransporterFeedback(): ReactElement {
  const accountId = useSession((session) => session.accountId);
  const school = useSession((session) => session.school);
  const { data: account } = useAccount();
  const schools = accountId && school ? [school] : account?.schools;
  return <FeedbackForm author={accountId ?? account?.id} schools={schools} />;
}
