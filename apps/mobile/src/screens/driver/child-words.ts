import type { Student } from '@school-transport/types';
import { strings } from '../../strings';
import { dotted } from '../../strings/dotted';

/** What tells a child from another of the same name: the class, then the school's id. */
export function tagOf({ guest, classSection, externalId }: Student): string {
  return guest ? strings.driver.guest.tag : dotted(classSection, externalId);
}
