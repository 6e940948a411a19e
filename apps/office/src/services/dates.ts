import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezonePlugin);

const DAY = 'YYYY-MM-DD';

/** The school's day, so many days ago. */
export function dayIn(timezone: string, daysAgo = 0): string {
  return dayjs().tz(timezone).subtract(daysAgo, 'day').format(DAY);
}

export function showDay(day: string): string {
  return dayjs(day).format('ddd D MMM YYYY');
}

export function showMoment(instant: string, timezone: string): string {
  return dayjs(instant).tz(timezone).format('D MMM YYYY, HH:mm');
}

/** A report's time, with its date only if that is not the row's own. */
export function showTime(wallTime: string, day: string): string {
  return wallTime && dayjs(wallTime).format(wallTime.startsWith(day) ? 'HH:mm' : 'D MMM, HH:mm');
}
