import type { BusProgress, ChildGroup, Obstacle } from '@school-transport/types';

const groups: Record<ChildGroup, { label: string; title: string; none: string }> = {
  rodeIn: { label: 'rode in', title: 'Rode in', none: 'Nobody is recorded as riding in' },
  onBus: { label: 'on a bus', title: 'On a bus now', none: 'Nobody is recorded on a bus' },
  dropped: { label: 'dropped', title: 'Dropped', none: 'No drop is recorded' },
  explained: { label: 'explained', title: 'Explained', none: 'No explanation is recorded' },
  didNotBoard: {
    label: 'did not board',
    title: 'Did not board',
    none: 'Nobody has missed a bus without a reason',
  },
};

const progress: Record<keyof BusProgress, { label: string; title: string; none: string }> = {
  notStarted: {
    label: 'not started',
    title: 'Buses not started',
    none: 'No bus is still to start',
  },
  running: { label: 'running', title: 'Buses running', none: 'No bus is running' },
  ended: { label: 'ended', title: 'Buses ended', none: 'No bus has ended its trip' },
};

const obstacles: Record<Obstacle | 'unknown', string> = {
  flags: 'Not all clear',
  taps_held: 'A phone holds taps',
  trips_running: 'Buses are running',
  runs_to_come: 'Trips still to come',
  unknown: 'Not all clear',
};

export const today = {
  title: 'Today',
  earlierDay: (day: string): string => `${day}, not today`,
  allClear: 'All clear',
  notLive: 'Not live',
  obstacles,
  groups,
  progress,
  counted: (count: number, label: string): string => `${count} ${label}`,
  withTotal: (title: string, total: number): string => `${title} (${total})`,
  buses: { to_school: 'Buses to school', from_school: 'Buses from school' },
  direction: 'Direction',
  loading: 'Loading today’s numbers',
  notLoaded: 'Today’s numbers could not be loaded',
  atLastUpdate: 'That was at the last update.',
  noBuses: {
    question: 'No buses today?',
    help: 'None has started, and one usually has by now. If they are running, phone the drivers.',
    confirm: 'No buses today',
    confirmed: 'No buses today. This ends if one starts.',
  },
  alerts: {
    notSetUp:
      'Nobody is told while this app is closed. Ask your transport office to set up alerts.',
    failingSince: (time: string): string => `Alerts are not getting through, since ${time}`,
    failingHelp: 'Keep this app open, and tell your transport office.',
  },
} as const;
