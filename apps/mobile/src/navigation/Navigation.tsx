import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useReducedMotion, useTheme } from '@school-transport/ui';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useLanguage } from '../languages/shown-language';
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

/** A screen is drawn afresh in a new language, and keeps its place in the stack. */
function InLanguage({ children }: { children: ReactNode }): ReactElement {
  return <Fragment key={useLanguage(({ code }) => code)}>{children}</Fragment>;
}

export function Navigation(): ReactElement {
  const area = useSession(areaOf);
  const screens = usePart('transporter', area === 'transporter');
  const [initialState] = useState(() => resumedEntry(useSession.getState()));
  const { dark, colors } = useTheme();
  const { rightToLeft } = useLanguage();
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
      direction={rightToLeft ? 'rtl' : 'ltr'}
      linking={browserHistory}
      theme={{ ...base, colors: { ...base.colors, background: colors.ground } }}
      documentTitle={{ formatter: () => strings.common.appName }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={({ children }) => <InLanguage>{children}</InLanguage>}
      >
        {routes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
