import { msg } from '@lingui/core/macro';
import { translated } from './translated';

export const install = translated({
  offer: msg`Install the app`,
  why: msg`On the home screen, the app opens with no signal.`,
  beforeScan: msg`Install the app before you scan. Safari may delete what it keeps.`,
  steps: {
    share: [
      msg`Tap Safari’s Share button.`,
      msg`Tap “Add to Home Screen”.`,
      msg`Open the app from the home screen.`,
      msg`Scan your bus there.`,
    ],
    menu: [
      msg`Open the browser’s menu.`,
      msg`Tap “Install app” or “Add to Home screen”.`,
      msg`Open the app from the home screen.`,
    ],
  },
  sendFirst: msg`The installed app starts empty. Wait until this page has sent all its taps.`,
  offlineCopy: {
    saving: msg`Getting ready for no signal…`,
    saved: msg`Ready for no signal`,
    failed: msg`Needs a signal to open`,
  },
  loading: msg`Loading`,
  inactiveTab: {
    title: msg`The app is open in another tab`,
    message: msg`It works in one tab at a time. Your taps are kept.`,
  },
  useHere: msg`Use it here`,
});
