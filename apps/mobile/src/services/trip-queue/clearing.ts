import { claimOf } from '@school-transport/rules';
import { isAboutChild, isHelp, isUnsent, isUnsentStart, type Entry } from './entry';
import type { Journal } from './journal';
import { splitUnsent } from './queue';
import { ownClaims, type TapContext } from './taps';

/**
 * Deals with the entries before a new tap. A trip action releases the "Not saved" ones. A child's
 * tap replaces that child's refused and duplicate ones.
 */
export async function updateEarlierTaps(
  journal: Journal,
  entry: Entry,
  context: TapContext,
): Promise<void> {
  if (isHelp(entry)) return;
  if (!isAboutChild(entry)) {
    const { notSaved } = splitUnsent(journal.entries);
    if (notSaved.includes(entry)) await journal.release(notSaved);
  } else if (entry.action.type !== 'undo') {
    // The child is now this phone's to undo, and this tap replaces any that was refused.
    const earlier = ownClaims(context, claimOf(entry.action));
    const refused = context.entries.filter(
      ({ status, studentId, tripId }) =>
        status === 'refused' &&
        studentId === entry.studentId &&
        context.replay.find(tripId) === context.replayed,
    );
    await journal.remove([...earlier.filter(({ status }) => status === 'duplicate'), ...refused]);
  }
}

/** Discards the taps from before the last scan. A Start that later taps need is sent instead. */
export async function discardBeforeScan(journal: Journal): Promise<void> {
  const unsent = journal.entries.filter(isUnsent);
  const declined = unsent.filter(({ status }) => status === 'before_scan');
  const isNeeded = (start: Entry): boolean =>
    isUnsentStart(start) &&
    unsent.some(({ tripId, status }) => tripId === start.tripId && status !== 'before_scan');
  await journal.remove(declined.filter((entry) => !isNeeded(entry)));
  await journal.release(declined.filter(isNeeded));
}
