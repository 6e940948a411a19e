import type { FakeTrip } from './state';

/** The boardings that a phone other than the sender has also tapped, in time or counted later. */
export function secondedIds({ log, marks }: FakeTrip, senderId: string): string[] {
  const recorded = new Set(marks.map(({ id }) => id));
  const lastBoarding = new Map<string, string>();
  return log.flatMap(({ action, result: { outcome }, review, sessionId }) => {
    if (action.type === 'guest') lastBoarding.set(action.id, action.id);
    if (action.type !== 'mark' || action.kind !== 'boarded') return [];
    if (recorded.has(action.id)) lastBoarding.set(action.studentId, action.id);
    const isDuplicate = review === 'counted' ? !recorded.has(action.id) : outcome === 'duplicate';
    return isDuplicate && sessionId !== senderId ? (lastBoarding.get(action.studentId) ?? []) : [];
  });
}
