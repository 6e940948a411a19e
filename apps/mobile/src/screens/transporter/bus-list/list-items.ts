import {
  flagKindSchema,
  type BusOverview,
  type Correction,
  type Flag,
} from '@school-transport/types';
import { strings } from '../../../strings';

export type ListItem = { id: string } & (
  | { type: 'bus' | 'flagged bus'; bus: BusOverview }
  | { type: 'flag'; flag: Flag }
  | { type: 'heading'; text: string }
  | { type: 'correction'; correction: Correction }
  | { type: 'all well' }
);

export function busItems(buses: BusOverview[]): ListItem[] {
  return buses.map((bus) => ({ id: bus.id, type: 'bus', bus }));
}

function rank({ flags: [first] }: BusOverview): number {
  return first ? flagKindSchema.options.indexOf(first.kind) : Infinity;
}

/** Each flagged bus with its flags, the most urgent bus first, and then what has been dealt with. */
export function attentionItems(flagged: BusOverview[], corrections: Correction[]): ListItem[] {
  const items = [...flagged]
    .sort((a, b) => rank(a) - rank(b))
    .flatMap((bus): ListItem[] => [
      { id: bus.id, type: 'flagged bus', bus },
      ...bus.flags.map((flag): ListItem => ({ id: `flag ${flag.id}`, type: 'flag', flag })),
    ]);
  if (items.length === 0) items.push({ id: 'all well', type: 'all well' });
  if (corrections.length === 0) return items;
  return [
    ...items,
    { id: 'lately', type: 'heading', text: strings.transporter.flags.lately },
    ...corrections.map((correction): ListItem => ({
      id: correction.id,
      type: 'correction',
      correction,
    })),
  ];
}
