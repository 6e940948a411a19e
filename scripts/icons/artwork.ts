import { palettes } from '../../packages/ui/src/theme/palette';

const INDIGO = palettes.light.hero.fill;
const WHITE = palettes.light.hero.text;
const AMBER = '#FBBF24';

/** The front of a bus, on a 100 × 100 grid. Its windscreen and lamps are holes. */
const BUS_SHAPE = `
  <g fill="white">
    <rect x="15" y="4" width="70" height="80" rx="17" />
    <rect x="21" y="72" width="15" height="24" rx="6" />
    <rect x="64" y="72" width="15" height="24" rx="6" />
    <rect x="3" y="29" width="8" height="20" rx="4" />
    <rect x="89" y="29" width="8" height="20" rx="4" />
  </g>
  <g fill="black">
    <rect x="39" y="10" width="22" height="4.5" rx="2.25" />
    <rect x="22" y="20" width="56" height="38" rx="8" />
    <circle cx="30" cy="70.5" r="5.5" />
    <circle cx="70" cy="70.5" r="5.5" />
    <rect x="42" y="68.25" width="16" height="4.5" rx="2.25" />
  </g>`;

interface Artwork {
  pixels: number;
  /** How much of the picture's side the bus takes. */
  fill: number;
  /** The corner radius of an indigo tile behind the bus, in hundredths of the side. */
  tileRadius?: number;
  tick?: string;
}

/** A bus with a tick in its windscreen. */
export function svgOf({ pixels, fill, tileRadius, tick = AMBER }: Artwork): string {
  const tile = `<rect width="100" height="100" rx="${tileRadius}" fill="${INDIGO}" />`;
  const margin = 50 * (1 - fill);
  return `<svg width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${tileRadius === undefined ? '' : tile}
    <g transform="translate(${margin} ${margin}) scale(${fill})">
      <mask id="bus">${BUS_SHAPE}</mask>
      <rect width="100" height="100" fill="${WHITE}" mask="url(#bus)" />
      <path d="M38 39.5 46.5 48 62 31" fill="none" stroke="${tick}" stroke-width="7"
        stroke-linecap="round" stroke-linejoin="round" />
    </g>
  </svg>`;
}

/** Android crops an adaptive icon to a shape of its choosing; only the middle is sure to show. */
const ADAPTIVE = { pixels: 1024, fill: 0.46 };

/** By their paths in the app's folder. */
export const ARTWORKS: Record<string, Artwork> = {
  'assets/icon': { pixels: 1024, fill: 0.66, tileRadius: 0 },
  'assets/adaptive-icon': ADAPTIVE,
  'assets/monochrome-icon': { ...ADAPTIVE, tick: WHITE },
  'assets/splash': { pixels: 1024, fill: 0.66, tileRadius: 50 },
  'public/icons/favicon': { pixels: 96, fill: 0.78, tileRadius: 22 },
  'public/icons/apple': { pixels: 180, fill: 0.66, tileRadius: 0 },
  'public/icons/192': { pixels: 192, fill: 0.66, tileRadius: 22 },
  'public/icons/512': { pixels: 512, fill: 0.66, tileRadius: 22 },
  'public/icons/maskable': { pixels: 512, fill: 0.56, tileRadius: 0 },
};
