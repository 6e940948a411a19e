import type { InitialState } from '@react-navigation/native';
import { LinkSchoolScreen } from '../screens/entry/LinkSchoolScreen';
import { BusScannerScreen } from '../screens/entry/scanner/BusScannerScreen';
import { SchoolScannerScreen } from '../screens/entry/scanner/SchoolScannerScreen';
import { SchoolPickerScreen } from '../screens/entry/school/SchoolPickerScreen';
import { SignInScreen } from '../screens/entry/sign-in/SignInScreen';
import { TwoFactorScreen } from '../screens/entry/sign-in/TwoFactorScreen';
import { stepAfterRole } from '../screens/entry/step-after-role';
import { WelcomeScreen } from '../screens/entry/welcome/WelcomeScreen';
import { FeedbackScreen } from '../screens/feedback/FeedbackScreen';
import { areaOf, chooseRole, type Session } from '../store/session.store';
import { Stack } from './stack';

/** The saved role follows the screen, so every kind of Back and Forward keeps it true. */
const savesRole = (role: Session['role']) => ({ focus: () => chooseRole(role) });

export const entryRoutes = (
  <Stack.Group>
    <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} listeners={savesRole(null)} />
    <Stack.Screen
      name="SchoolPicker"
      getComponent={() => SchoolPickerScreen}
      listeners={savesRole('transporter')}
    />
    <Stack.Screen
      name="SignIn"
      getComponent={() => SignInScreen}
      listeners={savesRole('transporter')}
    />
    <Stack.Screen name="SchoolScanner" getComponent={() => SchoolScannerScreen} />
    <Stack.Screen name="TwoFactor" getComponent={() => TwoFactorScreen} />
    <Stack.Screen
      name="BusScanner"
      getComponent={() => BusScannerScreen}
      listeners={savesRole('driver')}
    />
  </Stack.Group>
);

export const linkingRoutes = (
  <Stack.Group>
    <Stack.Screen name="LinkSchool" getComponent={() => LinkSchoolScreen} />
    <Stack.Screen name="Feedback" getComponent={() => FeedbackScreen} />
  </Stack.Group>
);

/** A relaunch between choosing a role and getting in resumes that step, with Welcome behind it. */
export function resumedEntry(session: Session): InitialState | undefined {
  if (areaOf(session) !== 'entry' || !session.role) return undefined;
  return { routes: [{ name: 'Welcome' }, { name: stepAfterRole(session.role, session.school) }] };
}
