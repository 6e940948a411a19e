import type { Finding, Flag } from '@school-transport/types';
import { isEmpty, isSafe, placeAt, type RealChild, type Story } from './story';

export interface Answer {
  finding: Finding;
  otherBus?: number;
  dropped?: boolean;
}

function aboutChild(child: RealChild, flag: Flag, at: number): Answer[] {
  const rides = child.rides.filter(
    ({ journey, from }) => journey.direction === flag.direction && from <= at,
  );
  const own = rides.find(({ journey }) => `${journey.bus}` === flag.busNumber);
  const other = rides.at(-1) === own ? undefined : rides.at(-1);
  const hasLeft = ({ until = Infinity }) => until <= at;
  const isFinal = child.places.every(({ from }) => from <= at);
  const answers: Answer[] = [];
  if (own?.outcome && hasLeft(own)) answers.push({ finding: own.outcome });
  if (other && other.outcome !== 'returned') {
    const dropped = other.outcome === 'dropped' && hasLeft(other);
    answers.push({ finding: 'arrived', otherBus: other.journey.bus, dropped });
  }
  if (!isSafe(child, at) || !(isFinal || flag.direction === 'to_school')) return answers;
  answers.push({ finding: 'confirmed_safe' });
  if (!isFinal) return answers;
  if (placeAt(child, at) === 'with_adult' && own) answers.push({ finding: 'handed_over' });
  if (child.reason && flag.direction === 'from_school') answers.push({ finding: child.reason });
  if (child.bus === null) answers.push({ finding: 'visitor' });
  return answers;
}

function aboutBus(story: Story, flag: Flag, at: number): Answer[] {
  const { bus, start, phones } = story.journeys.find(
    (it) => `${it.bus}` === flag.busNumber && it.direction === flag.direction,
  )!;
  const isOver = at > start + 50 && isEmpty(story, bus, at);
  const findings: (Finding | false)[] = [
    flag.kind === 'ride_changed' && 'dealt_with',
    isOver && 'bus_searched',
    isOver && phones.length === 0 && 'ran_unrecorded',
    at < start && 'running_late',
  ];
  return findings.filter((it) => it !== false).map((finding) => ({ finding }));
}

/** The answers that the flag takes, and that are true at this moment. */
export function trueAnswers(story: Story, flag: Flag, at: number): Answer[] {
  const child = story.children.find(({ name }) => name === flag.children[0]?.name);
  const answers =
    child && flag.kind !== 'ride_changed' ? aboutChild(child, flag, at) : aboutBus(story, flag, at);
  return answers.filter(({ finding }) => flag.findings.includes(finding));
}
