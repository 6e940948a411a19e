import { beeps, SAMPLES_PER_SECOND } from './beeps';

/** Milliseconds on and off in turn. */
const PULSES = [600, 200, 600];

let speaker: AudioContext | undefined;

function wakeSpeaker(): void {
  speaker ??= new AudioContext();
  if (speaker.state !== 'running') speaker.resume().catch(() => undefined);
}

/** A browser allows sound only after a tap or a key, and Safari must be asked during one. */
export function prepareRinger(): void {
  for (const use of ['click', 'keydown']) window.addEventListener(use, wakeSpeaker, true);
}

/** Sounds and vibrates once, as far as the browser allows. Safari cannot vibrate. */
export function ring(): void {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(PULSES);
  wakeSpeaker();
  // Sounds that are started while it is silenced would all play at the next tap.
  if (speaker?.state !== 'running') return;
  const samples = beeps();
  const buffer = speaker.createBuffer(1, samples.length, SAMPLES_PER_SECOND);
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(speaker, { buffer });
  source.connect(speaker.destination);
  source.start();
}
