import { msg, t } from '@lingui/core/macro';
import { translated } from './translated';

export const feedback = translated({
  title: msg`Feedback`,
  notForEmergencies: msg`Your transport office reads this later. If a child is missing or in danger, phone the school now.`,
  school: 'Which school is it about?',
  category: msg`Category (optional)`,
  categories: {
    problem: msg`Problem`,
    idea: msg`Idea`,
    roster: msg`Student list`,
    other: msg`Other`,
  },
  message: msg`Your message`,
  length: (typed: number, min: number, max: number): string =>
    t`${min} to ${max} characters. ${typed} so far.`,
  tooShort: (min: number): string => t`Write at least ${min} characters.`,
  tooLong: (max: number): string => t`Use at most ${max} characters.`,
  notStorable: msg`This contains a character that is not allowed.`,
  send: msg`Send`,
  sent: msg`Feedback sent. Thank you.`,
  maybeSent: msg`The message may be sent already.`,
  kept: msg`Your feedback was not sent. It is kept until you close the app.`,
  discard: {
    title: msg`Discard this message?`,
    unsent: msg`It has not been sent.`,
    maybeSent: msg`It may or may not have reached your transport office.`,
  },
});
