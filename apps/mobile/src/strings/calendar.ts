import { msg, t } from '@lingui/core/macro';
import { translated } from './translated';

/** Engines differ in how Intl writes a date, and some would use another calendar for Arabic. */
// prettier-ignore
export const calendar = translated({
  weekdays: [msg`Sun`, msg`Mon`, msg`Tue`, msg`Wed`, msg`Thu`, msg`Fri`, msg`Sat`],
  months: [
    msg`Jan`, msg`Feb`, msg`Mar`, msg`Apr`, msg`May`, msg`Jun`,
    msg`Jul`, msg`Aug`, msg`Sep`, msg`Oct`, msg`Nov`, msg`Dec`,
  ],
  day: (weekday: string, date: number, month: string): string => t`${weekday} ${date} ${month}`,
  dayAndTime: (day: string, time: string): string => t`${day}, ${time}`,
});
