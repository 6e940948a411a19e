import type { TokenPair } from '@school-transport/types';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Session {
  tokens: TokenPair | null;
  /** The code of the school in view. */
  school: string | null;
}

/** Kept for this tab alone, so that closing it on a shared computer leaves nobody signed in. */
export const useSession = create(
  persist<Session>(() => ({ tokens: null, school: null }), {
    name: 'office-session',
    storage: createJSONStorage(() => sessionStorage),
  }),
);
