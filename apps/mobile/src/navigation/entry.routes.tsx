import type { InitialState } from '@react-navigation/native';
import { createElement, type ComponentType } from 'react';
import { useBack } from '../hooks/use-back';
import { NotDownloaded } from '../screens/app/NotDownloaded';
import { BusScannerScreen } from '../screens/entry/scanner/BusScannerScreen';
import { stepAfterRole } from '../screens/entry/step-after-role';
import { WelcomeScreen } from '../screens/entry/welcome/WelcomeScreen';
import { FeedbackScreen } from '../screens/feedback/FeedbackScreen';
import { areaOf, chooseRole, type Session } from '../store/session.store';
import { Stack } from './stack';
import { useTransporterScreens, type TransporterScreens } from './use-transporter-screens';

/** Stands for one of the transporter's screens, which a browser may have yet to download. */
function transporterScreen(
  name: Extract<keyof TransporterScreens, `${string}Screen`>,
): ComponentType {
  return function TransporterScreen(props) {
    const screens = useTransporterScreens(true);
    const back = useBack();
    if (typeof screens === 'string') return <NotDownloaded why={screens} back={back} />;
    return createElement(screens[name] as ComponentType, props);
  };
}

/** The saved role follows the screen, so every kind of Back and Forward keeps it true. */
const savesRole = (role: Session['role']) => ({ focus: () => chooseRole(role) });

export const entryRoutes = (
  <Stack.Group>
    <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} listeners={savesRole(null)} />
    <Stack.Screen
      name="SchoolPicker"
      component={transporterScreen('SchoolPickerScreen')}
      listeners={savesRole('transporter')}
    />
    <Stack.Screen
      name="SignIn"
      component={transporterScreen('SignInScreen')}
      listeners={savesRole('transporter')}
    />
    <Stack.Screen name="SchoolScanner" component={transporterScreen('SchoolScannerScreen')} />
    <Stack.Screen name="TwoFactor" component={transporterScreen('TwoFactorScreen')} />
    <Stack.Screen
      name="BusScanner"
      getComponent={() => BusScannerScreen}
      listeners={savesRole('driver')}
    />
  </Stack.Group>
);

export const linkingRoutes = (
  <Stack.Group>
    <Stack.Screen name="LinkSchool" component={transporterScreen('LinkSchoolScreen')} />
    <Stack.Screen name="Feedback" getComponent={() => FeedbackScreen} />
  </Stack.Group>
);

/** A relaunch between choosing a role and getting in resumes that step, with Welcome behind it. */
export function resumedEntry(session: Session): InitialState | undefined {
  if (areaOf(session) !== 'entry' || !session.role) return undefined;
  return { routes: [{ name: 'Welcome' }, { name: stepAfterRole(session.role, session.school) }] };
}
