import { byBusNumber, MINUTE_MS } from '@school-transport/rules';
import { FLAG_KINDS, LEVEL_NAMES, type Direction } from '@school-transport/types';
import { groupBy, pick, uniq } from 'es-toolkit';
import type { flags } from '../../infra/database/schema';
import { REMINDER_MS, type FlagEvent, type MailReason } from './timetable';

const MOST_PARAGRAPHS = 30;
const MOST_BUSES_IN_SUBJECT = 3;

/** All that a message may know of a flag. It has no name and no phone number to leak. */
export interface FlagFacts extends Pick<
  typeof flags.$inferSelect,
  'id' | 'kind' | 'level' | 'date' | 'direction' | 'closedWhy'
> {
  bus: string;
  aboutChild: boolean;
}

/** The school that a message is from, and where its links lead. */
export interface Origin {
  school: { id: string; code: string; name: string };
  publicUrl: string;
}

export interface Text {
  subject: string;
  body: string;
}

const WAYS: Record<Direction, string> = { to_school: 'to school', from_school: 'from school' };

const WORDS: Record<MailReason, { subject: string; opening: string }> = {
  act_now: {
    subject: LEVEL_NAMES.act_now,
    opening: 'Open the link and tap "I\'m on it", which stops the repeats of this message.',
  },
  still_open: {
    subject: 'Still open',
    opening: `Someone said "I'm on it" ${REMINDER_MS / MINUTE_MS} minutes ago, and this is still open.`,
  },
  closed: {
    subject: 'Closed',
    opening: 'This has been closed. The link shows how, and by whom.',
  },
  check: {
    subject: LEVEL_NAMES.check,
    opening: 'All is probably well, and somebody must find out.',
  },
};

const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ');

function linkTo({ school, publicUrl }: Origin, flagId?: string): string {
  const query = new URLSearchParams({ school: school.id, ...(flagId && { flag: flagId }) });
  return `${publicUrl}/?${query}`;
}

function childrenIn(group: FlagFacts[]): string {
  const count = group.filter(({ aboutChild }) => aboutChild).length;
  return count === 0 ? '' : `, ${count} ${count === 1 ? 'child' : 'children'}`;
}

function paragraph(origin: Origin, group: FlagFacts[], withAdvice: boolean): string {
  const [first] = group as [FlagFacts];
  const { title, advice } = FLAG_KINDS[first.kind];
  const run = `Bus ${oneLine(first.bus)}, ${WAYS[first.direction]}, ${first.date}`;
  const lines = [`${run}${childrenIn(group)}`, `${title}.`, ...(withAdvice ? [advice] : [])];
  return [...lines, linkTo(origin, first.id)].join('\n');
}

/** One plain-text mail about all of these flags, the most urgent kind first. */
export function mailAbout(origin: Origin, reason: MailReason, about: FlagFacts[]): Text {
  const kinds = Object.keys(FLAG_KINDS);
  const sorted = about.toSorted(
    (a, b) =>
      kinds.indexOf(a.kind) - kinds.indexOf(b.kind) ||
      byBusNumber({ number: a.bus }, { number: b.bus }),
  );
  const groups = Object.values(
    groupBy(sorted, ({ kind, bus, date, direction }) => [kind, bus, date, direction].join()),
  );
  const buses = uniq(sorted.map(({ bus }) => `Bus ${bus}`));
  const where = buses.length > MOST_BUSES_IN_SUBJECT ? `${buses.length} buses` : buses.join(', ');
  const { subject, opening } = WORDS[reason];
  const rest = groups.length - MOST_PARAGRAPHS;
  return {
    subject: oneLine(`${subject}: ${origin.school.name}, ${where}${childrenIn(about)}`),
    body: [
      oneLine(origin.school.name),
      ...groups
        .slice(0, MOST_PARAGRAPHS)
        .map((group) => paragraph(origin, group, reason !== 'closed')),
      ...(rest > 0 ? [`And ${rest} more:\n${linkTo(origin)}`] : []),
      opening,
    ].join('\n\n'),
  };
}

export function testMail(origin: Origin): Text {
  const school = oneLine(origin.school.name);
  return {
    subject: `Test: ${school}`,
    body: `This is a test of the alerts for ${school}. Nothing is wrong.\n\n${linkTo(origin)}`,
  };
}

/** The JSON of a Standard Webhooks event. */
export function webhookEvent(
  origin: Origin,
  event: FlagEvent | 'test',
  about: FlagFacts[],
  timestamp: string,
): Text {
  const type = `flags.${event}`;
  const { code, name } = origin.school;
  const listed = about.map((flag) => ({
    ...pick(flag, ['id', 'kind', 'level', 'bus', 'date', 'direction']),
    ...FLAG_KINDS[flag.kind],
    children: Number(flag.aboutChild),
    link: linkTo(origin, flag.id),
    ...(event === 'closed' && { why: flag.closedWhy }),
  }));
  const data = { school: { code, name }, flags: listed };
  return { subject: type, body: JSON.stringify({ type, timestamp, data }) };
}
