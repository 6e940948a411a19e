import { idSchema } from '@school-transport/types';
import { getLinkingURL } from 'expo-linking';
import { z } from 'zod';
import { create } from 'zustand';

const flagLinkSchema = z.object({ school: idSchema, flag: z.string().min(1) });
export type FlagLink = z.infer<typeof flagLinkSchema>;

/** The flag that an alert's link asked for. It waits here through a sign-in, until it is opened. */
export const useFlagLink = create<{ link: FlagLink | null }>(() => ({ link: null }));

/** Must run before the navigator starts, which rewrites a browser's address. */
export function readFlagLink(): void {
  const address = getLinkingURL();
  if (!address) return;
  const asked = flagLinkSchema.safeParse(Object.fromEntries(new URL(address).searchParams));
  if (asked.success) useFlagLink.setState({ link: asked.data });
}
