import { describe, expect, it } from 'vitest';
import { palettes, type Palette } from './palette';

/** WCAG 2's relative luminance. */
function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r! + 0.7152 * g! + 0.0722 * b!;
}

function contrast(first: string, second: string) {
  const both = [luminance(first), luminance(second)];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

function textPairs(colors: Palette) {
  const { hero, destructive, toast, qr, camera } = colors;
  const tones = Object.values(colors.tones);
  const cross = (inks: string[], fills: string[]) =>
    inks.flatMap((text) => fills.map((fill) => ({ text, fill })));
  return [
    ...cross(
      [colors.text, colors.quiet, ...tones.map((tone) => tone.text)],
      [colors.ground, colors.card],
    ),
    ...tones.flatMap((tone) => cross([tone.text, colors.text], [tone.fill])),
    ...cross([hero.text, hero.quiet], [hero.fill, hero.well]),
    destructive,
    toast,
    qr,
    camera,
  ];
}

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s palette', (_name, colors) => {
  it('keeps all text readable in sunlight, at 7:1', () => {
    expect(textPairs(colors).filter(({ text, fill }) => contrast(text, fill) < 7)).toEqual([]);
  });

  it('keeps quiet text readable on every tint', () => {
    const faint = Object.values(colors.tones).filter(
      ({ fill }) => contrast(colors.quiet, fill) < 4.5,
    );
    expect(faint).toEqual([]);
  });

  it('keeps the edges of controls visible, at 3:1', () => {
    expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
    expect(contrast(colors.outline, colors.ground)).toBeGreaterThanOrEqual(3);
  });
});
