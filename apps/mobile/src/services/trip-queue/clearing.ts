import { claimOf } from '@school-transport/rules';
import { isAboutChild, isHelp, isUnsent, isUnsentStart, type Entry } from './entry';
import type { Journal } from './journal';
import { splitUnsent } from './queue';
import { ownClaims, type Scene } from './taps';

/** What a new tap does to those before it: a trip's action sends them, and a child's replaces some. */
export async function clearWayFor(journal: Journal, entry: Entry, scene: Scene): Promise<void> {
  if (isHelp(entry)) return;
  if (!isAboutChild(entry)) {
    const { notSaved } = splitUnsent(journal.entries);
    if (notSaved.includes(entry)) await journal.release(notSaved);
  } else if (entry.action.type !== 'undo') {
    // The child is now this phone's to undo, and this tap replaces any that was refused.
    const earlier = ownClaims(scene, claimOf(entry.action));
    const refused = scene.entries.filter(
      ({ status, studentId, tripId }) =>
        status === 'refused' &&
        studentId === entry.studentId &&
        scene.replay.find(tripId) === scene.replayed,
    );
    await journal.remove([...earlier.filter(({ status }) => status === 'duplicate'), ...refused]);
  }
}

/** A Start that later taps need is kept, and sent. */
export async function discardBeforeScan(journal: Journal): Promise<void> {
  const unsent = journal.entries.filter(isUnsent);
  const declined = unsent.filter(({ status }) => status === 'before_scan');
  const isNeeded = (start: Entry): boolean =>
    isUnsentStart(start) &&
    unsent.some(({ tripId, status }) => tripId === start.tripId && status !== 'before_scan');
  await journal.remove(declined.filter((entry) => !isNeeded(entry)));
  await journal.release(declined.filter(isNeeded));
}
