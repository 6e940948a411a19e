import { hasCode, useAccount } from '@school-transport/api-client';
import { INVITATION_FRAGMENT } from '@school-transport/types';
import { Notice } from '@school-transport/ui';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { Loaded } from '../components/Loaded';
import { ChoosePassword } from '../screens/entry/ChoosePassword';
import { EntryCard } from '../screens/entry/EntryCard';
import { SignIn } from '../screens/entry/SignIn';
import { NewSchoolForm } from '../screens/settings/SchoolForms';
import { useFragment } from '../services/address';
import { office, SchoolCalls } from '../services/office.api';
import { DeskContext } from '../services/school';
import { useSession } from '../store/session.store';
import { entry } from '../strings/entry';
import { Shell } from './Shell';

async function readOffice() {
  const [role, schools] = await Promise.all([office.role(), office.schools()]);
  return { role, schools };
}

function SignedIn(): ReactElement {
  const account = useAccount();
  const query = useQuery({ queryKey: ['office'], queryFn: readOffice });
  const chosen = useSession((session) => session.school);
  const { role, schools = [] } = query.data ?? {};
  const school = schools.find((each) => each.code === chosen) ?? schools[0];
  const code = school?.code ?? '';
  const calls = useMemo(() => new SchoolCalls(code), [code]);
  const desk = useMemo(() => role && school && { role, school, calls }, [role, school, calls]);

  if (hasCode(query.error, 'wrong_role')) {
    return (
      <EntryCard title={entry.title} signedIn>
        <Notice tone="warning" message={entry.notStaff} />
      </EntryCard>
    );
  }
  if (!query.data || !account.data) {
    return (
      <EntryCard title={entry.title} signedIn>
        <Loaded<unknown> query={query.data ? account : query}>{() => null}</Loaded>
      </EntryCard>
    );
  }
  if (account.data.canSetPassword) return <ChoosePassword account={account.data} />;
  if (!desk) {
    return (
      <EntryCard title={entry.firstSchool} signedIn>
        <NewSchoolForm />
      </EntryCard>
    );
  }
  return (
    <DeskContext value={desk}>
      <Shell schools={schools} />
    </DeskContext>
  );
}

/** Leads from signing in, by way of a password and a first school, to the sections. */
export function Entrance(): ReactElement {
  const isSignedIn = useSession(({ tokens }) => tokens !== null);
  const fragment = useFragment();
  if (fragment.startsWith(INVITATION_FRAGMENT)) {
    return <SignIn key={fragment} invitation={fragment.slice(INVITATION_FRAGMENT.length)} />;
  }
  return isSignedIn ? <SignedIn /> : <SignIn />;
}
