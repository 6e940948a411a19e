import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useReducedMotion, useTheme } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { NotDownloaded } from '../screens/app/NotDownloaded';
import { areaOf, useSession, type Area } from '../store/session.store';
import { strings } from '../strings';
import { browserHistory } from './browser-history';
import { driverRoutes } from './driver.routes';
import { entryRoutes, linkingRoutes, resumedEntry } from './entry.routes';
import { navigationRef } from './restart';
import { Stack } from './stack';
import { usePart } from './use-part';

/** A screen exists only in its own area, so Back can never return to one that has ended. */
const ROUTES: Record<Exclude<Area, 'transporter'>, ReactElement> = {
  entry: entryRoutes,
  linking: linkingRoutes,
  driver: driverRoutes,
};

export function Navigation(): ReactElement {
  const area = useSession(areaOf);
  const screens = usePart('transporter', area === 'transporter');
  const [initialState] = useState(() => resumedEntry(useSession.getState()));
  const { dark, colors } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'default';
  let routes: ReactElement;
  if (area !== 'transporter') routes = ROUTES[area];
  else if (typeof screens === 'string') return <NotDownloaded why={screens} />;
  else routes = screens.transporterRoutes;
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      linking={browserHistory}
      theme={{ ...base, colors: { ...base.colors, background: colors.ground } }}
      documentTitle={{ formatter: () => strings.common.appName }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>{routes}</Stack.Navigator>
    </NavigationContainer>
  );
}
