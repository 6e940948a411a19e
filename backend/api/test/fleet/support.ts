import {
  busListSchema,
  foundChildrenSchema,
  rosterSchema,
  todaySchema,
  type Action,
  type Direction,
  type MarkKind,
} from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import { Phone, type TestApi } from '../support';

/** A school, and its transporter's reads, each checked against the contract. */
export async function managedSchool(api: TestApi, timezone = 'Asia/Kolkata') {
  const school = await api.seed.school({ timezone });
  const { id: transporterId, sessionId } = await api.seed.transporter([school.id]);
  const read = async (path: string) =>
    (await api.get(path, api.seed.accessToken(sessionId)).expect(200)).body;
  return {
    ...school,
    transporterId,
    buses: async () => busListSchema.parse(await read(`/schools/${school.id}/buses`)),
    today: async () => todaySchema.parse(await read(`/schools/${school.id}/today`)),
    roster: async (busId: string) => rosterSchema.parse(await read(`/buses/${busId}/roster`)),
    find: async (q: string) =>
      foundChildrenSchema.parse(
        (await api.post('/children/search', { q }, api.seed.accessToken(sessionId)).expect(200))
          .body,
      ),
  };
}

/** Starts a trip as the bus's driver, whose every tap is then sent at once. */
export async function runTrip(api: TestApi, busId: string, direction: Direction) {
  const phone = await Phone.on(api, busId);
  await phone.start(direction);
  const tap = (action: Action) => phone.send(action).then(() => action.id);
  return {
    id: phone.tripId,
    token: phone.token,
    mark: (child: { id: string } | undefined, kind?: MarkKind, at = api.clock.instant()) =>
      tap({ ...phone.mark(child!, kind), at }),
    guest: (name: string) =>
      tap({ id: randomUUID(), type: 'guest', name, at: api.clock.instant() }),
    undo: (id: string) => tap(phone.undo({ id })),
    end: (busChecked?: boolean) => phone.end(busChecked),
    cancel: () => phone.onTrip('cancel').expect(200),
  };
}

export async function editChild(
  api: TestApi,
  child: { id: string } | undefined,
  change: { busId?: string; active?: boolean },
) {
  await api.seed.changeRides(child!.id, () => (change.busId ? { busId: change.busId } : null));
}

/** Answers each open flag, and any that an answer raises. It tells whether that left none. */
export async function answerEveryFlag(api: TestApi, schoolId: string, token: string) {
  for (let round = 0; round < 100; round++) {
    const [flag] = (await api.get(`/schools/${schoolId}/flags`, token).expect(200)).body.flags;
    if (!flag) return true;
    const finding =
      ['confirmed_safe', 'not_running'].find((it) => flag.findings.includes(it)) ??
      flag.findings[0];
    await api
      .post(
        `/buses/${flag.busId}/resolutions`,
        { id: randomUUID(), flagId: flag.id, finding },
        token,
      )
      .expect(204);
  }
  return false;
}
