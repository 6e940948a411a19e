import type { HeldReport } from '@school-transport/types';
import { and, eq, isNull } from 'drizzle-orm';
import { noteHeld, noteLeft } from '../../common/access/bus-phones.repository';
import type { Queries } from '../../infra/database/database';
import { driverCodes, driverSessions } from '../../infra/database/schema';

/** Ends a session, even a revoked one, and records its phone's unsent taps. A repeat does nothing. */
export async function endDriverSession(
  queries: Queries,
  by: 'id' | 'tokenHash',
  value: string,
  endedAt: string,
  held?: HeldReport,
): Promise<void> {
  const [phone] = await queries.db
    .update(driverSessions)
    .set({ endedAt })
    .from(driverCodes)
    .where(
      and(
        eq(driverSessions[by], value),
        isNull(driverSessions.endedAt),
        eq(driverCodes.id, driverSessions.codeId),
      ),
    )
    .returning({
      busId: driverCodes.busId,
      deviceId: driverSessions.deviceId,
      sessionId: driverSessions.id,
    });
  if (!phone) return;
  if (held) await noteHeld(queries, phone, held);
  await noteLeft(queries, phone);
}
