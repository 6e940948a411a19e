import { create } from 'zustand';

export interface WebAppState {
  /** Whether the browser holds a copy of the app to open with no signal. Null in a phone build. */
  offlineCopy: 'saving' | 'saved' | 'failed' | null;
  /**
   * How the app can be put on the home screen: by the browser's own prompt, by Safari's Share
   * button or by the browser's menu. Null once it is there, and in a phone build.
   */
  install: 'prompt' | 'share' | 'menu' | null;
  /** Another tab has taken the app over. */
  inactiveTab: boolean;
}

export const useWebApp = create<WebAppState>(() => ({
  offlineCopy: null,
  install: null,
  inactiveTab: false,
}));
