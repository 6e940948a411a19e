import { strings } from '../../../strings/english';
import { otherDay, type Calendar } from '../shared/calendar';

const words = strings.transporter.today;

/** "Today", unless the reply is from an earlier day. */
export function dayTitle(calendar: Calendar): string {
  const day = otherDay(calendar.fetchedOn, calendar);
  return day ? words.earlierDay(day) : words.title;
}
