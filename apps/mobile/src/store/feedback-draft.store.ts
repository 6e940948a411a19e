import type { Feedback } from '@school-transport/types';
import { create } from 'zustand';

export interface FeedbackDraft extends Pick<Feedback, 'id' | 'text' | 'category'> {
  /** The account or bus whose session it was written in. Nobody else is shown it. */
  author: string | undefined;
}

/** A message whose session ended as it was written. It may name a child, so it is never stored. */
export const useFeedbackDraft = create<{ draft: FeedbackDraft | null }>(() => ({ draft: null }));
