import { API_PREFIX } from '@school-transport/types';
import { expect, test } from '../support';
import { accountRows } from './account.rows';
import { fleetRows } from './fleet.rows';
import { planRows } from './plan.rows';
import type { Row } from './row';
import { sessionRows } from './session.rows';
import { tripRows } from './trip.rows';

const ROWS: Row[] = [...sessionRows, ...tripRows, ...accountRows, ...fleetRows, ...planRows];

test('every changing call that a phone can make has a row', async ({ server }) => {
  const { paths } = await (await fetch(`${server.url}${API_PREFIX}/openapi.json`)).json();
  const changing = Object.entries<object>(paths)
    .flatMap(([path, calls]) =>
      Object.keys(calls).map((method) => `${method.toUpperCase()} ${path.replace(API_PREFIX, '')}`),
    )
    // The app ends a driver's session by its key, which also works after a revocation.
    .filter((route) => route !== 'DELETE /driver/session')
    .filter((route) => !/^GET | \/office\//.test(route));

  expect(new Set(ROWS.map(({ route }) => route))).toEqual(new Set(changing));
});
