/** What a tinted surface means. State is always shown with an icon and a word as well. */
export type Tone = 'neutral' | 'brand' | 'done' | 'warning' | 'danger' | 'info';

/** A fill and the text that may lie on it. */
export interface Tint {
  fill: string;
  text: string;
}

export interface Palette {
  ground: string;
  card: string;
  hairline: string;
  /** The edge of a control, which must be seen at 3:1. */
  outline: string;
  text: string;
  quiet: string;
  /** The main button and the hero card. `well` is a recess within them. */
  hero: Tint & { quiet: string; well: string };
  destructive: Tint;
  switchOn: string;
  toast: Tint;
  /** Cameras need black on white whatever the theme. */
  qr: Tint;
  /** Whatever is drawn over the camera's picture. */
  camera: Tint;
  backdrop: string;
  tones: Record<Tone, Tint>;
}

const shared = {
  hero: { fill: '#3730A3', text: '#FFFFFF', quiet: '#E0E7FF', well: '#26217A' },
  destructive: { fill: '#991B1B', text: '#FFFFFF' },
  switchOn: '#6366F1',
  qr: { fill: '#FFFFFF', text: '#000000' },
  camera: { fill: '#0B1120', text: '#FFFFFF' },
};

const light: Palette = {
  ...shared,
  ground: '#F4F6FB',
  card: '#FFFFFF',
  hairline: '#E2E8F0',
  outline: '#7C8AA0',
  text: '#0F172A',
  quiet: '#414E63',
  toast: { fill: '#0F172A', text: '#FFFFFF' },
  backdrop: 'rgba(15, 23, 42, 0.55)',
  tones: {
    neutral: { fill: '#E9EDF5', text: '#334155' },
    brand: { fill: '#EEF2FF', text: '#3730A3' },
    done: { fill: '#D1FAE5', text: '#064E3B' },
    warning: { fill: '#FEF3C7', text: '#78350F' },
    danger: { fill: '#FEE2E2', text: '#7F1D1D' },
    info: { fill: '#DBEAFE', text: '#1E3A8A' },
  },
};

const dark: Palette = {
  ...shared,
  ground: '#0B1120',
  card: '#172033',
  hairline: '#2B3750',
  outline: '#71809B',
  text: '#F1F5F9',
  quiet: '#B6C2D4',
  toast: { fill: '#F1F5F9', text: '#0F172A' },
  backdrop: 'rgba(0, 0, 0, 0.7)',
  tones: {
    neutral: { fill: '#232E45', text: '#D5DDEA' },
    brand: { fill: '#23235A', text: '#C7D2FE' },
    done: { fill: '#06382B', text: '#A7F3D0' },
    warning: { fill: '#422006', text: '#FDE68A' },
    danger: { fill: '#450A0A', text: '#FECACA' },
    info: { fill: '#172554', text: '#BFDBFE' },
  },
};

export const palettes = { light, dark };

/** A colour for text or an icon, named by its purpose. */
export type Ink = Tone | 'text' | 'quiet' | 'onHero' | 'onHeroQuiet' | 'onCamera';

export function inkColors({ text, quiet, hero, camera, tones }: Palette): Record<Ink, string> {
  return {
    text,
    quiet,
    onHero: hero.text,
    onHeroQuiet: hero.quiet,
    onCamera: camera.text,
    neutral: tones.neutral.text,
    brand: tones.brand.text,
    done: tones.done.text,
    warning: tones.warning.text,
    danger: tones.danger.text,
    info: tones.info.text,
  };
}
