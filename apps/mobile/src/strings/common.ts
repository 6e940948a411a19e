import { msg, t } from '@lingui/core/macro';
import { isolated } from './dotted';
import { translated } from './translated';

export const explanation = {
  absent: msg`Absent`,
  collected: msg`Collected by an adult`,
  staying: msg`Staying at school`,
  other_bus: msg`On another bus`,
  transferred: msg`Moved to another bus`,
  returned: msg`Brought back to school`,
};

export const common = translated({
  appName: msg`School Transport`,
  back: msg`Back`,
  cancel: msg`Cancel`,
  clear: msg`Clear`,
  close: msg`Close`,
  discard: msg`Discard`,
  keepWriting: msg`Keep writing`,
  dismiss: msg`Dismiss`,
  language: msg`Language`,
  signOut: 'Sign out',
  tryAgain: msg`Try again`,
  busName: (number: string) =>
    /^bus\b/i.test(number) ? number : t`Bus ${{ number: isolated(number) }}`,
  direction: { to_school: msg`To school`, from_school: msg`From school` },
  explanation,
  reveal: { show: 'Show password', hide: 'Hide password' },
  slow: msg`The connection is slow. Still trying…`,
  noConnection: msg`No connection. Check your internet and try again.`,
  serverDown: msg`The server is not working just now. Try again in a moment.`,
  unexpected: msg`Something went wrong. Try again.`,
  crashed: {
    title: msg`This screen stopped working`,
    message: msg`Anything you have marked is still on this phone.`,
  },
  outdated: {
    title: msg`Update the app`,
    message: msg`A newer version stored marks on this phone. They are kept until you update.`,
  },
  noServer: {
    title: msg`This copy of the app has no server`,
    message: msg`Ask your transport office for another. It must be built with an https:// address in EXPO_PUBLIC_SERVER_URL.`,
  },
});
