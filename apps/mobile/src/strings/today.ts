import type { BusProgress, ChildGroup } from '@school-transport/types';

const groups: Record<ChildGroup, { label: string; title: string; none: string }> = {
  rodeIn: { label: 'rode in', title: 'Rode in', none: 'Nobody is recorded as riding in' },
  onBus: { label: 'on a bus', title: 'On a bus now', none: 'Nobody is recorded on a bus' },
  dropped: { label: 'dropped', title: 'Dropped', none: 'No drop is recorded' },
  explained: { label: 'explained', title: 'Explained', none: 'No explanation is recorded' },
  unaccounted: { label: 'unaccounted', title: 'Unaccounted', none: 'Nobody is unaccounted for' },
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

export const today = {
  title: 'Today',
  earlierDay: (day: string): string => `${day}, not today`,
  groups,
  progress,
  counted: (count: number, label: string): string => `${count} ${label}`,
  buses: { to_school: 'Buses to school', from_school: 'Buses from school' },
  direction: 'Direction',
  loading: 'Loading today’s numbers',
  notLoaded: 'Today’s numbers could not be loaded',
  atLastUpdate: 'That was at the last update.',
  notAmongThese: 'None of these has that name',
  filter: 'Search names',
} as const;
