export const SAMPLES_PER_SECOND = 8000;

const PITCHES_HZ = [880, 1175, 880, 1175];
const BEEP_SAMPLES = SAMPLES_PER_SECOND / 4;
/** A beep that starts or stops at full strength clicks. */
const FADE_SAMPLES = 160;

/** One second of two alternating notes, as samples from -1 to 1. */
export function beeps(): Float32Array<ArrayBuffer> {
  return Float32Array.from({ length: PITCHES_HZ.length * BEEP_SAMPLES }, (_, index) => {
    const pitch = PITCHES_HZ[Math.floor(index / BEEP_SAMPLES)] ?? 0;
    const within = index % BEEP_SAMPLES;
    const strength = Math.min(1, within / FADE_SAMPLES, (BEEP_SAMPLES - within) / FADE_SAMPLES);
    return strength * Math.sin((2 * Math.PI * pitch * index) / SAMPLES_PER_SECOND);
  });
}
