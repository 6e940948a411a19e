import type { FakeTrip } from './state';

/** The boardings that another phone has tapped too, so that the sender may not undo them. */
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
