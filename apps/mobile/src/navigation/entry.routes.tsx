import type { InitialState } from '@react-navigation/native';
import { BusScannerScreen } from '../screens/entry/scanner/BusScannerScreen';
import { stepAfterRole } from '../screens/entry/step-after-role';
import { WelcomeScreen } from '../screens/entry/welcome/WelcomeScreen';
import { useFlagLink } from '../store/flag-link.store';
import { areaOf, chooseRole, type Session } from '../store/session.store';
import { screenOf } from './screen-of';
import { Stack } from './stack';

/** The saved role follows the screen, so every kind of Back and Forward keeps it true. */
const savesRole = (role: Session['role']) => ({ focus: () => chooseRole(role) });

export const entryRoutes = (
  <Stack.Group>
    <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} listeners={savesRole(null)} />
    <Stack.Screen
      name="SchoolPicker"
      component={screenOf('transporter', 'SchoolPickerScreen')}
      listeners={savesRole('transporter')}
    />
    <Stack.Screen
      name="SignIn"
      component={screenOf('transporter', 'SignInScreen')}
      listeners={savesRole('transporter')}
    />
    <Stack.Screen name="SchoolScanner" component={screenOf('transporter', 'SchoolScannerScreen')} />
    <Stack.Screen name="TwoFactor" component={screenOf('transporter', 'TwoFactorScreen')} />
    <Stack.Screen
      name="BusScanner"
      getComponent={() => BusScannerScreen}
      listeners={savesRole('driver')}
    />
  </Stack.Group>
);

export const linkingRoutes = (
  <Stack.Group>
    <Stack.Screen name="LinkSchool" component={screenOf('transporter', 'LinkSchoolScreen')} />
    <Stack.Screen name="Feedback" component={screenOf('feedback', 'FeedbackScreen')} />
  </Stack.Group>
);

/**
 * A relaunch between choosing a role and getting in resumes that step, with Welcome behind it. An
 * alert's link has already chosen the role and the school.
 */
export function resumedEntry(session: Session): InitialState | undefined {
  if (areaOf(session) !== 'entry') return undefined;
  if (useFlagLink.getState().link) return { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };
  if (!session.role) return undefined;
  return { routes: [{ name: 'Welcome' }, { name: stepAfterRole(session.role, session.school) }] };
}
