import type { Mention, PurgeReport } from '@school-transport/types';
import { alignColumns, counted } from '../terminal';
import { connect, show, type OfficeOptions } from './shared';

interface DeletionOptions extends OfficeOptions {
  school: string;
  yes?: boolean;
}

type Deletion = Pick<PurgeReport, 'deleted' | 'records' | 'corrections' | 'mentions'>;

/** Says what was deleted. Without --yes it says what would be, and then fails. */
function report(options: OfficeOptions, reply: Deletion, items: string[], notes: string[]): void {
  const { deleted, records, corrections, mentions } = reply;
  const lines = [
    ...items,
    counted(records, 'mark or other tap', 'marks and other taps'),
    counted(corrections, 'correction'),
    `${counted(mentions, 'mention')} by name, in notes, feedback and guests' names`,
  ];
  show(options, reply, [
    deleted ? 'Deleted:' : 'This would delete, for good:',
    ...lines.map((line) => `  ${line}`),
    ...notes,
    ...(deleted ? ['Backups and exports that were made earlier still hold it.'] : []),
  ]);
  if (!deleted) throw new Error('Nothing was deleted. To delete it, add --yes.');
}

const FLAGGED =
  'WARNING: this child has an open flag. Once it is erased, nobody is looking for them.';

function mentionLines(found: Mention[]): string[] {
  if (found.length === 0) return [];
  return [
    'These hold part of the name, and may be about someone else:',
    ...alignColumns(found.map(({ id, place, text }) => [`  ${id}`, place, text])),
    'To take it out of one: office mentions --school CODE --name NAME --clear ID',
  ];
}

export async function mentions(
  options: OfficeOptions & { school: string; name: string; clear?: string[] },
): Promise<void> {
  const { school, name, clear } = options;
  const reply = await connect(options).mentions(school, { name, clear });
  show(options, reply, [
    ...(clear ? [`Took the name out of ${counted(reply.cleared, 'text')}.`] : []),
    ...(reply.mentions.length > 0 ? mentionLines(reply.mentions) : ['No mention is left.']),
  ]);
}

export async function erase(options: DeletionOptions & { student: string }): Promise<void> {
  const { school, student: studentId, yes: confirm } = options;
  const erasure = await connect(options).erase(school, { studentId, confirm });
  const { child, trips } = erasure;
  report(
    options,
    erasure,
    [`${child.studentId} ${child.name}, and their place on ${counted(trips, 'trip')}`],
    [
      ...(child.flagged ? [FLAGGED] : []),
      ...mentionLines(erasure.possibleMentions),
      ...(child.onRoster
        ? ['Take them out of your roster file too, or the next import adds them again.']
        : []),
    ],
  );
}

export async function purge(options: DeletionOptions & { before: string }): Promise<void> {
  const { school, before, yes: confirm } = options;
  const purged = await connect(options).purge(school, { before, confirm });
  const { trips, formerChildren, runningTrips, flaggedDays } = purged;
  report(
    options,
    purged,
    [
      `${counted(trips, 'trip')} before ${before}, and their closed flags`,
      `${counted(formerChildren, 'child', 'children')} no longer on the roster or any later trip`,
    ],
    [
      runningTrips > 0 ? `Kept, since still running: ${counted(runningTrips, 'trip')}.` : [],
      flaggedDays.length > 0
        ? `Kept until their flags are answered: ${flaggedDays.join(', ')}.`
        : [],
    ].flat(),
  );
}
