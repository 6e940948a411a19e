import type { IconName } from '@school-transport/ui';
import type { ComponentType } from 'react';
import { Buses } from '../screens/buses/Buses';
import { Children } from '../screens/children/Children';
import { Feedback } from '../screens/Feedback';
import { Import } from '../screens/import/Import';
import { Log } from '../screens/Log';
import { People } from '../screens/people/People';
import { Reports } from '../screens/reports/Reports';
import { Settings } from '../screens/settings/Settings';
import { Start } from '../screens/start/Start';
import type { SectionName } from '../services/address';

/** In the sidebar's order. */
export const SECTIONS: Record<SectionName, { icon: IconName; Screen: ComponentType }> = {
  start: { icon: 'start', Screen: Start },
  children: { icon: 'child', Screen: Children },
  import: { icon: 'pending', Screen: Import },
  buses: { icon: 'bus', Screen: Buses },
  people: { icon: 'adult', Screen: People },
  reports: { icon: 'transporter', Screen: Reports },
  feedback: { icon: 'feedback', Screen: Feedback },
  log: { icon: 'clock', Screen: Log },
  settings: { icon: 'settings', Screen: Settings },
};

export const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];
