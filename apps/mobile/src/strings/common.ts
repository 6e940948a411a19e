export const common = {
  appName: 'School Transport',
  back: 'Back',
  cancel: 'Cancel',
  dismiss: 'Dismiss',
  tryAgain: 'Try again',
  noConnection: 'No connection. Check your internet and try again.',
  unexpected: 'Something went wrong. Try again.',
} as const;
