import type { RunOptions } from 'axe-core';
import type { PhoneOptions } from './phone';

export interface Look {
  name: string;
  options: PhoneOptions;
  /** Leaves out those rules of axe that another look has already put to the same screen. */
  axe?: RunOptions;
}

/** The phones on which each screen is checked. */
export const LOOKS: Look[] = [
  { name: 'light', options: {} },
  {
    name: 'dark',
    options: { dark: true, small: true },
    axe: { runOnly: ['color-contrast', 'link-in-text-block', 'scrollable-region-focusable'] },
  },
  {
    name: 'large',
    options: { small: true, largeText: true },
    // Large text has the light look's colours, and needs less contrast.
    axe: { rules: { 'color-contrast': { enabled: false } } },
  },
];
