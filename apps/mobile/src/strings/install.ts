export const install = {
  offer: 'Install the app',
  why: 'On the home screen, the app opens with no signal.',
  beforeScan: 'Install the app before you scan. Safari may delete what it keeps.',
  steps: {
    share: [
      'Tap Safari’s Share button.',
      'Tap “Add to Home Screen”.',
      'Open the app from the home screen.',
      'Scan your bus there.',
    ],
    menu: [
      'Open the browser’s menu.',
      'Tap “Install app” or “Add to Home screen”.',
      'Open the app from the home screen.',
    ],
  },
  sendFirst: 'The installed app starts empty. Wait until this page has sent all its taps.',
  offlineCopy: {
    saving: 'Getting ready for no signal…',
    saved: 'Ready for no signal',
    failed: 'Needs a signal to open',
  },
  loading: 'Loading',
  inactiveTab: {
    title: 'The app is open in another tab',
    message: 'It works in one tab at a time. Your taps are kept.',
  },
  useHere: 'Use it here',
} as const;
