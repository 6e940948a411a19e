import type { Call, Route } from './access';
import { Refusal, type Reply } from './refusal';
import { accountRoutes } from './routes/account';
import { alertRoutes } from './routes/alerts';
import { authRoutes } from './routes/auth';
import { driverRoutes } from './routes/driver';
import { fleetRoutes } from './routes/fleet';
import { generalRoutes } from './routes/general';
import { planRoutes } from './routes/plans';
import { todayRoutes } from './routes/today';
import { correctionRoutes } from './routes/corrections';
import { tripRoutes } from './routes/trips';

const ROUTES = {
  ...driverRoutes,
  ...tripRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...alertRoutes,
  ...fleetRoutes,
  ...todayRoutes,
  ...correctionRoutes,
  ...planRoutes,
  ...generalRoutes,
} satisfies Record<string, Route>;

export type RouteName = keyof typeof ROUTES;

const PATTERNS = (Object.keys(ROUTES) as RouteName[]).map((route) => ({
  route,
  pattern: new RegExp(`^${ROUTES[route][0].replaceAll(':id', '([^/]+)')}$`),
}));

export function findRoute(method: string, url: string): { route: RouteName; ids: string[] } | null {
  const signature = `${method.toUpperCase()} ${url}`;
  for (const { route, pattern } of PATTERNS) {
    const match = pattern.exec(signature);
    if (match) return { route, ids: match.slice(1) };
  }
  return null;
}

export function answer(route: RouteName, call: Call): Reply {
  try {
    const data: unknown = ROUTES[route][1](call);
    return data === undefined
      ? { status: 204, data: '' }
      : { status: 200, data: JSON.stringify(data) };
  } catch (error) {
    if (error instanceof Refusal) return error.reply;
    throw error;
  }
}
