import type { RosterRow } from '@school-transport/types';
import { busKey, cleanBus, NO_RIDE, optional, tidy } from './cells';
import { AS_MORNING, isMark, MAYBE_BUS, OTHER_TRANSPORT, UNDECIDED } from './words';

export const BUS_FIELDS = ['bus', 'am_bus', 'pm_bus'] as const;
export type BusField = (typeof BUS_FIELDS)[number];

/** What the rows say of one name in their bus cells. */
export interface Mention {
  name: string;
  rows: number;
  /** A row writes it as "Bus N", or has no child and gives its seats. */
  isDeclared: boolean;
  hasSeats: boolean;
  /** A row gives it a stop, or has no child and so is there for the bus alone. */
  hasStop: boolean;
  hasRoute: boolean;
  /** It has a stop, or a route, that no other name has. */
  ownsStop: boolean;
  ownsRoute: boolean;
}

export interface BusSurvey {
  /** By `busKey`. */
  mentions: Map<string, Mention>;
  /** Rows such as "Walker" have a stop, and seats or a route, so those prove nothing. */
  describesWalkers: boolean;
  /** Some rider's `pm_bus` is empty or is their plain bus, so a dash there means something else. */
  saysSameBusHome: boolean;
}

function isNamed(text: string): boolean {
  if (isMark(text) || UNDECIDED.test(text)) return false;
  return /\p{L}/u.test(optional(text)) && (MAYBE_BUS.test(text) || !OTHER_TRANSPORT.test(text));
}

/** Cells repeat from row to row, so each text is worked out once. */
function remembering<Value>(read: (text: string) => Value): (cell: RosterRow['bus']) => Value {
  const known = new Map<RosterRow['bus'], Value>();
  return (cell) => {
    if (!known.has(cell)) known.set(cell, read(tidy(String(cell ?? ''))));
    return known.get(cell) as Value;
  };
}

export function surveyBuses(rows: readonly RosterRow[]): BusSurvey {
  const mentions = new Map<string, Mention>();
  const survey = { mentions, describesWalkers: false, saysSameBusHome: false };
  const owners = {
    ownsStop: new Map<string, Mention | null>(),
    ownsRoute: new Map<string, Mention | null>(),
  };
  const claim = (what: keyof typeof owners, name: string, mention: Mention): void => {
    if (!name) return;
    const owner = owners[what].get(name);
    owners[what].set(name, owner === undefined || owner === mention ? mention : null);
  };
  const nameIn = remembering((text) => (isNamed(text) ? text.toLowerCase() : ''));
  const isWalker = remembering((text) => OTHER_TRANSPORT.test(text));
  const mentionIn = remembering((text) => {
    const name = cleanBus(text);
    if (name === '' || name === NO_RIDE || AS_MORNING.test(name)) return undefined;
    const mention = mentions.get(busKey(name)) ?? {
      ...{ name, rows: 0, isDeclared: false, hasSeats: false },
      ...{ hasStop: false, hasRoute: false, ownsStop: false, ownsRoute: false },
    };
    mentions.set(busKey(name), mention);
    mention.isDeclared ||= /^bus/i.test(text) && name !== text;
    return mention;
  });

  for (const row of rows) {
    const [plain, morning, home] = BUS_FIELDS.map((field) => mentionIn(row[field]));
    const [stop, route, hasSeats] = [nameIn(row.stop), nameIn(row.route), Number(row.capacity) > 0];
    const hasStop = stop !== '' || Number(row.stop_order) > 0 || !row.name;
    // The plain columns are about the first bus on the row.
    const named = [morning, plain, home].filter((mention) => mention !== undefined);
    const first = named.find(({ name }) => !isMark(name)) ?? named[0];
    if (first) {
      first.rows += 1;
      first.isDeclared ||= hasSeats && !row.name;
      first.hasStop ||= hasStop;
      first.hasSeats ||= hasStop && hasSeats;
      first.hasRoute ||= hasStop && route !== '';
      claim('ownsStop', stop, first);
      // A route that names the bus says nothing more of it.
      if (row.route !== row.bus && row.route !== row.am_bus) claim('ownsRoute', route, first);
    } else if (hasStop && (hasSeats || route)) {
      survey.describesWalkers ||= isWalker(row.bus || row.am_bus);
    }
    if (home) claim('ownsStop', nameIn(row.pm_stop), home);
    if (plain && !survey.saysSameBusHome) {
      const text = tidy(String(row.pm_bus ?? ''));
      survey.saysSameBusHome = home === plain || text === '' || AS_MORNING.test(text);
    }
  }
  for (const what of ['ownsStop', 'ownsRoute'] as const) {
    for (const mention of owners[what].values()) if (mention) mention[what] = true;
  }
  return survey;
}
