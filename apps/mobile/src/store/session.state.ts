import { create } from 'zustand';
import { NO_SESSION, writeSession, type Session } from './session.storage';

export const useSession = create<Session>(() => NO_SESSION);

/** The screens follow at once; the promise settles when the change is stored. */
export function changeSession(change: Partial<Session>): Promise<void> {
  useSession.setState(change);
  return writeSession(useSession.getState());
}

/** Back to Welcome, keeping only the school. */
export function endSession(notice: Session['notice'] = null): Promise<void> {
  return changeSession({ ...NO_SESSION, school: useSession.getState().school, notice });
}

/** Which set of screens a session reaches. `linking`: signed in, and not yet at a Bus List. */
export type Area = 'entry' | 'linking' | 'transporter' | 'driver';

export function areaOf({ driverToken, tokens, accountId }: Session): Area {
  if (driverToken) return 'driver';
  if (!tokens) return 'entry';
  return accountId ? 'transporter' : 'linking';
}

export function isTransporter(session: Session): boolean {
  const area = areaOf(session);
  return area === 'entry' ? session.role === 'transporter' : area !== 'driver';
}
