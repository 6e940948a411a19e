export const common = {
  appName: 'School Transport',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  discard: 'Discard',
  keepWriting: 'Keep writing',
  dismiss: 'Dismiss',
  signOut: 'Sign out',
  tryAgain: 'Try again',
  busName: (number: string) => (/^bus\b/i.test(number) ? number : `Bus ${number}`),
  direction: { to_school: 'To school', from_school: 'From school' },
  reveal: { show: 'Show password', hide: 'Hide password' },
  slow: 'The connection is slow. Still trying…',
  noConnection: 'No connection. Check your internet and try again.',
  serverDown: 'The server is not working just now. Try again in a moment.',
  unexpected: 'Something went wrong. Try again.',
  crashed: {
    title: 'This screen stopped working',
    message: 'Anything you have marked is still on this phone.',
  },
  outdated: {
    title: 'Update the app',
    message: 'A newer version stored marks on this phone. They are kept until you update.',
  },
  noServer: {
    title: 'This copy of the app has no server',
    message:
      'Ask your transport office for another. It must be built with an https:// address in EXPO_PUBLIC_SERVER_URL.',
  },
} as const;
