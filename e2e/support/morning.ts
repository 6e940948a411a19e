const HOUR = 9;

/** A timezone in which it is between 09:00 and 10:00 at this instant. */
export function morningZone(now: Date): string {
  // The sign in an Etc/GMT name is that of hours behind UTC, from 12 behind to 14 ahead.
  const behind = ((now.getUTCHours() - HOUR + 36) % 24) - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

/** Where the tests' schools are, so that no run meets a school's noon, midnight or clock change. */
export const SCHOOL_ZONE = morningZone(new Date());
