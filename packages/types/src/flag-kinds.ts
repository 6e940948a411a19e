import { z } from 'zod';

/** Most urgent first. */
export const flagLevelSchema = z.enum(['act_now', 'check', 'paperwork']);
export type FlagLevel = z.infer<typeof flagLevelSchema>;

export const LEVEL_NAMES: Record<FlagLevel, string> = {
  act_now: 'Act now',
  check: 'Check',
  paperwork: 'Paperwork',
};

/**
 * Each kind of flag, with what it means and what to do about it, for the app, the mail and the
 * command line. No sentence names a child. Within a level, flags are listed in this order.
 */
export const FLAG_KINDS = {
  aboard_overdue: {
    title: 'On a bus that is overdue',
    advice: 'Contact the driver now, and have the bus searched to the back seat.',
  },
  child_not_dropped: {
    title: 'Boarded, and not dropped',
    advice: 'Have the bus searched now. Then phone home to ask if the child has arrived.',
  },
  need_help: {
    title: 'The driver needs help',
    advice: 'Contact the driver now.',
  },
  brought_back: {
    title: 'Brought back to school',
    advice: 'Meet the bus, and find out who has the child.',
  },
  moved_not_found: {
    title: 'Moved to another bus, and not found on one',
    advice: 'Contact the driver, and ask which bus took the child.',
  },
  phones_disagree: {
    title: 'The accounts of this child do not agree',
    advice: 'Ask the driver what happened, and find out where the child is.',
  },
  no_bus_check: {
    title: 'No empty-bus check after the last child',
    advice: 'Have someone walk to the back of the bus now.',
  },
  no_ride_home: {
    title: 'Not on the ride home',
    advice: 'Ask the class teacher and the gate, then phone home.',
  },
  other_bus_not_found: {
    title: 'Said to be on another bus, and not found on one',
    advice: 'Ask the driver which bus it was, then phone home.',
  },
  ride_changed: {
    title: 'The ride home was changed too late',
    advice: 'Nobody was moved. Tell the driver and the family where the child is going.',
  },
  bus_not_started: {
    title: 'The bus has not started',
    advice: 'Contact the driver, and ask if the bus is running.',
  },
  open_too_long: {
    title: 'The trip is overdue',
    advice: 'Ask the driver to check the bus and end the trip.',
  },
  taps_held: {
    title: 'A phone still holds taps',
    advice: 'Ask the driver to open the app where there is a signal.',
  },
  late_action: {
    title: 'Marks arrived after the end',
    advice: 'Count them, unless you know that they are wrong.',
  },
  guest_unmatched: {
    title: 'A guest to match',
    advice: 'Say which child this is, or that they are a visitor.',
  },
} as const satisfies Record<string, { title: string; advice: string }>;

export type FlagKind = keyof typeof FLAG_KINDS;
export const flagKindSchema = z.enum(Object.keys(FLAG_KINDS) as [FlagKind, ...FlagKind[]]);
