import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import type { Queries } from '../src/infra/database/database';
import { driverCodes, trips } from '../src/infra/database/schema';
import { lockBuses, raiseVersions } from '../src/modules/boards/versions.repository';
import { publishRosterChange } from '../src/modules/trips/riders.repository';
import { busWithPhone, useApi } from './support';

const api = useApi();

/** Holds the bus until `request` is waiting for it, then makes a change and lets go. */
async function overtake<T>(
  busId: string,
  request: () => PromiseLike<T>,
  change: (tx: Queries) => Promise<unknown>,
): Promise<T> {
  const { reply } = await api.database.transaction(async (tx) => {
    await lockBuses(tx, [busId]);
    const holding = vi.spyOn(api.database, 'holding');
    const reply = Promise.resolve(request());
    await expect.poll(() => holding).toHaveBeenCalled();
    holding.mockRestore();
    await change(tx);
    await raiseVersions(tx, [busId]);
    return { reply };
  });
  return reply;
}

describe('a request that was admitted and then overtaken', () => {
  it('is refused if the trip ended meanwhile, and holds up no other bus', async () => {
    const [held, free] = [await busWithPhone(api), await busWithPhone(api)];
    await Promise.all([held.phone.start(), free.phone.start()]);
    const outcomes = await overtake(
      held.bus.id,
      () => held.phone.outcomes(held.phone.mark(held.ann)),
      async ({ db }) => {
        expect(await free.phone.outcomes(free.phone.mark(free.ann))).toEqual(['applied']);
        await db.update(trips).set({ state: 'completed' }).where(eq(trips.busId, held.bus.id));
      },
    );
    expect(outcomes).toEqual(['trip_ended']);
  });

  it('writes nothing if the code was revoked meanwhile', async () => {
    const { bus, phone, ann } = await busWithPhone(api);
    await phone.start();
    const revokedAt = api.clock.instant();
    const { status } = await overtake(
      bus.id,
      () => phone.onTrip('actions', { actions: [phone.mark(ann)] }),
      ({ db }) => db.update(driverCodes).set({ revokedAt }).where(eq(driverCodes.busId, bus.id)),
    );
    expect(status).toBe(401);
    expect((await (await phone.second()).board()).marks).toEqual([]);
  });

  it('starts its trip with the children listed meanwhile', async () => {
    const { bus, phone } = await busWithPhone(api, 2);
    const board = await overtake(
      bus.id,
      () => phone.start(),
      async (tx) => {
        await api.seed.students(bus, ['Newcomer']);
        await publishRosterChange(tx, [bus.id], api.clock.instant());
      },
    );
    expect(board.students).toHaveLength(3);
  });
});
