const text = (letters: string): number[] => [...letters].map((letter) => letter.charCodeAt(0));

const littleEndian = (value: number, bytes: number): number[] =>
  Array.from({ length: bytes }, (_, index) => (value >> (8 * index)) & 0xff);

const chunk = (name: string, body: number[]): number[] => [
  ...text(name),
  ...littleEndian(body.length, 4),
  ...body,
];

/** Samples from -1 to 1 as the address of a WAV file: one channel of 16-bit PCM. */
export function wavAddress(samples: Float32Array, samplesPerSecond: number): string {
  const [pcm, channels, bytesPerSample] = [1, 1, 2];
  const format = [
    ...littleEndian(pcm, 2),
    ...littleEndian(channels, 2),
    ...littleEndian(samplesPerSecond, 4),
    ...littleEndian(samplesPerSecond * bytesPerSample, 4),
    ...littleEndian(bytesPerSample, 2),
    ...littleEndian(bytesPerSample * 8, 2),
  ];
  const data = [...samples].flatMap((sample) => littleEndian(Math.round(sample * 0x7fff), 2));
  const file = chunk('RIFF', [...text('WAVE'), ...chunk('fmt ', format), ...chunk('data', data)]);
  return `data:audio/wav;base64,${btoa(file.map((byte) => String.fromCharCode(byte)).join(''))}`;
}
