import type { Student } from '@school-transport/types';
import type { Tone } from '@school-transport/ui';
import { strings } from '../../strings';
import { dotted } from '../../strings/dotted';

const { notes: words } = strings.driver;
const { busName } = strings.common;

/** What tells a child from another of the same name: the class, then the school's id. */
export function tagOf({ guest, classSection, externalId }: Student): string {
  return guest ? strings.driver.guest.tag : dotted(classSection, externalId);
}

export interface Note {
  text: string;
  tone: Tone;
}

function changeOfBus({ toBus, fromBus, moved }: NonNullable<Student['plan']>): string | undefined {
  if (toBus) return (moved ? words.movedTo : words.onOtherBus)(busName(toBus));
  if (fromBus === undefined) return undefined;
  return moved && fromBus ? words.movedFrom(busName(fromBus)) : words.hereToday;
}

/** The school's notes for the driver. They do not depend on marks, so a tap never resizes a row. */
export function notesOf({ medicalNote, metBy, note, plan }: Student): Note[] {
  const notes: [string | false | undefined, Tone][] = [
    [medicalNote && words.medical(medicalNote), 'danger'],
    [metBy && words.mustBeMet, 'warning'],
    [note, 'warning'],
    [plan && changeOfBus(plan), 'info'],
    [plan?.otherStop && words.otherStop, 'info'],
  ];
  return notes.flatMap(([text, tone]) => (text ? [{ text, tone }] : []));
}
