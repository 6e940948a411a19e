import { busKey } from './cells';

/** The `busKey` of each name in a roster's bus cells. */
type Names = Pick<ReadonlySet<string>, 'has'>;

const JOINS = /[/\\,;&+]|\b(?:and|or|then)\b/i;
const GAPS = /[\s/\\,;&+():>-]+/;
const ONE_WAY = /^(?:[ap]\.?m\.?|morning|afternoon|evening)$/i;
const FILLER = /^(?:and|or|then|bus|only|)$/i;
const WITH_REMARK = /^(\w+) ?(?:[*?!.†]+|(?:[(/,] ?|- )\p{L}{3}.*)$/u;
const WITH_LABEL = /^(?:bus|route|rte?)? ?(?:no)?[ .:#-]*(\d+\p{L}?)$/iu;

/** "15 AM / 16 PM", and where 7 is a bus, "7/12", "7 and 15" or "7 (AM only)". */
export function namesSeveral(name: string, names: Names): boolean {
  const words = name.split(GAPS).filter((word) => !FILLER.test(word));
  const parts = words.filter((word) => !ONE_WAY.test(word));
  if (words.length < 2) return false;
  if (words.length - parts.length > 1 && parts.length > 1) return true;
  const isBus = (part: string): boolean => names.has(busKey(part));
  if (!parts.some(isBus)) return false;
  return parts.every((part) => isBus(part) || (JOINS.test(name) && /\d/.test(part)));
}

/** Where 7 is a bus: "7*", "7 (Mon-Wed)", or a "Route 7" with no seats of its own. */
export function wrapsAnother(name: string, names: Names, hasSeats = false): boolean {
  const [, inner = name] =
    WITH_REMARK.exec(name) ?? (hasSeats ? null : WITH_LABEL.exec(name)) ?? [];
  return inner !== name && names.has(busKey(inner));
}

/** "12A", "Sector 15" or a number plate, but not "Starts 12 Jan", "15/16" or "-1". */
export function isCode(name: string): boolean {
  const words = name.match(/\p{L}\p{Ll}+/gu) ?? [];
  return /\p{N}/u.test(name) && words.length < 2 && !/^(?:-|\d+ ?[/&+,] ?)\d+$/.test(name);
}
