import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTheme } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { areaOf, useSession, type Area } from '../store/session.store';
import { strings } from '../strings';
import { browserHistory } from './browser-history';
import { driverRoutes } from './driver.routes';
import { entryRoutes, linkingRoutes, resumedEntry } from './entry.routes';
import { Stack } from './stack';
import { transporterRoutes } from './transporter.routes';

/** A screen exists only in its own area, so Back can never return to one that has ended. */
const ROUTES: Record<Area, ReactElement> = {
  entry: entryRoutes,
  linking: linkingRoutes,
  transporter: transporterRoutes,
  driver: driverRoutes,
};

export function Navigation(): ReactElement {
  const area = useSession(areaOf);
  const [initialState] = useState(() => resumedEntry(useSession.getState()));
  const { dark, colors } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      initialState={initialState}
      linking={browserHistory}
      theme={{ ...base, colors: { ...base.colors, background: colors.ground } }}
      documentTitle={{ formatter: () => strings.common.appName }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {ROUTES[area]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
