export const feedback = {
  title: 'Feedback',
  notForEmergencies:
    'Your transport office reads this later. If a child is missing or in danger, phone the school now.',
  school: 'Which school is it about?',
  category: 'Category (optional)',
  categories: { problem: 'Problem', idea: 'Idea', roster: 'Student list', other: 'Other' },
  message: 'Your message',
  length: (typed: number, min: number, max: number): string =>
    `${min} to ${max} characters. ${typed} so far.`,
  send: 'Send',
  sent: 'Feedback sent. Thank you.',
  maybeSent: 'The message may be sent already.',
  kept: 'Your feedback was not sent. It is kept until you close the app.',
  discard: {
    title: 'Discard this message?',
    unsent: 'It has not been sent.',
    maybeSent: 'It may or may not have reached your transport office.',
  },
} as const;
